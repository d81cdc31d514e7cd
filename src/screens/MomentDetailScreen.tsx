import type { ReactNode } from 'react';

import { ActionBar } from '../components/common/ActionBar';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { TopBar } from '../components/common/TopBar';
import { CoverPhotoLayout } from '../components/moment/CoverPhotoLayout';
import { MomentOverview } from '../components/moment/MomentOverview';
import { findMoment, getMomentDetails } from '../domain/moment/momentQueries';
import { useJournal } from '../hooks/useJournal';
import { useMomentDeletion } from '../hooks/useMomentDeletion';
import type { ScreenProps } from '../types/navigation';

export function MomentDetailScreen({ navigation, route }: ScreenProps<'MomentDetail'>): ReactNode {
  const { momentId } = route.params;
  const journal = useJournal();
  const requestDeletion = useMomentDeletion(momentId);
  const moment = findMoment(journal.months, momentId);
  if (!moment) {
    return <Screen title="Moment deleted" exitButton="back" />;
  }
  const details = getMomentDetails(journal, moment);

  const openPhoto = (photoIndex: number): void => navigation.navigate('PhotoViewer', { momentId, photoIndex });
  const editMoment = (): void => navigation.navigate('MomentEdit', { momentId });

  const renderHeader = (isOverPhoto: boolean): ReactNode => (
    <TopBar
      leading={<IconButton icon="chevron-back" label="Back" isOverMedia={isOverPhoto} onPress={navigation.goBack} />}
      trailing={
        <>
          <IconButton icon="trash-outline" label="Delete" isOverMedia={isOverPhoto} onPress={requestDeletion} />
          <IconButton icon="create-outline" label="Edit" isOverMedia={isOverPhoto} onPress={editMoment} />
        </>
      }
    />
  );

  return (
    <>
      <CoverPhotoLayout photo={details.photos[0]} onOpenPhoto={() => openPhoto(0)} renderHeader={renderHeader}>
        <MomentOverview
          details={details}
          onOpenPerson={(personId) => navigation.navigate('PersonProfile', { personId })}
          onOpenPhoto={openPhoto}
        />
      </CoverPhotoLayout>
      <ActionBar>
        <Button
          label="Share poster"
          variant="secondary"
          icon="share-outline"
          onPress={() => navigation.navigate('PosterCreate', { momentId })}
        />
      </ActionBar>
    </>
  );
}
