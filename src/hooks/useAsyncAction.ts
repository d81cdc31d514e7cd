import { useRef, useState } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { describeFailure } from '../services/failureMessage';
import { DisplayableError } from '../types/errors';

/**
 * Wraps `action` for a control: a call while it runs is ignored, and a rejection becomes a dialog
 * titled `failureTitle`. Returns the wrapped function, which never rejects, and whether it is running.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  failureTitle: string,
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [(...actionArguments: Arguments) => Promise<void>, boolean] {
  const dependencies = useDependencies();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      const title = (error instanceof DisplayableError && error.title) || failureTitle;
      void dependencies.dialogs.showMessage({ title, message: describeFailure(dependencies, error) });
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
