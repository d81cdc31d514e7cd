import type { Moment, Photo } from '../../types/entities';
import type { MonthShard, MonthSummary } from '../../types/journal';
import type { CalendarDate, Timestamp } from '../../types/time';
import { getCalendarDate } from '../time/timestamps';

/** `moments` must be sorted newest first. */
export function createMonthShard(moments: readonly Moment[], photos: readonly Photo[]): MonthShard {
  return { summary: summarizeMoments(moments), moments, photos };
}

function summarizeMoments(moments: readonly Moment[]): MonthSummary {
  const dates = new Set<CalendarDate>();
  const firstStartAts = new Map<string, Timestamp>();
  let latestEndAt = '';
  for (const { startAt, endAt = '', personIds } of moments) {
    dates.add(getCalendarDate(startAt));
    // Each earlier moment overwrites the later one.
    personIds.forEach((personId) => firstStartAts.set(personId, startAt));
    latestEndAt = endAt > latestEndAt ? endAt : latestEndAt;
  }
  const filmIds = new Set(moments.map((moment) => moment.filmId).filter((filmId) => filmId !== undefined));
  return { dates: [...dates], firstStartAts: [...firstStartAts], latestEndAt, filmIds: [...filmIds] };
}
