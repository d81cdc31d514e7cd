import JSZip from 'jszip';

import { exportBackup } from '../../../src/services/backup/exportBackup';
import { createAbortingOptions, createDependenciesWithFiles, exportArchive, TASK_OPTIONS } from '../../support/backup';
import { buildMoment } from '../../support/builders';
import { setTimeZone } from '../../support/timeZone';

async function exportAndUnzip(dependencies) {
  return JSZip.loadAsync(await exportArchive(dependencies), { checkCRC32: true });
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-09T23:30:00Z'));
});

it('writes an archive in which jszip finds data.json, the pages and every media file', async () => {
  const dependencies = await createDependenciesWithFiles();
  await dependencies.files.writeFile('data/media/thumbnails/photos/a.jpg', 'thumbnail');

  const zip = await exportAndUnzip(dependencies);

  expect(Object.keys(zip.files)).toEqual([
    'data.json',
    'index.html',
    '2026.html',
    '2027.html',
    'photos/a.jpg',
    'photos/b.jpg',
    'avatars/sam.jpg',
    'film-posters/alien.jpg',
    'story-posters/poster.jpg',
    'reels/reel.mp4',
  ]);
});

it('writes every collection to data.json with the version and the export time', async () => {
  const zip = await exportAndUnzip(await createDependenciesWithFiles());

  expect(JSON.parse(await zip.file('data.json').async('string'))).toMatchObject({
    schemaVersion: 1,
    exportedAt: '2027-01-09T23:30:00Z',
    people: [{ name: 'Sam' }, { name: 'Zoë' }],
    moments: [{ id: 'dinner' }, { id: 'movie' }, { id: 'coffee' }],
    photos: [{ localUri: 'photos/a.jpg' }, { localUri: 'photos/b.jpg' }],
    films: [{ title: 'Alien' }],
    plans: [{ title: 'Ramen' }],
    reminders: [{ title: 'Graduation' }],
    reels: [{ id: 'reel' }],
    storyPosters: [{ id: 'poster' }],
    settings: { meetupAlerts: true },
  });
});

it('copies a file of several chunks byte for byte', async () => {
  const dependencies = await createDependenciesWithFiles();
  const video = Uint8Array.from({ length: 700_001 }, (_, index) => index % 251);
  await dependencies.files.writeFile('data/media/reels/reel.mp4', video);

  const zip = await exportAndUnzip(dependencies);

  expect(Buffer.compare(await zip.file('reels/reel.mp4').async('uint8array'), video)).toBe(0);
});

it('names the archive after the local date', async () => {
  setTimeZone('Asia/Tokyo');

  const { archivePath } = await exportBackup(await createDependenciesWithFiles(), TASK_OPTIONS);

  expect(archivePath).toBe('temp/export/Fondly-backup-2027-01-10.zip');
});

it('counts a missing file instead of failing', async () => {
  const dependencies = await createDependenciesWithFiles();
  await dependencies.files.deleteFile('data/media/photos/a.jpg');

  expect(await exportBackup(dependencies, TASK_OPTIONS)).toMatchObject({ missingFileCount: 1 });
});

it('omits a dangling reference, which import would refuse', async () => {
  const moment = buildMoment({ personIds: ['deleted'], filmId: 'deleted' });

  const zip = await exportAndUnzip(await createDependenciesWithFiles({ moments: [moment] }));

  const { moments } = JSON.parse(await zip.file('data.json').async('string'));
  expect(moments).toEqual([{ ...moment, personIds: [], filmId: undefined }]);
});

it('refuses a file that is over the limit of import', async () => {
  const dependencies = await createDependenciesWithFiles();
  dependencies.files.listFiles = async () => [
    { path: 'data/media/reels/reel.mp4', byteCount: 500_000_001, modifiedAtMs: 0 },
  ];

  await expect(exportBackup(dependencies, TASK_OPTIONS)).rejects.toMatchObject({ problem: 'entryTooLarge' });
});

it('refuses when the archive would not fit on the device', async () => {
  const dependencies = await createDependenciesWithFiles();
  dependencies.files.availableByteCount = 1_000_000;

  await expect(exportBackup(dependencies, TASK_OPTIONS)).rejects.toMatchObject({ title: 'Not enough space' });
});

it('reports progress that rises to 1', async () => {
  const fractions: number[] = [];

  await exportBackup(await createDependenciesWithFiles(), {
    ...TASK_OPTIONS,
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions[0]).toBeLessThan(0.1);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it('leaves no file when it is cancelled', async () => {
  const dependencies = await createDependenciesWithFiles();

  await expect(exportBackup(dependencies, createAbortingOptions())).rejects.toThrow('aborted');

  expect(await dependencies.files.listFiles('temp')).toEqual([]);
});

it('deletes the archive of the previous export', async () => {
  const dependencies = await createDependenciesWithFiles();
  await dependencies.files.writeFile('temp/export/Fondly-backup-2027-01-08.zip', 'previous');

  await exportBackup(dependencies, TASK_OPTIONS);

  expect(await dependencies.files.listFiles('temp')).toMatchObject([
    { path: 'temp/export/Fondly-backup-2027-01-09.zip' },
  ]);
});
