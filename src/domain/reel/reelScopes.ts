import { subDays } from 'date-fns';

import { MAX_REEL_PHOTO_COUNT, MIN_REEL_PHOTO_COUNT } from '../../constants/limits';
import type { Moment, Person, Photo, Reel } from '../../types/entities';
import type { MonthShards } from '../../types/journal';
import {
  compareNewestFirst,
  listMomentsInRange,
  listMomentsWithPerson,
  listMonthShards,
} from '../moment/momentQueries';
import { filterStartedMoments, MAX_ZONE_DAY_OFFSET } from '../moment/startedMoments';
import { sumByYear, type YearCount } from '../moment/yearCounts';
import { findById } from '../records';
import { addCalendarDays, getYear, toCalendarDate } from '../time/calendar';
import { getYearMonth } from '../time/timestamps';
import { excludeArchivedMoments, listPhotoReferences, samplePhotoIds, type MomentPhoto } from './photoSelection';

const RECENT_DAY_COUNT = 28;

export type ReelScope = Pick<Reel, 'scope' | 'scopeRef'>;

/** Returns the moments in scope that have started and have photos, oldest first. */
export function listScopeMoments(months: MonthShards, scope: ReelScope, now: Date): Moment[] {
  return filterStartedMoments(listCandidateMoments(months, scope, now), now)
    .filter((moment) => moment.photoIds.length > 0)
    .reverse();
}

function listCandidateMoments(months: MonthShards, { scope, scopeRef }: ReelScope, now: Date): readonly Moment[] {
  switch (scope) {
    case 'person':
      return scopeRef === undefined ? [] : listMomentsWithPerson(months, scopeRef);
    case 'year':
      return listMomentsInRange(months, `${scopeRef}-01-01`, `${scopeRef}-12-31`);
    case 'recent':
      return listRecentMoments(months, now);
  }
}

function listRecentMoments(months: MonthShards, now: Date): Moment[] {
  const rangeStart = subDays(now, RECENT_DAY_COUNT);
  const firstDate = addCalendarDays(toCalendarDate(rangeStart), -MAX_ZONE_DAY_OFFSET);
  const lastDate = addCalendarDays(toCalendarDate(now), MAX_ZONE_DAY_OFFSET);
  return listMomentsInRange(months, firstDate, lastDate).filter(
    (moment) => Date.parse(moment.startAt) >= rangeStart.getTime(),
  );
}

/** Counts the photos of started moments, newest year first. */
export function countPhotosByYear(months: MonthShards, now: Date): YearCount[] {
  const firstOpenYearMonth = getYearMonth(addCalendarDays(toCalendarDate(now), -MAX_ZONE_DAY_OFFSET));
  const monthCounts = Object.entries(months).map(([yearMonth, { moments, photos }]) => ({
    year: getYear(yearMonth),
    count:
      yearMonth < firstOpenYearMonth ? photos.length : listPhotoReferences(filterStartedMoments(moments, now)).length,
  }));
  return sumByYear(monthCounts);
}

/** Completes `requestedScope`. Without one, it is the last 4 weeks when they have enough photos, or else a year. */
export function chooseInitialScope(
  months: MonthShards,
  requestedScope: Partial<ReelScope>,
  defaultYear: number,
  now: Date,
): ReelScope {
  const recentPhotoIds = listScopeMoments(months, { scope: 'recent' }, now).flatMap((moment) => moment.photoIds);
  const scope = requestedScope.scope ?? (recentPhotoIds.length >= MIN_REEL_PHOTO_COUNT ? 'recent' : 'year');
  return { scope, scopeRef: requestedScope.scopeRef ?? (scope === 'year' ? String(defaultYear) : undefined) };
}

export function preselectPhotoIds(moments: readonly Moment[], people: readonly Person[], scope: ReelScope): string[] {
  const subjectPersonId = scope.scope === 'person' ? scope.scopeRef : undefined;
  return samplePhotoIds(excludeArchivedMoments(moments, people, subjectPersonId), MAX_REEL_PHOTO_COUNT);
}

/** Resolves `photoIds` in date order, skipping unknown ids. */
export function findMomentPhotos(months: MonthShards, photoIds: readonly string[]): MomentPhoto[] {
  return photoIds
    .flatMap((photoId) => findMomentPhoto(months, photoId) ?? [])
    .sort((first, second) => compareNewestFirst(second.moment, first.moment));
}

/** Returns the first photo of `reel` that is still in the journal. */
export function findCoverPhoto(months: MonthShards, { photoIds: [photoId] }: Reel): Photo | undefined {
  return photoId === undefined ? undefined : findMomentPhoto(months, photoId)?.photo;
}

function findMomentPhoto(months: MonthShards, photoId: string): MomentPhoto | undefined {
  for (const month of listMonthShards(months)) {
    const photo = findById(month.photos, photoId);
    const moment = findById(month.moments, photo?.momentId);
    if (photo && moment) {
      return { moment, photo };
    }
  }
  return undefined;
}
