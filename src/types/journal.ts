import type { Film, Moment, Person, Photo, Plan, Reel, Reminder, Settings, StoryPoster } from './entities';
import type { CalendarDate, YearMonth, Timestamp } from './time';

/** The version of both the storage format and the backup format. */
export const SCHEMA_VERSION = 1;

/** What a launch or a save needs of every month. The Timeline renders before the older months are parsed. */
export interface MonthSummary {
  /** The days on which a moment starts, newest first. */
  readonly dates: readonly CalendarDate[];
  /** The earliest `startAt` of each person's moments. */
  readonly firstStartAts: readonly (readonly [personId: string, startAt: Timestamp])[];
  /** The greatest `endAt`, or an empty string when no moment has one. */
  readonly latestEndAt: Timestamp;
  readonly filmIds: readonly string[];
}

/** The moments whose `startAt` is in one month, newest first, and their photo records. Never empty. */
export interface MonthShard {
  readonly summary: MonthSummary;
  readonly moments: readonly Moment[];
  readonly photos: readonly Photo[];
}

export type MonthShards = Readonly<Record<YearMonth, MonthShard>>;

/**
 * Immutable. An update keeps the identity of every collection and month that it does not change,
 * because both persistence and memoisation compare by reference.
 */
export interface Journal {
  readonly months: MonthShards;
  readonly people: readonly Person[];
  readonly films: readonly Film[];
  readonly plans: readonly Plan[];
  readonly reminders: readonly Reminder[];
  readonly reels: readonly Reel[];
  readonly storyPosters: readonly StoryPoster[];
  readonly settings: Settings;
  /** Name of the directory that the records' media paths are relative to. An import switches to a new one. */
  readonly mediaDirectoryName: string;
}

/** A moment with its references resolved. */
export interface MomentDetails {
  moment: Moment;
  people: Person[];
  /** Everyone in the journal, from whom the names of `people` must be distinct. */
  allPeople: readonly Person[];
  photos: Photo[];
  film: Film | undefined;
}
