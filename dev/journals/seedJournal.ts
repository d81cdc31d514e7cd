import { listMediaPaths } from '../../src/domain/backup/backupDocument';
import { getThumbnailMediaPath, resolveMediaPath } from '../../src/domain/mediaPaths';
import { listPhotos } from '../../src/domain/moment/momentQueries';
import { createDependencies } from '../../src/services/dependencies';
import type { Adapters } from '../../src/types/adapters/adapters';
import type { FileStore } from '../../src/types/adapters/fileStore';
import type { Journal } from '../../src/types/journal';
import { buildSampleJournal } from './buildSampleJournal';
import { generateJournal } from './generateJournal';
import { rasterizeIllustration } from './rasterizeIllustration';
import { getIllustrationPath } from './scenes';

export type JournalName = 'empty' | 'sample' | 'large';

const LARGE_MOMENT_COUNT = 20_000;
const IMAGE_MAX_SIDE_LENGTH = 2048;
const THUMBNAIL_MAX_SIDE_LENGTH = 480;

/** Erases everything that the app has stored, then installs the journal `name`. `empty` leaves a fresh install. */
export async function seedJournal(adapters: Adapters, name: JournalName): Promise<void> {
  const { storage, files } = adapters;
  await storage.multiRemove(await storage.getAllKeys());
  await files.deleteDirectory('data');
  await files.deleteDirectory('temp');
  if (name === 'empty') {
    return;
  }

  const now = new Date();
  const journal =
    name === 'sample' ? buildSampleJournal(now) : generateJournal({ seed: 1, momentCount: LARGE_MOMENT_COUNT, now });
  await writeMediaFiles(files, journal);
  await createDependencies(adapters).journalStore.replaceJournal(journal);
}

/** Rasterises each illustration once for each size, and writes it to every path at which `journal` expects it. */
async function writeMediaFiles(files: FileStore, journal: Journal): Promise<void> {
  const photos = listPhotos(journal.months);
  const photoPaths = new Set(photos.map((photo) => photo.localUri));
  const mediaPaths = listMediaPaths({ ...journal, photos });

  async function writeCopies(targetPaths: string[], bytes: Uint8Array): Promise<void> {
    await Promise.all(targetPaths.map((mediaPath) => files.writeFile(resolveMediaPath(journal, mediaPath), bytes)));
  }

  async function writeIllustration(illustrationPath: string): Promise<void> {
    const copyPaths = mediaPaths.filter((mediaPath) => getIllustrationPath(mediaPath) === illustrationPath);
    const thumbnailPaths = copyPaths
      .filter((mediaPath) => photoPaths.has(mediaPath))
      .map((localUri) => getThumbnailMediaPath({ localUri }));
    await writeCopies(copyPaths, await rasterizeIllustration(illustrationPath, IMAGE_MAX_SIDE_LENGTH));
    if (thumbnailPaths.length > 0) {
      await writeCopies(thumbnailPaths, await rasterizeIllustration(illustrationPath, THUMBNAIL_MAX_SIDE_LENGTH));
    }
  }

  await Promise.all([...new Set(mediaPaths.map(getIllustrationPath))].map(writeIllustration));
}
