import { toBackupDocument } from '../../../src/domain/backup/backupDocument';
import { BackupError } from '../../../src/domain/backup/backupError';
import { readSnapshot, refreshSnapshot } from '../../../src/services/backup/snapshot';
import { loadZipLibrary } from '../../../src/services/backup/zipLibrary';
import { createDependencies } from '../../../src/services/dependencies';
import { readMomentDraft } from '../../../src/services/momentDrafts';
import { openJournal } from '../../../src/services/openJournal';
import {
  buildArchive,
  corruptText,
  createAbortingOptions,
  createDependenciesWithFiles,
  exportArchive,
  FULL_JOURNAL,
  importArchive,
  readDeviceContent,
} from '../../support/backup';
import { buildJournal, buildMoment } from '../../support/builders';
import { createTestDependencies, readStoredJournal } from '../../support/device';

const DOCUMENT = toBackupDocument(buildJournal(FULL_JOURNAL), '2027-01-09T12:00:00Z');
const MEDIA_ENTRIES = {
  'photos/a.jpg': 'content of photos/a.jpg',
  'photos/b.jpg': 'content of photos/b.jpg',
  'avatars/sam.jpg': 'content of avatars/sam.jpg',
  'film-posters/alien.jpg': 'content of film-posters/alien.jpg',
  'story-posters/poster.jpg': 'content of story-posters/poster.jpg',
  'reels/reel.mp4': 'content of reels/reel.mp4',
};
const ENTRIES = { 'data.json': JSON.stringify(DOCUMENT), ...MEDIA_ENTRIES };
const EXISTING_JOURNAL = { moments: [buildMoment({ photoIds: ['existing'] })] };

function renameEntries(rename: (name: string) => string) {
  return Object.fromEntries(Object.entries(ENTRIES).map(([name, content]) => [rename(name), content]));
}

/** Returns an archive whose only entry claims `byteCount` bytes in the central directory. */
async function buildArchiveWithDeclaredSize(name: string, byteCount: number) {
  const uncompressedSizeOffset = 24;
  const archive = Buffer.from(await buildArchive({ [name]: '{}' }, 'DEFLATE'));
  archive.writeUInt32LE(byteCount, archive.indexOf('PK\x01\x02') + uncompressedSizeOffset);
  return archive;
}

async function buildEncryptedArchive() {
  const zip = await loadZipLibrary();
  const zipWriter = new zip.ZipWriter(new zip.Uint8ArrayWriter(), { password: 'secret', zipCrypto: true });
  await zipWriter.add('data.json', new zip.Uint8ArrayReader(new TextEncoder().encode(ENTRIES['data.json'])));
  return zipWriter.close();
}

describe('an ordinary backup', () => {
  it.each([
    ['stored by jszip', () => buildArchive(ENTRIES)],
    [
      'zipped again on a Mac',
      () =>
        buildArchive(
          {
            ...renameEntries((name) => `Zoë’s backup/${name}`),
            'Zoë’s backup/.DS_Store': 'Finder settings',
            '__MACOSX/Zoë’s backup/._data.json': 'resource fork',
            '__MACOSX/Zoë’s backup/photos/._a.jpg': 'resource fork',
          },
          'DEFLATE',
        ),
    ],
    [
      'zipped again with Windows separators',
      () =>
        buildArchive(
          renameEntries((name) => `Backup\\${name.replace('/', '\\')}`),
          'DEFLATE',
        ),
    ],
  ])('imports when %s', async (_description, createArchive) => {
    const dependencies = await createTestDependencies(EXISTING_JOURNAL);

    await importArchive(dependencies, await createArchive());

    expect(await readDeviceContent(dependencies)).toEqual(await readDeviceContent(await createDependenciesWithFiles()));
  });

  it('keeps a 29 February birthday without a year through export and import', async () => {
    const dependencies = await createTestDependencies();

    await importArchive(dependencies, await exportArchive(await createDependenciesWithFiles()));

    expect((await readStoredJournal(dependencies)).people[0].birthday).toBe('--02-29');
  });

  it('keeps the record of a file that the archive lacks', async () => {
    const dependencies = await createTestDependencies();
    const { 'photos/a.jpg': omittedPhoto, ...otherEntries } = ENTRIES;

    await importArchive(dependencies, await buildArchive(otherEntries));

    expect((await readDeviceContent(dependencies)).textByMediaPath).toEqual({ ...MEDIA_ENTRIES, 'photos/a.jpg': null });
  });

  it('leaves only the files that the new journal refers to, and its snapshot', async () => {
    const dependencies = await createTestDependencies(EXISTING_JOURNAL);
    await refreshSnapshot(dependencies);

    await importArchive(dependencies, await buildArchive({ ...ENTRIES, 'photos/unreferenced.jpg': 'extra' }));

    expect((await dependencies.files.listFiles('data')).map((file) => file.path)).toEqual([
      ...Object.keys(MEDIA_ENTRIES).map((mediaPath) => `data/media-id-2/${mediaPath}`),
      'data/snapshots/media-id-2.id-3.json',
    ]);
  });

  it('keeps the old directory while the snapshot still refers to it', async () => {
    const dependencies = await createTestDependencies(EXISTING_JOURNAL);
    await refreshSnapshot(dependencies);
    jest.spyOn(dependencies.files, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

    await importArchive(dependencies, await buildArchive(ENTRIES));

    expect((await readSnapshot(dependencies)).journal.mediaDirectoryName).toBe('media');
    expect(await dependencies.files.readText('data/media/photos/existing.jpg')).toBe('image existing');
  });

  it.each([true, false])('keeps appLockEnabled %s from the device', async (appLockEnabled) => {
    const dependencies = await createTestDependencies({ settings: { appLockEnabled } });
    const settings = { appLockEnabled: !appLockEnabled, appearance: 'dark' };

    await importArchive(dependencies, await buildArchive({ 'data.json': JSON.stringify({ ...DOCUMENT, settings }) }));

    expect((await readStoredJournal(dependencies)).settings).toMatchObject({ appLockEnabled, appearance: 'dark' });
  });

  it('keeps the App lock of the snapshot when the journal has not loaded', async () => {
    const device = await createTestDependencies({ settings: { appLockEnabled: true } });
    await refreshSnapshot(device);
    device.storage.values.clear();
    const dependencies = createDependencies(device);
    await openJournal(dependencies);

    await importArchive(dependencies, await buildArchive(ENTRIES));

    expect((await readStoredJournal(device)).settings.appLockEnabled).toBe(true);
  });

  it('counts as the last backup', async () => {
    const dependencies = await createTestDependencies();

    await importArchive(dependencies, await buildArchive(ENTRIES));

    expect((await readStoredJournal(dependencies)).settings.lastBackupAt).toBe('2027-01-09T12:00:00Z');
  });

  it('discards the draft of the replaced journal', async () => {
    const dependencies = await createTestDependencies(EXISTING_JOURNAL);
    await dependencies.storage.setItem('momentDraft', '{}');

    await importArchive(dependencies, await buildArchive(ENTRIES));

    expect(await readMomentDraft(dependencies)).toBeUndefined();
  });
});

describe('a refused or cancelled import changes nothing', () => {
  async function readDeviceState({ storage, files }) {
    return { values: new Map(storage.values), files: await files.listFiles('data') };
  }

  it.each([
    ['a photo', 'notZip', async () => Buffer.from('JFIF'.repeat(100))],
    ['an empty file', 'notZip', async () => new Uint8Array()],
    ['half an archive', 'truncated', async () => (await buildArchive(ENTRIES)).slice(0, 2000)],
    ['a changed byte in data.json', 'damaged', async () => corruptText(await buildArchive(ENTRIES), 'Osteria')],
    [
      'a changed byte in the last file',
      'damaged',
      async () => corruptText(await buildArchive(ENTRIES), 'content of reels'),
    ],
    [
      'a changed byte in a page',
      'damaged',
      async () => corruptText(await buildArchive({ ...ENTRIES, 'index.html': '<h1>' }), '<h1>'),
    ],
    ['a password', 'encrypted', buildEncryptedArchive],
    ['no data.json', 'noDocument', () => buildArchive(MEDIA_ENTRIES)],
    ['two backups', 'multipleDocuments', () => buildArchive({ ...ENTRIES, 'older/data.json': '{}' })],
    ['invalid JSON', 'invalidJson', () => buildArchive({ 'data.json': '{"people": [' })],
    ['another app’s JSON', 'invalidRecord', () => buildArchive({ 'data.json': '{"entries": []}' })],
    ['a newer schemaVersion', 'newerVersion', () => buildArchive({ 'data.json': '{"schemaVersion": 2}' })],
    ['a parent segment in an entry name', 'unsafePath', () => buildArchive({ ...ENTRIES, '../outside.jpg': '' })],
    ['a Windows parent segment', 'unsafePath', () => buildArchive({ ...ENTRIES, 'photos\\..\\..\\outside.jpg': '' })],
    ['an absolute entry name', 'unsafePath', () => buildArchive({ ...ENTRIES, '/outside.jpg': '' })],
    ['a data.json over 100 MB', 'documentTooLarge', () => buildArchiveWithDeclaredSize('data.json', 100_000_001)],
    ['an entry over 500 MB', 'entryTooLarge', () => buildArchiveWithDeclaredSize('reel.mp4', 500_000_001)],
  ])('reports %s as %s', async (_description, problem, createArchive) => {
    const dependencies = await createTestDependencies(EXISTING_JOURNAL);
    const expectedState = await readDeviceState(dependencies);

    await expect(importArchive(dependencies, await createArchive())).rejects.toMatchObject({ problem });

    expect(await readDeviceState(dependencies)).toEqual(expectedState);
  });

  it('reports too little space', async () => {
    const dependencies = await createTestDependencies(EXISTING_JOURNAL);
    const expectedState = await readDeviceState(dependencies);
    dependencies.files.availableByteCount = 1_000_000;

    await expect(importArchive(dependencies, await buildArchive(ENTRIES))).rejects.toMatchObject({
      title: 'Not enough space',
    });

    expect(await readDeviceState(dependencies)).toEqual(expectedState);
  });

  it('stops halfway through extraction when cancelled', async () => {
    const dependencies = await createTestDependencies(EXISTING_JOURNAL);
    const expectedState = await readDeviceState(dependencies);

    await expect(importArchive(dependencies, await buildArchive(ENTRIES), createAbortingOptions())).rejects.toThrow(
      'aborted',
    );

    expect(await readDeviceState(dependencies)).toEqual(expectedState);
  });
});

it.each(['STORE', 'DEFLATE'] as const)(
  'never imports altered content from a %s archive with one inverted byte',
  async (compression) => {
    const source = await createTestDependencies(EXISTING_JOURNAL);
    const expectedContent = await readDeviceContent(source);
    const json = JSON.stringify(toBackupDocument(await readStoredJournal(source), DOCUMENT.exportedAt));
    const archive = await buildArchive({ 'data.json': json, 'photos/existing.jpg': 'image existing' }, compression);

    for (let offset = 0; offset < archive.length; offset += 11) {
      const target = await createTestDependencies();
      const outcome = await importArchive(target, archive.with(offset, ~archive[offset])).then(
        () => readDeviceContent(target),
        (error) => error,
      );
      if (!(outcome instanceof BackupError)) {
        expect({ offset, outcome }).toEqual({ offset, outcome: expectedContent });
      }
    }
  },
);
