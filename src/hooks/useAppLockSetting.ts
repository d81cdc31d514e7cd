import { useDependencies } from '../contexts/DependenciesContext';
import { setAppLockEnabled } from '../services/appLock';
import { useAsyncAction } from './useAsyncAction';
import { useSettings } from './useSettings';

/** Returns whether the app lock is on, and a function that authenticates and then changes it. */
export function useAppLockSetting(): [boolean, (isEnabled: boolean) => Promise<void>] {
  const dependencies = useDependencies();
  const [{ appLockEnabled }] = useSettings();
  const [changeSetting] = useAsyncAction('Couldn’t change App lock', (isEnabled: boolean) =>
    setAppLockEnabled(dependencies, isEnabled),
  );
  return [appLockEnabled, changeSetting];
}
