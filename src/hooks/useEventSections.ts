import { useNavigation } from '@react-navigation/native';

import type { EventSectionProps } from '../components/plan/EventSection';
import { useNow, useToday } from '../contexts/ClockContext';
import { listEventsOnDate, listEventsWithPerson, listUpcomingEvents } from '../domain/plan/calendarEvents';
import { removeRecord } from '../domain/records';
import type { CalendarEvent } from '../types/calendarEvent';
import type { Navigation } from '../types/navigation';
import type { CalendarDate } from '../types/time';
import { useJournal } from './useJournal';

// Each hook supplies an `EventSection` for one screen.

export function useUpcomingEvents(): EventSectionProps {
  const navigation = useNavigation<Navigation>();
  const journal = useJournal();
  const now = useNow();
  return {
    title: 'Coming up',
    events: listUpcomingEvents(journal, now),
    people: journal.people,
    onOpenEvent: (event) => openEvent(navigation, event),
    onPlan: () => navigation.navigate('PlanEdit', { kind: 'plan' }),
  };
}

export function usePersonEvents(personId: string): EventSectionProps {
  const navigation = useNavigation<Navigation>();
  const journal = useJournal();
  const now = useNow();
  return {
    title: 'Coming up',
    events: listEventsWithPerson(journal, personId, now),
    people: removeRecord(journal.people, personId),
    onOpenEvent: (event) => openEvent(navigation, event),
  };
}

export function useDayEvents(date: CalendarDate): EventSectionProps {
  const navigation = useNavigation<Navigation>();
  const journal = useJournal();
  const now = useNow();
  const today = useToday();
  return {
    title: 'Plans and dates',
    events: listEventsOnDate(journal, date, now),
    people: journal.people,
    isDateHidden: true,
    onOpenEvent: (event) => openEvent(navigation, event),
    onPlan: date >= today ? () => navigation.navigate('PlanEdit', { kind: 'plan', date }) : undefined,
  };
}

function openEvent(navigation: Navigation, event: CalendarEvent): void {
  switch (event.kind) {
    case 'plan':
      return navigation.navigate('PlanDetail', { planId: event.plan.id });
    case 'reminder':
      return navigation.navigate('PlanEdit', { kind: 'reminder', id: event.reminder.id });
    default:
      return navigation.navigate('PersonProfile', { personId: event.person.id });
  }
}
