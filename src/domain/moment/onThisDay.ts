import { subMonths } from 'date-fns';

import type { Moment, Mood } from '../../types/entities';
import type { Journal, MomentDetails, MonthShards } from '../../types/journal';
import type { CalendarDate } from '../../types/time';
import { allowsPrompts } from '../person/people';
import { findByIds } from '../records';
import { getDateInYear, getDayOfMonth, getYear, parseCalendarDate, toCalendarDate } from '../time/calendar';
import { getCalendarDate, getYearMonth } from '../time/timestamps';
import { formatCount } from '../wording';
import { listMomentYears } from './momentCounts';
import { getMomentDetails, listMomentsOnDate } from './momentQueries';

const NEUTRAL_MOOD: Mood = 3;

/**
 * Returns one moment for each earlier year that has one on this date, newest first, or else one from a month ago.
 * Returns none on the day on which the card was dismissed.
 */
export function listOnThisDayMoments(journal: Journal, today: CalendarDate): MomentDetails[] {
  const { months, settings } = journal;
  if (settings.onThisDayDismissedDate === today) {
    return [];
  }
  const yearlyMoments = listMomentYears(months)
    .filter((year) => year < getYear(today))
    .flatMap((year) => chooseMoment(journal, listRecurringMoments(months, year, today)) ?? []);
  if (yearlyMoments.length > 0) {
    return yearlyMoments;
  }
  const monthAgoMoment = chooseMoment(journal, listMonthAgoMoments(months, today));
  return monthAgoMoment ? [monthAgoMoment] : [];
}

/** Returns "1 month ago", "1 year ago" or "3 years ago" for a moment from `listOnThisDayMoments`. */
export function formatElapsedTime({ startAt }: Moment, today: CalendarDate): string {
  return recursOn(getCalendarDate(startAt), today)
    ? `${formatCount(getYear(today) - getYear(startAt), 'year')} ago`
    : '1 month ago';
}

/** 29 February recurs on 28 February in a common year. */
function recursOn(date: CalendarDate, today: CalendarDate): boolean {
  return getDateInYear(date, getYear(today)) === today;
}

function listRecurringMoments(months: MonthShards, year: number, today: CalendarDate): Moment[] {
  const dates = months[getYearMonth(getDateInYear(today, year))]?.summary.dates ?? [];
  return dates.filter((date) => recursOn(date, today)).flatMap((date) => listMomentsOnDate(months, date).reverse());
}

/** Returns none when the previous month lacks this day, or else 28 February would return on four days of March. */
function listMonthAgoMoments(months: MonthShards, today: CalendarDate): Moment[] {
  const date = toCalendarDate(subMonths(parseCalendarDate(today), 1));
  return getDayOfMonth(date) === getDayOfMonth(today) ? listMomentsOnDate(months, date) : [];
}

/** Among the moments whose people all allow prompts, prefers one with a photo, then the best mood. */
function chooseMoment(journal: Journal, moments: readonly Moment[]): MomentDetails | undefined {
  const candidates = moments
    .filter((moment) => findByIds(journal.people, moment.personIds).every(allowsPrompts))
    .sort((first, second) => (second.mood ?? NEUTRAL_MOOD) - (first.mood ?? NEUTRAL_MOOD));
  const moment = candidates.find((candidate) => candidate.photoIds.length > 0) ?? candidates[0];
  return moment && getMomentDetails(journal, moment);
}
