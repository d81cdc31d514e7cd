import { isRevisionKey } from '../../src/stores/storageFormat';
import type { Adapters } from '../../src/types/adapters/adapters';
import { clearAlerts } from '../browser/browserNotifications';
import { createBrowserStorage } from '../browser/browserStorage';
import { devSettingsStore } from '../browser/devSettingsStore';
import { seedJournal, type JournalName } from '../journals/seedJournal';

const SEEDED_JOURNAL_KEY = 'fondly.seededJournal';

async function resetJournal(adapters: Adapters, journalName: JournalName): Promise<void> {
  const { storageLevel } = devSettingsStore.getState();
  localStorage.removeItem(SEEDED_JOURNAL_KEY);
  clearAlerts();
  // `storageLevel` limits the app's writes, not the seed's.
  devSettingsStore.setState({ storageLevel: 'normal' });
  await seedJournal(adapters, journalName);
  devSettingsStore.setState({ storageLevel });
  localStorage.setItem(SEEDED_JOURNAL_KEY, journalName);
}

/** Seeds `journalName`. Without one, seeds the sample on the first visit and keeps the stored journal afterwards. */
export async function prepareJournal(adapters: Adapters, journalName: JournalName | undefined): Promise<void> {
  if (journalName || localStorage.getItem(SEEDED_JOURNAL_KEY) === null) {
    await resetJournal(adapters, journalName ?? 'sample');
  }
}

/** Deletes the values that the current revision refers to, so the next launch shows the recovery screen. */
export async function corruptStoredJournal(): Promise<void> {
  const storage = createBrowserStorage();
  const storedKeys = await storage.getAllKeys();
  await storage.multiRemove(storedKeys.filter(isRevisionKey));
}
