import { findTypedFilm, truncateFilmTitle } from '../domain/films';
import { buildMediaPath } from '../domain/mediaPaths';
import { findById, upsertRecord } from '../domain/records';
import { toTimestamp } from '../domain/time/timestamps';
import {
  FILM_REQUEST_TIMEOUT_MS,
  FilmRequestRefusedError,
  type FilmSearchResult,
  type FilmSource,
} from '../types/adapters/filmSource';
import { filmSchema, type Film } from '../types/entities';
import type { FilmSearchOutcome } from '../types/filmSearch';
import type { Dependencies } from './dependencies';
import { deleteMediaFiles, getMediaFilePath } from './mediaFiles';

class TimeoutError extends Error {}

/** Never rejects. The outcome is meaningless once `signal` has aborted. */
export async function searchFilms(
  filmSource: FilmSource,
  query: string,
  signal: AbortSignal,
): Promise<FilmSearchOutcome> {
  const requestController = new AbortController();
  signal.addEventListener('abort', () => requestController.abort());
  try {
    return { status: 'success', results: await rejectOnTimeout(filmSource.search(query, requestController.signal)) };
  } catch (error) {
    if (error instanceof TimeoutError) {
      requestController.abort();
      return { status: 'timeout' };
    }
    return { status: error instanceof FilmRequestRefusedError ? 'refused' : 'offline' };
  }
}

/** Stores `result` and its poster for offline use. A stored film needs no request, unless its poster failed. */
export async function storeSearchResult(dependencies: Dependencies, result: FilmSearchResult): Promise<Film> {
  const storedFilm = findById(dependencies.journalStore.getState().journal.films, result.id);
  if (storedFilm?.posterLocalUri !== undefined) {
    return storedFilm;
  }
  const posterLocalUri = await downloadPoster(dependencies, result.posterUrl);
  try {
    const title = truncateFilmTitle(result.title);
    return await commitFilm(dependencies, { id: result.id, title, year: result.year, posterLocalUri });
  } catch (error) {
    await deleteMediaFiles(dependencies, posterLocalUri ? [posterLocalUri] : []);
    throw error;
  }
}

/** Stores a film that has only a title. Typing the same title again returns the same film. */
export async function storeTypedFilm(dependencies: Dependencies, title: string): Promise<Film> {
  const storedFilm = findTypedFilm(dependencies.journalStore.getState().journal.films, title.trim());
  return storedFilm ?? commitFilm(dependencies, { id: dependencies.system.createId(), title });
}

async function commitFilm({ journalStore }: Dependencies, fields: Omit<Film, 'fetchedAt'>): Promise<Film> {
  const film = filmSchema.parse({ ...fields, fetchedAt: toTimestamp(new Date()) });
  await journalStore.commitChanges((journal) => ({ ...journal, films: upsertRecord(journal.films, film) }));
  return film;
}

/** Returns the poster's media path, or `undefined` on any failure, because a film is usable without its poster. */
async function downloadPoster(dependencies: Dependencies, posterUrl: string | undefined): Promise<string | undefined> {
  const { filmSource, files, system } = dependencies;
  if (!filmSource || posterUrl === undefined) {
    return undefined;
  }
  const mediaPath = buildMediaPath('film-posters', system.createId());
  try {
    const bytes = await rejectOnTimeout(filmSource.fetchPoster(posterUrl));
    await files.writeFile(getMediaFilePath(dependencies, mediaPath), bytes);
    return mediaPath;
  } catch {
    await deleteMediaFiles(dependencies, [mediaPath]);
    return undefined;
  }
}

function rejectOnTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new TimeoutError(`Film request exceeded ${FILM_REQUEST_TIMEOUT_MS} ms`)),
      FILM_REQUEST_TIMEOUT_MS,
    );
    request.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}
