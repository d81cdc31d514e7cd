import { getMomentDetails } from '../../src/domain/moment/momentQueries';
import {
  buildSearchIndex,
  EMPTY_FILTERS,
  hasSameNames,
  parseSearchTerms,
  searchMoments,
  searchPeople,
  type SearchFilters,
} from '../../src/domain/search/search';
import { formatSearchResult } from '../../src/domain/search/searchWording';
import type { Moment } from '../../src/types/entities';
import { buildFilm, buildJournal, buildMoment, buildPerson } from '../support/builders';

const people = [
  buildPerson({ id: 'zoe', name: 'Zoë Brandt' }),
  buildPerson({ id: 'ines', name: 'Inês Carvalho' }),
  buildPerson({ id: 'lucja', name: 'Łucja' }),
  buildPerson({ id: 'robert', name: 'Robert', nickname: 'Bobby' }),
];
const films = [buildFilm({ id: 'amelie', title: 'Amélie' })];

function searchIds(moments: Moment[], query: string, filters: Partial<SearchFilters> = {}) {
  const journal = buildJournal({ moments, people, films });
  const index = buildSearchIndex(journal, Infinity);
  return searchMoments(index, { query, filters: { ...EMPTY_FILTERS, ...filters } }).map(({ id }) => id);
}

function formatResult(fields: Partial<Moment>, query: string) {
  const details = getMomentDetails(buildJournal({ people, films }), buildMoment(fields));
  return formatSearchResult(details, parseSearchTerms(query));
}

describe('searchMoments', () => {
  it.each<[string, Partial<Moment>, string]>([
    ['a note', { note: 'The RAMEN was great' }, 'Ramen'],
    ['a place', { placeName: 'Café Graça' }, 'cafe graca'],
    ['a film title', { filmId: 'amelie' }, 'amelie'],
    ['a type', { type: 'game_night' }, 'game'],
    ['Zoë', { personIds: ['zoe'] }, 'zoe'],
    ['Inês', { personIds: ['ines'] }, 'ines'],
    ['Łucja', { personIds: ['lucja'] }, 'lucja'],
    ['a nickname', { personIds: ['robert'] }, 'bobby'],
    ['plain text by an accented query', { note: 'cafe' }, 'café'],
    ['Greek', { note: 'ο καφές' }, 'ΚΑΦΕΣ'],
    ['Turkish', { note: 'İstanbul, Kadıköy' }, 'istanbul kadikoy'],
    ['Japanese', { note: '久しぶりに会えた' }, '会え'],
    ['half-width katakana', { note: 'ｹﾞｰﾑ' }, 'ゲーム'],
    ['a Korean syllable that is still being typed', { note: '한강에서' }, '한가'],
    ['an emoji', { note: 'Sunset 🌅' }, '🌅'],
    ['regular expression syntax as text', { note: 'C++ (again)' }, 'c++ ('],
  ])('finds %s', (_description, fields, query) => {
    const moments = [buildMoment({ id: 'match', ...fields }), buildMoment({ note: 'Unrelated' })];

    expect(searchIds(moments, query)).toEqual(['match']);
  });

  it('requires every word, each in any field', () => {
    const moments = [
      buildMoment({ id: 'both', personIds: ['zoe'], note: 'ramen' }),
      buildMoment({ personIds: ['zoe'] }),
      buildMoment({ note: 'ramen' }),
    ];

    expect(searchIds(moments, ' ramen  zoe ')).toEqual(['both']);
  });

  it('does not match a word across two fields', () => {
    expect(searchIds([buildMoment({ placeName: 'Sun', note: 'set' })], 'sunset')).toEqual([]);
  });

  it('does not match "mom" in the title "A moment"', () => {
    expect(searchIds([buildMoment({ type: 'other' })], 'mom')).toEqual([]);
  });
});

describe('search filters', () => {
  const moments = [
    buildMoment({ id: 'coffee', type: 'coffee', startAt: '2025-05-01T10:00:00Z', mood: 5, personIds: ['zoe'] }),
    buildMoment({
      id: 'trip',
      type: 'trip',
      startAt: '2026-12-31T23:30:00-08:00',
      mood: 4,
      personIds: ['zoe', 'ines'],
    }),
    buildMoment({ id: 'dinner', type: 'dinner', startAt: '2027-01-02T19:00:00Z' }),
  ];

  it.each<[string, Partial<SearchFilters>, string[]]>([
    ['any selected type, newest first', { types: ['coffee', 'dinner'] }, ['dinner', 'coffee']],
    ['any selected mood', { moods: [4, 5] }, ['trip', 'coffee']],
    ['the year as it was entered', { years: [2026] }, ['trip']],
    ['all selected people', { personIds: ['zoe', 'ines'] }, ['trip']],
    ['several filters at once', { personIds: ['zoe'], moods: [5] }, ['coffee']],
  ])('match %s', (_description, filters, expectedIds) => {
    expect(searchIds(moments, '', filters)).toEqual(expectedIds);
  });

  it('narrow a query', () => {
    expect(searchIds(moments, 'zoe', { years: [2025] })).toEqual(['coffee']);
  });
});

describe('buildSearchIndex', () => {
  it('stops after the month that reaches minMomentCount', () => {
    const journal = buildJournal({
      moments: [
        buildMoment({ id: 'december', startAt: '2026-12-01T10:00:00Z' }),
        buildMoment({ id: 'first', startAt: '2027-01-01T10:00:00Z' }),
        buildMoment({ id: 'second', startAt: '2027-01-02T10:00:00Z' }),
      ],
    });

    expect(buildSearchIndex(journal, 1).map(({ moment }) => moment.id)).toEqual(['second', 'first']);
  });

  it('reflects a rename in a month that was already indexed', () => {
    const journal = buildJournal({ people, moments: [buildMoment({ personIds: ['zoe'] })] });
    buildSearchIndex(journal, Infinity);

    const index = buildSearchIndex({ ...journal, people: [buildPerson({ id: 'zoe', name: 'Zara' })] }, Infinity);

    expect(searchMoments(index, { query: 'zara', filters: EMPTY_FILTERS })).toHaveLength(1);
  });
});

describe('searchPeople', () => {
  it('lists names that start with the query first', () => {
    expect(searchPeople(people, 'r').map(({ id }) => id)).toEqual(['robert', 'zoe', 'ines']);
  });

  it('lists nobody for a blank query', () => {
    expect(searchPeople(people, '  ')).toEqual([]);
  });
});

describe('hasSameNames', () => {
  it.each([
    [{ notes: 'Likes tulips' }, true],
    [{ name: 'Zoë Weber' }, false],
    [{ nickname: 'Zo' }, false],
    [{ id: 'other-zoe' }, false],
  ])('after the change %j is %s', (changes, expected) => {
    expect(hasSameNames(people, [{ ...people[0], ...changes }, ...people.slice(1)])).toBe(expected);
  });

  it('is false after a person is deleted', () => {
    expect(hasSameNames(people, people.slice(1))).toBe(false);
  });
});

describe('formatSearchResult', () => {
  it('shows the note instead of the place when only the note matches', () => {
    expect(formatResult({ placeName: 'Home', note: 'Made ramen' }, 'ramen').subtitle).toBe('Made ramen');
  });

  it('shows every field that matches', () => {
    expect(formatResult({ placeName: 'Home', note: 'Made ramen' }, 'home ramen').subtitle).toBe('Home · Made ramen');
  });

  it('shows the full name when a surname matches', () => {
    expect(formatResult({ personIds: ['zoe'], placeName: 'Home' }, 'brandt').subtitle).toBe('Zoë Brandt · Home');
  });

  it('names the matching person first', () => {
    expect(formatResult({ personIds: ['zoe', 'ines', 'lucja', 'robert'] }, 'bobby').title).toBe(
      'Bobby, Zoë and 2 more',
    );
  });

  it('names the type when it matches', () => {
    expect(formatResult({ type: 'dinner', personIds: ['zoe'] }, 'dinner').title).toBe('Dinner with Zoë');
  });
});
