import JSZip from 'jszip';

import type { FakeAdapters } from '../../dev/fakes/fakeAdapters';
import { listMediaPaths } from '../../src/domain/backup/backupDocument';
import { resolveMediaPath } from '../../src/domain/mediaPaths';
import { listPhotos } from '../../src/domain/moment/momentQueries';
import { exportBackup } from '../../src/services/backup/exportBackup';
import { importBackup } from '../../src/services/backup/importBackup';
import { inspectBackup } from '../../src/services/backup/inspectBackup';
import type { Dependencies } from '../../src/services/dependencies';
import type { FilePath, FileStore } from '../../src/types/adapters/fileStore';
import type { Journal } from '../../src/types/journal';
import type { TaskOptions } from '../../src/types/task';
import {
  buildFilm,
  buildMoment,
  buildPerson,
  buildPlan,
  buildReel,
  buildReminder,
  type JournalContent,
} from './builders';
import { createTestDependencies, readStoredJournal, type TestDependencies } from './device';

const PICKED_PATH = 'temp/picked/backup';

export const TASK_OPTIONS: TaskOptions = { signal: new AbortController().signal, onProgress: () => {} };

/** 3 moments and 2 people, with every kind of record, reference and file. */
export const FULL_JOURNAL: JournalContent = {
  people: [
    buildPerson({ id: 'sam', name: 'Sam', photoUri: 'avatars/sam.jpg', birthday: '--02-29' }),
    buildPerson({ id: 'zoe', name: 'Zoë', notes: 'No mushrooms 🍄' }),
  ],
  moments: [
    buildMoment({ id: 'dinner', personIds: ['sam', 'zoe'], photoIds: ['a', 'b'], placeName: 'Osteria', mood: 4 }),
    buildMoment({ id: 'movie', type: 'movie_night', startAt: '2026-12-05T20:00:00Z', filmId: '348' }),
    buildMoment({ id: 'coffee', type: 'coffee', startAt: '2026-03-14T08:30:00+09:00', personIds: ['sam'] }),
  ],
  films: [buildFilm({ posterLocalUri: 'film-posters/alien.jpg' })],
  plans: [buildPlan({ id: 'ramen', personIds: ['sam'] })],
  reminders: [buildReminder({ id: 'graduation', personId: 'zoe' })],
  reels: [buildReel({ id: 'reel', photoIds: ['a', 'b'] })],
  storyPosters: [
    { id: 'poster', title: 'Dinner', fileUri: 'story-posters/poster.jpg', createdAt: '2027-01-08T22:00:00Z' },
  ],
};

function listJournalMediaPaths(journal: Journal): string[] {
  return listMediaPaths({ ...journal, photos: listPhotos(journal.months) });
}

/** Stores `content` with a file for every media path. The text of each file is `content of <media path>`. */
export async function createDependenciesWithFiles(content: JournalContent = FULL_JOURNAL): Promise<TestDependencies> {
  const dependencies = await createTestDependencies(content);
  const { journal } = dependencies.journalStore.getState();
  for (const mediaPath of listJournalMediaPaths(journal)) {
    await dependencies.files.writeFile(resolveMediaPath(journal, mediaPath), `content of ${mediaPath}`);
  }
  return dependencies;
}

export interface DeviceContent extends Omit<Journal, 'mediaDirectoryName'> {
  /** `null` for a missing file. */
  textByMediaPath: Record<string, string | null>;
}

/** Returns the records and files that the next launch would see, without the values that an import changes. */
export async function readDeviceContent(device: FakeAdapters): Promise<DeviceContent> {
  const journal = await readStoredJournal(device);
  const textByMediaPath: DeviceContent['textByMediaPath'] = {};
  for (const mediaPath of listJournalMediaPaths(journal)) {
    textByMediaPath[mediaPath] = await device.files.readText(resolveMediaPath(journal, mediaPath)).catch(() => null);
  }
  const { mediaDirectoryName, settings, ...records } = journal;
  return {
    ...records,
    settings: { ...settings, lastBackupAt: undefined, firstUnexportedChangeAt: undefined },
    textByMediaPath,
  };
}

export async function readFileBytes(files: FileStore, path: FilePath): Promise<Uint8Array> {
  const file = await files.openReader(path);
  return file.readBytes(0, file.byteCount);
}

export async function exportArchive(dependencies: Dependencies): Promise<Uint8Array> {
  const { archivePath } = await exportBackup(dependencies, TASK_OPTIONS);
  return readFileBytes(dependencies.files, archivePath);
}

export async function importArchive(
  dependencies: Dependencies,
  archive: Uint8Array,
  options: TaskOptions = TASK_OPTIONS,
): Promise<void> {
  await dependencies.files.writeFile(PICKED_PATH, archive);
  await importBackup(dependencies, await inspectBackup(dependencies, PICKED_PATH, TASK_OPTIONS), options);
}

/** Makes `archive` the file that the user selects in the document picker. */
export async function selectDocument(device: FakeAdapters, archive: Uint8Array): Promise<void> {
  await device.files.writeFile(PICKED_PATH, archive);
  device.documentPicker.selectedPath = PICKED_PATH;
}

/** Writes an archive with jszip, which shares no code with the app's zip library. */
export function buildArchive(
  entries: Record<string, string | Uint8Array>,
  compression: 'STORE' | 'DEFLATE' = 'STORE',
): Promise<Uint8Array> {
  const zip = new JSZip();
  Object.entries(entries).forEach(([name, content]) => zip.file(name, content));
  return zip.generateAsync({ type: 'uint8array', compression });
}

/** Returns a copy of `archive` in which one byte of the first occurrence of `text` is changed. */
export function corruptText(archive: Uint8Array, text: string): Uint8Array {
  const corruptedArchive = Buffer.from(archive);
  corruptedArchive.write('#', corruptedArchive.indexOf(text));
  return corruptedArchive;
}

/** Returns options whose signal aborts halfway through the task. */
export function createAbortingOptions(): TaskOptions {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: (fraction) => fraction >= 0.5 && controller.abort() };
}
