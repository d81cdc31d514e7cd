import type { LocaleSettings, System } from '../../src/types/adapters/system';
import type { WeekdayIndex } from '../../src/types/time';
import { browserDialogs } from './browserDialogs';
import { createId } from './createId';

/** Firefox lacks `getWeekInfo`. `firstDay` runs from 1 (Monday) to 7 (Sunday). */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

function getLocaleSettings(): LocaleSettings {
  const languageTag = navigator.language;
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  const firstDay = locale.getWeekInfo?.().firstDay ?? 1;
  return {
    languageTag,
    weekStartsOn: (firstDay % 7) as WeekdayIndex,
    uses24HourClock: !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
  };
}

export const browserSystem: System = {
  createId,
  getLocaleSettings,
  setAppearance(appearance) {
    const colorScheme = appearance === 'system' ? 'light dark' : appearance;
    document.documentElement.style.setProperty('color-scheme', colorScheme);
    // The parent document draws the phone frame's status bar.
    window.frameElement?.ownerDocument.documentElement.style.setProperty('color-scheme', colorScheme);
  },
  setKeepAwake: async () => {},
  openAppSettings: () =>
    browserDialogs.showMessage({
      title: 'Settings',
      message: 'A phone opens its Settings app here. In the preview, change permissions in the dev panel.',
    }),
};
