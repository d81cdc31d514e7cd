import { useEffect, useState } from 'react';

import { listMoments } from '../domain/moment/momentQueries';
import { buildSearchIndex, hasSameNames, INDEX_BATCH_SIZE, type SearchIndex } from '../domain/search/search';
import type { Journal } from '../types/journal';

/**
 * Folding a large journal at once would block a screen transition or a keystroke, so the index grows by one batch
 * per timer, newest first. A query in the meantime gets its newest results first and the older ones after them.
 */
export function useSearchIndex(journal: Journal): { index: SearchIndex; isIndexing: boolean } {
  const { months, films } = journal;
  const [progress, setProgress] = useState({ people: journal.people, films, indexedCount: 0 });
  // A profile that is opened from the results saves its notes at every pause in typing, which changes no entry.
  const isIndexCurrent = progress.people === journal.people || hasSameNames(progress.people, journal.people);
  const people = isIndexCurrent ? progress.people : journal.people;
  // Every entry can contain a name or a film title, so a change to either restarts from the first batch.
  const cachedCount = progress.people === people && progress.films === films ? progress.indexedCount : 0;
  const index = buildSearchIndex({ months, people, films }, cachedCount + INDEX_BATCH_SIZE);
  const indexedCount = index.length;
  const isIndexing = indexedCount < listMoments(months).length;

  useEffect(() => {
    if (!isIndexing) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setProgress({ people, films, indexedCount }));
    return () => clearTimeout(timeoutId);
  }, [isIndexing, indexedCount, people, films]);

  return { index, isIndexing };
}
