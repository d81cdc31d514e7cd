import * as fc from 'fast-check';

import { toBackupDocument } from '../../../src/domain/backup/backupDocument';
import { validateBackupDocument } from '../../../src/domain/backup/documentParsing';
import { buildMonthShards } from '../../../src/domain/journal';
import { listMoments, listPhotos } from '../../../src/domain/moment/momentQueries';
import { buildAlertSchedule } from '../../../src/domain/plan/alertSchedule';
import { readSnapshot, refreshSnapshot } from '../../../src/services/backup/snapshot';
import type { Journal } from '../../../src/types/journal';
import { createDependenciesWithFiles, exportArchive, importArchive, readDeviceContent } from '../../support/backup';
import { createTestDependencies, readStoredJournal, type TestDependencies } from '../../support/device';
import { actionInputArbitrary, JOURNAL_ACTIONS } from '../../support/journalActions';
import { setTimeZone } from '../../support/timeZone';

const NOW = '2027-01-09T12:00:00Z';

const action = fc.tuple(fc.constantFrom(...Object.keys(JOURNAL_ACTIONS)), actionInputArbitrary);

function assertAfterActions(seed: number, checkInvariant: (dependencies: TestDependencies) => Promise<void>) {
  const property = fc.asyncProperty(fc.array(action, { maxLength: 30, size: 'max' }), async (actions) => {
    setTimeZone('UTC');
    const dependencies = await createDependenciesWithFiles();
    for (const [actionName, input] of actions) {
      await JOURNAL_ACTIONS[actionName](dependencies, dependencies.journalStore.getState().journal, input);
    }
    await checkInvariant(dependencies);
  });
  return fc.assert(property, { seed, numRuns: 12 });
}

/** The order of a month's photo records has no meaning, and reading a document changes it. */
function sortPhotoRecords<Content extends Pick<Journal, 'months'>>(content: Content): Content {
  return { ...content, months: buildMonthShards(listMoments(content.months), listPhotos(content.months)) };
}

beforeEach(() => {
  jest.setSystemTime(new Date(NOW));
});

describe('after any sequence of actions', () => {
  it('every record is valid and no reference dangles', () =>
    assertAfterActions(1, async (dependencies) => {
      const backup = toBackupDocument(await readStoredJournal(dependencies), NOW);

      expect(await validateBackupDocument(backup, async () => {})).toEqual(backup);
    }));

  it('every referenced file exists', () =>
    assertAfterActions(2, async (dependencies) => {
      expect(Object.values((await readDeviceContent(dependencies)).textByMediaPath)).not.toContain(null);
    }));

  it('the export imports with the same records and files', () =>
    assertAfterActions(3, async (source) => {
      const target = await createTestDependencies();

      await importArchive(target, await exportArchive(source));

      expect(await readDeviceContent(target)).toEqual(sortPhotoRecords(await readDeviceContent(source)));
    }));

  it('the snapshot holds the stored journal', () =>
    assertAfterActions(4, async (dependencies) => {
      await refreshSnapshot(dependencies);

      expect((await readSnapshot(dependencies)).journal).toEqual(
        sortPhotoRecords(await readStoredJournal(dependencies)),
      );
    }));

  it('every alert is in the future', () =>
    assertAfterActions(5, async (dependencies) => {
      const alerts = buildAlertSchedule(await readStoredJournal(dependencies), new Date(NOW));

      expect(alerts.filter((alert) => alert.fireAtMs > Date.parse(NOW))).toEqual(alerts);
    }));
});
