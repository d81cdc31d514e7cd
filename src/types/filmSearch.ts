import type { FilmSearchResult } from './adapters/filmSource';

export type FilmSearchFailure = 'offline' | 'timeout' | 'refused';

export type FilmSearchOutcome = { status: 'success'; results: FilmSearchResult[] } | { status: FilmSearchFailure };

/** While `loading`, `results` are those of the previous query. */
export type FilmSearchState =
  FilmSearchOutcome | { status: 'idle' } | { status: 'loading'; results: FilmSearchResult[] };
