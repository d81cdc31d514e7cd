import type { LocaleSettings, System } from '../../src/types/adapters/system';
import type { WeekdayIndex } from '../../src/types/time';
import { browserDialogs } from './browserDialogs';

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
  createId: () => crypto.randomUUID(),
  getLocaleSettings,
  setAppearance(appearance) {
    // The parent document draws the phone frame's status bar. Without a frame, `window.parent` is this window.
    for (const { documentElement } of [document, window.parent.document]) {
      documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    }
  },
  setKeepAwake: async () => {},
  openAppSettings: () =>
    browserDialogs.showMessage({
      title: 'Settings',
      message: 'A phone opens its Settings app here. In the preview, change permissions in the dev panel.',
    }),
};
