import { useFormik, type FormikProps } from 'formik';
import { useEffect, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { convertMomentToDraft, createMomentDraft, validateMomentDraft } from '../domain/moment/momentDraft';
import { findMoment, listMomentPhotos } from '../domain/moment/momentQueries';
import { deleteMomentDraft, writeMomentDraft } from '../services/momentDrafts';
import { discardMomentDraft, saveMoment } from '../services/moments';
import { playSuccessHaptic } from '../theme/haptics';
import type { MomentDraft } from '../types/momentDraft';
import type { ScreenProps } from '../types/navigation';
import { useAsyncAction } from './useAsyncAction';
import { useCloseScreen } from './useCloseScreen';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraftPhotos, type DraftPhotos } from './useDraftPhotos';
import { useJournal } from './useJournal';
import { useMomentDeletion } from './useMomentDeletion';
import { useSaveToasts } from './useSaveToasts';

interface MomentForm {
  formik: FormikProps<MomentDraft>;
  draftPhotos: DraftPhotos;
  isNew: boolean;
  isSaving: boolean;
  requestDeletion: () => void;
}

/** The state of the moment form, which is stored as a draft for as long as it has changes. */
export function useMomentForm({ navigation, route: { params } }: ScreenProps<'MomentEdit'>): MomentForm {
  const dependencies = useDependencies();
  const { months } = useJournal();
  const closeScreen = useCloseScreen();
  const { showMomentToast } = useSaveToasts();
  const { restoredDraft, selectedFilmId } = params;
  const [momentId] = useState(() => restoredDraft?.momentId ?? params.momentId ?? dependencies.system.createId());
  const [savedMoment] = useState(() => findMoment(months, momentId));
  const [pristineDraft] = useState(() =>
    savedMoment
      ? convertMomentToDraft(savedMoment, listMomentPhotos(months, savedMoment))
      : createMomentDraft(momentId, new Date(), params),
  );

  const formik = useFormik<MomentDraft>({
    initialValues: restoredDraft ?? pristineDraft,
    validate: validateMomentDraft,
    onSubmit: (draft) => submitDraft(draft),
  });
  const { values: draft, setFieldValue } = formik;
  const hasChanges = formik.dirty || restoredDraft !== undefined;

  const [discardDraft] = useAsyncAction('Couldn’t discard the draft', () => discardMomentDraft(dependencies, draft));
  const allowExit = useDiscardGuard(hasChanges, discardDraft);
  const [submitDraft, isSaving] = useAsyncAction('Couldn’t save this moment', async (validDraft: MomentDraft) => {
    await saveMoment(dependencies, validDraft);
    playSuccessHaptic();
    if (!savedMoment) {
      showMomentToast(validDraft);
    }
    allowExit();
    closeScreen();
  });
  const requestDeletion = useMomentDeletion(momentId, () => {
    allowExit();
    void discardDraft();
  });
  const draftPhotos = useDraftPhotos(draft, (photos) => setFieldValue('photos', photos), restoredDraft !== undefined);

  // Android can destroy the app behind the photo picker, so an unchanged form is stored while it is open.
  const isDraftNeeded = hasChanges || draftPhotos.isImporting;
  useEffect(() => {
    // A failure here loses nothing yet, and Save reports failing storage.
    void Promise.allSettled([isDraftNeeded ? writeMomentDraft(dependencies, draft) : deleteMomentDraft(dependencies)]);
  }, [dependencies, draft, isDraftNeeded]);

  useEffect(() => {
    if (selectedFilmId !== undefined) {
      void setFieldValue('filmId', selectedFilmId);
      navigation.setParams({ selectedFilmId: undefined });
    }
  }, [navigation, selectedFilmId, setFieldValue]);

  return { formik, draftPhotos, isNew: savedMoment === undefined, isSaving, requestDeletion };
}
