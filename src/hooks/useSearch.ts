import { useMemo, useState } from 'react';

import { findById } from '../domain/records';
import {
  EMPTY_FILTERS,
  hasFilters,
  parseSearchTerms,
  searchMoments,
  searchPeople,
  type SearchCriteria,
  type SearchFilters,
} from '../domain/search/search';
import type { Moment, Person } from '../types/entities';
import type { RouteParams } from '../types/navigation';
import { useJournal } from './useJournal';
import { useSearchIndex } from './useSearchIndex';

interface Search {
  criteria: SearchCriteria;
  hasCriteria: boolean;
  isFiltered: boolean;
  moments: readonly Moment[];
  people: readonly Person[];
  /** Whether older moments have yet to be searched. */
  isIndexing: boolean;
  setQuery: (query: string) => void;
  setFilters: (filters: SearchFilters) => void;
}

/** The criteria and results of the Search screen. */
export function useSearch(params: RouteParams['Search']): Search {
  const journal = useJournal();
  const { index, isIndexing } = useSearchIndex(journal);
  const [enteredCriteria, setCriteria] = useState<SearchCriteria>({
    query: params?.query ?? '',
    filters: { ...EMPTY_FILTERS, years: params ? [params.year] : [] },
  });
  // A person can be deleted or merged on a screen above this one. A new `criteria` object scrolls to the top.
  const criteria = useMemo(() => {
    const personIds = enteredCriteria.filters.personIds.filter((personId) => findById(journal.people, personId));
    return { ...enteredCriteria, filters: { ...enteredCriteria.filters, personIds } };
  }, [enteredCriteria, journal.people]);
  const isFiltered = hasFilters(criteria.filters);
  const hasCriteria = isFiltered || parseSearchTerms(criteria.query).length > 0;
  const moments = hasCriteria ? searchMoments(index, criteria) : [];
  // Filters describe moments, so no person can pass one.
  const people = isFiltered ? [] : searchPeople(journal.people, criteria.query);

  return {
    criteria,
    hasCriteria,
    isFiltered,
    moments,
    people,
    isIndexing,
    setQuery: (query) => setCriteria({ ...criteria, query }),
    setFilters: (filters) => setCriteria({ ...criteria, filters }),
  };
}
