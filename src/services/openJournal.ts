import type { Dependencies } from './dependencies';

/** Loads the journal at launch. Never rejects: the outcome is in the store's `status`. */
export function openJournal({ journalStore }: Dependencies): Promise<void> {
  return journalStore.loadJournal({ isJournalExpected: false });
}
