import {
  chooseInitialScope,
  countPhotosByYear,
  findCoverPhoto,
  findMomentPhotos,
  listScopeMoments,
  preselectPhotoIds,
  type ReelScope,
} from '../../src/domain/reel/reelScopes';
import type { Moment } from '../../src/types/entities';
import { buildJournal, buildMoment, buildPerson, buildReel } from '../support/builders';

const NOW = new Date('2027-01-09T12:00:00Z');

function buildPhotoMoment(startAt: string, ...photoIds: string[]): Moment {
  return buildMoment({ startAt, photoIds });
}

function listScopePhotoIds(moments: Moment[], scope: ReelScope): string[] {
  return listScopeMoments(buildJournal({ moments }).months, scope, NOW).flatMap((moment) => moment.photoIds);
}

describe('listScopeMoments', () => {
  it('lists the moments with a person, oldest first', () => {
    const moments = [
      buildMoment({ startAt: '2026-05-01T10:00:00Z', personIds: ['sam'], photoIds: ['later'] }),
      buildMoment({ startAt: '2025-05-01T10:00:00Z', personIds: ['sam', 'mia'], photoIds: ['earlier'] }),
      buildMoment({ startAt: '2026-06-01T10:00:00Z', personIds: ['mia'], photoIds: ['other'] }),
    ];

    expect(listScopePhotoIds(moments, { scope: 'person', scopeRef: 'sam' })).toEqual(['earlier', 'later']);
  });

  it('starts the recent scope exactly 28 days ago', () => {
    const moments = [
      buildPhotoMoment('2026-12-12T11:59:00Z', 'outside'),
      buildPhotoMoment('2026-12-12T12:00:00Z', 'inside'),
    ];

    expect(listScopePhotoIds(moments, { scope: 'recent' })).toEqual(['inside']);
  });

  it('includes a started moment that is dated tomorrow in its own zone', () => {
    expect(listScopePhotoIds([buildPhotoMoment('2027-01-10T00:30:00+13:00', 'a')], { scope: 'recent' })).toEqual(['a']);
  });

  it('assigns a moment to the calendar year in which it was entered', () => {
    const moments = [
      buildPhotoMoment('2025-12-31T23:30:00-08:00', 'outside'),
      buildPhotoMoment('2026-01-01T00:30:00+09:00', 'first'),
      buildPhotoMoment('2026-12-31T23:30:00-08:00', 'last'),
    ];

    expect(listScopePhotoIds(moments, { scope: 'year', scopeRef: '2026' })).toEqual(['first', 'last']);
  });

  it.each<ReelScope>([{ scope: 'person', scopeRef: 'sam' }, { scope: 'recent' }, { scope: 'year', scopeRef: '2027' }])(
    'excludes a future moment from the $scope scope',
    (scope) => {
      const futureMoment = buildMoment({ startAt: '2027-01-09T12:01:00Z', personIds: ['sam'], photoIds: ['a'] });

      expect(listScopePhotoIds([futureMoment], scope)).toEqual([]);
    },
  );
});

describe('preselectPhotoIds', () => {
  const people = [buildPerson({ id: 'sam' }), buildPerson({ id: 'dan', archivedAt: '2026-01-01T10:00:00Z' })];
  const sharedMoment = buildMoment({ personIds: ['sam', 'dan'], photoIds: ['shared'] });

  it('excludes a moment with an archived person', () => {
    const moments = [sharedMoment, buildMoment({ personIds: ['sam'], photoIds: ['other'] })];

    expect(preselectPhotoIds(moments, people, { scope: 'person', scopeRef: 'sam' })).toEqual(['other']);
  });

  it('includes the archived person who is the subject of the reel', () => {
    expect(preselectPhotoIds([sharedMoment], people, { scope: 'person', scopeRef: 'dan' })).toEqual(['shared']);
  });

  it('selects 30 of 100 photos', () => {
    const moments = Array.from({ length: 100 }, (_, index) => buildMoment({ photoIds: [`photo-${index}`] }));

    expect(preselectPhotoIds(moments, people, { scope: 'recent' })).toHaveLength(30);
  });
});

describe('chooseInitialScope', () => {
  it('defaults to the last 4 weeks when they have two photos', () => {
    const { months } = buildJournal({ moments: [buildPhotoMoment('2027-01-02T10:00:00Z', 'a', 'b')] });

    expect(chooseInitialScope(months, {}, 2026, NOW)).toEqual({ scope: 'recent' });
  });

  it('defaults to a year when the last 4 weeks have one photo', () => {
    const { months } = buildJournal({ moments: [buildPhotoMoment('2027-01-02T10:00:00Z', 'a')] });

    expect(chooseInitialScope(months, {}, 2026, NOW)).toEqual({ scope: 'year', scopeRef: '2026' });
  });

  it('keeps a requested scope', () => {
    const scope = chooseInitialScope({}, { scope: 'year', scopeRef: '2020' }, 2026, NOW);

    expect(scope).toEqual({ scope: 'year', scopeRef: '2020' });
  });
});

describe('photo queries', () => {
  const { months } = buildJournal({
    moments: [
      buildPhotoMoment('2025-03-01T10:00:00Z', 'a', 'b'),
      buildPhotoMoment('2026-03-01T10:00:00Z', 'c'),
      buildPhotoMoment('2027-03-01T10:00:00Z', 'future'),
    ],
  });

  it('counts the photos of started moments by year', () => {
    expect(countPhotosByYear(months, NOW)).toEqual([
      { year: 2026, count: 1 },
      { year: 2025, count: 2 },
    ]);
  });

  it('resolves known photo ids in date order', () => {
    expect(findMomentPhotos(months, ['c', 'unknown', 'a', 'b']).map(({ photo }) => photo.id)).toEqual(['a', 'b', 'c']);
  });

  it('uses the first photo of a reel as its cover', () => {
    expect(findCoverPhoto(months, buildReel({ photoIds: ['b', 'c'] }))?.id).toBe('b');
  });
});
