import { createDateFormatter, type DateFormatter } from '../../src/domain/time/dateFormatter';
import type { LocaleSettings } from '../../src/types/adapters/system';

/** Defaults to en-US. The current year is 2027. */
export function buildFormatter(overrides: Partial<LocaleSettings> = {}): DateFormatter {
  return createDateFormatter({ languageTag: 'en-US', weekStartsOn: 0, uses24HourClock: false, ...overrides }, 2027);
}
