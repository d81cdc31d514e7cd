import { MAX_TITLE_LENGTH } from '../constants/limits';
import type { Film } from '../types/entities';
import type { Journal } from '../types/journal';

const MIN_QUERY_LENGTH = 2;

/** Counts code points, so that one emoji is one character. */
export function isSearchableQuery(query: string): boolean {
  return [...query.trim()].length >= MIN_QUERY_LENGTH;
}

/** Fits a title from the film database into `MAX_TITLE_LENGTH`, and marks a cut with an ellipsis. */
export function truncateFilmTitle(title: string): string {
  return title.length > MAX_TITLE_LENGTH ? `${title.slice(0, MAX_TITLE_LENGTH - 1)}…` : title;
}

/** Ignores films with a year or a poster, because a typed `title` may mean another film of that name. */
export function findTypedFilm(films: readonly Film[], title: string): Film | undefined {
  return films.find((film) => film.title === title && film.year === undefined && film.posterLocalUri === undefined);
}

/** Returns `journal` itself when a moment refers to every film. */
export function removeUnusedFilms(journal: Journal): Journal {
  const usedFilmIds = new Set(Object.values(journal.months).flatMap((month) => month.summary.filmIds));
  const films = journal.films.filter((film) => usedFilmIds.has(film.id));
  return films.length === journal.films.length ? journal : { ...journal, films };
}
