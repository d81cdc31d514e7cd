import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import type { LocaleSettings, System } from '../types/adapters/system';
import type { WeekdayIndex } from '../types/time';

function getLocaleSettings(): LocaleSettings {
  const [{ languageTag }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    // `Weekday` counts from 1 and `WeekdayIndex` from 0.
    weekStartsOn: ((firstWeekday ?? Weekday.SUNDAY) - 1) as WeekdayIndex,
    uses24HourClock: uses24hourClock ?? false,
  };
}

export function createDeviceSystem(): System {
  return {
    createId: randomUUID,
    getLocaleSettings,
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    openAppSettings: () => Linking.openSettings(),
  };
}
