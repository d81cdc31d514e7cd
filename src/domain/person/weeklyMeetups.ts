import type { Moment } from '../../types/entities';
import type { CalendarDate, WeekdayIndex } from '../../types/time';
import { addCalendarDays, DAYS_PER_WEEK, getWeekStart, toCalendarDate } from '../time/calendar';
import { hasStarted } from '../time/timestamps';

const WEEK_COUNT = 52;

interface WeeklyMeetups {
  weekStart: CalendarDate;
  meetupCount: number;
}

/** Returns the last 52 weeks, oldest first, ending with the current one. `moments` must be sorted newest first. */
export function countWeeklyMeetups(moments: readonly Moment[], weekStartsOn: WeekdayIndex, now: Date): WeeklyMeetups[] {
  const currentWeekStart = getWeekStart(toCalendarDate(now), weekStartsOn);
  const newestFirstWeeks = Array.from({ length: WEEK_COUNT }, (_, weekIndex) => ({
    weekStart: addCalendarDays(currentWeekStart, -weekIndex * DAYS_PER_WEEK),
    meetupCount: 0,
  }));
  for (const moment of moments) {
    const week = newestFirstWeeks.find(({ weekStart }) => weekStart <= moment.startAt);
    if (!week) {
      break;
    }
    if (hasStarted(moment, now)) {
      week.meetupCount += 1;
    }
  }
  return newestFirstWeeks.reverse();
}
