import { createContext } from 'react';

import type { CalendarDate } from '../types/time';
import { useRequiredContext } from './useRequiredContext';

export const NowContext = createContext<Date | undefined>(undefined);
export const TodayContext = createContext<CalendarDate | undefined>(undefined);

/** Changes at the start of every minute and when the app resumes. */
export function useNow(): Date {
  return useRequiredContext(NowContext, 'NowContext');
}

/** Changes at midnight. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
