import type { Person, Reel } from '../../types/entities';
import type { CalendarDate } from '../../types/time';
import { getShortName } from '../person/personNames';
import { findById } from '../records';
import { getYear } from '../time/calendar';
import type { DateFormatter } from '../time/dateFormatter';
import { formatCount, joinDetails } from '../wording';
import { SECONDS_PER_PHOTO } from './reelFrames';
import type { ReelScope } from './reelScopes';

export const TOO_FEW_PHOTOS_TITLE = 'Not enough photos';

export function getDefaultReelTitle({ scope, scopeRef }: ReelScope, people: readonly Person[]): string {
  switch (scope) {
    case 'person': {
      const person = findById(people, scopeRef);
      return person ? `With ${getShortName(person)}` : 'Together';
    }
    case 'year':
      return scopeRef ?? 'My year';
    case 'recent':
      return 'Last 4 weeks';
  }
}

export function getReelTitle(reel: Reel, people: readonly Person[]): string {
  return reel.title ?? getDefaultReelTitle(reel, people);
}

/** Counts the photos in the video. `reel.photoIds` is shorter after one of them is deleted from the journal. */
export function countVideoPhotos({ durationSec }: Pick<Reel, 'durationSec'>): number {
  return Math.round(durationSec / SECONDS_PER_PHOTO);
}

/** Returns "5 photos · 12.5 s". */
export function formatReelLength(photoCount: number): string {
  return joinDetails(formatCount(photoCount, 'photo'), `${photoCount * SECONDS_PER_PHOTO} s`);
}

/** Returns "March 3, 2026", "Mar 3 – Nov 9, 2026" or "Dec 27, 2026 – Jan 2, 2027". */
export function formatReelPeriod(firstDate: CalendarDate, lastDate: CalendarDate, formatter: DateFormatter): string {
  if (firstDate === lastDate) {
    return formatter.formatDateWithYear(firstDate, 'longMonthDay');
  }
  const firstText =
    getYear(firstDate) === getYear(lastDate)
      ? formatter.formatDateWithoutYear(firstDate, 'monthDay')
      : formatter.formatDateWithYear(firstDate, 'monthDay');
  return `${firstText} – ${formatter.formatDateWithYear(lastDate, 'monthDay')}`;
}
