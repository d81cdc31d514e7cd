import type { CalendarEvent } from '../../types/calendarEvent';
import type { AlertOffsetMin, Person } from '../../types/entities';
import type { CalendarDate } from '../../types/time';
import { getDistinctName } from '../person/personNames';
import { countDaysBetween, toCalendarDate } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import { getClockTime } from '../time/timestamps';
import { formatCount, joinDetails } from '../wording';

export const ALERT_OFFSET_LABELS: Record<AlertOffsetMin, string> = {
  0: 'On time',
  60: '1 hour before',
  1440: '1 day before',
};

const NEAR_DAY_LABELS: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function formatEventTitle(event: CalendarEvent, allPeople: readonly Person[]): string {
  switch (event.kind) {
    case 'plan':
      return event.plan.title;
    case 'reminder':
      return event.reminder.title;
    case 'birthday':
      return `${getDistinctName(event.person, allPeople)}’s birthday`;
    case 'anniversary':
      return `Anniversary with ${getDistinctName(event.person, allPeople)}`;
  }
}

/** Returns "Tomorrow" or "Tue, Jan 12". */
export function formatEventDate(date: CalendarDate, formatter: DateFormatter, now: Date): string {
  return NEAR_DAY_LABELS[countDaysBetween(toCalendarDate(now), date)] ?? formatter.formatDate(date, 'short');
}

/** Returns what follows the date in a row: a time, an age or a number of years. */
export function formatEventDetail(event: CalendarEvent, formatter: DateFormatter): string | undefined {
  if (event.kind === 'plan') {
    const time = formatter.formatTime(getClockTime(event.plan.startAt));
    return joinDetails(time, event.plan.state === 'cancelled' ? 'Cancelled' : undefined);
  }
  if (event.kind === 'reminder') {
    return event.reminder.enabled ? formatter.formatTime(event.reminder.time) : 'Alert off';
  }
  if (event.years === undefined) {
    return undefined;
  }
  return event.kind === 'birthday' ? `Turning ${event.years}` : formatCount(event.years, 'year');
}
