import { useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ActionBar } from '../components/common/ActionBar';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { FilmField } from '../components/film/FilmField';
import { MomentFieldsCard } from '../components/moment/MomentFieldsCard';
import { MomentTypeField } from '../components/moment/MomentTypeField';
import { MoodField } from '../components/moment/MoodField';
import { PhotoDateSuggestion } from '../components/moment/PhotoDateSuggestion';
import { PhotosField } from '../components/moment/PhotosField';
import { PeopleField } from '../components/person/PeopleField';
import { moveDraftStart } from '../domain/moment/momentDraft';
import { listPlaceSuggestions } from '../domain/moment/placeSuggestions';
import { findById } from '../domain/records';
import { useJournal } from '../hooks/useJournal';
import { useMomentForm } from '../hooks/useMomentForm';
import { usePeopleSelection } from '../hooks/usePeopleSelection';
import type { ScreenProps } from '../types/navigation';

export function MomentEditScreen(screenProps: ScreenProps<'MomentEdit'>): ReactNode {
  const { months, films } = useJournal();
  const { formik, draftPhotos, isNew, isSaving, requestDeletion } = useMomentForm(screenProps);
  const { values: draft, errors, setFieldValue, setValues } = formik;
  const { suggestedStartAt } = draftPhotos;
  const peopleSelection = usePeopleSelection(draft.personIds, (personIds) => setFieldValue('personIds', personIds));
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  function handleSave(): void {
    Keyboard.dismiss();
    if (draft.type === undefined || errors.endAt !== undefined) {
      // These errors are shown near the top, which a long note can push out of view.
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
    void formik.submitForm();
  }

  return (
    <Screen
      title={isNew ? 'New moment' : 'Edit moment'}
      exitButton="cancel"
      trailing={!isNew && <IconButton icon="trash-outline" label="Delete" onPress={requestDeletion} />}
    >
      <ScrollContent ref={scrollViewRef}>
        {screenProps.route.params.isFromPlan && (
          <Banner
            icon="checkmark-circle-outline"
            title="Saved as a moment"
            message="Pick its kind and add the details."
          />
        )}
        <MomentTypeField
          value={draft.type}
          error={formik.submitCount > 0 ? errors.type : undefined}
          onChange={(type) => setFieldValue('type', type)}
        />
        {draft.type === 'movie_night' && (
          <FilmField
            film={findById(films, draft.filmId)}
            onFind={() => screenProps.navigation.navigate('FilmSearch')}
            onRemove={() => setFieldValue('filmId', undefined)}
          />
        )}
        {draft.type !== 'solo' && <PeopleField title="Who was there?" selection={peopleSelection} />}
        <MoodField value={draft.mood} onChange={(mood) => setFieldValue('mood', mood)} />
        <MomentFieldsCard
          draft={draft}
          errors={errors}
          listPlaceSuggestions={(query) => listPlaceSuggestions(months, query)}
          onChange={setValues}
        />
        {suggestedStartAt !== undefined && (
          <PhotoDateSuggestion
            takenAt={suggestedStartAt}
            onAccept={() => setValues(moveDraftStart(draft, suggestedStartAt))}
            onDismiss={draftPhotos.dismissSuggestion}
          />
        )}
        <PhotosField
          photos={draft.photos}
          isImporting={draftPhotos.isImporting}
          onAdd={draftPhotos.addPhotos}
          onRemove={draftPhotos.removePhoto}
          onReorder={(photos) => setFieldValue('photos', photos)}
        />
      </ScrollContent>
      <ActionBar>
        <Button label="Save" isLoading={isSaving} isDisabled={draftPhotos.isImporting} onPress={handleSave} />
      </ActionBar>
    </Screen>
  );
}
