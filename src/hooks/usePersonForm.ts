import { useFormik } from 'formik';
import { useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { convertContactBirthday } from '../domain/person/birthdays';
import { listNamesakes } from '../domain/person/people';
import {
  createPersonDraft,
  validatePersonDraft,
  type PersonDraft,
  type PersonDraftErrors,
} from '../domain/person/personDraft';
import { findById, removeRecord } from '../domain/records';
import { deleteUnusedAvatar, pickAvatar, savePerson } from '../services/people';
import { playSuccessHaptic } from '../theme/haptics';
import type { Person } from '../types/entities';
import type { ScreenProps } from '../types/navigation';
import { useAsyncAction } from './useAsyncAction';
import { useCloseScreen } from './useCloseScreen';
import { useDiscardGuard } from './useDiscardGuard';
import { useJournal } from './useJournal';
import { usePersonDeletion } from './usePersonDeletion';
import { useSaveToasts } from './useSaveToasts';

interface PersonForm {
  draft: PersonDraft;
  /** Empty until the first attempt to save. */
  errors: PersonDraftErrors;
  /** The other people who already have the name that was typed. */
  namesakes: Person[];
  isNew: boolean;
  isSaving: boolean;
  isPickingPhoto: boolean;
  isContactAccessDenied: boolean;
  updateDraft: (changes: Partial<PersonDraft>) => void;
  pickPhoto: () => void;
  removePhoto: () => void;
  importContact: () => void;
  openNamesake: (personId: string) => void;
  submitDraft: () => void;
  requestDeletion: () => void;
}

/** The state of the person form. It closes the screen after a save or a deletion. */
export function usePersonForm({ navigation, route: { params } }: ScreenProps<'PersonEdit'>): PersonForm {
  const dependencies = useDependencies();
  const { people } = useJournal();
  const closeScreen = useCloseScreen();
  const { showPersonToast } = useSaveToasts();
  const savedPerson = findById(people, params.personId);
  const [initialDraft] = useState(() =>
    createPersonDraft(savedPerson ?? { id: dependencies.system.createId(), name: params.name ?? '' }),
  );
  const [isContactAccessDenied, setIsContactAccessDenied] = useState(false);

  const formik = useFormik({
    initialValues: initialDraft,
    validate: (values) => validatePersonDraft(values, new Date()),
    onSubmit: saveDraft,
  });
  const draft = formik.values;
  const deleteUnsavedPhoto = (): void => void deleteUnusedAvatar(dependencies, draft.photoUri);
  const allowExit = useDiscardGuard(formik.dirty, deleteUnsavedPhoto);

  function updateDraft(changes: Partial<PersonDraft>): void {
    void formik.setValues((values) => ({ ...values, ...changes }));
  }

  async function saveDraft(validDraft: PersonDraft): Promise<void> {
    await savePerson(dependencies, validDraft);
    playSuccessHaptic();
    if (params.personId === undefined) {
      showPersonToast(validDraft);
    }
    allowExit();
    closeScreen();
  }

  function replacePhoto(photoUri: string | undefined): void {
    updateDraft({ photoUri });
    deleteUnsavedPhoto();
  }

  function openNamesake(personId: string): void {
    const isOnlyNameChanged = JSON.stringify({ ...initialDraft, name: draft.name }) === JSON.stringify(draft);
    if (isOnlyNameChanged) {
      allowExit();
    }
    navigation.replace('PersonProfile', { personId });
  }

  const [submitDraft, isSaving] = useAsyncAction('Couldn’t save this person', formik.submitForm);

  const [pickPhoto, isPickingPhoto] = useAsyncAction('Couldn’t add this photo', async () => {
    const photoUri = await pickAvatar(dependencies);
    if (photoUri !== undefined) {
      replacePhoto(photoUri);
    }
  });

  const [importContact] = useAsyncAction('Couldn’t open your contacts', async () => {
    const contact = await dependencies.contactPicker.pickContact();
    setIsContactAccessDenied(contact.status === 'denied');
    if (contact.status === 'picked') {
      const birthday = contact.birthday ? convertContactBirthday(contact.birthday) : draft.birthday;
      updateDraft({ name: contact.name, birthday });
    }
  });

  const requestDeletion = usePersonDeletion(initialDraft, () => {
    allowExit();
    deleteUnsavedPhoto();
  });

  return {
    draft,
    errors: formik.submitCount > 0 ? (formik.errors as PersonDraftErrors) : {},
    namesakes: draft.name === savedPerson?.name ? [] : removeRecord(listNamesakes(people, draft.name), draft.id),
    isNew: params.personId === undefined,
    isSaving,
    isPickingPhoto,
    isContactAccessDenied,
    updateDraft,
    pickPhoto,
    removePhoto: () => replacePhoto(undefined),
    importContact,
    openNamesake,
    submitDraft,
    requestDeletion,
  };
}
