import type { Moment, MomentType, Mood } from '../../types/entities';
import type { MomentDetails } from '../../types/journal';
import type { CalendarDate } from '../../types/time';
import { formatPeople } from '../person/personNames';
import { countDaysBetween } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import { getCalendarDate, getClockTime } from '../time/timestamps';
import { formatCount, joinDetails } from '../wording';

export const MOMENT_TYPE_LABELS: Record<MomentType, string> = {
  coffee: 'Coffee',
  dinner: 'Dinner',
  trip: 'Trip',
  game_night: 'Game night',
  movie_night: 'Movie night',
  solo: 'Solo',
  other: 'Other',
};

export const MOOD_LABELS: Record<Mood, string> = { 1: 'Rough', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' };
export const NO_MOOD_LABEL = 'No mood';

/** The type as the heading of one moment. */
export const MOMENT_TYPE_TITLES: Record<MomentType, string> = {
  ...MOMENT_TYPE_LABELS,
  solo: 'Time alone',
  other: 'A moment',
};

/** Returns "Dinner with Sam and Mia", or "Dinner" when there are no people. */
export function formatMomentTitle({ moment, people, allPeople }: MomentDetails): string {
  const typeTitle = MOMENT_TYPE_TITLES[moment.type];
  return people.length === 0 ? typeTitle : `${typeTitle} with ${formatPeople(people, allPeople)}`;
}

/** Returns the one detail that best identifies a moment in a row: its film, its place or the start of its note. */
export function formatMomentSummary({ moment, film }: Pick<MomentDetails, 'moment' | 'film'>): string | undefined {
  return film?.title ?? moment.placeName ?? moment.note?.split('\n', 1)[0];
}

/** Returns the two lines of a Timeline row: who was there or else what it was, then a detail or the count. */
export function formatDaySummary(moments: readonly MomentDetails[]): { title: string; subtitle: string | undefined } {
  const people = [...new Set(moments.flatMap((details) => details.people))];
  const typeTitles = [...new Set(moments.map(({ moment }) => MOMENT_TYPE_TITLES[moment.type]))];
  const [firstMoment] = moments;
  return {
    title: people.length > 0 ? formatPeople(people, firstMoment?.allPeople) : typeTitles.join(', '),
    subtitle:
      firstMoment && moments.length === 1 ? formatMomentSummary(firstMoment) : formatCount(moments.length, 'moment'),
  };
}

/** Returns "Day 2 of 4" for a `date` within a moment of several days. */
export function formatMomentDayNumber({ startAt, endAt = startAt }: Moment, date: CalendarDate): string {
  const getDayNumber = (dayDate: CalendarDate): number => countDaysBetween(getCalendarDate(startAt), dayDate) + 1;
  return `Day ${getDayNumber(date)} of ${getDayNumber(getCalendarDate(endAt))}`;
}

/** Returns "Saturday, January 9 · 7:30 PM – 10:00 PM". An end on another day includes its date. */
export function formatMomentPeriod({ startAt, endAt }: Moment, formatter: DateFormatter): string {
  const startDate = getCalendarDate(startAt);
  const startTime = formatter.formatTime(getClockTime(startAt));
  if (endAt === undefined) {
    return joinDetails(formatter.formatDate(startDate, 'long'), startTime);
  }
  const endDate = getCalendarDate(endAt);
  const endTime = formatter.formatTime(getClockTime(endAt));
  return startDate === endDate
    ? joinDetails(formatter.formatDate(startDate, 'long'), `${startTime} – ${endTime}`)
    : `${formatter.formatDate(startDate, 'short')}, ${startTime} – ${formatter.formatDate(endDate, 'short')}, ${endTime}`;
}
