import type { FilmSourceMode } from '../fakes/fakeFilmSource';

/** The localStorage key of a JSON `Partial<DevSettings>`. */
export const DEV_SETTINGS_KEY = 'fondly.devSettings';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type PermissionName = 'notificationPermission' | 'contactsPermission' | 'photoLibraryPermission';

/** The state of the simulated phone. */
export interface DevSettings extends Record<PermissionName, PermissionStatus> {
  filmSourceMode: FilmSourceMode;
  hasScreenLock: boolean;
  /** The system text size, where 1 is 100%. */
  fontScale: number;
  /** `low` fails free-space checks. `full` also fails every write. */
  storageLevel: 'normal' | 'low' | 'full';
}

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  filmSourceMode: 'online',
  notificationPermission: 'undetermined',
  contactsPermission: 'undetermined',
  photoLibraryPermission: 'undetermined',
  hasScreenLock: true,
  fontScale: 1,
  storageLevel: 'normal',
};
