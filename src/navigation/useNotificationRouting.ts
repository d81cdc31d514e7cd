import { useEffect, useEffectEvent, useRef } from 'react';

import { useDependencies } from '../contexts/DependenciesContext';
import { findById } from '../domain/records';
import type { AlertTarget } from '../types/adapters/notifications';
import type { Journal } from '../types/journal';
import type { NavigationRef, RouteParams } from '../types/navigation';
import { isNavigatorIdle } from './useIsInterruptible';

type TargetRoute = { [Name in keyof RouteParams]: { name: Name; params: RouteParams[Name] } }[keyof RouteParams];

/** Opens the target of a tapped notification above Timeline. A tap waits while the app is locked or a form is open. */
export function useNotificationRouting(navigationRef: NavigationRef, isInterruptible: boolean): void {
  const { notifications, journalStore } = useDependencies();
  const pendingTargetRef = useRef<AlertTarget>(undefined);

  const openPendingTarget = useEffectEvent(() => {
    const target = pendingTargetRef.current;
    // `isInterruptible` is from the last render, and a form can have opened since.
    if (target && isInterruptible && isNavigatorIdle(navigationRef)) {
      pendingTargetRef.current = undefined;
      const route = findTargetRoute(journalStore.getState().journal, target);
      navigationRef.reset({ routes: route ? [{ name: 'Timeline' }, route] : [{ name: 'Timeline' }] });
    }
  });

  useEffect(
    () =>
      notifications.subscribeToTaps((target) => {
        pendingTargetRef.current = target;
        openPendingTarget();
      }),
    [notifications],
  );

  useEffect(() => openPendingTarget(), [isInterruptible]);
}

/** Returns `undefined` when the target was deleted after its notification arrived. */
function findTargetRoute(journal: Journal, { kind, id }: AlertTarget): TargetRoute | undefined {
  switch (kind) {
    case 'plan':
      return findById(journal.plans, id) && { name: 'PlanDetail', params: { planId: id } };
    case 'person':
      return findById(journal.people, id) && { name: 'PersonProfile', params: { personId: id } };
    case 'reminder': {
      const reminder = findById(journal.reminders, id);
      return reminder?.personId
        ? { name: 'PersonProfile', params: { personId: reminder.personId } }
        : reminder && { name: 'PlanEdit', params: { kind, id } };
    }
  }
}
