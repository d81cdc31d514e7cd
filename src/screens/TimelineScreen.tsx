import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HubBar } from '../components/common/HubBar';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenList } from '../components/common/ScreenList';
import { ScrollContent } from '../components/common/ScrollContent';
import { EventSection } from '../components/plan/EventSection';
import { ADD_BUTTON_SIZE, AddMomentButton } from '../components/timeline/AddMomentButton';
import { EmptyTimeline } from '../components/timeline/EmptyTimeline';
import { JumpToDayButton } from '../components/timeline/JumpToDayButton';
import { OnThisDayCard } from '../components/timeline/OnThisDayCard';
import { TimelineWeek } from '../components/timeline/TimelineWeek';
import { useToday } from '../contexts/ClockContext';
import { useLocale } from '../contexts/LocaleContext';
import { listMonthShards } from '../domain/moment/momentQueries';
import { formatWeekGap, listOngoingMoments } from '../domain/moment/ongoingMoments';
import { listOnThisDayMoments } from '../domain/moment/onThisDay';
import { listTimelineDays, listTimelineWeeks } from '../domain/moment/timeline';
import { getWeekStart } from '../domain/time/calendar';
import { useUpcomingEvents } from '../hooks/useEventSections';
import { useJournal } from '../hooks/useJournal';
import { useSettings } from '../hooks/useSettings';
import { SPACING } from '../theme/layout';
import type { ScreenProps } from '../types/navigation';
import type { CalendarDate } from '../types/time';

export function TimelineScreen({ navigation }: ScreenProps<'Timeline'>): ReactNode {
  const journal = useJournal();
  const today = useToday();
  const locale = useLocale();
  const { weekStartsOn } = locale;
  const upcomingEvents = useUpcomingEvents();
  const [, saveSettings] = useSettings();
  const listRef = useRef<FlashListRef<CalendarDate>>(null);
  const hasEvents = upcomingEvents.events.length > 0;
  const hasMoments = listMonthShards(journal.months).length > 0;
  const weekStarts = listTimelineWeeks(journal.months, today, weekStartsOn);

  const openDay = (date: CalendarDate): void => navigation.navigate('Day', { date });
  const addMoment = (): void => navigation.navigate('MomentEdit', {});

  function renderWeek({ item: weekStart, index }: { item: CalendarDate; index: number }): ReactElement {
    const olderWeekStart = weekStarts[index + 1];
    return (
      <TimelineWeek
        weekStart={weekStart}
        days={listTimelineDays(journal, weekStart, today)}
        gapText={olderWeekStart && formatWeekGap(journal, olderWeekStart, weekStart, locale)}
        listOngoingMoments={(date) => listOngoingMoments(journal, date)}
        onOpenDay={openDay}
      >
        {weekStart === getWeekStart(today, weekStartsOn) && (
          <OnThisDayCard
            moments={listOnThisDayMoments(journal, today)}
            onOpenMoment={(momentId) => navigation.navigate('MomentDetail', { momentId })}
            onDismiss={() => saveSettings({ onThisDayDismissedDate: today })}
          />
        )}
      </TimelineWeek>
    );
  }

  return (
    <Screen
      title="Timeline"
      hasArtwork
      leading={
        hasMoments && <IconButton icon="search-outline" label="Search" onPress={() => navigation.navigate('Search')} />
      }
      trailing={<JumpToDayButton onPick={openDay} />}
    >
      {hasMoments ? (
        <View style={styles.body}>
          <ScreenList
            ref={listRef}
            data={weekStarts}
            keyExtractor={(weekStart) => weekStart}
            renderItem={renderWeek}
            ListHeaderComponent={
              <View style={styles.listHeader}>
                <EventSection {...upcomingEvents} />
              </View>
            }
            ListFooterComponent={<View style={styles.addButtonSpacer} />}
          />
          <AddMomentButton onPress={addMoment} />
        </View>
      ) : (
        <ScrollContent>
          {hasEvents && <EventSection {...upcomingEvents} />}
          <EmptyTimeline
            onAddPlan={hasEvents ? undefined : upcomingEvents.onPlan}
            onAddMoment={addMoment}
            onImportBackup={() => navigation.navigate('BackupImport')}
          />
        </ScrollContent>
      )}
      <HubBar onScrollToTop={() => listRef.current?.scrollToTop({ animated: true })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  listHeader: { gap: SPACING.md, paddingBottom: SPACING.sm },
  addButtonSpacer: { height: ADD_BUTTON_SIZE },
});
