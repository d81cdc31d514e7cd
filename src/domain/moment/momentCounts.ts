import { MOMENT_TYPES, type Moment, type MomentType } from '../../types/entities';
import type { MonthShards } from '../../types/journal';
import { getYear } from '../time/calendar';

type MomentGroup = [Moment, ...Moment[]];

export interface TypeCount {
  type: MomentType;
  count: number;
}

/** Returns the types that occur in `moments`, most frequent first. */
export function rankMomentTypes(moments: readonly Moment[]): TypeCount[] {
  return MOMENT_TYPES.map((type) => ({ type, count: moments.filter((moment) => moment.type === type).length }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** Lists each moment under each of its keys. The keys and their moments keep the order of `moments`. */
export function groupMoments(
  moments: readonly Moment[],
  getKeys: (moment: Moment) => readonly string[],
): Map<string, MomentGroup> {
  const groups = new Map<string, MomentGroup>();
  for (const moment of moments) {
    for (const key of getKeys(moment)) {
      const group = groups.get(key);
      if (group) {
        group.push(moment);
      } else {
        groups.set(key, [moment]);
      }
    }
  }
  return groups;
}

/** Returns the years that have a moment, newest first. */
export function listMomentYears(months: MonthShards): number[] {
  return [...new Set(Object.keys(months).map(getYear))].sort((first, second) => second - first);
}
