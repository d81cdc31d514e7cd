import { formatElapsedTime, listOnThisDayMoments } from '../../src/domain/moment/onThisDay';
import type { Moment } from '../../src/types/entities';
import { buildJournal, buildMoment, buildPerson, type JournalContent } from '../support/builders';

const TODAY = '2027-01-09';

function buildMomentOn(date: string, overrides: Partial<Moment> = {}) {
  return buildMoment({ id: date, startAt: `${date}T19:00:00Z`, ...overrides });
}

function listIds(content: JournalContent, today = TODAY) {
  return listOnThisDayMoments(buildJournal(content), today).map(({ moment }) => moment.id);
}

describe('listOnThisDayMoments', () => {
  it.each([
    ['lists earlier years, newest first', TODAY, ['2024-01-09', '2026-01-09'], ['2026-01-09', '2024-01-09']],
    ['ignores adjacent days', TODAY, ['2026-01-08', '2026-01-10'], []],
    ['ignores today and later years', TODAY, ['2027-01-09', '2028-01-09'], []],
    ['falls back to a month ago', TODAY, ['2026-12-09'], ['2026-12-09']],
    ['prefers an earlier year to a month ago', TODAY, ['2026-12-09', '2020-01-09'], ['2020-01-09']],
    ['has no fallback when the previous month lacks the day', '2027-03-30', ['2027-02-28'], []],
    ['shows 29 February on 28 February of a common year', '2027-02-28', ['2024-02-29'], ['2024-02-29']],
    ['does not show 29 February on 28 February of a leap year', '2028-02-28', ['2024-02-29'], []],
    ['shows only 29 February on 29 February', '2028-02-29', ['2024-02-29', '2027-02-28'], ['2024-02-29']],
  ])('%s', (_description, today, dates, expectedIds) => {
    expect(listIds({ moments: dates.map((date) => buildMomentOn(date)) }, today)).toEqual(expectedIds);
  });

  it('uses the date as it was entered in another time zone', () => {
    expect(listIds({ moments: [buildMoment({ id: 'tokyo', startAt: '2026-01-09T01:00:00+09:00' })] })).toEqual([
      'tokyo',
    ]);
  });

  it.each([
    ['archived', { archivedAt: '2026-06-01T10:00:00Z' }],
    ['muted', { alertsEnabled: false }],
  ])('omits a moment in which one person is %s', (_description, overrides) => {
    const people = [buildPerson({ id: 'sam' }), buildPerson({ id: 'dan', ...overrides })];
    const moments = ['2026-01-09', '2026-12-09'].map((date) => buildMomentOn(date, { personIds: ['sam', 'dan'] }));

    expect(listIds({ people, moments })).toEqual([]);
  });

  it('prefers a moment with a photo', () => {
    const moments = [
      buildMomentOn('2026-01-09', { id: 'great', mood: 5 }),
      buildMomentOn('2026-01-09', { id: 'photo', photoIds: ['cake'] }),
    ];

    expect(listIds({ moments })).toEqual(['photo']);
  });

  it('otherwise prefers the best mood', () => {
    const moments = [
      buildMomentOn('2026-01-09', { id: 'low', mood: 2 }),
      buildMomentOn('2026-01-09', { id: 'great', mood: 5 }),
    ];

    expect(listIds({ moments })).toEqual(['great']);
  });

  it('is empty on the day of a dismissal', () => {
    expect(listIds({ moments: [buildMomentOn('2026-01-09')], settings: { onThisDayDismissedDate: TODAY } })).toEqual(
      [],
    );
  });

  it('returns on the day after a dismissal', () => {
    const settings = { onThisDayDismissedDate: '2027-01-08' };

    expect(listIds({ moments: [buildMomentOn('2026-01-09')], settings })).toEqual(['2026-01-09']);
  });
});

describe('formatElapsedTime', () => {
  it.each([
    ['2026-01-09', TODAY, '1 year ago'],
    ['2024-02-29', '2027-02-28', '3 years ago'],
    ['2026-12-09', TODAY, '1 month ago'],
  ])('describes %s on %s as "%s"', (date, today, expectedText) => {
    expect(formatElapsedTime(buildMomentOn(date), today)).toBe(expectedText);
  });
});
