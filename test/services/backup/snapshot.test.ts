import { updateSettings } from '../../../src/domain/journal';
import { cleanUpFiles } from '../../../src/services/backup/cleanUp';
import { readSnapshot, refreshSnapshot } from '../../../src/services/backup/snapshot';
import { deletePerson } from '../../../src/services/people';
import { createDependenciesWithFiles } from '../../support/backup';
import { loadDependencies, type TestDependencies } from '../../support/device';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createDependenciesWithFiles();
});

function commitDarkAppearance() {
  return dependencies.journalStore.commitChanges((journal) => updateSettings(journal, { appearance: 'dark' }));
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

    await refreshSnapshot(await loadDependencies(dependencies));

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

    await cleanUpFiles(await loadDependencies(dependencies), new Date());

    expect((await readSnapshot(dependencies)).journal.people).toMatchObject([{ id: 'sam' }]);
  });

  it('stays whole when writing its replacement fails halfway', async () => {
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

  it('is written from memory when storage resets while the app runs', async () => {
    dependencies.storage.values.clear();

    await refreshSnapshot(dependencies);

    expect((await readSnapshot(dependencies)).journal.people).toHaveLength(2);
  });

  it('is not overwritten after a failed load', async () => {
    await refreshSnapshot(dependencies);
    await dependencies.storage.setItem('currentRevisionId', 'lost');

    await refreshSnapshot(await loadDependencies(dependencies));

    expect((await readSnapshot(dependencies)).journal.people).toHaveLength(2);
  });

  it('is not offered when it is damaged', async () => {
    await dependencies.files.writeFile('data/snapshots/media.id-1.json', '{"people": [');

    expect(await readSnapshot(dependencies)).toBeUndefined();
  });
});
