import type { Moment, MomentType, Mood, Person } from '../../types/entities';
import type { Journal, MonthShard } from '../../types/journal';
import { memoizeByReference } from '../memoize';
import { listMonthShards } from '../moment/momentQueries';
import { MOMENT_TYPE_TITLES } from '../moment/momentWording';
import { filterPeople, getSearchText } from '../person/people';
import { findById, findByIds } from '../records';
import { foldText } from '../textMatching';
import { getYear } from '../time/calendar';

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
  /** Every searchable field, separated by line breaks so that no term spans two. */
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

function buildIndexEntry({ people, films }: NamedRecords, moment: Moment): IndexEntry {
  const fields = [
    getSearchableTypeTitle(moment.type),
    moment.placeName,
    findById(films, moment.filmId)?.title,
    moment.note,
  ];
  const foldedNames = findByIds(people, moment.personIds).map(getSearchText);
  return { moment, foldedText: [...foldedNames, ...fields.map((field) => foldText(field ?? ''))].join('\n') };
}

/** Memoised by `people`, `films` and `month`. */
const getMonthIndexer = memoizeByReference((people: Journal['people']) =>
  memoizeByReference((films: Journal['films']) =>
    memoizeByReference((month: MonthShard) =>
      month.moments.map((moment) => buildIndexEntry({ people, films }, moment)),
    ),
  ),
);

/** Indexes whole months, newest first, until `minMomentCount` is reached. */
export function buildSearchIndex(
  { months, people, films }: NamedRecords & Pick<Journal, 'months'>,
  minMomentCount: number,
): SearchIndex {
  const indexMonth = getMonthIndexer(people)(films);
  const entries: IndexEntry[] = [];
  for (const month of listMonthShards(months)) {
    if (entries.length >= minMomentCount) {
      break;
    }
    entries.push(...indexMonth(month));
  }
  return entries;
}

/** Whether an index that was built with `indexedPeople` is also correct for `people`. */
export function hasSameNames(indexedPeople: readonly Person[], people: readonly Person[]): boolean {
  return (
    indexedPeople.length === people.length &&
    people.every((person) => {
      const indexedPerson = findById(indexedPeople, person.id);
      return indexedPerson !== undefined && getSearchText(indexedPerson) === getSearchText(person);
    })
  );
}

/** Returns the moments that pass `filters` and have every word of `query` in one field or another, newest first. */
export function searchMoments(index: SearchIndex, { query, filters }: SearchCriteria): Moment[] {
  let entries = hasFilters(filters) ? index.filter(({ moment }) => matchesFilters(moment, filters)) : index;
  for (const term of parseSearchTerms(query)) {
    entries = entries.filter((entry) => entry.foldedText.includes(term));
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
