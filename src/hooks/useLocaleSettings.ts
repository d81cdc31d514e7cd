import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useDependencies } from '../contexts/DependenciesContext';
import type { LocaleSettings } from '../types/adapters/system';
import { useAppStateChange } from './useAppStateChange';

/** Reads the settings again on resume, because Android does not restart the app when they change. */
export function useLocaleSettings(): LocaleSettings {
  const { system } = useDependencies();
  const [settings, setSettings] = useState(() => system.getLocaleSettings());

  useAppStateChange((status) => {
    const currentSettings = system.getLocaleSettings();
    if (status === 'active' && !shallow(settings, currentSettings)) {
      setSettings(currentSettings);
    }
  });

  return settings;
}
