import * as z from 'zod';

import { addCalendarDays, getDateInYear, getNextYearlyDate, getYear } from '../../../src/domain/time/calendar';
import { MOMENT_TYPES, MOODS } from '../../../src/types/entities';
import { clockTimeSchema } from '../../../src/types/fieldSchemas';
import type { CalendarDate } from '../../../src/types/time';
import { SCENE_NAMES } from '../scenes';
import relativeMoments from './relativeMoments.json';
import seasonalMoments from './seasonalMoments.json';

/** Seasonal entries stop this long before today, which leaves a run of empty weeks before the recent entries. */
const SEASONAL_END_DAY_OFFSET = -52;
/** Seasonal entries start after the earliest relative entry, whose date sets an upcoming friendship anniversary. */
const SEASONAL_START_DAY_OFFSET = -1060;

const entrySchema = z.object({
  time: clockTimeSchema,
  type: z.enum(MOMENT_TYPES),
  personIds: z.array(z.string()).default([]),
  placeName: z.string().optional(),
  mood: z.literal(MOODS).optional(),
  note: z.string().optional(),
  filmId: z.string().optional(),
  sceneNames: z.array(z.enum(SCENE_NAMES)).default([]),
  /** `dayOffset` counts from the entry's own date. */
  end: z.object({ dayOffset: z.int(), time: clockTimeSchema }).optional(),
});

/** Keeps its distance from today, so its content suits any season. */
const relativeEntrySchema = entrySchema.extend({ yearOffset: z.int().default(0), dayOffset: z.int() });

/** Keeps its `MM-DD`, and falls in the twelve months that start `yearOffset` years from today. */
const seasonalEntrySchema = entrySchema.extend({ yearOffset: z.int(), monthAndDay: z.string() });

export type MomentEntry = z.infer<typeof entrySchema> & { date: CalendarDate };

/** Returns the content and date of every sample moment, earliest day first. */
export function listMomentEntries(today: CalendarDate): MomentEntry[] {
  return [...listRelativeEntries(today), ...listSeasonalEntries(today)].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
}

function listRelativeEntries(today: CalendarDate): MomentEntry[] {
  return z
    .array(relativeEntrySchema)
    .parse(relativeMoments)
    .map(({ yearOffset, dayOffset, ...entry }) => ({
      ...entry,
      date: addCalendarDays(addCalendarYears(today, yearOffset), dayOffset),
    }));
}

function listSeasonalEntries(today: CalendarDate): MomentEntry[] {
  const firstDate = addCalendarDays(today, SEASONAL_START_DAY_OFFSET);
  const lastDate = addCalendarDays(today, SEASONAL_END_DAY_OFFSET);
  return z
    .array(seasonalEntrySchema)
    .parse(seasonalMoments)
    .map(({ yearOffset, monthAndDay, ...entry }) => ({
      ...entry,
      date: getNextYearlyDate(`--${monthAndDay}`, addCalendarYears(today, yearOffset)),
    }))
    .filter(({ date }) => date >= firstDate && date <= lastDate);
}

function addCalendarYears(date: CalendarDate, yearCount: number): CalendarDate {
  return getDateInYear(date, getYear(date) + yearCount);
}
