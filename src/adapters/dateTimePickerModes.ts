import { parseCalendarDate, toCalendarDate } from '../domain/time/calendar';
import type { DateTimePickerProps } from '../types/adapters/system';

type PickerValue = DateTimePickerProps['value'];

/** Converts between the app's strings and the instants that the native pickers exchange. */
interface PickerMode {
  /** The zone in which the native picker shows the instant. The default is the device's. */
  timeZoneName?: string;
  parseValue: (value: PickerValue) => Date;
  formatValue: (instant: Date) => PickerValue;
}

export const PICKER_MODES: Record<DateTimePickerProps['mode'], PickerMode> = {
  date: { parseValue: parseCalendarDate, formatValue: toCalendarDate },
  // UTC has no daylight saving gap, so every clock time can be chosen.
  time: {
    timeZoneName: 'UTC',
    parseValue: (clockTime) => new Date(`2000-01-01T${clockTime}:00Z`),
    formatValue: (instant) => instant.toISOString().slice(11, 16),
  },
};
