import { buildMomentPoster, buildYearPoster, listPosterMoments } from '../../src/domain/poster/posterContent';
import type { Moment } from '../../src/types/entities';
import { buildFilm, buildJournal, buildMoment, buildPerson } from '../support/builders';
import { buildFormatter } from '../support/formatter';

const formatter = buildFormatter();
const sam = buildPerson({ id: 'sam', name: 'Sam Okafor', notes: 'Private person note' });

describe('buildMomentPoster', () => {
  function buildPoster(overrides: Partial<Moment>, isNoteShown: boolean) {
    const details = { moment: buildMoment(overrides), people: [sam], photos: [], film: buildFilm() };
    return buildMomentPoster(details, isNoteShown, formatter);
  }

  it('names the date, type, people, film and place', () => {
    expect(buildPoster({ type: 'movie_night', placeName: 'Home' }, false)).toMatchObject({
      overline: 'January 8, 2027',
      title: 'Movie night',
      subtitle: 'with Sam',
      filmTitle: 'Alien',
      placeName: 'Home',
    });
  });

  it('contains no note of either kind by default', () => {
    expect(JSON.stringify(buildPoster({ note: 'Private moment note' }, false))).not.toContain('Private');
  });

  it('quotes a shown note as one paragraph', () => {
    expect(buildPoster({ note: 'First line\n\nsecond line\n' }, true).note).toBe('“First line second line”');
  });

  it('truncates a long note after a whole word', () => {
    expect(buildPoster({ note: 'evening '.repeat(100) }, true).note).toBe(`“${'evening '.repeat(17)}evening…”`);
  });

  it('does not truncate inside a surrogate pair', () => {
    expect(buildPoster({ note: `a${'🎉'.repeat(200)}` }, true).note).toBe(`“a${'🎉'.repeat(149)}…”`);
  });
});

describe('buildYearPoster', () => {
  const moments = [
    buildMoment({ type: 'trip', startAt: '2026-01-03T10:00:00Z', note: 'Private moment note' }),
    buildMoment({ type: 'dinner', startAt: '2026-01-10T10:00:00Z' }),
    buildMoment({ type: 'dinner', startAt: '2026-01-17T10:00:00Z' }),
    buildMoment({ type: 'other', startAt: '2026-03-01T10:00:00Z' }),
    buildMoment({ type: 'other', startAt: '2026-03-02T10:00:00Z' }),
  ];
  const poster = buildYearPoster(sam, 2026, moments, formatter);

  it('counts the moments and the two most frequent named types', () => {
    expect(poster.statistics).toEqual([
      { count: 5, label: 'moments' },
      { count: 2, label: 'dinners' },
      { count: 1, label: 'trip' },
    ]);
  });

  it('gives each month its most frequent type', () => {
    expect(poster.months.slice(0, 3)).toEqual([
      { label: 'Jan', momentType: 'dinner' },
      { label: 'Feb', momentType: undefined },
      { label: 'Mar', momentType: 'other' },
    ]);
  });

  it('contains no note of either kind', () => {
    expect(JSON.stringify(poster)).not.toContain('Private');
  });
});

it('excludes a future moment from a year poster', () => {
  const { months } = buildJournal({ moments: [buildMoment({ startAt: '2027-02-01T10:00:00Z', personIds: ['sam'] })] });

  expect(listPosterMoments(months, 'sam', new Date('2027-01-09T12:00:00Z'))).toEqual([]);
});
