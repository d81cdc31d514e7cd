import { createMomentDraft } from '../../src/domain/moment/momentDraft';
import { requestCleanUp } from '../../src/services/backup/cleanUp';
import { refreshSnapshot } from '../../src/services/backup/snapshot';
import { createDependencies } from '../../src/services/dependencies';
import { writeMomentDraft } from '../../src/services/momentDrafts';
import { openJournal } from '../../src/services/openJournal';
import { createDependenciesWithFiles } from '../support/backup';
import { createTestDependencies, type TestDependencies } from '../support/device';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createDependenciesWithFiles();
});

async function getLaunchStatus(device: TestDependencies) {
  const launchDependencies = createDependencies(device);
  await openJournal(launchDependencies);
  return launchDependencies.journalStore.getState().status;
}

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
