import { listEventsOnDate, listEventsWithPerson, listUpcomingEvents } from '../../src/domain/plan/calendarEvents';
import { formatEventTitle } from '../../src/domain/plan/eventWording';
import { buildJournal, buildMoment, buildPerson, buildPlan, buildReminder } from '../support/builders';

const NOW = new Date('2027-01-09T12:00:00Z');
const sam = buildPerson({ id: 'sam', birthday: '1990-01-10' });
const journal = buildJournal({
  people: [sam],
  moments: [buildMoment({ startAt: '2025-01-20T19:00:00Z', personIds: ['sam'] })],
  plans: [
    buildPlan({ title: 'Sailing', startAt: '2027-08-01T10:00:00Z' }),
    buildPlan({ title: 'Ramen', startAt: '2027-01-12T19:00:00Z', personIds: ['sam'] }),
    buildPlan({ title: 'Climbing', startAt: '2027-01-06T18:00:00Z' }),
    buildPlan({ title: 'Brunch', startAt: '2027-01-12T11:00:00Z', state: 'cancelled' }),
    buildPlan({ title: 'Cinema', startAt: '2027-01-12T21:00:00Z', state: 'done' }),
  ],
  reminders: [buildReminder({ title: 'Wedding day', date: '2020-01-15', repeatYearly: true, personId: 'sam' })],
});

const getTitle = (event) => formatEventTitle(event, []);

describe('listUpcomingEvents', () => {
  it('lists unanswered plans, then upcoming plans, then the other events by date', () => {
    expect(listUpcomingEvents(journal, NOW).map(getTitle)).toEqual([
      'Climbing',
      'Ramen',
      'Sailing',
      'Sam’s birthday',
      'Wedding day',
      'Anniversary with Sam',
    ]);
  });

  it('keeps only the plans of a person whose alerts are off', () => {
    const events = listUpcomingEvents({ ...journal, people: [{ ...sam, alertsEnabled: false }] }, NOW);

    expect(events.map(getTitle)).toEqual(['Climbing', 'Ramen', 'Sailing']);
  });

  it('lists nothing about an archived person', () => {
    const events = listUpcomingEvents({ ...journal, people: [{ ...sam, archivedAt: sam.createdAt }] }, NOW);

    expect(events.map(getTitle)).toEqual(['Climbing', 'Sailing']);
  });

  it('lists birthdays up to 60 days ahead', () => {
    const people = [buildPerson({ birthday: '--03-10' }), buildPerson({ birthday: '--03-11' })];

    expect(listUpcomingEvents(buildJournal({ people }), NOW)).toMatchObject([{ date: '2027-03-10' }]);
  });

  it('lists reminders from today on, however distant', () => {
    const reminders = ['2027-01-08', '2027-01-09', '2031-05-01'].map((date) => buildReminder({ date }));

    const events = listUpcomingEvents(buildJournal({ reminders }), NOW);

    expect(events.map((event) => event.date)).toEqual(['2027-01-09', '2031-05-01']);
  });

  it.each([
    ['2026-01-10', []],
    ['2026-01-09', [{ kind: 'anniversary', date: '2027-01-09', years: 1 }]],
  ])('lists the first anniversary of %s only once a year has passed', (date, expectedEvents) => {
    const moments = [buildMoment({ startAt: `${date}T19:00:00Z`, personIds: ['sam'] })];

    const events = listUpcomingEvents(buildJournal({ people: [buildPerson({ id: 'sam' })], moments }), NOW);

    expect(events).toMatchObject(expectedEvents);
  });
});

describe('listEventsWithPerson', () => {
  it('lists the person’s plans, then their reminders', () => {
    const events = listEventsWithPerson(journal, 'sam', NOW);

    expect(events.map(getTitle)).toEqual(['Ramen', 'Wedding day']);
  });

  it('keeps the plans and reminders of an archived person', () => {
    const events = listEventsWithPerson({ ...journal, people: [{ ...sam, archivedAt: sam.createdAt }] }, 'sam', NOW);

    expect(events.map(getTitle)).toEqual(['Ramen', 'Wedding day']);
  });
});

describe('listEventsOnDate', () => {
  it.each([
    ['scheduled and cancelled plans by time', '2027-01-12', ['Brunch', 'Ramen']],
    ['a yearly reminder in a later year', '2031-01-15', ['Wedding day']],
    ['no yearly reminder before its first date', '2019-01-15', []],
    ['a past birthday', '2026-01-10', ['Sam’s birthday']],
    ['no anniversary on the day of the first moment', '2025-01-20', []],
  ])('lists %s', (_description, date, expectedTitles) => {
    expect(listEventsOnDate(journal, date, NOW).map(getTitle)).toEqual(expectedTitles);
  });
});
