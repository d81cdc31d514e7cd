import { isBackupReminderDue, recordBackup, recordUnexportedChange } from '../../../src/domain/backup/backupReminder';
import { updateSettings } from '../../../src/domain/journal';
import { updatePerson } from '../../../src/domain/person/personUpdates';
import { buildJournal, buildMoment, buildPerson, buildPlan, buildReminder } from '../../support/builders';

const NOW = new Date('2027-01-31T12:00:00Z');
const THIRTY_DAYS_AGO = new Date('2027-01-01T12:00:00Z');
const TWENTY_NINE_DAYS_AGO = new Date('2027-01-02T12:00:00Z');

const exportedJournal = buildJournal({
  people: [buildPerson({ id: 'sam' })],
  settings: { lastBackupAt: '2026-07-01T12:00:00Z' },
});

const editNotes = (journal) => updatePerson(journal, 'sam', { notes: 'No mushrooms' });
const applyUpdate = (journal, update, changedAt) => recordUnexportedChange(journal, update(journal), changedAt);

it.each([
  [true, 'a new moment', (journal) => ({ ...journal, months: buildJournal({ moments: [buildMoment()] }).months })],
  [true, 'an edit of person notes', editNotes],
  [true, 'a new plan', (journal) => ({ ...journal, plans: [buildPlan()] })],
  [true, 'a new reminder', (journal) => ({ ...journal, reminders: [buildReminder()] })],
  [false, 'a change of settings', (journal) => updateSettings(journal, { appearance: 'dark' })],
])('is %s 30 days after %s', (expected, _description, update) => {
  expect(isBackupReminderDue(applyUpdate(exportedJournal, update, THIRTY_DAYS_AGO), NOW)).toBe(expected);
});

it('is not due 29 days after a change, however old the export', () => {
  expect(isBackupReminderDue(applyUpdate(exportedJournal, editNotes, TWENTY_NINE_DAYS_AGO), NOW)).toBe(false);
});

it('is not postponed by a later change', () => {
  const changedJournal = applyUpdate(exportedJournal, editNotes, THIRTY_DAYS_AGO);

  expect(isBackupReminderDue(applyUpdate(changedJournal, editNotes, NOW), NOW)).toBe(true);
});

it('is cleared by an export', () => {
  const changedJournal = applyUpdate(exportedJournal, editNotes, THIRTY_DAYS_AGO);

  expect(isBackupReminderDue(recordBackup(changedJournal, '2027-01-02T12:00:00Z'), NOW)).toBe(false);
});

it('is not due for an empty journal', () => {
  expect(isBackupReminderDue(buildJournal(), NOW)).toBe(false);
});
