import type { ContactBirthday } from '../../types/adapters/system';
import { birthdaySchema } from '../../types/fieldSchemas';
import type { Birthday, CalendarDate } from '../../types/time';
import { getYear } from '../time/calendar';

/** Apple's address book stores this year in a birthday that has none, and syncs it to other services. */
const CONTACT_FILLER_YEAR = 1604;

const YEAR_PATTERN = /^[1-9]\d{3}$/;

/** A birthday as typed. `month` is 1 to 12. A part that is not filled in is an empty string. */
export interface BirthdayParts {
  day: string;
  month: string;
  year: string;
}

export const EMPTY_BIRTHDAY_PARTS: BirthdayParts = { day: '', month: '', year: '' };

export function getBirthYear(birthday: Birthday): number | undefined {
  return birthday.startsWith('--') ? undefined : getYear(birthday);
}

export function splitBirthday(birthday: Birthday | undefined): BirthdayParts {
  if (birthday === undefined) {
    return EMPTY_BIRTHDAY_PARTS;
  }
  return {
    day: String(Number(birthday.slice(-2))),
    month: String(Number(birthday.slice(-5, -3))),
    year: String(getBirthYear(birthday) ?? ''),
  };
}

/** Returns `undefined` when every part is empty. The result is not validated. */
export function joinBirthday({ day, month, year }: BirthdayParts): Birthday | undefined {
  return day || month || year ? `${year || '-'}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : undefined;
}

export function convertContactBirthday({ day, month, year }: ContactBirthday): BirthdayParts {
  const hasYear = year !== undefined && year > CONTACT_FILLER_YEAR;
  return { day: String(day), month: String(month), year: hasYear ? String(year) : '' };
}

/** Returns the message to show beside the field, or `undefined` when `parts` is valid or empty. */
export function validateBirthday(parts: BirthdayParts, today: CalendarDate): string | undefined {
  const birthday = joinBirthday(parts);
  if (birthday === undefined) {
    return undefined;
  }
  if (!parts.day || !parts.month) {
    return 'Add both the day and the month';
  }
  if (parts.year && !YEAR_PATTERN.test(parts.year)) {
    return 'Use four digits for the year, or leave it out';
  }
  const { error } = birthdaySchema.safeParse(birthday);
  if (error) {
    return error.issues[0]?.message;
  }
  return parts.year && birthday > today ? 'That date is in the future' : undefined;
}
