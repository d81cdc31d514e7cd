import * as z from 'zod';

import { MAX_TITLE_LENGTH } from '../constants/limits';

const LEAP_YEAR = '2000';

/** Slash-separated segments that do not start with a dot. Excludes URLs, absolute paths and `..`. */
const RELATIVE_PATH_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

export const idSchema = z.string().min(1).max(100);

export const timestampSchema = z.iso.datetime({ offset: true });

export const calendarDateSchema = z.iso.date();

export const clockTimeSchema = z.iso.time({ precision: -1 });

export const birthdaySchema = z
  .string()
  .refine(
    (birthday) => calendarDateSchema.safeParse(birthday.replace(/^-/, LEAP_YEAR)).success,
    'That date doesn’t exist',
  );

/** A path relative to the journal's media directory, such as `photos/<id>.jpg`. */
export const mediaPathSchema = z.string().max(255).regex(RELATIVE_PATH_PATTERN, 'Expected a relative file path');

export function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, { error: () => `Keep it to ${maxLength.toLocaleString('en')} characters or fewer` });
}

export const titleSchema = buildTextSchema(MAX_TITLE_LENGTH).trim().min(1, 'Add a title');
