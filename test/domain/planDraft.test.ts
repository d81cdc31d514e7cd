import { summarizePlanAlert, summarizeReminderAlert } from '../../src/domain/plan/alertWording';
import { convertDraftToPlan, createPlanDraft, findPlanDraft, validatePlanDraft } from '../../src/domain/plan/planDraft';
import { createDateFormatter } from '../../src/domain/time/dateFormatter';
import { buildJournal, buildPerson, buildPlan, buildReminder } from '../support/builders';

const NOW = new Date('2027-01-09T12:00:00Z');

describe('createPlanDraft', () => {
  it.each([
    ['12:00', { date: '2027-01-09', time: '19:00', alertOffsetMin: 60 }],
    ['18:10', { date: '2027-01-09', time: '19:00', alertOffsetMin: 0 }],
    ['20:30', { date: '2027-01-09', time: '21:00', alertOffsetMin: 0 }],
    ['23:30', { date: '2027-01-10', time: '19:00', alertOffsetMin: 60 }],
  ])('at %s, defaults to a plan with a future alert time', (time, expected) => {
    expect(createPlanDraft('id', { kind: 'plan' }, new Date(`2027-01-09T${time}:00Z`))).toMatchObject(expected);
  });
});

describe('convertDraftToPlan', () => {
  const journal = buildJournal({ plans: [buildPlan({ id: 'ramen', startAt: '2027-01-12T19:00:00+09:00' })] });
  const draft = findPlanDraft(journal, 'plan', 'ramen')!;

  it('keeps the UTC offset of an unchanged time', () => {
    expect(convertDraftToPlan({ ...draft, title: 'Udon' }).startAt).toBe('2027-01-12T19:00:00+09:00');
  });

  it('reads a changed time in the time zone of the device', () => {
    expect(convertDraftToPlan({ ...draft, time: '20:00' }).startAt).toBe('2027-01-12T20:00:00Z');
  });
});

describe.each(['plan', 'reminder'] as const)('validatePlanDraft for a %s', (kind) => {
  it.each([
    ['Add a title', '   '],
    ['Keep it to 200 characters or fewer', 'a'.repeat(201)],
  ])('reports "%s"', (expectedError, title) => {
    expect(validatePlanDraft({ ...createPlanDraft('id', { kind }, NOW), title })).toEqual({ title: expectedError });
  });
});

describe('alert summary', () => {
  const formatter = createDateFormatter({ languageTag: 'en-US', weekStartsOn: 0, uses24HourClock: true }, 2027);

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
});
