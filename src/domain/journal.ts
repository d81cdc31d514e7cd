import { settingsSchema, type Moment, type Photo, type Settings } from '../types/entities';
import type { Journal, MonthShards } from '../types/journal';
import type { YearMonth } from '../types/time';
import { compareNewestFirst } from './moment/momentQueries';
import { createMonthShard } from './moment/monthShard';
import { findByIds } from './records';
import { getYearMonth } from './time/timestamps';

export const EMPTY_JOURNAL: Journal = {
  months: {},
  people: [],
  films: [],
  plans: [],
  reminders: [],
  reels: [],
  storyPosters: [],
  settings: settingsSchema.parse({}),
  mediaDirectoryName: 'media',
};

/** Partitions flat collections by month. A photo that no moment lists in `photoIds` is dropped. */
export function buildMonthShards(moments: readonly Moment[], photos: readonly Photo[]): MonthShards {
  const months: Record<YearMonth, { moments: Moment[]; photos: Photo[] }> = {};
  for (const moment of [...moments].sort(compareNewestFirst)) {
    const month = (months[getYearMonth(moment.startAt)] ??= { moments: [], photos: [] });
    month.moments.push(moment);
    month.photos.push(...findByIds(photos, moment.photoIds));
  }
  return Object.fromEntries(
    Object.entries(months).map(([yearMonth, month]) => [yearMonth, createMonthShard(month.moments, month.photos)]),
  );
}

export function updateSettings(journal: Journal, changes: Partial<Settings>): Journal {
  return { ...journal, settings: { ...journal.settings, ...changes } };
}
