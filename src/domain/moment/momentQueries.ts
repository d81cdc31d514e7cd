import type { Moment, Photo } from '../../types/entities';
import type { Journal, MomentDetails, MonthShard, MonthShards } from '../../types/journal';
import type { CalendarDate, Timestamp } from '../../types/time';
import { memoizeByReference, memoizeByReferenceAndKey } from '../memoize';
import { findById, findByIds } from '../records';
import { getCalendarDate, getYearMonth } from '../time/timestamps';
import { groupMoments } from './momentCounts';

/** Orders by the day and clock time as entered, so the moments of one day are adjacent in any time zone. */
export function compareNewestFirst(first: Moment, second: Moment): number {
  if (first.startAt === second.startAt) {
    return 0;
  }
  return first.startAt > second.startAt ? -1 : 1;
}

/** Returns the month shards, newest first. */
export const listMonthShards = memoizeByReference((months: MonthShards): readonly MonthShard[] =>
  Object.entries(months)
    .sort(([firstKey], [secondKey]) => (firstKey > secondKey ? -1 : 1))
    .map(([, month]) => month),
);

/** Concatenates one list for each month, newest first. `flatMap` would copy the items one at a time. */
function concatMonths<Item>(months: MonthShards, listItems: (month: MonthShard) => readonly Item[]): Item[] {
  return ([] as Item[]).concat(...listMonthShards(months).map(listItems));
}

/** Returns every moment, newest first. */
export const listMoments = memoizeByReference((months: MonthShards): readonly Moment[] =>
  concatMonths(months, (month) => month.moments),
);

export function listPhotos(months: MonthShards): Photo[] {
  return concatMonths(months, (month) => month.photos);
}

export function findMoment(months: MonthShards, momentId: string): Moment | undefined {
  const month = listMonthShards(months).find(({ moments }) => findById(moments, momentId));
  return month && findById(month.moments, momentId);
}

/** Returns the moments that start on `date`, earliest first. */
export function listMomentsOnDate(months: MonthShards, date: CalendarDate): Moment[] {
  const monthMoments = months[getYearMonth(date)]?.moments ?? [];
  return monthMoments.filter((moment) => moment.startAt.startsWith(date)).reverse();
}

/** Returns the moments that start from `firstDate` to `lastDate` inclusive, newest first. */
export function listMomentsInRange(months: MonthShards, firstDate: CalendarDate, lastDate: CalendarDate): Moment[] {
  return Object.entries(months)
    .filter(([yearMonth]) => yearMonth >= getYearMonth(firstDate) && yearMonth <= getYearMonth(lastDate))
    .flatMap(([, month]) => month.moments)
    .filter((moment) => moment.startAt >= firstDate && getCalendarDate(moment.startAt) <= lastDate)
    .sort(compareNewestFirst);
}

const groupMonthByPerson = memoizeByReference((month: MonthShard) =>
  groupMoments(month.moments, (moment) => moment.personIds),
);

/** Returns the moments that include `personId`, newest first, future ones included. */
export const listMomentsWithPerson = memoizeByReferenceAndKey(
  (months: MonthShards, personId: string): readonly Moment[] =>
    concatMonths(months, (month) => groupMonthByPerson(month).get(personId) ?? []),
);

/** Returns the `startAt` of each person's earliest moment, by person id. An older month overwrites a newer one. */
export const indexFirstStartAts = memoizeByReference(
  (months: MonthShards): ReadonlyMap<string, Timestamp> =>
    new Map(concatMonths(months, (month) => month.summary.firstStartAts)),
);

/** Returns the photos of `moment` in the order of its `photoIds`. */
export function listMomentPhotos(months: MonthShards, moment: Moment): Photo[] {
  return findByIds(months[getYearMonth(moment.startAt)]?.photos ?? [], moment.photoIds);
}

export function getMomentDetails(journal: Journal, moment: Moment): MomentDetails {
  return {
    moment,
    people: findByIds(journal.people, moment.personIds),
    allPeople: journal.people,
    photos: listMomentPhotos(journal.months, moment),
    film: findById(journal.films, moment.filmId),
  };
}
