import { hasSnapshot } from './backup/snapshot';
import type { Dependencies } from './dependencies';

/** Loads the journal at launch. Never rejects: the outcome is in the store's `status`. */
export async function openJournal(dependencies: Dependencies): Promise<void> {
  // Empty storage counts as a fresh install only when there is certainly no earlier journal.
  const isJournalExpected = await hasEarlierJournal(dependencies).catch(() => true);
  await dependencies.journalStore.loadJournal({ isJournalExpected });
}

async function hasEarlierJournal(dependencies: Dependencies): Promise<boolean> {
  const { files, storage } = dependencies;
  if (await hasSnapshot(dependencies)) {
    return true;
  }
  // A draft and an import write files before the first commit, but each writes a storage key first.
  const storedKeys = await storage.getAllKeys();
  return storedKeys.length === 0 && (await files.listFiles('data')).length > 0;
}
