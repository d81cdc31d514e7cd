/** ISO 8601 with the UTC offset at which it was entered: `2026-03-14T08:30:00+09:00`. */
export type Timestamp = string;

/** `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** `HH:mm` on a 24-hour clock. */
export type ClockTime = string;

/** `YYYY-MM`. */
export type YearMonth = string;

/** A `CalendarDate`, or `--MM-DD` when the year is unknown. */
export type Birthday = string;

/** 0 is Sunday, as in date-fns. */
export type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;
