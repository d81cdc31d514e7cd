import { createFakeAdapters, type FakeAdapters } from '../../dev/fakes/fakeAdapters';
import { resolveMediaPath } from '../../src/domain/mediaPaths';
import { listPhotos } from '../../src/domain/moment/momentQueries';
import { createDependencies, type Dependencies } from '../../src/services/dependencies';
import type { Journal } from '../../src/types/journal';
import { buildJournal, type JournalContent } from './builders';

export type TestDependencies = FakeAdapters & Pick<Dependencies, 'journalStore'>;

/** Returns a fake device that stores `content`, with a file for each photo. Without `content` it is a fresh install. */
export async function createDevice(content?: JournalContent): Promise<FakeAdapters> {
  const device = createFakeAdapters();
  if (content) {
    const journal = buildJournal(content);
    for (const photo of listPhotos(journal.months)) {
      await device.files.writeFile(resolveMediaPath(journal, photo.localUri), `image ${photo.id}`);
    }
    await createDependencies(device).journalStore.replaceJournal(journal);
  }
  return device;
}

/** Loads the journal from `device` into a new store, as a launch does. */
export async function loadDependencies(device: FakeAdapters): Promise<TestDependencies> {
  const { journalStore } = createDependencies(device);
  await journalStore.loadJournal({ isJournalExpected: false });
  return { ...device, journalStore };
}

export async function createTestDependencies(content?: JournalContent): Promise<TestDependencies> {
  return loadDependencies(await createDevice(content));
}

/** Returns the journal that the next launch would load. */
export async function readStoredJournal(device: FakeAdapters): Promise<Journal> {
  const { journalStore } = await loadDependencies(device);
  return journalStore.getState().journal;
}
