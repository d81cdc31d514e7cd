import { EMPTY_JOURNAL } from '../../../src/domain/journal';
import { createMomentDraft } from '../../../src/domain/moment/momentDraft';
import { eraseEverything } from '../../../src/services/backup/eraseEverything';
import { refreshSnapshot } from '../../../src/services/backup/snapshot';
import { writeMomentDraft } from '../../../src/services/momentDrafts';
import { createDependenciesWithFiles } from '../../support/backup';
import { listFilePaths, loadDependencies, type TestDependencies } from '../../support/device';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createDependenciesWithFiles();
});

it('deletes the media, the snapshot and cached archives', async () => {
  await refreshSnapshot(dependencies);
  await dependencies.files.writeFile('temp/export/backup.zip', 'archive');

  await eraseEverything(dependencies);

  expect(listFilePaths(dependencies)).toEqual([]);
});

it('leaves no text of the journal or the draft in storage', async () => {
  await writeMomentDraft(dependencies, { ...createMomentDraft('draft', new Date()), note: 'Unsaved' });

  await eraseEverything(dependencies);

  expect([...dependencies.storage.values.values()].join()).not.toMatch(/Sam|Osteria|Alien|Ramen|Unsaved/);
});

it('leaves a device that launches with an empty journal', async () => {
  await refreshSnapshot(dependencies);

  await eraseEverything(dependencies);

  expect((await loadDependencies(dependencies)).journalStore.getState()).toEqual({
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

  expect(listFilePaths(dependencies)).toEqual([]);
});

it('says so when files remain', async () => {
  jest.spyOn(dependencies.files, 'deleteDirectory').mockRejectedValue(new Error('EIO'));

  await expect(eraseEverything(dependencies)).rejects.toThrow('some files remain');
});
