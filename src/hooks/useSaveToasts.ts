import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';

import { useToday } from '../contexts/ClockContext';
import { useLocale } from '../contexts/LocaleContext';
import { useShowToast } from '../contexts/ToastContext';
import type { PlanDraft } from '../domain/plan/planDraft';
import { getCalendarDate } from '../domain/time/timestamps';
import type { Person } from '../types/entities';
import type { MomentDraft } from '../types/momentDraft';
import type { RouteParams } from '../types/navigation';
import type { CalendarDate } from '../types/time';

interface SaveToasts {
  showMomentToast: (draft: MomentDraft) => void;
  showPersonToast: (person: Pick<Person, 'id' | 'name'>) => void;
  showPlanToast: (draft: PlanDraft) => void;
}

/** Confirms a new record and links to it, because the screen beneath its form may not show it. */
export function useSaveToasts(): SaveToasts {
  // The form's own `navigation` belongs to a route that is gone by the time the toast is pressed.
  const rootNavigation = useContext(NavigationContainerRefContext);
  const showToast = useShowToast();
  const locale = useLocale();
  const today = useToday();

  const formatDay = (date: CalendarDate): string => (date === today ? 'today' : locale.formatDate(date, 'short'));

  function showLink<Name extends keyof RouteParams>(message: string, name: Name, params: RouteParams[Name]): void {
    showToast({
      message,
      actionLabel: 'View',
      onAction: () => rootNavigation?.dispatch(StackActions.push(name, params)),
    });
  }

  function showMomentToast({ momentId, startAt }: MomentDraft): void {
    showLink(`Saved to ${formatDay(getCalendarDate(startAt))}`, 'MomentDetail', { momentId });
  }

  function showPersonToast({ id, name }: Pick<Person, 'id' | 'name'>): void {
    showLink(`Added ${name.trim()}`, 'PersonProfile', { personId: id });
  }

  function showPlanToast({ kind, id, date }: PlanDraft): void {
    if (kind === 'plan') {
      showLink(`Planned for ${formatDay(date)}`, 'PlanDetail', { planId: id });
    } else {
      showLink(`Reminder set for ${formatDay(date)}`, 'Day', { date });
    }
  }

  return { showMomentToast, showPersonToast, showPlanToast };
}
