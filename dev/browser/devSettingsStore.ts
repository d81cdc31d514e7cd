import { DEFAULT_DEV_SETTINGS, DEV_SETTINGS_KEY } from './devSettings';
import { createSharedStore } from './sharedStore';

export const devSettingsStore = createSharedStore(DEV_SETTINGS_KEY, DEFAULT_DEV_SETTINGS);
