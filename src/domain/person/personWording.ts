import type { Moment } from '../../types/entities';
import type { Birthday } from '../../types/time';
import { countDaysBetween, getDateInYear, toCalendarDate } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import { getCalendarDate } from '../time/timestamps';
import { formatCount, formatDayOffset } from '../wording';
import { getBirthYear } from './birthdays';
import { findLastMeetup } from './relationship';

/** Stands in for an unknown year, so that 29 February can be formatted. */
const LEAP_YEAR = 2000;

export const MEETUP_INTERVAL_OPTIONS = [
  { value: undefined, label: 'Off' },
  { value: 14, label: '2 weeks' },
  { value: 30, label: '1 month' },
  { value: 90, label: '3 months' },
  { value: 180, label: '6 months' },
];

/** Returns "every 2 weeks" or "every month". An imported interval that is not an option is given in days. */
export function formatMeetupInterval(intervalDays: number): string {
  const option = MEETUP_INTERVAL_OPTIONS.find(({ value }) => value === intervalDays);
  return `every ${(option?.label ?? formatCount(intervalDays, 'day')).replace(/^1 /, '')}`;
}

/** `moments` are those shared with one person, newest first. */
export function formatLastMeetup(moments: readonly Moment[], now: Date): string {
  const lastMeetup = findLastMeetup(moments, now);
  if (!lastMeetup) {
    return 'Last met: Not yet';
  }
  // A meetup that was logged in a zone further east can carry tomorrow's date.
  const dayOffset = Math.min(0, countDaysBetween(toCalendarDate(now), getCalendarDate(lastMeetup.startAt)));
  return `Last met ${formatDayOffset(dayOffset)}`;
}

/** Returns "August 1, 1991", or "August 1" when the year is unknown. */
export function formatBirthday(birthday: Birthday, formatter: DateFormatter): string {
  return getBirthYear(birthday) === undefined
    ? formatter.formatDateWithoutYear(getDateInYear(birthday, LEAP_YEAR), 'longMonthDay')
    : formatter.formatDateWithYear(birthday, 'longMonthDay');
}
