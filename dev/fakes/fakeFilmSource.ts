import type { FilmSearchResult, FilmSource, NetworkState } from '../../src/types/adapters/filmSource';

export type FilmSourceMode = 'online' | 'offline' | 'timeout' | 'refused' | 'empty';

export interface FakeFilmSource extends FilmSource {
  mode: FilmSourceMode;
}

const FILMS: FilmSearchResult[] = [{ id: '348', title: 'Alien', year: 1979 }];

export function createFakeFilmSource(): FakeFilmSource {
  return {
    mode: 'online',
    search: async (query) => FILMS.filter((film) => film.title.toLowerCase().includes(query.toLowerCase())),
    fetchPoster: async (url) => new TextEncoder().encode(url),
  };
}

/** Reports no connection while `filmSource.mode` is `offline`. */
export function createFakeNetworkState(filmSource: FakeFilmSource): NetworkState {
  return { isConnected: async () => filmSource.mode !== 'offline' };
}
