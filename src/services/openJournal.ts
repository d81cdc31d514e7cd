import { hasSnapshot } from './backup/snapshot';
import type { Dependencies } from './dependencies';

/** Loads the journal at launch. Never rejects: the outcome is in the store's `status`. */
export async function openJournal(dependencies: Dependencies): Promise<void> {
  // Empty storage counts as a fresh install only when there is certainly no snapshot.
  const isJournalExpected = await hasSnapshot(dependencies).catch(() => true);
  await dependencies.journalStore.loadJournal({ isJournalExpected });
}
