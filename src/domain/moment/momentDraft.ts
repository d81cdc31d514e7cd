import { addHours, startOfMinute } from 'date-fns';

import { momentSchema, type Moment, type Photo } from '../../types/entities';
import type { MomentDraft } from '../../types/momentDraft';
import type { CalendarDate, Timestamp } from '../../types/time';
import { getFieldErrors } from '../fieldErrors';
import { addCalendarDays, countDaysBetween } from '../time/calendar';
import { getCalendarDate, getClockTime, moveTimestamp, toLocalInstant, toTimestamp } from '../time/timestamps';

const DEFAULT_DURATION_HOURS = 2;

export function createMomentDraft(
  momentId: string,
  now: Date,
  { date, personId }: { date?: CalendarDate; personId?: string } = {},
): MomentDraft {
  const currentMinute = toTimestamp(startOfMinute(now));
  return {
    momentId,
    startAt: date ? moveTimestamp(currentMinute, date, getClockTime(currentMinute)) : currentMinute,
    personIds: personId ? [personId] : [],
    placeName: '',
    note: '',
    photos: [],
  };
}

export function convertMomentToDraft(moment: Moment, photos: Photo[]): MomentDraft {
  const { id, type, startAt, endAt, personIds, placeName = '', mood, note = '', filmId, updatedAt } = moment;
  return {
    momentId: id,
    baseUpdatedAt: updatedAt,
    type,
    startAt,
    endAt,
    personIds,
    placeName,
    mood,
    note,
    photos,
    filmId,
  };
}

/** Whether `savedMoment` was saved after the form of `draft` opened. */
export function isDraftStale({ baseUpdatedAt }: MomentDraft, savedMoment: Moment): boolean {
  return baseUpdatedAt === undefined || Date.parse(savedMoment.updatedAt) > Date.parse(baseUpdatedAt);
}

/** Throws when `draft` is invalid. `createdAt` is that of the moment being edited. */
export function convertDraftToMoment(draft: MomentDraft, now: Date, createdAt: Timestamp = toTimestamp(now)): Moment {
  return momentSchema.parse({ ...getMomentFields(draft), createdAt, updatedAt: toTimestamp(now) });
}

export function validateMomentDraft(draft: MomentDraft): Record<string, string> {
  return getFieldErrors(momentSchema, {
    ...getMomentFields(draft),
    createdAt: draft.startAt,
    updatedAt: draft.startAt,
  });
}

/** Sets the start, and moves the end by the same number of days. */
export function moveDraftStart(draft: MomentDraft, startAt: Timestamp): MomentDraft {
  if (draft.endAt === undefined) {
    return { ...draft, startAt };
  }
  const dayCount = countDaysBetween(getCalendarDate(draft.startAt), getCalendarDate(startAt));
  const endDate = addCalendarDays(getCalendarDate(draft.endAt), dayCount);
  return { ...draft, startAt, endAt: moveTimestamp(startAt, endDate, getClockTime(draft.endAt)) };
}

export function getDefaultEnd(startAt: Timestamp): Timestamp {
  const localStart = toLocalInstant(getCalendarDate(startAt), getClockTime(startAt));
  const localEnd = toTimestamp(addHours(localStart, DEFAULT_DURATION_HOURS));
  return moveTimestamp(startAt, getCalendarDate(localEnd), getClockTime(localEnd));
}

/** Returns when the earliest of `photos` was taken, unless one of them was taken on a day that `draft` covers. */
export function suggestStartFromPhotos(draft: MomentDraft, photos: readonly Photo[]): Timestamp | undefined {
  const firstDate = getCalendarDate(draft.startAt);
  const lastDate = getCalendarDate(draft.endAt ?? draft.startAt);
  const timestamps = photos.flatMap((photo) => photo.takenAt ?? []).sort();
  const hasMatchingDay = timestamps.map(getCalendarDate).some((date) => date >= firstDate && date <= lastDate);
  return hasMatchingDay ? undefined : timestamps[0];
}

/** A draft keeps its people and film when the type changes, so that switching back restores them. */
function getMomentFields(draft: MomentDraft): Partial<Moment> {
  return {
    id: draft.momentId,
    type: draft.type,
    startAt: draft.startAt,
    endAt: draft.endAt,
    placeName: draft.placeName.trim() || undefined,
    mood: draft.mood,
    note: draft.note.trim() || undefined,
    personIds: draft.type === 'solo' ? [] : draft.personIds,
    photoIds: draft.photos.map((photo) => photo.id),
    filmId: draft.type === 'movie_night' ? draft.filmId : undefined,
  };
}
