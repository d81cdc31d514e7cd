import type { Moment } from '../../types/entities';
import { getYear } from '../time/calendar';

const JANUARY_INDEX = 0;

export interface YearCount {
  year: number;
  count: number;
}

/** Adds up the counts of each year, newest year first. Omits years with a sum of 0. */
export function sumByYear(yearCounts: readonly YearCount[]): YearCount[] {
  const sumsByYear = new Map<number, number>();
  for (const { year, count } of yearCounts) {
    sumsByYear.set(year, (sumsByYear.get(year) ?? 0) + count);
  }
  return [...sumsByYear]
    .map(([year, count]) => ({ year, count }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.year - first.year);
}

export function countMomentsByYear(moments: readonly Moment[]): YearCount[] {
  return sumByYear(moments.map((moment) => ({ year: getYear(moment.startAt), count: 1 })));
}

/** Returns the latest year with at least `minCount`. In January, the previous year wins when its count is higher. */
export function chooseDefaultYear(yearCounts: readonly YearCount[], minCount: number, now: Date): number {
  const [latest, previous] = yearCounts.filter(({ count }) => count >= minCount);
  if (!latest) {
    return yearCounts[0]?.year ?? now.getFullYear();
  }
  const isPreviousYearPreferred =
    now.getMonth() === JANUARY_INDEX && previous?.year === now.getFullYear() - 1 && previous.count > latest.count;
  return isPreviousYearPreferred ? previous.year : latest.year;
}
