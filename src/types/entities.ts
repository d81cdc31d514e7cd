import * as z from 'zod';

import {
  MAX_MOMENT_NOTE_LENGTH,
  MAX_MOMENT_PHOTO_COUNT,
  MAX_NAME_LENGTH,
  MAX_PERSON_NOTES_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_REEL_PHOTO_COUNT,
} from '../constants/limits';
import {
  birthdaySchema,
  buildTextSchema,
  calendarDateSchema,
  clockTimeSchema,
  idSchema,
  mediaPathSchema,
  timestampSchema,
  titleSchema,
} from './fieldSchemas';

// Each schema gives an entity its type, its form validation and its import validation.
// Custom messages are shown beside form fields.

export const MOMENT_TYPES = ['coffee', 'dinner', 'trip', 'game_night', 'movie_night', 'solo', 'other'] as const;
export type MomentType = (typeof MOMENT_TYPES)[number];

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export const ALERT_OFFSETS_MIN = [0, 60, 1440] as const;
export type AlertOffsetMin = (typeof ALERT_OFFSETS_MIN)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const personSchema = z.object({
  id: idSchema,
  name: buildTextSchema(MAX_NAME_LENGTH).trim().min(1, 'Add a name'),
  nickname: buildTextSchema(MAX_NAME_LENGTH).optional(),
  birthday: birthdaySchema.optional(),
  photoUri: mediaPathSchema.optional(),
  notes: buildTextSchema(MAX_PERSON_NOTES_LENGTH).default(''),
  /** An edit of `notes` that exceeds their limit. It is kept until the user shortens it. */
  notesDraft: z.string().optional(),
  createdAt: timestampSchema,
  alertsEnabled: z.boolean().default(true),
  birthdayAlertEnabled: z.boolean().default(true),
  meetupIntervalDays: z.int().min(1).max(3660).optional(),
  archivedAt: timestampSchema.optional(),
});
export type Person = z.infer<typeof personSchema>;

export const momentSchema = z
  .object({
    id: idSchema,
    type: z.enum(MOMENT_TYPES, 'Choose what kind of moment it was'),
    startAt: timestampSchema,
    endAt: timestampSchema.optional(),
    placeName: buildTextSchema(MAX_PLACE_NAME_LENGTH).optional(),
    mood: z.literal(MOODS).optional(),
    note: buildTextSchema(MAX_MOMENT_NOTE_LENGTH).optional(),
    personIds: z.array(idSchema),
    photoIds: z.array(idSchema).max(MAX_MOMENT_PHOTO_COUNT, `A moment holds up to ${MAX_MOMENT_PHOTO_COUNT} photos`),
    filmId: idSchema.optional(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(({ startAt, endAt }) => endAt === undefined || Date.parse(endAt) >= Date.parse(startAt), {
    path: ['endAt'],
    error: 'The end can’t be before the start',
  })
  .refine(({ type, personIds }) => type !== 'solo' || personIds.length === 0, {
    path: ['personIds'],
    error: 'Time alone has no other people',
  });
export type Moment = z.infer<typeof momentSchema>;

export const photoSchema = z.object({
  id: idSchema,
  momentId: idSchema,
  localUri: mediaPathSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: timestampSchema.optional(),
});
export type Photo = z.infer<typeof photoSchema>;

export const filmSchema = z.object({
  id: idSchema,
  title: titleSchema,
  year: z.int().optional(),
  posterLocalUri: mediaPathSchema.optional(),
  fetchedAt: timestampSchema,
});
export type Film = z.infer<typeof filmSchema>;

export const planSchema = z.object({
  id: idSchema,
  title: titleSchema,
  startAt: timestampSchema,
  /** The day and time that a yearly plan recurs on, set once `startAt` has moved to a later year. */
  firstStartAt: timestampSchema.optional(),
  personIds: z.array(idSchema),
  alertOffsetMin: z.literal(ALERT_OFFSETS_MIN),
  repeatYearly: z.boolean().default(false),
  state: z.enum(['scheduled', 'done', 'cancelled']),
  momentId: idSchema.optional(),
});
export type Plan = z.infer<typeof planSchema>;

export const reminderSchema = z.object({
  id: idSchema,
  personId: idSchema.optional(),
  title: titleSchema,
  date: calendarDateSchema,
  time: clockTimeSchema.default('09:00'),
  alertOffsetMin: z.literal(ALERT_OFFSETS_MIN).default(0),
  repeatYearly: z.boolean(),
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const reelSchema = z.object({
  id: idSchema,
  scope: z.enum(['person', 'recent', 'year']),
  /** The person's id for the `person` scope, or the year for the `year` scope. */
  scopeRef: idSchema.optional(),
  title: titleSchema.optional(),
  showCaptions: z.boolean().default(true),
  /** Has no minimum length, because deleting a photo removes its id while the video remains. */
  photoIds: z.array(idSchema).max(MAX_REEL_PHOTO_COUNT),
  fileUri: mediaPathSchema,
  durationSec: z.number().positive(),
  createdAt: timestampSchema,
});
export type Reel = z.infer<typeof reelSchema>;

export const storyPosterSchema = z.object({
  id: idSchema,
  title: titleSchema,
  fileUri: mediaPathSchema,
  createdAt: timestampSchema,
});
export type StoryPoster = z.infer<typeof storyPosterSchema>;

export const settingsSchema = z.object({
  meetupAlerts: z.boolean().default(true),
  anniversaryAlerts: z.boolean().default(true),
  lastBackupAt: timestampSchema.optional(),
  /** When a record first changed after the last export. */
  firstUnexportedChangeAt: timestampSchema.optional(),
  appearance: z.enum(APPEARANCES).default('system'),
  /** Belongs to the device: an import keeps the current value. */
  appLockEnabled: z.boolean().default(false),
  /** The day on which the "On this day" card was last dismissed. */
  onThisDayDismissedDate: calendarDateSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;
