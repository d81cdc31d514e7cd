import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

/** The source of `NowContext`. Timers stop in the background, so it also updates on resume. */
export function useMinuteClock(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    const timeoutId = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [now]);

  useAppStateChange((status) => {
    if (status === 'active') {
      setNow(new Date());
    }
  });

  return now;
}
