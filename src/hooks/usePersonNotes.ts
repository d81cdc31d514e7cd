import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { NotesCardProps } from '../components/person/NotesCard';
import { useDependencies } from '../contexts/DependenciesContext';
import { getLatestNotes, updatePersonNotes } from '../domain/person/personUpdates';
import { describeFailure } from '../services/failureMessage';
import type { ConfirmationRequest } from '../types/adapters/system';
import type { Person } from '../types/entities';
import { useAppStateChange } from './useAppStateChange';

const SAVE_DELAY_MS = 500;

const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: 'Your notes aren’t saved',
  message: 'If you leave now, your latest changes to them are lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** An object, so that a finished save can tell by identity whether another edit followed it. */
interface NotesEdit {
  text: string;
}

interface PersonNotes extends NotesCardProps {
  /** Saves now, and offers to discard what cannot be saved. Resolves to `false` when the user keeps editing. */
  saveOrDiscard: () => Promise<boolean>;
}

/** Saves the notes after a pause in typing, when the app leaves the foreground, and before the screen closes. */
export function usePersonNotes(person: Person): PersonNotes {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const [unsavedEdit, setUnsavedEdit] = useState<NotesEdit>();
  const [failureMessage, setFailureMessage] = useState<string>();
  const [hasSaved, setHasSaved] = useState(false);
  // State alone would miss a keystroke that arrives while a save is running.
  const unsavedEditRef = useRef<NotesEdit>(undefined);

  function replaceEdit(edit: NotesEdit | undefined): void {
    unsavedEditRef.current = edit;
    setUnsavedEdit(edit);
  }

  async function saveNotes(): Promise<boolean> {
    const edit = unsavedEditRef.current;
    if (!edit) {
      return true;
    }
    try {
      await dependencies.journalStore.commitChanges((journal) => updatePersonNotes(journal, person.id, edit.text));
    } catch (error) {
      setFailureMessage(describeFailure(dependencies, error, 'Your phone couldn’t save these notes.'));
      return false;
    }
    setFailureMessage(undefined);
    setHasSaved(true);
    if (unsavedEditRef.current === edit) {
      replaceEdit(undefined);
    }
    return true;
  }

  async function saveOrDiscard(): Promise<boolean> {
    if (await saveNotes()) {
      return true;
    }
    const isDiscarded = await dependencies.dialogs.requestConfirmation(DISCARD_CONFIRMATION);
    if (isDiscarded) {
      replaceEdit(undefined);
      setFailureMessage(undefined);
    }
    return isDiscarded;
  }

  const saveAfterDelay = useEffectEvent(saveNotes);
  useEffect(() => {
    const timeoutId = setTimeout(() => saveAfterDelay(), SAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [unsavedEdit]);

  useAppStateChange(() => void saveNotes());

  usePreventRemove(unsavedEdit !== undefined, async ({ data }) => {
    if (await saveOrDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  return {
    text: unsavedEdit?.text ?? getLatestNotes(person),
    isSaveConfirmed: hasSaved && !unsavedEdit && person.notesDraft === undefined,
    failureMessage,
    onChange: (text) => replaceEdit({ text }),
    onSave: saveNotes,
    saveOrDiscard,
  };
}
