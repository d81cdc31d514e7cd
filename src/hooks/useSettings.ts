import { useStore } from 'zustand';

import { useDependencies } from '../contexts/DependenciesContext';
import { updateSettings } from '../domain/journal';
import { describeFailure } from '../services/failureMessage';
import type { Settings } from '../types/entities';

/** Returns the settings, and a function that saves changes to them and reports a failure in a dialog. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => Promise<void>] {
  const dependencies = useDependencies();
  const settings = useStore(dependencies.journalStore, (state) => state.journal.settings);

  // `useAsyncAction` would ignore a change that is made while an earlier one is being saved.
  async function saveSettings(changes: Partial<Settings>): Promise<void> {
    try {
      await dependencies.journalStore.commitChanges((journal) => updateSettings(journal, changes));
    } catch (error) {
      const message = describeFailure(dependencies, error);
      await dependencies.dialogs.showMessage({ title: 'Couldn’t save this change', message });
    }
  }

  return [settings, saveSettings];
}
