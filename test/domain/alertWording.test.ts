import { summarizePlanAlert, summarizeReminderAlert } from '../../src/domain/plan/alertWording';
import { buildJournal, buildPerson, buildPlan, buildReminder } from '../support/builders';
import { buildFormatter } from '../support/formatter';

const NOW = new Date('2027-01-09T12:00:00Z');
const formatter = buildFormatter({ uses24HourClock: true });

it('states the alert time', () => {
  const summary = summarizePlanAlert(buildJournal(), buildPlan({ alertOffsetMin: 60 }), formatter, NOW);

  expect(summary).toEqual({ isScheduled: true, text: 'Next alert: Tue, Jan 12 at 18:00' });
});

it('states next year’s alert time when a yearly one has passed', () => {
  const reminder = buildReminder({ date: '2027-01-09', repeatYearly: true });

  expect(summarizeReminderAlert(buildJournal(), reminder, formatter, NOW).text).toBe(
    'The alert time has already passed. Next alert: Sun, Jan 9, 2028 at 09:00',
  );
});

it('states that meetup alerts are off', () => {
  const journal = buildJournal({ settings: { meetupAlerts: false } });

  expect(summarizePlanAlert(journal, buildPlan(), formatter, NOW).text).toMatch(/^Meetup alerts are off/);
});

it('states that the person of a reminder is muted', () => {
  const journal = buildJournal({ people: [buildPerson({ id: 'sam', alertsEnabled: false })] });

  const summary = summarizeReminderAlert(journal, buildReminder({ personId: 'sam' }), formatter, NOW);

  expect(summary.text).toMatch(/^Alerts about this person are off/);
});
