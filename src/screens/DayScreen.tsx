import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenList } from '../components/common/ScreenList';
import { ScrollContent } from '../components/common/ScrollContent';
import { MomentCard } from '../components/moment/MomentCard';
import { EventSection } from '../components/plan/EventSection';
import { EmptyDay } from '../components/timeline/EmptyDay';
import { OngoingMomentList } from '../components/timeline/OngoingMomentList';
import { WeekStepper } from '../components/timeline/WeekStepper';
import { WeekStrip } from '../components/timeline/WeekStrip';
import { useLocale } from '../contexts/LocaleContext';
import { listOngoingMoments } from '../domain/moment/ongoingMoments';
import { getTimelineDay } from '../domain/moment/timeline';
import { getWeekStart, listWeekDates } from '../domain/time/calendar';
import { useDayEvents } from '../hooks/useEventSections';
import { useJournal } from '../hooks/useJournal';
import { SPACING } from '../theme/layout';
import type { ScreenProps } from '../types/navigation';
import type { CalendarDate } from '../types/time';

export function DayScreen({ navigation, route }: ScreenProps<'Day'>): ReactNode {
  const { date } = route.params;
  const journal = useJournal();
  const locale = useLocale();
  const weekDays = listWeekDates(getWeekStart(date, locale.weekStartsOn)).map((weekDate) =>
    getTimelineDay(journal, weekDate),
  );
  const { moments } = getTimelineDay(journal, date);
  const ongoingMoments = listOngoingMoments(journal, date);
  const dayEvents = useDayEvents(date);
  const hasOtherContent = ongoingMoments.length > 0 || dayEvents.events.length > 0;

  const addMoment = (): void => navigation.navigate('MomentEdit', { date });
  const addPlan = (): void => navigation.navigate('PlanEdit', { kind: 'plan', date });
  const openMoment = (momentId: string): void => navigation.navigate('MomentDetail', { momentId });
  const selectDate = (selectedDate: CalendarDate): void => navigation.setParams({ date: selectedDate });

  const ongoingSection =
    ongoingMoments.length > 0 ? (
      <OngoingMomentList date={date} moments={ongoingMoments} onOpenMoment={openMoment} />
    ) : undefined;
  const planButton = dayEvents.onPlan && (
    <Button variant="text" isCompact icon="add" label="Plan hangout" onPress={addPlan} />
  );
  const eventSection = dayEvents.events.length > 0 ? <EventSection key={date} {...dayEvents} /> : planButton;

  return (
    <Screen
      title={locale.formatDate(date, 'medium')}
      exitButton="back"
      trailing={<IconButton icon="add" label="New moment" onPress={addMoment} />}
    >
      <WeekStepper selectedDate={date} onSelect={selectDate} />
      <WeekStrip days={weekDays} selectedDate={date} onSelect={selectDate} />
      {moments.length > 0 ? (
        <ScreenList
          key={date}
          data={moments}
          ListHeaderComponent={ongoingSection}
          ListHeaderComponentStyle={styles.listHeader}
          ListFooterComponent={eventSection}
          keyExtractor={({ moment }) => moment.id}
          renderItem={({ item: details }) => (
            <MomentCard details={details} onPress={() => openMoment(details.moment.id)} />
          )}
        />
      ) : (
        <ScrollContent>
          {ongoingSection}
          {hasOtherContent ? eventSection : <EmptyDay date={date} onAddMoment={addMoment} onAddPlan={addPlan} />}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.md },
});
