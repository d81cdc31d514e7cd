import { useEffect, useState } from 'react';

import { listMoments } from '../domain/momentQueries';
import { buildSearchIndex, INDEX_BATCH_SIZE, type SearchIndex } from '../domain/search';
import type { MonthShards } from '../types/journal';

/**
 * Folding a large journal at once would block a screen transition or a keystroke, so the index grows by one batch
 * per timer, newest first. A query in the meantime gets its newest results first and the older ones after them.
 */
export function useSearchIndex(months: MonthShards): { index: SearchIndex; isIndexing: boolean } {
  const [minMomentCount, setMinMomentCount] = useState(INDEX_BATCH_SIZE);
  const index = buildSearchIndex(months, minMomentCount);
  const indexedCount = index.length;
  const isIndexing = indexedCount < listMoments(months).length;

  useEffect(() => {
    if (!isIndexing) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setMinMomentCount(indexedCount + INDEX_BATCH_SIZE));
    return () => clearTimeout(timeoutId);
  }, [isIndexing, indexedCount]);

  return { index, isIndexing };
}
