import { createFakeAdapters, type FakeAdapters } from '../../dev/fakes/fakeAdapters';
import { resolveMediaPath } from '../../src/domain/mediaPaths';
import { listPhotos } from '../../src/domain/moment/momentQueries';
import { createDependencies, type Dependencies } from '../../src/services/dependencies';
import type { FilePath } from '../../src/types/adapters/fileStore';
import type { Journal } from '../../src/types/journal';
import { buildJournal, buildMoment, type JournalContent } from './builders';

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

/** Returns a device with `content` and one damaged month, which a launch finds only after it has published the journal. */
export async function createDamagedDevice(content: JournalContent = {}): Promise<FakeAdapters> {
  const oldMoments = Array.from({ length: 20 }, (_, index) =>
    buildMoment({ startAt: `${2000 + index}-01-08T19:00:00Z` }),
  );
  const device = await createDevice({ ...content, moments: [...oldMoments, ...(content.moments ?? [])] });
  for (const [key, json] of device.storage.values) {
    if (key.startsWith('shard:month-2000-01')) {
      device.storage.values.set(key, json.slice(0, -1));
    }
  }
  return device;
}

/** Resolves as soon as the store publishes the journal, while the older months are still being verified. */
export async function startLoading(device: FakeAdapters): Promise<TestDependencies> {
  const { journalStore } = createDependencies(device);
  void journalStore.loadJournal({ isJournalExpected: false });
  await new Promise((resolve) => journalStore.subscribe(resolve));
  return { ...device, journalStore };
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

export function listFilePaths({ files }: FakeAdapters): FilePath[] {
  return [...files.entries.keys()];
}

export function listPendingTitles({ notifications }: FakeAdapters): string[] {
  return [...notifications.pendingAlerts.values()].map((alert) => alert.title).sort();
}
