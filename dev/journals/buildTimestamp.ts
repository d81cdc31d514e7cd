import { addCalendarDays } from '../../src/domain/time/calendar';
import { toLocalInstant, toTimestamp } from '../../src/domain/time/timestamps';
import type { CalendarDate, ClockTime, Timestamp } from '../../src/types/time';

/** Returns `time` in the device's time zone, `dayOffset` days after `date`. */
export function buildTimestamp(date: CalendarDate, dayOffset: number, time: ClockTime): Timestamp {
  return toTimestamp(toLocalInstant(addCalendarDays(date, dayOffset), time));
}
