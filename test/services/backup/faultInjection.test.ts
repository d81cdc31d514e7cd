import { isDeepStrictEqual } from 'node:util';

import { convertMomentToDraft } from '../../../src/domain/moment/momentDraft';
import { findMoment, listMomentPhotos } from '../../../src/domain/moment/momentQueries';
import { cleanUpFiles } from '../../../src/services/backup/cleanUp';
import { eraseEverything } from '../../../src/services/backup/eraseEverything';
import { importBackup } from '../../../src/services/backup/importBackup';
import { inspectBackup } from '../../../src/services/backup/inspectBackup';
import { readSnapshot, refreshSnapshot } from '../../../src/services/backup/snapshot';
import { saveMoment } from '../../../src/services/moments';
import { deletePerson } from '../../../src/services/people';
import { importPhotos } from '../../../src/services/photos';
import { markPlanHappened } from '../../../src/services/plans';
import {
  createDependenciesWithFiles,
  exportArchive,
  FULL_JOURNAL,
  readDeviceContent,
  TASK_OPTIONS,
} from '../../support/backup';
import { buildMoment, buildReel } from '../../support/builders';
import { loadDependencies, type TestDependencies } from '../../support/device';
import { injectFault, type FaultMode } from '../../support/faultInjection';

type Operation = (dependencies: TestDependencies) => Promise<unknown>;

const NOW = new Date('2027-01-13T12:00:00Z');
const NEXT_LAUNCH = new Date('2027-01-13T12:01:00Z');
const ARCHIVE_PATH = 'temp/import/backup.zip';

let archive: Uint8Array;

beforeAll(async () => {
  const content = { moments: [buildMoment({ photoIds: ['imported'] })], reels: [buildReel({ id: 'reel' })] };
  archive = await exportArchive(await createDependenciesWithFiles(content));
});

beforeEach(() => {
  jest.setSystemTime(NOW);
});

/** Moves a moment to another month, and replaces one of its photos that a reel uses. */
async function saveEditedMoment(dependencies: TestDependencies) {
  const { months } = dependencies.journalStore.getState().journal;
  const moment = findMoment(months, 'dinner');
  await dependencies.files.writeFile('temp/picked/new.heic', 'new photo');
  const photos = listMomentPhotos(months, moment).slice(0, 1);
  await importPhotos(dependencies, [{ path: 'temp/picked/new.heic' }], moment.id, ([photo]) => photos.push(photo));
  await saveMoment(dependencies, { ...convertMomentToDraft(moment, photos), startAt: '2026-12-31T19:00:00Z' });
}

async function importPickedArchive(dependencies: TestDependencies) {
  await importBackup(dependencies, await inspectBackup(dependencies, ARCHIVE_PATH, TASK_OPTIONS), TASK_OPTIONS);
}

async function createInitialDevice() {
  const dependencies = await createDependenciesWithFiles();
  await refreshSnapshot(dependencies);
  await dependencies.files.writeFile(ARCHIVE_PATH, archive);
  return dependencies;
}

/** Runs `operation` on a new device for each of its steps, with a fault at that step. */
async function runWithEveryFault(operation: Operation, mode: FaultMode) {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const device = await createInitialDevice();
    const fault = injectFault(device, faultIndex, mode);
    const [{ status }] = await Promise.allSettled([operation(device)]);
    fault.clear();
    if (!fault.methodName) {
      return runs;
    }
    runs.push({ device, status, step: `${fault.methodName} at ${faultIndex}` });
  }
}

describe.each(['fail', 'failAfterEffect', 'kill'] as const)('with fault mode %s at every step', (mode) => {
  it.each<[string, Operation]>([
    ['save', saveEditedMoment],
    ['delete person', (dependencies) => deletePerson(dependencies, 'sam')],
    ['mark happened', (dependencies) => markPlanHappened(dependencies, FULL_JOURNAL.plans[0])],
    ['import', importPickedArchive],
    ['erase', eraseEverything],
  ])('%s reloads as the whole old or the whole new journal, with its files', async (_name, operation) => {
    const healthyDevice = await createInitialDevice();
    const oldContent = await readDeviceContent(healthyDevice);
    await operation(healthyDevice);
    const newContent = await readDeviceContent(healthyDevice);

    const outcomes = new Set();
    for (const { device, status, step } of await runWithEveryFault(operation, mode)) {
      const relaunched = await loadDependencies(device);
      await cleanUpFiles(relaunched, NEXT_LAUNCH);
      const content = relaunched.journalStore.getState().status === 'ready' && (await readDeviceContent(device));
      if (isDeepStrictEqual(content, newContent)) {
        outcomes.add('new');
      } else if (isDeepStrictEqual(content, oldContent) && status === 'rejected') {
        outcomes.add('old, with an error');
      } else {
        outcomes.add(`lost data after ${step}`);
      }
    }

    expect([...outcomes]).toEqual(['old, with an error', 'new']);
  });

  it('import leaves a whole snapshot whose media directory exists', async () => {
    for (const { device } of await runWithEveryFault(importPickedArchive, mode)) {
      const { journal } = await readSnapshot(device);

      expect(await device.files.readText(`data/${journal.mediaDirectoryName}/reels/reel.mp4`)).toBe(
        'content of reels/reel.mp4',
      );
    }
  });
});

it('leaves one media directory, which the snapshot refers to, at the launch after a killed import', async () => {
  for (const { device } of await runWithEveryFault(importPickedArchive, 'kill')) {
    await cleanUpFiles(await loadDependencies(device), NEXT_LAUNCH);

    const { journal } = await readSnapshot(device);
    const directoryNames = (await device.files.listFiles('data')).map((file) => file.path.split('/')[1]);
    expect(new Set(directoryNames)).toEqual(new Set([journal.mediaDirectoryName, 'snapshots']));
  }
});
