import { addDays, differenceInCalendarDays, formatISO, isExists, startOfWeek } from 'date-fns';
import { monthsInYear } from 'date-fns/constants';

import type { Birthday, CalendarDate, YearMonth, Timestamp, WeekdayIndex } from '../../types/time';

export const DAYS_PER_WEEK = 7;

/** Returns the day of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns local noon, which exists on every day, unlike midnight under some daylight saving rules. */
export function parseCalendarDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function getYear(date: CalendarDate | YearMonth | Timestamp): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function getWeekStart(date: CalendarDate, weekStartsOn: WeekdayIndex): CalendarDate {
  return toCalendarDate(startOfWeek(parseCalendarDate(date), { weekStartsOn }));
}

export function getWeekEnd(weekStart: CalendarDate): CalendarDate {
  return addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
}

export function listWeekDates(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addCalendarDays(weekStart, dayIndex));
}

/** Returns the months of `year`, January first. */
export function listYearMonths(year: number): YearMonth[] {
  return Array.from({ length: monthsInYear }, (_, monthIndex) => `${year}-${String(monthIndex + 1).padStart(2, '0')}`);
}

/** Returns the month and day of `date` in `year`. 29 February becomes 28 February in a common year. */
export function getDateInYear(date: CalendarDate | Birthday, year: number): CalendarDate {
  const monthAndDay = date.slice(-5);
  const isMissingLeapDay = monthAndDay === '02-29' && !isExists(year, 1, 29);
  return `${String(year).padStart(4, '0')}-${isMissingLeapDay ? '02-28' : monthAndDay}`;
}

/** Returns the first yearly recurrence of `date` on or after `fromDate`. */
export function getNextYearlyDate(date: CalendarDate | Birthday, fromDate: CalendarDate): CalendarDate {
  const year = getYear(fromDate);
  const dateInYear = getDateInYear(date, year);
  return dateInYear >= fromDate ? dateInYear : getDateInYear(date, year + 1);
}
