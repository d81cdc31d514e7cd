import { addDays } from 'date-fns';

import { EMPTY_JOURNAL, updateSettings } from '../../../src/domain/journal';
import { createMomentDraft } from '../../../src/domain/moment/momentDraft';
import { cleanUpFiles, deleteExpiredExport, requestCleanUp } from '../../../src/services/backup/cleanUp';
import { eraseEverything } from '../../../src/services/backup/eraseEverything';
import { measureStorage } from '../../../src/services/backup/measureStorage';
import { readSnapshot, refreshSnapshot } from '../../../src/services/backup/snapshot';
import { createDependencies } from '../../../src/services/dependencies';
import { writeMomentDraft } from '../../../src/services/momentDrafts';
import { openJournal } from '../../../src/services/openJournal';
import { deletePerson } from '../../../src/services/people';
import { createDependenciesWithFiles } from '../../support/backup';
import { buildMoment, buildPhoto } from '../../support/builders';
import { createDamagedDevice, createTestDependencies, startLoading, type TestDependencies } from '../../support/device';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createDependenciesWithFiles();
});

async function launchAgain(device: TestDependencies) {
  const relaunched = createDependencies(device);
  await openJournal(relaunched);
  return relaunched;
}

async function getLaunchStatus(device: TestDependencies) {
  return (await launchAgain(device)).journalStore.getState().status;
}

function commitDarkAppearance() {
  return dependencies.journalStore.commitChanges((journal) => updateSettings(journal, { appearance: 'dark' }));
}

function listPaths() {
  return [...dependencies.files.entries.keys()];
}

describe('snapshot', () => {
  it('holds the whole journal and the name of its media directory', async () => {
    await dependencies.journalStore.commitChanges((journal) => ({ ...journal, mediaDirectoryName: 'media-imported' }));

    await refreshSnapshot(dependencies);

    expect((await readSnapshot(dependencies)).journal).toEqual(dependencies.journalStore.getState().journal);
  });

  it('is not written again while the journal is unchanged, even after a relaunch', async () => {
    await refreshSnapshot(dependencies);
    const writeFile = jest.spyOn(dependencies.files, 'writeFile');

    await refreshSnapshot(await launchAgain(dependencies));

    expect(writeFile).not.toHaveBeenCalled();
  });

  it('is replaced after a change', async () => {
    await refreshSnapshot(dependencies);
    await commitDarkAppearance();

    await refreshSnapshot(dependencies);

    expect((await readSnapshot(dependencies)).journal.settings.appearance).toBe('dark');
    expect(await dependencies.files.listFiles('data/snapshots')).toHaveLength(1);
  });

  it('includes a commit that is still running', async () => {
    await Promise.all([commitDarkAppearance(), refreshSnapshot(dependencies)]);

    expect((await readSnapshot(dependencies)).journal.settings.appearance).toBe('dark');
  });

  it('loses a deleted person at the next launch when the app was killed in the foreground', async () => {
    await cleanUpFiles(dependencies, new Date());
    await refreshSnapshot(dependencies);
    await deletePerson(dependencies, 'zoe');

    await cleanUpFiles(await launchAgain(dependencies), new Date());

    expect((await readSnapshot(dependencies)).journal.people).toMatchObject([{ id: 'sam' }]);
  });

  it('stays whole when its replacement is cut off', async () => {
    await refreshSnapshot(dependencies);
    await commitDarkAppearance();
    const { writeFile } = dependencies.files;
    dependencies.files.writeFile = async (path, content) => {
      await writeFile(path, content.slice(0, 100));
      throw new Error('ENOSPC');
    };

    await expect(refreshSnapshot(dependencies)).rejects.toThrow('ENOSPC');

    expect((await readSnapshot(dependencies)).journal.settings.appearance).toBe('system');
  });

  it('rescues the journal in memory when storage resets while the app runs', async () => {
    dependencies.storage.values.clear();

    await refreshSnapshot(dependencies);

    expect((await readSnapshot(dependencies)).journal.people).toHaveLength(2);
  });

  it('is not overwritten after a failed load', async () => {
    await refreshSnapshot(dependencies);
    await dependencies.storage.setItem('currentRevisionId', 'lost');

    await refreshSnapshot(await launchAgain(dependencies));

    expect((await readSnapshot(dependencies)).journal.people).toHaveLength(2);
  });

  it('is not offered when it is damaged', async () => {
    await dependencies.files.writeFile('data/snapshots/media.id-1.json', '{"people": [');

    expect(await readSnapshot(dependencies)).toBeUndefined();
  });
});

describe('openJournal', () => {
  it('reports empty storage as missing when a snapshot exists', async () => {
    await refreshSnapshot(dependencies);
    dependencies.storage.values.clear();

    expect(await getLaunchStatus(dependencies)).toBe('missing');
  });

  it('reports empty storage as missing when media exists without a snapshot', async () => {
    dependencies.storage.values.clear();

    expect(await getLaunchStatus(dependencies)).toBe('missing');
  });

  it.each([
    ['its first draft', (freshInstall) => writeMomentDraft(freshInstall, createMomentDraft('draft', new Date()))],
    ['its first import', requestCleanUp],
  ])('opens a fresh install that was killed with the photos of %s', async (_description, startOperation) => {
    const freshInstall = await createTestDependencies();
    await startOperation(freshInstall);
    await freshInstall.files.writeFile('data/media/photos/a.jpg', 'photo');

    expect(await getLaunchStatus(freshInstall)).toBe('ready');
  });

  it('opens a fresh install that went to the background before its first save', async () => {
    const freshInstall = await createTestDependencies();
    await refreshSnapshot(freshInstall);

    expect(await getLaunchStatus(freshInstall)).toBe('ready');
  });
});

describe('cleanUpFiles', () => {
  async function listPathsDeletedAfter(dayCount: number) {
    const previousPaths = listPaths();
    await cleanUpFiles(await launchAgain(dependencies), addDays(Date.now() + 1, dayCount));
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

describe('eraseEverything', () => {
  it('deletes the media, the snapshot and cached archives', async () => {
    await refreshSnapshot(dependencies);
    await dependencies.files.writeFile('temp/export/backup.zip', 'archive');

    await eraseEverything(dependencies);

    expect(listPaths()).toEqual([]);
  });

  it('leaves no text of the journal or the draft in storage', async () => {
    await writeMomentDraft(dependencies, { ...createMomentDraft('draft', new Date()), note: 'Unsaved' });

    await eraseEverything(dependencies);

    expect([...dependencies.storage.values.values()].join()).not.toMatch(/Sam|Osteria|Alien|Ramen|Unsaved/);
  });

  it('leaves a device that launches with an empty journal', async () => {
    await refreshSnapshot(dependencies);

    await eraseEverything(dependencies);

    expect((await launchAgain(dependencies)).journalStore.getState()).toEqual({
      status: 'ready',
      journal: { ...EMPTY_JOURNAL, mediaDirectoryName: 'media-id-2' },
    });
  });

  it('dismisses the delivered alerts', async () => {
    const { notifications } = dependencies;
    const target = { kind: 'person', id: 'sam' } as const;
    notifications.deliveredAlerts = [
      { id: 'birthday:sam:0', category: 'anniversary', fireAtMs: 0, title: 'Sam’s birthday', body: '', target },
    ];

    await eraseEverything(dependencies);

    expect(notifications.deliveredAlerts).toEqual([]);
  });

  it('deletes the files when the delivered alerts cannot be dismissed', async () => {
    jest.spyOn(dependencies.notifications, 'dismissDeliveredAlerts').mockRejectedValue(new Error('Dismissal failed'));

    await eraseEverything(dependencies);

    expect(listPaths()).toEqual([]);
  });

  it('says so when files remain', async () => {
    jest.spyOn(dependencies.files, 'deleteDirectory').mockRejectedValue(new Error('EIO'));

    await expect(eraseEverything(dependencies)).rejects.toThrow('some files remain');
  });
});

it('measures storage by kind', async () => {
  await dependencies.files.writeFile('data/media/thumbnails/photos/a.jpg', new Uint8Array(1000));
  await dependencies.files.writeFile('data/snapshots/media.id-1.json', new Uint8Array(300));
  await dependencies.files.writeFile('temp/export/backup.zip', new Uint8Array(5000));

  expect(await measureStorage(dependencies)).toEqual([
    { kind: 'photos', byteCount: 1072 },
    { kind: 'reels', byteCount: 25 },
    { kind: 'posters', byteCount: 68 },
    { kind: 'snapshot', byteCount: 300 },
    { kind: 'temporary', byteCount: 5000 },
  ]);
});
