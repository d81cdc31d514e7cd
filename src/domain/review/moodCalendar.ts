import { getDaysInMonth } from 'date-fns';

import { MOODS, type Moment, type Mood } from '../../types/entities';
import type { CalendarDate, WeekdayIndex } from '../../types/time';
import { groupMoments } from '../moment/momentCounts';
import { MOOD_LABELS } from '../moment/momentWording';
import { countDaysBetween, getWeekStart, listYearMonths, parseCalendarDate } from '../time/calendar';
import { getCalendarDate } from '../time/timestamps';
import { formatCount } from '../wording';

export interface MoodDay {
  date: CalendarDate;
  momentCount: number;
  /** The rounded mean of the day's moods. `undefined` when no moment has one. */
  mood: Mood | undefined;
}

export interface MoodMonth {
  firstDate: CalendarDate;
  momentCount: number;
  days: MoodDay[];
}

interface MoodCount {
  mood: Mood | undefined;
  dayCount: number;
}

/** Returns every day of `year`, by month. A moment counts on the day on which it starts, as on the Timeline. */
export function buildMoodCalendar(moments: readonly Moment[], year: number): MoodMonth[] {
  const momentsByDate = groupMoments(moments, (moment) => [getCalendarDate(moment.startAt)]);
  return listYearMonths(year).map((yearMonth) => {
    const firstDate = `${yearMonth}-01`;
    const days = Array.from({ length: getDaysInMonth(parseCalendarDate(firstDate)) }, (_, dayIndex) => {
      const date = `${yearMonth}-${String(dayIndex + 1).padStart(2, '0')}`;
      const dayMoments = momentsByDate.get(date) ?? [];
      return { date, momentCount: dayMoments.length, mood: getMeanMood(dayMoments) };
    });
    return { firstDate, days, momentCount: days.reduce((sum, day) => sum + day.momentCount, 0) };
  });
}

/** Counts the days with moments by mood: the best mood first, no mood last, and without counts of 0. */
export function countDaysByMood(days: readonly MoodDay[]): MoodCount[] {
  const loggedDays = days.filter((day) => day.momentCount > 0);
  return [undefined, ...MOODS]
    .reverse()
    .map((mood) => ({ mood, dayCount: loggedDays.filter((day) => day.mood === mood).length }))
    .filter(({ dayCount }) => dayCount > 0);
}

/** Counts the empty cells before the first day of `month` in a grid of weeks. */
export function countLeadingCells({ firstDate }: MoodMonth, weekStartsOn: WeekdayIndex): number {
  return countDaysBetween(getWeekStart(firstDate, weekStartsOn), firstDate);
}

/** Returns "2 great days, 1 low day, 1 day without a mood" or "no moments". */
export function formatMoodCounts(days: readonly MoodDay[]): string {
  const parts = countDaysByMood(days).map(({ mood, dayCount }) =>
    mood === undefined
      ? `${formatCount(dayCount, 'day')} without a mood`
      : formatCount(dayCount, `${MOOD_LABELS[mood].toLowerCase()} day`),
  );
  return parts.length > 0 ? parts.join(', ') : 'no moments';
}

function getMeanMood(moments: readonly Moment[]): Mood | undefined {
  const moods = moments.map((moment) => moment.mood).filter((mood) => mood !== undefined);
  if (moods.length === 0) {
    return undefined;
  }
  return Math.round(moods.reduce((sum, mood) => sum + mood, 0) / moods.length) as Mood;
}
