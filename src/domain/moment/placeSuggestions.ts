import type { MonthShard, MonthShards } from '../../types/journal';
import { memoizeByReference } from '../memoize';
import { foldText } from '../textMatching';
import { listMonthShards } from './momentQueries';

const MAX_SUGGESTION_COUNT = 4;

const listPlacesInMonth = memoizeByReference((month: MonthShard) => {
  const placeNames = new Set(month.moments.flatMap((moment) => moment.placeName ?? []));
  return [...placeNames].map((placeName) => ({ placeName, foldedName: foldText(placeName) }));
});

/** Returns the most recently used place names that contain `query`, ignoring case and accents. */
export function listPlaceSuggestions(months: MonthShards, query: string): string[] {
  const foldedQuery = foldText(query.trim());
  const suggestionsByFoldedName = new Map<string, string>();
  for (const month of listMonthShards(months)) {
    for (const { placeName, foldedName } of listPlacesInMonth(month)) {
      if (foldedName.includes(foldedQuery) && placeName !== query && !suggestionsByFoldedName.has(foldedName)) {
        suggestionsByFoldedName.set(foldedName, placeName);
      }
    }
    if (suggestionsByFoldedName.size >= MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return [...suggestionsByFoldedName.values()].slice(0, MAX_SUGGESTION_COUNT);
}
