import { addDays } from 'date-fns';
import { createMomentDraft } from '../../../src/domain/moment/momentDraft';
import { cleanUpFiles, deleteExpiredExport, requestCleanUp } from '../../../src/services/backup/cleanUp';
import { refreshSnapshot } from '../../../src/services/backup/snapshot';
import { writeMomentDraft } from '../../../src/services/momentDrafts';
import { createDependenciesWithFiles } from '../../support/backup';
import { buildMoment, buildPhoto } from '../../support/builders';
import {
  createDamagedDevice,
  listFilePaths,
  loadDependencies,
  startLoading,
  type TestDependencies,
} from '../../support/device';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createDependenciesWithFiles();
});

describe('cleanUpFiles', () => {
  async function listPathsDeletedAfter(dayCount: number) {
    const previousPaths = listFilePaths(dependencies);
    await cleanUpFiles(await loadDependencies(dependencies), addDays(Date.now() + 1, dayCount));
    return previousPaths.filter((path) => !dependencies.files.entries.has(path));
  }

  it('keeps every referenced file, its thumbnail and the snapshot', async () => {
    await dependencies.files.writeFile('data/media/thumbnails/photos/a.jpg', 'thumbnail');
    await refreshSnapshot(dependencies);

    expect(await listPathsDeletedAfter(400)).toEqual([]);
  });

  it.each([
    ['data/media/photos/unreferenced.jpg', 30],
    ['temp/export/backup.zip', 1],
    ['data/media-other/photos/a.jpg', 30],
  ] as const)('deletes %s after %i days', async (path, dayCount) => {
    await dependencies.files.writeFile(path, 'obsolete');

    expect(await listPathsDeletedAfter(dayCount)).toEqual([path]);
  });

  it.each([
    ['data/media/photos/unreferenced.jpg', 29],
    ['data/media-other/photos/a.jpg', 29],
    ['temp/export/backup.zip', 0],
  ] as const)('keeps %s after %i days', async (path, dayCount) => {
    await dependencies.files.writeFile(path, 'recent');

    expect(await listPathsDeletedAfter(dayCount)).toEqual([]);
  });

  it('deletes the files of an interrupted import at once', async () => {
    await requestCleanUp(dependencies);
    await dependencies.files.writeFile('data/media-interrupted/photos/a.jpg', 'extracted');

    expect(await listPathsDeletedAfter(0)).toEqual(['data/media-interrupted/photos/a.jpg']);
  });

  it('keeps the files of an import that started after launch', async () => {
    await requestCleanUp(dependencies);
    await dependencies.files.writeFile('data/media-running/photos/a.jpg', 'extracted');

    expect(await listPathsDeletedAfter(-1)).toEqual([]);
  });

  it('keeps the photos of a draft, however old', async () => {
    await dependencies.files.writeFile('data/media/photos/draft.jpg', 'photo');
    await writeMomentDraft(dependencies, {
      ...createMomentDraft('draft', new Date()),
      photos: [buildPhoto({ id: 'draft' })],
    });

    expect(await listPathsDeletedAfter(400)).toEqual([]);
  });

  it('deletes nothing after a failed load', async () => {
    await dependencies.files.writeFile('temp/export/backup.zip', 'archive');
    await dependencies.storage.setItem('currentRevisionId', 'lost');

    expect(await listPathsDeletedAfter(400)).toEqual([]);
  });

  it('keeps the media when it starts before a damaged month is found', async () => {
    const device = await createDamagedDevice({ moments: [buildMoment({ photoIds: ['a'] })] });

    await cleanUpFiles(await startLoading(device), addDays(Date.now(), 400));

    expect(device.files.entries.has('data/media/photos/a.jpg')).toBe(true);
  });

  it('deletes media once a day', async () => {
    await listPathsDeletedAfter(30);
    await dependencies.files.writeFile('data/media/photos/unreferenced.jpg', 'obsolete');

    expect(await listPathsDeletedAfter(30)).toEqual([]);
  });

  it('deletes media again on the same day when requested', async () => {
    await listPathsDeletedAfter(30);
    await dependencies.files.writeFile('data/media/photos/unreferenced.jpg', 'obsolete');

    await requestCleanUp(dependencies);

    expect(await listPathsDeletedAfter(30)).toEqual(['data/media/photos/unreferenced.jpg']);
  });
});

it.each([
  [0, true],
  [1, false],
])('after %i days, deleteExpiredExport keeps the exported archive: %s', async (dayCount, isKept) => {
  await dependencies.files.writeFile('temp/export/backup.zip', 'archive');

  await deleteExpiredExport(dependencies, addDays(Date.now() + 1, dayCount));

  expect(dependencies.files.entries.has('temp/export/backup.zip')).toBe(isKept);
});
