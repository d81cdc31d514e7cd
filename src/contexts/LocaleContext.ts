import { createContext } from 'react';

import type { DateFormatter } from '../domain/time/dateFormatter';
import type { LocaleSettings } from '../types/adapters/system';
import { useRequiredContext } from './useRequiredContext';

export type Locale = LocaleSettings & DateFormatter;

export const LocaleContext = createContext<Locale | undefined>(undefined);

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
