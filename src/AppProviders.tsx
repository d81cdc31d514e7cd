import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { NowContext, TodayContext } from './contexts/ClockContext';
import { useDependencies } from './contexts/DependenciesContext';
import { LocaleContext, type Locale } from './contexts/LocaleContext';
import { MediaContext, type Media } from './contexts/MediaContext';
import { ThemeContext } from './contexts/ThemeContext';
import { resolveMediaPath } from './domain/mediaPaths';
import { createTaskQueue } from './domain/taskQueue';
import { getYear, toCalendarDate } from './domain/time/calendar';
import { createDateFormatter } from './domain/time/dateFormatter';
import { useLocaleSettings } from './hooks/useLocaleSettings';
import { useMinuteClock } from './hooks/useMinuteClock';
import { useSettings } from './hooks/useSettings';
import { writeThumbnail } from './services/photos';
import { DARK_THEME, LIGHT_THEME, type Theme } from './theme/theme';

/** Provides the theme, the clock, the locale and media URIs. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const now = useMinuteClock();
  const today = toCalendarDate(now);
  const theme = useSelectedTheme();
  const locale = useDeviceLocale(getYear(today));
  const media = useJournalMedia();
  return (
    <ThemeContext value={theme}>
      <NowContext value={now}>
        <TodayContext value={today}>
          <LocaleContext value={locale}>
            <MediaContext value={media}>{children}</MediaContext>
          </LocaleContext>
        </TodayContext>
      </NowContext>
    </ThemeContext>
  );
}

function useSelectedTheme(): Theme {
  const { system } = useDependencies();
  const [{ appearance }] = useSettings();
  const systemColorScheme = useColorScheme();

  useEffect(() => {
    system.setAppearance(appearance);
  }, [system, appearance]);

  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  // The root view shows between screens during a transition.
  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return theme;
}

function useDeviceLocale(currentYear: number): Locale {
  const settings = useLocaleSettings();
  return useMemo(() => ({ ...settings, ...createDateFormatter(settings, currentYear) }), [settings, currentYear]);
}

function useJournalMedia(): Media {
  const dependencies = useDependencies();
  const mediaDirectoryName = useStore(dependencies.journalStore, (state) => state.journal.mediaDirectoryName);
  return useMemo<Media>(() => {
    // Each rebuild decodes a full-size photo, so they run one at a time.
    const enqueueTask = createTaskQueue();
    return {
      getMediaUri: (mediaPath) => dependencies.files.getUri(resolveMediaPath({ mediaDirectoryName }, mediaPath)),
      rebuildThumbnail: (photo) => enqueueTask(() => writeThumbnail(dependencies, photo)),
    };
  }, [dependencies, mediaDirectoryName]);
}
