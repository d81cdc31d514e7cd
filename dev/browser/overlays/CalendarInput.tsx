import { addMonths, addYears, eachDayOfInterval, endOfMonth, setMonth, startOfMonth } from 'date-fns';
import type { ReactElement } from 'react';

import {
  DAYS_PER_WEEK,
  getWeekStart,
  listWeekDates,
  parseCalendarDate,
  toCalendarDate,
} from '../../../src/domain/time/calendar';
import type { LocaleSettings } from '../../../src/types/adapters/system';
import type { CalendarDate } from '../../../src/types/time';
import { NumberSelect } from './NumberSelect';

/** The default range of Android's date picker. */
const MIN_YEAR = 1900;
const MAX_YEAR = 2100;

interface CalendarInputProps {
  value: CalendarDate;
  locale: LocaleSettings;
  onChange: (value: CalendarDate) => void;
}

export function CalendarInput({ value, locale, onChange }: CalendarInputProps): ReactElement {
  const { languageTag, weekStartsOn } = locale;
  const selectedDay = parseCalendarDate(value);
  const monthDays = eachDayOfInterval({ start: startOfMonth(selectedDay), end: endOfMonth(selectedDay) });
  const weekDays = listWeekDates(getWeekStart(value, weekStartsOn)).map(parseCalendarDate);

  function selectDay(day: Date): void {
    onChange(toCalendarDate(day));
  }

  return (
    <>
      <div className="calendar-toolbar">
        <NumberSelect
          label="Month"
          value={selectedDay.getMonth() + 1}
          min={1}
          max={12}
          formatOption={(month) => setMonth(selectedDay, month - 1).toLocaleDateString(languageTag, { month: 'long' })}
          onChange={(month) => selectDay(setMonth(selectedDay, month - 1))}
        />
        <NumberSelect
          label="Year"
          value={selectedDay.getFullYear()}
          min={MIN_YEAR}
          max={MAX_YEAR}
          formatOption={String}
          onChange={(year) => selectDay(addYears(selectedDay, year - selectedDay.getFullYear()))}
        />
        <button aria-label="Previous month" onClick={() => selectDay(addMonths(selectedDay, -1))}>
          ‹
        </button>
        <button aria-label="Next month" onClick={() => selectDay(addMonths(selectedDay, 1))}>
          ›
        </button>
      </div>
      <div className="calendar-grid">
        {weekDays.map((day) => (
          <span key={day.getDay()} aria-hidden>
            {day.toLocaleDateString(languageTag, { weekday: 'short' })}
          </span>
        ))}
        {monthDays.map((day) => (
          <button
            key={day.getDate()}
            style={{ gridColumn: ((day.getDay() - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1 }}
            aria-label={day.toLocaleDateString(languageTag, { dateStyle: 'full' })}
            aria-pressed={toCalendarDate(day) === value}
            onClick={() => selectDay(day)}
          >
            {day.getDate()}
          </button>
        ))}
      </div>
    </>
  );
}
