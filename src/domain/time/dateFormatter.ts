import type { LocaleSettings } from '../../types/adapters/system';
import type { CalendarDate, ClockTime } from '../../types/time';
import { memoizeByReferenceAndKey } from '../memoize';
import { getYear } from './calendar';
import { getYearMonth } from './timestamps';

/** The examples are for en-US. */
const DATE_STYLES = {
  /** 9 */
  day: { day: 'numeric' },
  /** Sat */
  weekday: { weekday: 'short' },
  /** J */
  narrowMonth: { month: 'narrow' },
  /** Jan */
  month: { month: 'short' },
  /** January */
  longMonth: { month: 'long' },
  /** Jan 9 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 9 */
  longMonthDay: { month: 'long', day: 'numeric' },
  /** Sat, Jan 9 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Saturday, Jan 9 */
  medium: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Saturday, January 9 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDateWithoutYear(date: CalendarDate, style: DateStyle): string;
  formatDateWithYear(date: CalendarDate, style: DateStyle): string;
  /** Includes the year when it differs from the current one. */
  formatDate(date: CalendarDate, style: DateStyle): string;
  /** Returns "Jan 3–9" or "Dec 27 – Jan 2", without a year. */
  formatDateRange(firstDate: CalendarDate, lastDate: CalendarDate): string;
  formatTime(time: ClockTime): string;
}

/**
 * Parses in the fixed zone of `intlFormat`, so the output does not depend on the device's zone.
 * Memoised because Hermes formats through a call into the platform, and the same days and times recur.
 */
const formatInUtc = memoizeByReferenceAndKey((intlFormat: Intl.DateTimeFormat, dateAndTime: string) =>
  intlFormat.format(new Date(`${dateAndTime}:00Z`)),
);

export function createDateFormatter(locale: LocaleSettings, currentYear: number): DateFormatter {
  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each one is built once, on first use.
  const intlFormats = new Map<string, Intl.DateTimeFormat>();

  function getIntlFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const cacheKey = JSON.stringify(options);
    const intlFormat =
      intlFormats.get(cacheKey) ??
      new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC', calendar: 'gregory' });
    intlFormats.set(cacheKey, intlFormat);
    return intlFormat;
  }

  function formatWallClock(dateAndTime: string, options: Intl.DateTimeFormatOptions): string {
    return formatInUtc(getIntlFormat(options), dateAndTime);
  }

  function formatDateWithoutYear(date: CalendarDate, style: DateStyle): string {
    return formatWallClock(`${date}T12:00`, DATE_STYLES[style]);
  }

  function formatDateWithYear(date: CalendarDate, style: DateStyle): string {
    return formatWallClock(`${date}T12:00`, { ...DATE_STYLES[style], year: 'numeric' });
  }

  function formatDate(date: CalendarDate, style: DateStyle): string {
    return getYear(date) === currentYear ? formatDateWithoutYear(date, style) : formatDateWithYear(date, style);
  }

  /** Hermes lacks `Intl.DateTimeFormat.prototype.formatRange`. */
  function formatDateRange(firstDate: CalendarDate, lastDate: CalendarDate): string {
    const firstText = formatDateWithoutYear(firstDate, 'monthDay');
    const lastText = formatDateWithoutYear(lastDate, 'monthDay');
    if (getYearMonth(firstDate) !== getYearMonth(lastDate)) {
      return `${firstText} – ${lastText}`;
    }
    const firstDay = formatDateWithoutYear(firstDate, 'day');
    const isDayBeforeMonth = firstText.startsWith(firstDay);
    return isDayBeforeMonth ? `${firstDay}–${lastText}` : `${firstText}–${formatDateWithoutYear(lastDate, 'day')}`;
  }

  function formatTime(time: ClockTime): string {
    const options: Intl.DateTimeFormatOptions = locale.uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
    return formatWallClock(`2000-01-01T${time}`, options);
  }

  return { formatDateWithoutYear, formatDateWithYear, formatDate, formatDateRange, formatTime };
}
