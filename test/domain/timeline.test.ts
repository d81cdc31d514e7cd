import { formatDaySummary } from '../../src/domain/moment/momentWording';
import { formatWeekGap, listOngoingMoments } from '../../src/domain/moment/ongoingMoments';
import {
  countWeeksBetween,
  getTimelineDay,
  listTimelineDays,
  listTimelineWeeks,
} from '../../src/domain/moment/timeline';
import { buildJournal, buildMoment, buildPerson } from '../support/builders';
import { buildFormatter } from '../support/formatter';
import { setTimeZone } from '../support/timeZone';

const SUNDAY = 0;
const MONDAY = 1;

const buildJournalAt = (...timestamps) =>
  buildJournal({ moments: timestamps.map((startAt) => buildMoment({ startAt })) });

describe('listTimelineWeeks', () => {
  it('lists the current week and the weeks with moments, newest first', () => {
    const { months } = buildJournalAt('2026-12-01T10:00:00Z', '2027-02-02T10:00:00Z');

    expect(listTimelineWeeks(months, '2027-01-09', SUNDAY)).toEqual(['2027-01-31', '2027-01-03', '2026-11-29']);
  });

  it('lists a week that spans two months once', () => {
    const { months } = buildJournalAt('2026-12-31T10:00:00Z', '2027-01-01T10:00:00Z');

    expect(listTimelineWeeks(months, '2027-01-02', SUNDAY)).toEqual(['2026-12-27']);
  });

  it('regroups a Sunday moment when the first weekday changes', () => {
    const { months } = buildJournalAt('2027-01-03T10:00:00Z');

    expect(listTimelineWeeks(months, '2027-01-03', MONDAY)).toEqual(['2026-12-28']);
    expect(listTimelineWeeks(months, '2027-01-03', SUNDAY)).toEqual(['2027-01-03']);
  });
});

describe('listTimelineDays', () => {
  it('keeps both moments of a 25-hour day on that day in a week of seven days', () => {
    setTimeZone('Europe/Madrid');
    const journal = buildJournalAt('2026-10-25T00:30:00+02:00', '2026-10-25T23:30:00+01:00');

    const days = listTimelineDays(journal, '2026-10-25', '2027-01-09');

    expect(days.map(({ date, moments }) => [date, moments.length])).toEqual([
      ['2026-10-31', 0],
      ['2026-10-30', 0],
      ['2026-10-29', 0],
      ['2026-10-28', 0],
      ['2026-10-27', 0],
      ['2026-10-26', 0],
      ['2026-10-25', 2],
    ]);
  });

  it('includes a future day only when it has a moment', () => {
    const days = listTimelineDays(buildJournalAt('2027-01-07T10:00:00Z'), '2027-01-03', '2027-01-04');

    expect(days.map((day) => day.date)).toEqual(['2027-01-07', '2027-01-04', '2027-01-03']);
  });
});

it('counts whole empty weeks across a daylight saving change', () => {
  setTimeZone('Europe/Madrid');

  expect(countWeeksBetween('2026-10-12', '2026-11-09')).toBe(3);
});

it('adds the last initial in a day row when the journal has another person with that first name', () => {
  const people = [buildPerson({ id: 'kim', name: 'Sam Kim' }), buildPerson({ name: 'Sam Ortiz' })];
  const journal = buildJournal({ people, moments: [buildMoment({ personIds: ['kim'] })] });

  expect(formatDaySummary(getTimelineDay(journal, '2027-01-08').moments).title).toBe('Sam K.');
});

describe('a moment of several days', () => {
  const trip = buildMoment({ type: 'trip', startAt: '2026-12-31T10:00:00Z', endAt: '2027-01-04T18:00:00Z' });
  const journal = buildJournal({ moments: [trip] });

  it.each([
    ['2026-12-31', 0],
    ['2027-01-01', 1],
    ['2027-01-04', 1],
    ['2027-01-05', 0],
  ])('makes the ongoing moment count on %s equal %i', (date, expectedCount) => {
    expect(listOngoingMoments(journal, date)).toHaveLength(expectedCount);
  });

  it.each([
    ['2027-01-10', 'Trip until Jan 4'],
    ['2027-01-24', 'Trip until Jan 4 · 2 quiet weeks'],
  ])('describes the gap before the week of %s as "%s"', (laterWeekStart, expectedText) => {
    const formatter = buildFormatter();

    expect(formatWeekGap(journal, '2026-12-27', laterWeekStart, formatter)).toBe(expectedText);
  });
});

it('does not continue a late evening on the next day', () => {
  const dinner = buildMoment({ startAt: '2027-01-08T20:00:00Z', endAt: '2027-01-09T01:30:00Z' });

  expect(listOngoingMoments(buildJournal({ moments: [dinner] }), '2027-01-09')).toEqual([]);
});
