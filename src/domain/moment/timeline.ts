import type { Journal, MomentDetails, MonthShard, MonthShards } from '../../types/journal';
import type { CalendarDate, WeekdayIndex } from '../../types/time';
import { memoizeByReferenceAndKey } from '../memoize';
import { countDaysBetween, DAYS_PER_WEEK, getWeekStart, listWeekDates } from '../time/calendar';
import { getMomentDetails, listMomentsOnDate, listMonthShards } from './momentQueries';

export interface TimelineDay {
  date: CalendarDate;
  /** Earliest first. */
  moments: MomentDetails[];
}

/** Returns the first day of the current week and of every week that has a moment, newest first. */
export function listTimelineWeeks(
  months: MonthShards,
  today: CalendarDate,
  weekStartsOn: WeekdayIndex,
): CalendarDate[] {
  const weekStarts = listMonthShards(months).flatMap((month) => listWeekStartsInMonth(month, weekStartsOn));
  return [...new Set([getWeekStart(today, weekStartsOn), ...weekStarts])].sort().reverse();
}

/** Returns the days of one week, newest first. A day after `today` is included only when it has a moment. */
export function listTimelineDays(journal: Journal, weekStart: CalendarDate, today: CalendarDate): TimelineDay[] {
  return listWeekDates(weekStart)
    .map((date) => getTimelineDay(journal, date))
    .filter((day) => day.date <= today || day.moments.length > 0)
    .reverse();
}

export function getTimelineDay(journal: Journal, date: CalendarDate): TimelineDay {
  return { date, moments: listMomentsOnDate(journal.months, date).map((moment) => getMomentDetails(journal, moment)) };
}

/** Counts the weeks strictly between two week starts. */
export function countWeeksBetween(earlierWeekStart: CalendarDate, laterWeekStart: CalendarDate): number {
  return countDaysBetween(earlierWeekStart, laterWeekStart) / DAYS_PER_WEEK - 1;
}

const listWeekStartsInMonth = memoizeByReferenceAndKey((month: MonthShard, weekStartsOn: WeekdayIndex) => {
  // The dates are newest first, so a week start is computed only for the first date before the previous one.
  const weekStarts: CalendarDate[] = [];
  let weekStart: CalendarDate | undefined;
  for (const date of month.summary.dates) {
    if (weekStart === undefined || date < weekStart) {
      weekStart = getWeekStart(date, weekStartsOn);
      weekStarts.push(weekStart);
    }
  }
  return weekStarts;
});
