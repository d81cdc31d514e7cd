import { createStore, type StoreApi } from 'zustand/vanilla';

import { recordUnexportedChange } from '../domain/backup/backupReminder';
import { EMPTY_JOURNAL } from '../domain/journal';
import { createTaskQueue } from '../domain/taskQueue';
import type { KeyValueStorage } from '../types/adapters/keyValueStorage';
import type { Journal } from '../types/journal';
import {
  deleteUnreferencedKeys,
  NewerSchemaVersionError,
  readCurrentRevision,
  verifyMonths,
  writeRevision,
  type Revision,
} from './revisions';

export type LoadFailure = 'unreadable' | 'missing' | 'newerVersion';

export interface JournalState {
  /** At launch, `ready` can still become `unreadable`, because the older months are verified afterwards. */
  status: 'loading' | 'ready' | LoadFailure;
  /** Empty unless `status` is `ready`. */
  journal: Journal;
}

export interface JournalStore extends Pick<StoreApi<JournalState>, 'getState' | 'getInitialState' | 'subscribe'> {
  /** Never rejects: the outcome is in `status`. With `isJournalExpected`, empty storage is the `missing` failure. */
  loadJournal(options: { isJournalExpected: boolean }): Promise<void>;
  /**
   * Persists the result of the pure function `update`, then publishes it. Commits run one at a time.
   * Rejects, and leaves the state unchanged, when `update` throws, the write fails or `status` is not `ready`.
   */
  commitChanges(update: (journal: Journal) => Journal): Promise<void>;
  /** Commits `journal` whatever the `status`. Only for an import, restore or erase that the user confirmed. */
  replaceJournal(journal: Journal): Promise<void>;
  /**
   * Waits for the load and the queued commits. Resolves to `undefined` unless `status` is then `ready`.
   * Code that deletes what the journal does not refer to must use this instead of `getState`.
   */
  getLatestJournal(): Promise<Journal | undefined>;
  /** Waits for the queued commits. Resolves to `undefined` after a failed load and before the first commit. */
  getLatestRevision(): Promise<Revision | undefined>;
}

export function createJournalStore(storage: KeyValueStorage, createRevisionId: () => string): JournalStore {
  const { getState, getInitialState, setState, subscribe } = createStore<JournalState>(() => ({
    status: 'loading',
    journal: EMPTY_JOURNAL,
  }));
  const enqueueTask = createTaskQueue();
  let currentRevision: Revision | undefined;

  async function loadRevision(isJournalExpected: boolean): Promise<void> {
    try {
      currentRevision = await readCurrentRevision(storage);
      const journal = currentRevision?.journal ?? EMPTY_JOURNAL;
      const status = isJournalExpected && !currentRevision ? 'missing' : 'ready';
      const isRetry = getState().status !== 'loading';
      if (!isRetry) {
        // The Timeline renders during verification. Commits wait in the queue, so none runs on a damaged journal.
        setState({ status, journal });
      }
      await verifyMonths(journal);
      setState({ status, journal });
    } catch (error) {
      currentRevision = undefined;
      setState({
        status: error instanceof NewerSchemaVersionError ? 'newerVersion' : 'unreadable',
        journal: EMPTY_JOURNAL,
      });
    }
    await deleteObsoleteRevisions();
  }

  async function persistJournal(journal: Journal): Promise<void> {
    currentRevision = await writeRevision(storage, createRevisionId(), journal, currentRevision);
    setState({ status: 'ready', journal });
    await deleteObsoleteRevisions();
  }

  /** Never rejects: keys that cannot be deleted now are deleted by the next commit or load. */
  async function deleteObsoleteRevisions(): Promise<void> {
    if (currentRevision) {
      await Promise.allSettled([deleteUnreferencedKeys(storage, currentRevision)]);
    }
  }

  return {
    getState,
    getInitialState,
    subscribe,
    loadJournal: ({ isJournalExpected }) => enqueueTask(() => loadRevision(isJournalExpected)),
    replaceJournal: (journal) => enqueueTask(() => persistJournal(journal)),
    getLatestJournal: () =>
      enqueueTask(async () => {
        const { status, journal } = getState();
        return status === 'ready' ? journal : undefined;
      }),
    getLatestRevision: () => enqueueTask(async () => currentRevision),
    commitChanges: (update) =>
      enqueueTask(async () => {
        const { status, journal } = getState();
        if (status !== 'ready') {
          throw new Error(`commitChanges requires status ready, got ${status}`);
        }
        const updatedJournal = recordUnexportedChange(journal, update(journal), new Date());
        if (updatedJournal !== journal) {
          await persistJournal(updatedJournal);
        }
      }),
  };
}
