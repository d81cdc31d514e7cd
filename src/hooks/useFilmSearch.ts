import { useEffect, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { isSearchableQuery } from '../domain/films';
import { searchFilms } from '../services/films';
import type { FilmSearchOutcome, FilmSearchState } from '../types/filmSearch';

const DEBOUNCE_DELAY_MS = 400;

interface CompletedSearch {
  query: string;
  retryCount: number;
  outcome: FilmSearchOutcome;
}

/** Searches for `text` once it stops changing. Returns the state, and a function that repeats the search. */
export function useFilmSearch(text: string): [FilmSearchState, () => void] {
  const { filmSource, network } = useDependencies();
  const query = text.trim();
  const [retryCount, setRetryCount] = useState(0);
  const [isConnected, setIsConnected] = useState(true);
  const [lastSearch, setLastSearch] = useState<CompletedSearch>();

  // Only an early warning: the system's connection state can be wrong, so it never prevents a search.
  useEffect(() => {
    network.isConnected().then(setIsConnected, () => setIsConnected(true));
  }, [network, retryCount]);

  useEffect(() => {
    if (!filmSource || !isSearchableQuery(query)) {
      return undefined;
    }
    const controller = new AbortController();
    const timeoutId = setTimeout(async () => {
      const outcome = await searchFilms(filmSource, query, controller.signal);
      if (!controller.signal.aborted) {
        setLastSearch({ query, retryCount, outcome });
        setIsConnected(outcome.status !== 'offline');
      }
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [filmSource, query, retryCount]);

  function getSearchState(): FilmSearchState {
    if (!isSearchableQuery(query)) {
      return { status: isConnected ? 'idle' : 'offline' };
    }
    if (lastSearch?.query === query) {
      return lastSearch.retryCount === retryCount ? lastSearch.outcome : { status: 'loading', results: [] };
    }
    // Keeps the message steady while the user types a title without a connection.
    if (!isConnected) {
      return { status: 'offline' };
    }
    return { status: 'loading', results: lastSearch?.outcome.status === 'success' ? lastSearch.outcome.results : [] };
  }

  return [getSearchState(), () => setRetryCount(retryCount + 1)];
}
