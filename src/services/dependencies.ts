import { createJournalStore, type JournalStore } from '../stores/journalStore';
import type { Adapters } from '../types/adapters/adapters';

/** The first parameter of every service. */
export interface Dependencies extends Adapters {
  journalStore: JournalStore;
}

export function createDependencies(adapters: Adapters): Dependencies {
  return { ...adapters, journalStore: createJournalStore(adapters.storage, adapters.system.createId) };
}
