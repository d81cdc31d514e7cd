import type { Film, Moment, MomentType, Mood, Person } from '../types/entities';
import type { Journal, MonthShard, MonthShards } from '../types/journal';
import { getYear } from './calendar';
import { memoizeByReference } from './memoize';
import { listMonthShards } from './momentQueries';
import { MOMENT_TYPE_TITLES } from './momentWording';
import { filterPeople } from './people';
import { foldText } from './textMatching';

/** The number of moments that can be indexed within about one frame. */
export const INDEX_BATCH_SIZE = 500;

/** An empty list does not filter. A moment needs any one of `types`, `moods` and `years`, and all of `personIds`. */
export interface SearchFilters {
  types: readonly MomentType[];
  personIds: readonly string[];
  moods: readonly Mood[];
  years: readonly number[];
}

export const EMPTY_FILTERS: SearchFilters = { types: [], personIds: [], moods: [], years: [] };

export interface SearchCriteria {
  query: string;
  filters: SearchFilters;
}

interface IndexEntry {
  moment: Moment;
  /** Omits people and films, so that renaming one invalidates no entry. */
  foldedText: string;
}

/** Newest first. */
export type SearchIndex = readonly IndexEntry[];

type NamedRecords = Pick<Journal, 'people' | 'films'>;

/** Returns the distinct folded words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter((term) => term !== '');
}

export function hasFilters({ types, personIds, moods, years }: SearchFilters): boolean {
  return [types, personIds, moods, years].some((values) => values.length > 0);
}

/** Omits "Time alone" and "A moment", which would match the names Tim and Mom. */
export function getSearchableTypeTitle(type: MomentType): string {
  return type === 'solo' || type === 'other' ? '' : MOMENT_TYPE_TITLES[type];
}

const indexMonth = memoizeByReference((month: MonthShard): SearchIndex =>
  month.moments.map((moment) => ({
    moment,
    foldedText: [getSearchableTypeTitle(moment.type), moment.placeName ?? '', moment.note ?? '']
      .map(foldText)
      .join('\n'),
  })),
);

/** Indexes whole months, newest first, until `minMomentCount` is reached. Each month is folded only once. */
export function buildSearchIndex(months: MonthShards, minMomentCount: number): SearchIndex {
  const entries: IndexEntry[] = [];
  for (const month of listMonthShards(months)) {
    if (entries.length >= minMomentCount) {
      break;
    }
    entries.push(...indexMonth(month));
  }
  return entries;
}

/** Returns the moments that pass `filters` and have every word of `query` in one field or another, newest first. */
export function searchMoments(index: SearchIndex, records: NamedRecords, { query, filters }: SearchCriteria): Moment[] {
  let entries = hasFilters(filters) ? index.filter(({ moment }) => matchesFilters(moment, filters)) : index;
  // The longest term tends to leave the fewest entries for the others to scan.
  for (const term of parseSearchTerms(query).sort((first, second) => second.length - first.length)) {
    entries = filterByTerm(entries, records, term);
  }
  return entries.map((entry) => entry.moment);
}

/** Returns the people that match `query`, starting with those whose name begins with it. */
export function searchPeople(people: readonly Person[], query: string): Person[] {
  const [firstTerm] = parseSearchTerms(query);
  if (firstTerm === undefined) {
    return [];
  }
  const matches = filterPeople(people, query);
  const prefixMatches = matches.filter((person) => foldText(person.name).startsWith(firstTerm));
  return [...new Set([...prefixMatches, ...matches])];
}

function matchesFilters(moment: Moment, { types, personIds, moods, years }: SearchFilters): boolean {
  return (
    (types.length === 0 || types.includes(moment.type)) &&
    (moods.length === 0 || (moment.mood !== undefined && moods.includes(moment.mood))) &&
    (years.length === 0 || years.includes(getYear(moment.startAt))) &&
    personIds.every((personId) => moment.personIds.includes(personId))
  );
}

const getFoldedTitle = memoizeByReference((film: Film) => foldText(film.title));

function filterByTerm(entries: SearchIndex, { people, films }: NamedRecords, term: string): SearchIndex {
  const personIds = new Set(filterPeople(people, term).map((person) => person.id));
  const filmIds = new Set(films.filter((film) => getFoldedTitle(film).includes(term)).map((film) => film.id));
  const isMatchingPerson = (personId: string): boolean => personIds.has(personId);
  return entries.filter(
    ({ moment, foldedText }) =>
      foldedText.includes(term) ||
      (personIds.size > 0 && moment.personIds.some(isMatchingPerson)) ||
      (moment.filmId !== undefined && filmIds.has(moment.filmId)),
  );
}
