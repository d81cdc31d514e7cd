import { CommonActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { CompactEmptyState } from '../components/common/CompactEmptyState';
import { HeaderTextButton } from '../components/common/HeaderTextButton';
import { Screen } from '../components/common/Screen';
import { FactsCard } from '../components/person/FactsCard';
import { NotesCard } from '../components/person/NotesCard';
import { ProfileActions } from '../components/person/ProfileActions';
import { ProfileSummary } from '../components/person/ProfileSummary';
import { SharedMomentList } from '../components/person/SharedMomentList';
import { YearTogetherCard } from '../components/person/YearTogetherCard';
import { EventSection } from '../components/plan/EventSection';
import { AddMomentButton } from '../components/timeline/AddMomentButton';
import { useDependencies } from '../contexts/DependenciesContext';
import { listMomentsWithPerson } from '../domain/moment/momentQueries';
import { isArchived } from '../domain/person/people';
import { getShortName } from '../domain/person/personNames';
import { updatePerson } from '../domain/person/personUpdates';
import { findById } from '../domain/records';
import { joinDetails } from '../domain/wording';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { usePersonEvents } from '../hooks/useEventSections';
import { useJournal } from '../hooks/useJournal';
import { usePersonNotes } from '../hooks/usePersonNotes';
import type { Person } from '../types/entities';
import type { RouteParams, ScreenProps } from '../types/navigation';

/** The scroll offset from which the large name is out of view, so that the header takes it over. */
const NAME_HIDDEN_OFFSET = 120;

export function PersonProfileScreen({ navigation, route }: ScreenProps<'PersonProfile'>): ReactNode {
  const person = findById(useJournal().people, route.params.personId);
  // A merge points this route at another person, who must not inherit the state of the notes.
  return person ? (
    <PersonProfile key={person.id} person={person} navigation={navigation} />
  ) : (
    <Screen exitButton="back" />
  );
}

interface PersonProfileProps extends Pick<ScreenProps<'PersonProfile'>, 'navigation'> {
  person: Person;
}

function PersonProfile({ person, navigation }: PersonProfileProps): ReactNode {
  const personId = person.id;
  const { journalStore } = useDependencies();
  const journal = useJournal();
  const insets = useSafeAreaInsets();
  const personEvents = usePersonEvents(personId);
  const { saveOrDiscard, ...notes } = usePersonNotes(person);
  const [isNameHidden, setIsNameHidden] = useState(false);
  const [topYear, setTopYear] = useState<number>();
  const moments = listMomentsWithPerson(journal.months, personId);
  const scrolledTitle = topYear === undefined ? person.name : joinDetails(String(topYear), getShortName(person));

  const [unarchivePerson] = useAsyncAction('Couldn’t save this change', () =>
    journalStore.commitChanges((latestJournal) => updatePerson(latestJournal, personId, { archivedAt: undefined })),
  );

  /** Another screen can lead to a merge, whose joined notes an unsaved edit would later overwrite. */
  async function leaveProfile(navigate: () => void): Promise<void> {
    if (await saveOrDiscard()) {
      Keyboard.dismiss();
      navigate();
    }
  }

  function trackScroll(scrollOffset: number, year: number | undefined): void {
    setIsNameHidden(scrollOffset > NAME_HIDDEN_OFFSET);
    setTopYear(year);
  }

  function openScreen<Name extends keyof RouteParams>(name: Name, params: RouteParams[Name]): void {
    void leaveProfile(() => navigation.dispatch(CommonActions.navigate(name, params)));
  }

  const editPerson = (): void => openScreen('PersonEdit', { personId });
  const addMoment = (): void => openScreen('MomentEdit', { personId });
  const makePoster = (): void => openScreen('PosterCreate', { personId });

  return (
    <Screen
      title={isNameHidden ? scrolledTitle : undefined}
      hasArtwork
      exitButton="back"
      trailing={<HeaderTextButton label="Edit" onPress={editPerson} />}
    >
      <SharedMomentList
        journal={journal}
        moments={moments}
        onOpenMoment={(momentId) => openScreen('MomentDetail', { momentId })}
        onScroll={trackScroll}
        emptyState={
          <CompactEmptyState
            icon="heart-outline"
            title="Your story starts here"
            message={`Every moment you log with ${getShortName(person)} appears on this page.`}
          >
            <Button label="Log a moment" onPress={addMoment} />
          </CompactEmptyState>
        }
      >
        <ProfileSummary person={person} moments={moments} />
        {isArchived(person) && (
          <Banner icon="archive-outline" title="Archived" message="Your history stays, with no alerts or suggestions.">
            <Button label="Unarchive" isCompact onPress={unarchivePerson} />
          </Banner>
        )}
        <ProfileActions
          isArchived={isArchived(person)}
          onPlan={() => openScreen('PlanEdit', { kind: 'plan', personId })}
          onAddReminder={() => openScreen('PlanEdit', { kind: 'reminder', personId })}
          onMakeReel={() => openScreen('ReelCreate', { scope: 'person', scopeRef: personId })}
          onMakePoster={makePoster}
        />
        <EventSection {...personEvents} onOpenEvent={(event) => leaveProfile(() => personEvents.onOpenEvent(event))} />
        <FactsCard journal={journal} person={person} onEdit={editPerson} />
        <NotesCard {...notes} />
        {moments.length > 0 && !isArchived(person) && <YearTogetherCard moments={moments} onMakePoster={makePoster} />}
      </SharedMomentList>
      <View style={[styles.overlay, { bottom: insets.bottom }]}>
        <AddMomentButton onPress={addMoment} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
