import { isBackupReminderDue } from '../../../src/domain/backup/backupReminder';
import { buildJournal, buildMoment, buildPerson } from '../../support/builders';

const NOW = new Date('2027-01-31T12:00:00Z');
const LAST_YEAR = '2026-01-01T12:00:00Z';
const LAST_SUMMER = '2026-07-01T12:00:00Z';
const THIRTY_DAYS_AGO = '2027-01-01T12:00:00Z';
const TWENTY_NINE_DAYS_AGO = '2027-01-02T12:00:00Z';

it.each([
  [true, 'logged 30 days ago and never exported', THIRTY_DAYS_AGO, THIRTY_DAYS_AGO, undefined],
  [true, 'edited 30 days ago, after the export', LAST_YEAR, THIRTY_DAYS_AGO, LAST_SUMMER],
  [false, 'logged 29 days ago, long after the export', TWENTY_NINE_DAYS_AGO, TWENTY_NINE_DAYS_AGO, LAST_SUMMER],
  [false, 'unchanged since an old export', LAST_YEAR, LAST_YEAR, LAST_SUMMER],
  [false, 'exported recently', THIRTY_DAYS_AGO, THIRTY_DAYS_AGO, TWENTY_NINE_DAYS_AGO],
])('is %s for a moment %s', (expected, _description, createdAt, updatedAt, lastBackupAt) => {
  const journal = buildJournal({ moments: [buildMoment({ createdAt, updatedAt })], settings: { lastBackupAt } });

  expect(isBackupReminderDue(journal, NOW)).toBe(expected);
});

it('counts a new person as a change', () => {
  expect(isBackupReminderDue(buildJournal({ people: [buildPerson({ createdAt: LAST_SUMMER })] }), NOW)).toBe(true);
});

it('is not due for an empty journal', () => {
  expect(isBackupReminderDue(buildJournal(), NOW)).toBe(false);
});
