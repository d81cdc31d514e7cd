import type { Moment } from '../../types/entities';
import type { MonthShard, MonthShards } from '../../types/journal';
import { memoizeByReference } from '../memoize';
import { listMonthShards } from './momentQueries';

type MomentsByPersonId = ReadonlyMap<string, Moment>;

const EMPTY_INDEX: MomentsByPersonId = new Map();

/** Returns `index` plus the people whose first moment is in `month`. */
function extendIndex(index: MomentsByPersonId, month: MonthShard): MomentsByPersonId {
  const isNewPerson = (personId: string): boolean => !index.has(personId);
  const additions = new Map<string, Moment>();
  // Moments are newest first, so the last one written for a person is their earliest.
  for (const moment of month.moments.filter(({ personIds }) => personIds.some(isNewPerson))) {
    moment.personIds.filter(isNewPerson).forEach((personId) => additions.set(personId, moment));
  }
  if (additions.size === 0) {
    return index;
  }
  const extendedIndex = new Map(index);
  additions.forEach((moment, personId) => extendedIndex.set(personId, moment));
  return extendedIndex;
}

/** `extendIndex`, memoised by both arguments. */
const getIndexExtender = memoizeByReference((index: MomentsByPersonId) =>
  memoizeByReference((month: MonthShard) => extendIndex(index, month)),
);

/**
 * Returns each person's earliest moment. The Timeline needs it after every save, so it is built from the
 * oldest month forward, and only the changed month and the later ones are read again.
 */
export function indexFirstMoments(months: MonthShards): MomentsByPersonId {
  return listMonthShards(months).reduceRight((index, month) => getIndexExtender(index)(month), EMPTY_INDEX);
}
