import { formatISO } from 'date-fns';

import type { CalendarDate, ClockTime, YearMonth, Timestamp } from '../../types/time';

const DATE_AND_TIME_PATTERN = /^[\d-]+T[\d:.]+/;

/** Returns `instant` with the device's UTC offset. */
export function toTimestamp(instant: Date): Timestamp {
  return formatISO(instant);
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function toLocalInstant(date: CalendarDate, time: ClockTime): Date {
  return new Date(`${date}T${time}:00`);
}

/** Returns the day as it was entered, whatever the device's time zone is now. */
export function getCalendarDate(timestamp: Timestamp): CalendarDate {
  return timestamp.slice(0, 10);
}

/** Returns the clock time as it was entered, whatever the device's time zone is now. */
export function getClockTime(timestamp: Timestamp): ClockTime {
  return timestamp.slice(11, 16);
}

export function getYearMonth(timestamp: Timestamp | CalendarDate): YearMonth {
  return timestamp.slice(0, 7);
}

export function hasStarted({ startAt }: { startAt: Timestamp }, now: Date): boolean {
  return Date.parse(startAt) <= now.getTime();
}

/**
 * Returns `date` and `time` in the zone of `timestamp`. A timestamp from another zone keeps its offset.
 * One from the device's zone gets the offset in force on `date`.
 */
export function moveTimestamp(timestamp: Timestamp, date: CalendarDate, time: ClockTime): Timestamp {
  const localTimestamp = toTimestamp(new Date(timestamp));
  const isFromDeviceZone = localTimestamp.startsWith(`${getCalendarDate(timestamp)}T${getClockTime(timestamp)}`);
  return isFromDeviceZone ? toTimestamp(toLocalInstant(date, time)) : `${date}T${time}:00${getUtcOffset(timestamp)}`;
}

function getUtcOffset(timestamp: Timestamp): string {
  return timestamp.replace(DATE_AND_TIME_PATTERN, '');
}
