import { removeMoment } from '../../src/domain/moment/momentUpdates';
import { buildAlertSchedule } from '../../src/domain/plan/alertSchedule';
import { addCalendarDays } from '../../src/domain/time/calendar';
import {
  buildJournal,
  buildMoment,
  buildPerson,
  buildPlan,
  buildReminder,
  type JournalContent,
} from '../support/builders';
import { setTimeZone } from '../support/timeZone';

const NOW = '2027-01-09T12:00:00Z';
const sam = buildPerson({ id: 'sam', name: 'Sam Okafor' });

function buildAlerts(content: JournalContent, now = NOW) {
  return buildAlertSchedule(buildJournal(content), new Date(now));
}

/** Returns the fire times in UTC, to the minute. */
function listFireTimes(content: JournalContent, now = NOW) {
  return buildAlerts(content, now).map((alert) => new Date(alert.fireAtMs).toISOString().slice(0, 16));
}

describe('plans', () => {
  it.each([
    [0, '2027-01-12T19:00:00Z', 'Starting now, with Sam'],
    [60, '2027-01-12T18:00:00Z', 'In 1 hour, with Sam'],
    [1440, '2027-01-11T19:00:00Z', 'This time tomorrow, with Sam'],
  ] as const)('alerts %i minutes before the start', (alertOffsetMin, fireTime, body) => {
    const alerts = buildAlerts({ people: [sam], plans: [buildPlan({ alertOffsetMin, personIds: ['sam'] })] });

    expect(alerts).toMatchObject([{ title: 'Ramen', body, fireAtMs: Date.parse(fireTime) }]);
  });

  it('keeps the clock time of a one-day offset across a daylight saving change', () => {
    setTimeZone('Europe/Madrid');
    const plan = buildPlan({ startAt: '2027-03-28T19:00:00+02:00', alertOffsetMin: 1440 });

    expect(listFireTimes({ plans: [plan] })).toEqual(['2027-03-27T18:00']);
  });

  it('omits a plan whose alert time has passed', () => {
    expect(buildAlerts({ plans: [buildPlan({ startAt: '2027-01-09T12:30:00Z', alertOffsetMin: 60 })] })).toEqual([]);
  });

  it.each(['done', 'cancelled'] as const)('omits a %s plan', (state) => {
    expect(buildAlerts({ plans: [buildPlan({ state })] })).toEqual([]);
  });

  it('alerts for the next occurrence of an unanswered yearly plan', () => {
    const plan = buildPlan({ startAt: '2025-05-12T21:00:00Z', repeatYearly: true });

    expect(listFireTimes({ plans: [plan] })).toEqual(['2027-05-12T21:00']);
  });

  it('omits an archived person from the text', () => {
    const people = [sam, buildPerson({ id: 'mia', name: 'Mia', archivedAt: NOW })];

    const alerts = buildAlerts({ people, plans: [buildPlan({ personIds: ['mia', 'sam'] })] });

    expect(alerts).toMatchObject([{ body: 'Starting now, with Sam' }]);
  });
});

describe('reminders', () => {
  it('alerts in the time zone of the device', () => {
    setTimeZone('Asia/Tokyo');

    expect(listFireTimes({ reminders: [buildReminder({ time: '10:30' })] })).toEqual(['2027-02-01T01:30']);
  });

  it.each([{ enabled: false }, { date: '2027-01-09' }])('omits a reminder with %p', (overrides) => {
    expect(buildAlerts({ reminders: [buildReminder(overrides)] })).toEqual([]);
  });

  it('does not repeat a yearly reminder before its first date', () => {
    const reminder = buildReminder({ date: '2030-02-01', repeatYearly: true });

    expect(listFireTimes({ reminders: [reminder] })).toEqual(['2030-02-01T09:00']);
  });

  it('moves a 1 January reminder on a year once its 31 December alert has passed', () => {
    const reminder = buildReminder({ date: '2020-01-01', repeatYearly: true, alertOffsetMin: 1440 });

    expect(listFireTimes({ reminders: [reminder] }, '2027-12-31T10:00:00Z')).toEqual(['2028-12-31T09:00']);
  });
});

describe('birthdays and anniversaries', () => {
  it('alerts on 1 August at 09:00 in America/Vancouver', () => {
    setTimeZone('America/Vancouver');

    expect(buildAlerts({ people: [{ ...sam, birthday: '1991-08-01' }] })).toMatchObject([
      { title: 'Sam’s birthday', body: 'Sam turns 36 today.', fireAtMs: Date.parse('2027-08-01T09:00:00-07:00') },
    ]);
  });

  it.each([
    ['2027-01-09T08:59:00Z', '2027-01-09T09:00'],
    ['2027-01-09T09:00:00Z', '2028-01-09T09:00'],
  ])('at %s, alerts for a 9 January birthday at %s', (now, expectedTime) => {
    expect(listFireTimes({ people: [{ ...sam, birthday: '--01-09' }] }, now)).toEqual([expectedTime]);
  });

  it.each([
    ['2027-02-01T12:00:00Z', '2027-02-28T09:00'],
    ['2028-02-01T12:00:00Z', '2028-02-29T09:00'],
  ])('at %s, alerts for a 29 February birthday and anniversary at %s', (now, expectedTime) => {
    const people = [{ ...sam, birthday: '1996-02-29' }];
    const moments = [buildMoment({ startAt: '2024-02-29T19:00:00Z', personIds: ['sam'] })];

    expect(listFireTimes({ people, moments }, now)).toEqual([expectedTime, expectedTime]);
  });

  it('adds the last initial when another person has the same first name', () => {
    const alerts = buildAlerts({ people: [{ ...sam, birthday: '--02-01' }, buildPerson({ name: 'Sam Kim' })] });

    expect(alerts).toMatchObject([{ title: 'Sam O.’s birthday' }]);
  });

  it('states no age for a birthday without a year', () => {
    const alerts = buildAlerts({ people: [{ ...sam, birthday: '--02-29' }] });

    expect(alerts).toMatchObject([{ body: 'It’s today. A good day to say hello.' }]);
  });

  it('schedules the first anniversary on the day of the first moment', () => {
    const moments = [buildMoment({ startAt: '2027-01-09T07:00:00Z', personIds: ['sam'] })];

    expect(listFireTimes({ people: [sam], moments }, '2027-01-09T08:00:00Z')).toEqual(['2028-01-09T09:00']);
  });

  it('has no anniversary until the first moment starts', () => {
    const moments = [buildMoment({ startAt: '2027-02-01T19:00:00Z', personIds: ['sam'] })];

    expect(buildAlerts({ people: [sam], moments })).toEqual([]);
  });

  it('moves the anniversary when the first moment is deleted', () => {
    const moments = ['2025-03-14', '2025-06-02', '2025-06-20'].map((date) =>
      buildMoment({ id: date, startAt: `${date}T19:00:00Z`, personIds: ['sam'] }),
    );
    const journal = buildJournal({ people: [sam], moments });

    const [alertBefore] = buildAlertSchedule(journal, new Date(NOW));
    const [alertAfter] = buildAlertSchedule(removeMoment(journal, '2025-03-14'), new Date(NOW));

    expect(alertBefore?.fireAtMs).toBe(Date.parse('2027-03-14T09:00:00Z'));
    expect(alertAfter?.fireAtMs).toBe(Date.parse('2027-06-02T09:00:00Z'));
  });
});

describe('overdue meetups', () => {
  const people = [{ ...sam, meetupIntervalDays: 14, createdAt: '2027-01-01T10:00:00Z' }];

  it('alerts once, on the due date', () => {
    expect(buildAlerts({ people })).toMatchObject([
      { title: 'Time to see Sam?', category: 'meetup', fireAtMs: Date.parse('2027-01-15T09:00:00Z') },
    ]);
  });

  it('does not alert again while the person stays overdue', () => {
    expect(buildAlerts({ people }, '2027-01-15T09:01:00Z')).toEqual([]);
  });
});

describe('a journal with every kind of alert', () => {
  const person = { ...sam, birthday: '--01-13', meetupIntervalDays: 365, notes: 'Private text' };
  const content: JournalContent = {
    people: [person],
    moments: [buildMoment({ startAt: '2026-01-14T19:00:00Z', personIds: ['sam'], note: 'Private text' })],
    plans: [buildPlan()],
    reminders: [buildReminder({ personId: 'sam' })],
  };
  const plansWithSam = [buildPlan({ personIds: ['sam'] })];

  it.each<[string, JournalContent, string[]]>([
    [
      'meetupAlerts off',
      { settings: { meetupAlerts: false } },
      ['Sam’s birthday', 'Anniversary with Sam', 'Graduation'],
    ],
    ['anniversaryAlerts off', { settings: { anniversaryAlerts: false } }, ['Ramen', 'Time to see Sam?', 'Graduation']],
    [
      'birthdayAlertEnabled off',
      { people: [{ ...person, birthdayAlertEnabled: false }] },
      ['Ramen', 'Time to see Sam?', 'Anniversary with Sam', 'Graduation'],
    ],
    ['alertsEnabled off', { people: [{ ...person, alertsEnabled: false }], plans: plansWithSam }, ['Ramen']],
    ['the person archived', { people: [{ ...person, archivedAt: NOW }], plans: plansWithSam }, []],
  ])('keeps only the permitted alerts with %s', (_description, overrides, expectedTitles) => {
    expect(buildAlerts({ ...content, ...overrides }).map((alert) => alert.title)).toEqual(expectedTitles);
  });

  it('includes no note text', () => {
    expect(JSON.stringify(buildAlerts(content))).not.toContain('Private text');
  });
});

it('keeps the 60 nearest alerts across all kinds', () => {
  const dates = Array.from({ length: 70 }, (_, index) => addCalendarDays('2027-02-01', index)).reverse();
  const people = dates.map((date) => buildPerson({ birthday: `--${date.slice(5)}` }));
  const reminders = dates.map((date) => buildReminder({ date, time: '10:00' }));

  const fireTimes = listFireTimes({ people, reminders });

  expect(fireTimes).toHaveLength(60);
  expect([fireTimes[0], fireTimes[59]]).toEqual(['2027-02-01T09:00', '2027-03-02T10:00']);
});
