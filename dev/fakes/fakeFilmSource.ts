import { memoizeByReference } from '../../src/domain/memoize';
import { foldText } from '../../src/domain/textMatching';
import {
  FilmRequestRefusedError,
  type FilmSearchResult,
  type FilmSource,
  type NetworkState,
} from '../../src/types/adapters/filmSource';
import { FILM_CATALOG, type CatalogFilm } from './films/catalog';
import { drawPoster } from './films/drawPoster';

/** The size of one page of TMDB results. */
const MAX_RESULT_COUNT = 20;

export type FilmSourceMode = 'online' | 'offline' | 'timeout' | 'refused' | 'empty';

export interface FakeFilmSource extends FilmSource {
  mode: FilmSourceMode;
}

const toSearchResult = memoizeByReference(({ poster, ...fields }: CatalogFilm): FilmSearchResult => ({
  ...fields,
  posterUrl: poster && drawPoster(poster),
}));

/** In `timeout` mode the request stays pending until `signal` aborts it. */
async function simulateRequest(mode: FilmSourceMode, signal?: AbortSignal): Promise<void> {
  if (mode === 'offline') {
    throw new TypeError('Network request failed');
  }
  if (mode === 'refused') {
    throw new FilmRequestRefusedError(401);
  }
  if (mode === 'timeout') {
    await new Promise((_resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new Error('Request was aborted')));
    });
  }
}

export function createFakeFilmSource(): FakeFilmSource {
  const filmSource: FakeFilmSource = {
    mode: 'online',
    async search(query, signal) {
      await simulateRequest(filmSource.mode, signal);
      const films = filmSource.mode === 'empty' ? [] : FILM_CATALOG;
      return films
        .filter((film) => foldText(film.title).includes(foldText(query)))
        .slice(0, MAX_RESULT_COUNT)
        .map(toSearchResult);
    },
    async fetchPoster(url) {
      await simulateRequest(filmSource.mode);
      const base64Text = url.slice(url.indexOf(',') + 1);
      return Uint8Array.from(atob(base64Text), (character) => character.charCodeAt(0));
    },
  };
  return filmSource;
}

/** Reports no connection while `filmSource.mode` is `offline`. */
export function createFakeNetworkState(filmSource: FakeFilmSource): NetworkState {
  return { isConnected: async () => filmSource.mode !== 'offline' };
}
