import type { FakeAdapters } from '../../dev/fakes/fakeAdapters';
import { createDeferred } from './deferred';

/** Keeps every commit pending until the returned function is called. */
export function blockStorageWrites({ storage }: FakeAdapters): () => void {
  const { multiSet } = storage;
  const writeDelay = createDeferred<void>();
  storage.multiSet = (entries) => writeDelay.promise.then(() => multiSet(entries));
  return writeDelay.resolve;
}
