import type { Film, Moment, Person, Photo, Reel } from '../../types/entities';
import type { Journal, MonthShards } from '../../types/journal';
import type { CalendarDate } from '../../types/time';
import { groupMoments, rankMomentTypes, type TypeCount } from '../moment/momentCounts';
import { indexFirstStartAts, listMomentPhotos, listMomentsInRange } from '../moment/momentQueries';
import { filterStartedMoments } from '../moment/startedMoments';
import { sumByYear, type YearCount } from '../moment/yearCounts';
import { isArchived } from '../person/people';
import { findById } from '../records';
import { excludeArchivedMoments, samplePhotoIds } from '../reel/photoSelection';
import { foldText } from '../textMatching';
import { getYear } from '../time/calendar';
import { getCalendarDate, hasStarted } from '../time/timestamps';
import { buildMoodCalendar, type MoodMonth } from './moodCalendar';

const COVER_PHOTO_COUNT = 3;
const BEST_MOOD = 5;

export interface PersonCount {
  person: Person;
  count: number;
}

export interface PlaceCount {
  placeName: string;
  count: number;
}

export interface WatchedFilm {
  film: Film;
  latestMoment: Moment;
}

export interface NewFriend {
  person: Person;
  firstMomentDate: CalendarDate;
}

/** Covers only the moments that have started. `people`, `types` and `places` are most frequent first. */
export interface YearReview {
  momentCount: number;
  photoCount: number;
  coverPhotos: Photo[];
  months: MoodMonth[];
  people: PersonCount[];
  types: TypeCount[];
  places: PlaceCount[];
  films: WatchedFilm[];
  newFriends: NewFriend[];
}

/** Newest year first. */
export function countStartedMomentsByYear(months: MonthShards, now: Date): YearCount[] {
  const monthCounts = Object.entries(months).map(([yearMonth, { moments }]) => ({
    year: getYear(yearMonth),
    count: filterStartedMoments(moments, now).length,
  }));
  return sumByYear(monthCounts);
}

export function buildYearReview(journal: Journal, year: number, now: Date): YearReview {
  const yearMoments = listMomentsInRange(journal.months, `${year}-01-01`, `${year}-12-31`);
  const moments = filterStartedMoments(yearMoments, now);
  return {
    momentCount: moments.length,
    photoCount: moments.reduce((sum, moment) => sum + moment.photoIds.length, 0),
    coverPhotos: chooseCoverPhotos(journal, moments),
    months: buildMoodCalendar(moments, year),
    people: rankPeople(journal, moments),
    types: rankMomentTypes(moments),
    places: rankPlaces(moments),
    films: listWatchedFilms(journal, moments),
    newFriends: listNewFriends(journal, year, now),
  };
}

/** Returns the latest reel that was made for `year`. */
export function findYearReel(reels: readonly Reel[], year: number): Reel | undefined {
  return reels.findLast((reel) => reel.scope === 'year' && reel.scopeRef === String(year));
}

/** Spreads the photos over the year, and takes them from great moments when there are enough of those. */
function chooseCoverPhotos({ months, people }: Journal, moments: readonly Moment[]): Photo[] {
  const photoMoments = moments.filter((moment) => moment.photoIds.length > 0).reverse();
  const eligibleMoments = excludeArchivedMoments(photoMoments, people, undefined);
  const greatMoments = eligibleMoments.filter((moment) => moment.mood === BEST_MOOD);
  const candidates = greatMoments.length >= COVER_PHOTO_COUNT ? greatMoments : eligibleMoments;
  const photoIds = samplePhotoIds(candidates, COVER_PHOTO_COUNT);
  return candidates
    .filter((moment) => moment.photoIds.some((photoId) => photoIds.includes(photoId)))
    .flatMap((moment) => listMomentPhotos(months, moment))
    .filter((photo) => photoIds.includes(photo.id));
}

function rankPeople({ people }: Journal, moments: readonly Moment[]): PersonCount[] {
  const momentsByPersonId = groupMoments(moments, (moment) => moment.personIds);
  return people
    .map((person) => ({ person, count: momentsByPersonId.get(person.id)?.length ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** Spellings that differ only in case and accents are one place, named by the latest spelling. */
function rankPlaces(moments: readonly Moment[]): PlaceCount[] {
  const momentsByPlace = groupMoments(moments, ({ placeName }) => (placeName ? [foldText(placeName)] : []));
  return [...momentsByPlace.values()]
    .map((placeMoments) => ({ placeName: placeMoments[0].placeName ?? '', count: placeMoments.length }))
    .sort((first, second) => second.count - first.count);
}

/** Lists each film once, in the order of its latest viewing. */
function listWatchedFilms({ films }: Journal, moments: readonly Moment[]): WatchedFilm[] {
  const momentsByFilmId = groupMoments(moments, ({ filmId }) => (filmId ? [filmId] : []));
  return [...momentsByFilmId].reverse().flatMap(([filmId, [latestMoment]]) => {
    const film = findById(films, filmId);
    return film ? { film, latestMoment } : [];
  });
}

/** Returns the unarchived people whose first moment is in `year`, earliest first. */
function listNewFriends({ months, people }: Journal, year: number, now: Date): NewFriend[] {
  return [...indexFirstStartAts(months)]
    .filter(([, startAt]) => getYear(startAt) === year && hasStarted({ startAt }, now))
    .sort(([, first], [, second]) => Date.parse(first) - Date.parse(second))
    .flatMap(([personId, startAt]) => {
      const person = findById(people, personId);
      return person && !isArchived(person) ? { person, firstMomentDate: getCalendarDate(startAt) } : [];
    });
}
