import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FilmSearchResult } from '../../types/adapters/filmSource';
import type { FilmSearchState } from '../../types/filmSearch';
import { EmptyState } from '../common/EmptyState';
import { FilmResultList } from './FilmResultList';
import { FilmSearchNotice } from './FilmSearchNotice';

interface FilmSearchContentProps {
  state: FilmSearchState;
  savingResultId: string | undefined;
  onSelect: (result: FilmSearchResult) => void;
  onRetry: () => void;
}

export function FilmSearchContent({ state, savingResultId, onSelect, onRetry }: FilmSearchContentProps): ReactNode {
  if (state.status === 'idle') {
    return (
      // The wrapper keeps the prompt at the top, where the keyboard does not cover it.
      <View>
        <EmptyState
          icons={['ticket', 'film', 'search']}
          title="What did you watch?"
          message="Type at least two letters. Only your search goes to the film database."
        />
      </View>
    );
  }
  if (state.status !== 'success' && state.status !== 'loading') {
    return <FilmSearchNotice kind={state.status} onRetry={onRetry} />;
  }
  if (state.status === 'success' && state.results.length === 0) {
    return <FilmSearchNotice kind="noResults" />;
  }
  return (
    <FilmResultList
      results={state.results}
      isLoading={state.status === 'loading'}
      savingResultId={savingResultId}
      onSelect={onSelect}
    />
  );
}
