import { buildMoodCalendar, countLeadingCells, formatMoodCounts } from '../../src/domain/review/moodCalendar';
import { formatMonthSummary, formatTypeSummary } from '../../src/domain/review/reviewWording';
import { buildYearReview, countStartedMomentsByYear, findYearReel } from '../../src/domain/review/yearReview';
import type { Moment } from '../../src/types/entities';
import { buildFilm, buildJournal, buildMoment, buildPerson, buildReel } from '../support/builders';
import { buildFormatter } from '../support/formatter';

const NOW = new Date('2026-10-15T12:00:00Z');
const formatter = buildFormatter();
const people = [
  buildPerson({ id: 'sam' }),
  buildPerson({ id: 'mia' }),
  buildPerson({ id: 'archived', archivedAt: '2026-09-01T10:00:00Z' }),
];

function buildMomentOn(date: string, overrides: Partial<Moment> = {}) {
  return buildMoment({ startAt: `${date}T19:00:00Z`, ...overrides });
}

function buildReview(...moments: Moment[]) {
  return buildYearReview(buildJournal({ moments, people, films: [buildFilm({ id: 'alien' })] }), 2026, NOW);
}

function listMoodDays(moments: Moment[], year = 2026) {
  return buildMoodCalendar(moments, year).flatMap((month) => month.days);
}

describe('buildYearReview', () => {
  it('omits a moment later today', () => {
    expect(buildReview(buildMomentOn('2026-10-14'), buildMomentOn('2026-10-15')).momentCount).toBe(1);
  });

  it('assigns a moment to the year in which it was entered', () => {
    const review = buildReview(
      buildMoment({ type: 'trip', startAt: '2026-01-01T00:30:00+09:00' }),
      buildMoment({ type: 'dinner', startAt: '2025-12-31T23:30:00-08:00' }),
    );

    expect(review.types).toEqual([{ type: 'trip', count: 1 }]);
  });

  it('ranks people by their number of moments', () => {
    const review = buildReview(
      buildMomentOn('2026-03-01', { personIds: ['sam', 'mia'] }),
      buildMomentOn('2026-02-01', { personIds: ['mia'] }),
    );

    expect(review.people).toMatchObject([
      { person: { id: 'mia' }, count: 2 },
      { person: { id: 'sam' }, count: 1 },
    ]);
  });

  it('keeps an archived person in the ranking', () => {
    expect(buildReview(buildMomentOn('2026-03-01', { personIds: ['archived'] })).people).toHaveLength(1);
  });

  it('merges the spellings of a place under the latest one', () => {
    const review = buildReview(
      buildMomentOn('2026-01-01', { placeName: 'cafe graca' }),
      buildMomentOn('2026-02-01', { placeName: 'Café Graça' }),
      buildMomentOn('2026-03-01', { placeName: 'Home' }),
    );

    expect(review.places).toEqual([
      { placeName: 'Café Graça', count: 2 },
      { placeName: 'Home', count: 1 },
    ]);
  });

  it('lists a rewatched film once, with its latest moment', () => {
    const review = buildReview(
      buildMomentOn('2026-01-01', { filmId: 'alien' }),
      buildMomentOn('2026-02-01', { id: 'rewatch', filmId: 'alien' }),
    );

    expect(review.films).toMatchObject([{ film: { id: 'alien' }, latestMoment: { id: 'rewatch' } }]);
  });
});

describe('new friends', () => {
  it('are the people whose first moment is in the year', () => {
    const review = buildReview(
      buildMomentOn('2025-03-01', { personIds: ['sam'] }),
      buildMomentOn('2026-04-02', { personIds: ['sam', 'mia'] }),
    );

    expect(review.newFriends).toMatchObject([{ person: { id: 'mia' }, firstMomentDate: '2026-04-02' }]);
  });

  it('omit someone whose first moment is in the future', () => {
    expect(buildReview(buildMomentOn('2026-12-01', { personIds: ['mia'] })).newFriends).toEqual([]);
  });

  it('omit an archived person', () => {
    expect(buildReview(buildMomentOn('2026-03-01', { personIds: ['archived'] })).newFriends).toEqual([]);
  });
});

describe('cover photos', () => {
  it('are spread over the great moments', () => {
    const greatMoments = ['02', '03', '04', '05', '06'].map((month) =>
      buildMomentOn(`2026-${month}-01`, { mood: 5, photoIds: [month] }),
    );

    const review = buildReview(buildMomentOn('2026-01-01', { mood: 1, photoIds: ['01'] }), ...greatMoments);

    expect(review.coverPhotos.map(({ id }) => id)).toEqual(['02', '04', '06']);
  });

  it('omit moments with an archived person', () => {
    const moment = buildMomentOn('2026-03-01', { personIds: ['archived'], photoIds: ['cake'] });

    expect(buildReview(moment).coverPhotos).toEqual([]);
  });
});

describe('mood calendar', () => {
  it('has 366 days in a leap year', () => {
    expect(listMoodDays([], 2024)).toHaveLength(366);
  });

  it('gives a day the rounded mean of the moods that were set', () => {
    const moments = ([2, 5, undefined] as const).map((mood) => buildMomentOn('2026-01-01', { mood }));

    expect(listMoodDays(moments)[0]).toEqual({ date: '2026-01-01', momentCount: 3, mood: 4 });
  });

  it.each([
    [0, [4, 0]],
    [1, [3, 6]],
  ] as const)('offsets January and February 2026 when weekStartsOn is %i', (weekStartsOn, expectedCounts) => {
    const months = buildMoodCalendar([], 2026).slice(0, 2);

    expect(months.map((month) => countLeadingCells(month, weekStartsOn))).toEqual(expectedCounts);
  });

  it('describes the moods in words', () => {
    const days = listMoodDays([
      buildMomentOn('2026-01-01'),
      buildMomentOn('2026-01-02', { mood: 2 }),
      buildMomentOn('2026-01-03', { mood: 5 }),
      buildMomentOn('2026-01-04', { mood: 5 }),
    ]);

    expect(formatMoodCounts(days)).toBe('2 great days, 1 low day, 1 day without a mood');
  });
});

describe('summaries', () => {
  const coffee = buildMomentOn('2026-03-01', { type: 'coffee' });
  const trip = buildMomentOn('2026-05-01', { type: 'trip' });
  const secondTrip = buildMomentOn('2026-05-09', { type: 'trip' });

  it('name the most frequent type', () => {
    expect(formatTypeSummary(buildReview(coffee, trip, secondTrip).types)).toBe('Trip came out on top.');
  });

  it('name no type in a tie', () => {
    expect(formatTypeSummary(buildReview(coffee, trip).types)).toBe('2 kinds of moment.');
  });

  it('name the month with the most moments', () => {
    expect(formatMonthSummary(buildReview(coffee, trip, secondTrip).months, formatter)).toBe(
      'May was your fullest month.',
    );
  });

  it('name no month in a tie', () => {
    expect(formatMonthSummary(buildReview(coffee, trip).months, formatter)).toBe('You had moments in 2 months.');
  });
});

describe('countStartedMomentsByYear', () => {
  it('omits a year that has only future moments', () => {
    const moments = ['2024-05-01', '2026-01-01', '2026-02-01', '2027-01-01'].map((date) => buildMomentOn(date));

    expect(countStartedMomentsByYear(buildJournal({ moments }).months, NOW)).toEqual([
      { year: 2026, count: 2 },
      { year: 2024, count: 1 },
    ]);
  });
});

describe('findYearReel', () => {
  it('returns the latest reel of the year', () => {
    const reels = [
      buildReel({ scope: 'year', scopeRef: '2026' }),
      buildReel({ id: 'latest', scope: 'year', scopeRef: '2026' }),
      buildReel({ scope: 'year', scopeRef: '2025' }),
    ];

    expect(findYearReel(reels, 2026)?.id).toBe('latest');
  });
});
