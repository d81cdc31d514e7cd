import type { Moment } from '../../types/entities';
import type { Journal, MomentDetails } from '../../types/journal';
import type { CalendarDate } from '../../types/time';
import { addCalendarDays, countDaysBetween, DAYS_PER_WEEK } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import { getCalendarDate } from '../time/timestamps';
import { formatCount, joinDetails } from '../wording';
import { compareNewestFirst, getMomentDetails } from './momentQueries';
import { MOMENT_TYPE_TITLES } from './momentWording';
import { countWeeksBetween } from './timeline';

/** A moment that ends before this clock time is a late evening, and does not count towards the day it ends on. */
const DAY_START_TIME = '06:00';

/** Returns the moments that start before `date` and continue on it, latest start first. */
export function listOngoingMoments(journal: Journal, date: CalendarDate): MomentDetails[] {
  const dayStart = `${date}T${DAY_START_TIME}`;
  const isOngoing = ({ startAt, endAt = '' }: Moment): boolean => startAt < date && endAt >= dayStart;
  return Object.entries(journal.months)
    .filter(([yearMonth, month]) => yearMonth < date && month.summary.latestEndAt >= dayStart)
    .flatMap(([, month]) => month.moments.filter(isOngoing))
    .sort(compareNewestFirst)
    .map((moment) => getMomentDetails(journal, moment));
}

/**
 * Describes the weeks strictly between two week starts, in which no moment starts: "3 quiet weeks", or
 * "Trip until Jan 5 · 2 quiet weeks" when a moment continues into them. Returns `undefined` for adjacent weeks.
 */
export function formatWeekGap(
  journal: Journal,
  earlierWeekStart: CalendarDate,
  laterWeekStart: CalendarDate,
  formatter: DateFormatter,
): string | undefined {
  const weekCount = countWeeksBetween(earlierWeekStart, laterWeekStart);
  if (weekCount === 0) {
    return undefined;
  }
  const moment = listOngoingMoments(journal, addCalendarDays(earlierWeekStart, DAYS_PER_WEEK))[0]?.moment;
  if (!moment?.endAt) {
    return formatCount(weekCount, 'quiet week');
  }
  const endDate = getCalendarDate(moment.endAt);
  const quietWeekCount = Math.floor((countDaysBetween(endDate, laterWeekStart) - 1) / DAYS_PER_WEEK);
  return joinDetails(
    `${MOMENT_TYPE_TITLES[moment.type]} until ${formatter.formatDate(endDate, 'monthDay')}`,
    quietWeekCount > 0 ? formatCount(quietWeekCount, 'quiet week') : undefined,
  );
}
