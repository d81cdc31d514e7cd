import type { Moment, Person, Photo } from '../../types/entities';
import type { MonthShards } from '../../types/journal';
import { isArchived } from '../person/people';
import { findById } from '../records';
import { addCalendarDays, toCalendarDate } from '../time/calendar';
import { getMonthKey, hasStarted } from '../time/timestamps';

// Rules that reels and story posters share.

const JANUARY_INDEX = 0;

/** The date of a moment from another time zone differs from the device's by at most this many days. */
export const MAX_ZONE_DAY_OFFSET = 2;

/** A grid holds references, so it looks up only the photo records of its visible cells. */
export interface PhotoReference {
  moment: Moment;
  photoId: string;
}

export interface MomentPhoto {
  moment: Moment;
  photo: Photo;
}

export interface YearCount {
  year: number;
  count: number;
}

/** Parses only the timestamps near `now`, because one person can have thousands of moments. */
export function filterStartedMoments(moments: readonly Moment[], now: Date): Moment[] {
  const pastDate = addCalendarDays(toCalendarDate(now), -MAX_ZONE_DAY_OFFSET);
  return moments.filter((moment) => moment.startAt < pastDate || hasStarted(moment, now));
}

/** Keeps the order of `moments`, and of the photos within each one. */
export function listPhotoReferences(moments: readonly Moment[]): PhotoReference[] {
  return moments.flatMap((moment) => moment.photoIds.map((photoId) => ({ moment, photoId })));
}

export function resolvePhotoReference(
  months: MonthShards,
  { moment, photoId }: PhotoReference,
): MomentPhoto | undefined {
  const photo = findById(months[getMonthKey(moment.startAt)]?.photos ?? [], photoId);
  return photo && { moment, photo };
}

/** Resolves the `references` whose photo is in `selectedIds`, in the order of `references`. */
export function listSelectedPhotos(
  months: MonthShards,
  references: readonly PhotoReference[],
  selectedIds: readonly string[],
): MomentPhoto[] {
  const selectedIdSet = new Set(selectedIds);
  return references
    .filter(({ photoId }) => selectedIdSet.has(photoId))
    .flatMap((reference) => resolvePhotoReference(months, reference) ?? []);
}

/** Drops the moments that include an archived person other than `subjectPersonId`. */
export function excludeArchivedMoments(
  moments: readonly Moment[],
  people: readonly Person[],
  subjectPersonId: string | undefined,
): Moment[] {
  const excludedIds = new Set(people.filter(isArchived).map((person) => person.id));
  return moments.filter((moment) => moment.personIds.every((id) => id === subjectPersonId || !excludedIds.has(id)));
}

/** Returns up to `maxCount` photo ids. No moment gives a second photo before every moment has given its first. */
export function samplePhotoIds(moments: readonly Moment[], maxCount: number): string[] {
  const sampledIds: string[] = [];
  for (let photoIndex = 0; sampledIds.length < maxCount; photoIndex += 1) {
    const candidateIds = moments.flatMap((moment) => moment.photoIds[photoIndex] ?? []);
    if (candidateIds.length === 0) {
      break;
    }
    sampledIds.push(...sampleEvenly(candidateIds, maxCount - sampledIds.length));
  }
  return sampledIds;
}

/** Returns up to `maxCount` evenly spaced items. Two or more include the first and the last. */
function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = (items.length - 1) / Math.max(1, maxCount - 1);
  const indices = new Set(Array.from({ length: maxCount }, (_, sampleIndex) => Math.round(sampleIndex * stride)));
  return items.filter((_, index) => indices.has(index));
}

/** Adds up the counts of each year and omits years with a sum of 0. Keeps the order of `yearCounts`. */
export function sumByYear(yearCounts: readonly YearCount[]): YearCount[] {
  const sumsByYear = new Map<number, number>();
  for (const { year, count } of yearCounts) {
    sumsByYear.set(year, (sumsByYear.get(year) ?? 0) + count);
  }
  return [...sumsByYear].map(([year, count]) => ({ year, count })).filter(({ count }) => count > 0);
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
