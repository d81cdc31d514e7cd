import { formatPeople } from './wording';
import type { MomentType, Mood } from '../types/entities';
import type { MomentDetails } from '../types/journal';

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

/** The type as the heading of one moment. */
export const MOMENT_TYPE_TITLES: Record<MomentType, string> = {
  ...MOMENT_TYPE_LABELS,
  solo: 'Time alone',
  other: 'A moment',
};

/** Returns "Dinner with Sam and Mia", or "Dinner" when there are no people. */
export function formatMomentTitle({ moment, people }: Pick<MomentDetails, 'moment' | 'people'>): string {
  const typeTitle = MOMENT_TYPE_TITLES[moment.type];
  return people.length === 0 ? typeTitle : `${typeTitle} with ${formatPeople(people)}`;
}

/** Returns the one detail that best identifies a moment in a row: its film, its place or the start of its note. */
export function formatMomentSummary({ moment, film }: Pick<MomentDetails, 'moment' | 'film'>): string | undefined {
  return film?.title ?? moment.placeName ?? moment.note?.split('\n', 1)[0];
}
