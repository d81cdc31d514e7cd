import { subDays, subMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';

import type { AlertOffsetMin, Plan, Reminder } from '../../types/entities';
import type { CalendarDate } from '../../types/time';
import { getDateInYear, getYear } from '../time/calendar';
import { getCalendarDate, getClockTime, moveTimestamp, toLocalInstant } from '../time/timestamps';

/** Returns the first alert time after `now`. A yearly plan has one even while its last occurrence is unanswered. */
export function getPlanAlertTime(plan: Plan, now: Date): Date | undefined {
  const { startAt, firstStartAt = startAt, alertOffsetMin, repeatYearly } = plan;
  const recurrenceDates = repeatYearly ? listRecurrenceDates(getCalendarDate(firstStartAt), getYear(startAt), now) : [];
  return [startAt, ...recurrenceDates.map((date) => moveTimestamp(firstStartAt, date, getClockTime(firstStartAt)))]
    .map((timestamp) => subtractOffset(new Date(timestamp), alertOffsetMin))
    .find((alertTime) => alertTime > now);
}

/** Returns the first alert time after `now`, in the device's time zone. */
export function getReminderAlertTime(reminder: Reminder, now: Date): Date | undefined {
  const recurrenceDates = reminder.repeatYearly ? listRecurrenceDates(reminder.date, getYear(reminder.date), now) : [];
  return [reminder.date, ...recurrenceDates]
    .map((date) => subtractOffset(toLocalInstant(date, reminder.time), reminder.alertOffsetMin))
    .find((alertTime) => alertTime > now);
}

/** A day's offset keeps the clock time across a daylight saving change. */
function subtractOffset(startTime: Date, alertOffsetMin: AlertOffsetMin): Date {
  return alertOffsetMin === minutesInDay ? subDays(startTime, 1) : subMinutes(startTime, alertOffsetMin);
}

/** Covers three years, because on 31 December the alert for next year's 1 January can already have passed. */
function listRecurrenceDates(date: CalendarDate, afterYear: number, now: Date): CalendarDate[] {
  const firstYear = Math.max(afterYear + 1, now.getFullYear());
  return [firstYear, firstYear + 1, firstYear + 2].map((year) => getDateInYear(date, year));
}
