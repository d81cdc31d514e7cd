import type { ReactNode } from 'react';

import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenList } from '../components/common/ScreenList';
import { ScrollContent } from '../components/common/ScrollContent';
import { MomentCard } from '../components/moment/MomentCard';
import { EventSection } from '../components/plan/EventSection';
import { EmptyDay } from '../components/timeline/EmptyDay';
import { WeekStrip } from '../components/timeline/WeekStrip';
import { useLocale } from '../contexts/LocaleContext';
import { getTimelineDay } from '../domain/moment/timeline';
import { getWeekStart, listWeekDates } from '../domain/time/calendar';
import { useDayEvents } from '../hooks/useEventSections';
import { useJournal } from '../hooks/useJournal';
import type { ScreenProps } from '../types/navigation';

export function DayScreen({ navigation, route }: ScreenProps<'Day'>): ReactNode {
  const { date } = route.params;
  const journal = useJournal();
  const locale = useLocale();
  const weekDays = listWeekDates(getWeekStart(date, locale.weekStartsOn)).map((weekDate) =>
    getTimelineDay(journal, weekDate),
  );
  const { moments } = getTimelineDay(journal, date);
  const dayEvents = useDayEvents(date);
  const eventSection = dayEvents.events.length > 0 ? <EventSection key={date} {...dayEvents} /> : undefined;

  const addMoment = (): void => navigation.navigate('MomentEdit', { date });
  const addPlan = (): void => navigation.navigate('PlanEdit', { kind: 'plan', date });

  return (
    <Screen
      title={locale.formatDate(date, 'medium')}
      exitButton="back"
      trailing={<IconButton icon="add" label="New moment" onPress={addMoment} />}
    >
      <WeekStrip
        days={weekDays}
        selectedDate={date}
        onSelect={(selectedDate) => navigation.setParams({ date: selectedDate })}
      />
      {moments.length > 0 ? (
        <ScreenList
          key={date}
          data={moments}
          ListFooterComponent={eventSection}
          keyExtractor={({ moment }) => moment.id}
          renderItem={({ item: details }) => (
            <MomentCard
              details={details}
              onPress={() => navigation.navigate('MomentDetail', { momentId: details.moment.id })}
            />
          )}
        />
      ) : (
        <ScrollContent>
          {eventSection ?? <EmptyDay date={date} onAddMoment={addMoment} onAddPlan={addPlan} />}
        </ScrollContent>
      )}
    </Screen>
  );
}
