import type { ReactElement } from 'react';

import type { LocaleSettings } from '../../../src/types/adapters/system';
import type { ClockTime } from '../../../src/types/time';
import { NumberSelect } from './NumberSelect';

const HOURS_PER_PERIOD = 12;

interface TimeInputProps {
  value: ClockTime;
  locale: LocaleSettings;
  onChange: (value: ClockTime) => void;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatPeriodHour(hour: number): string {
  return String(hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD);
}

export function TimeInput({ value, locale, onChange }: TimeInputProps): ReactElement {
  const hour = Number(value.slice(0, 2));
  const minute = Number(value.slice(3));
  const periodIndex = Math.floor(hour / HOURS_PER_PERIOD);
  const periodStartHour = periodIndex * HOURS_PER_PERIOD;
  const hourOptions = locale.uses24HourClock
    ? { min: 0, max: 23, formatOption: formatTwoDigits }
    : { min: periodStartHour, max: periodStartHour + HOURS_PER_PERIOD - 1, formatOption: formatPeriodHour };

  function selectTime(nextHour: number, nextMinute: number): void {
    onChange(`${formatTwoDigits(nextHour)}:${formatTwoDigits(nextMinute)}`);
  }

  return (
    <div className="time-input">
      <NumberSelect label="Hour" value={hour} {...hourOptions} onChange={(nextHour) => selectTime(nextHour, minute)} />
      <span aria-hidden>:</span>
      <NumberSelect
        label="Minute"
        value={minute}
        min={0}
        max={59}
        formatOption={formatTwoDigits}
        onChange={(nextMinute) => selectTime(hour, nextMinute)}
      />
      {!locale.uses24HourClock && (
        <NumberSelect
          label="AM or PM"
          value={periodIndex}
          min={0}
          max={1}
          formatOption={(index) => (index === 0 ? 'AM' : 'PM')}
          onChange={(index) => selectTime(index * HOURS_PER_PERIOD + (hour % HOURS_PER_PERIOD), minute)}
        />
      )}
    </div>
  );
}
