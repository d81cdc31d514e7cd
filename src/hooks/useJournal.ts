import { useStore } from 'zustand';

import { useDependencies } from '../contexts/DependenciesContext';
import type { Journal } from '../types/journal';

/** Returns the current journal and renders again after every commit. */
export function useJournal(): Journal {
  return useStore(useDependencies().journalStore, (state) => state.journal);
}
