import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { Dependencies } from '../services/dependencies';

export const DependenciesContext = createContext<Dependencies | undefined>(undefined);

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
