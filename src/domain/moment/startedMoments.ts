import type { Moment } from '../../types/entities';
import { addCalendarDays, toCalendarDate } from '../time/calendar';
import { hasStarted } from '../time/timestamps';

/** The date of a moment from another time zone differs from the device's by at most this many days. */
export const MAX_ZONE_DAY_OFFSET = 2;

/** Parses only the timestamps near `now`, because one person can have thousands of moments. */
export function filterStartedMoments(moments: readonly Moment[], now: Date): Moment[] {
  const pastDate = addCalendarDays(toCalendarDate(now), -MAX_ZONE_DAY_OFFSET);
  return moments.filter((moment) => moment.startAt < pastDate || hasStarted(moment, now));
}
