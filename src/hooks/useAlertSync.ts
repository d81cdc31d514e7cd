import { useEffect, useEffectEvent, useState } from 'react';

import type { AlertPermission } from '../contexts/AlertPermissionContext';
import { useToday } from '../contexts/ClockContext';
import { useDependencies } from '../contexts/DependenciesContext';
import { hasAddedAlert } from '../domain/plan/alertSchedule';
import { createTaskQueue } from '../domain/taskQueue';
import { syncAlerts } from '../services/syncAlerts';
import { useAppStateChange } from './useAppStateChange';
import { useAsyncAction } from './useAsyncAction';
import { useJournal } from './useJournal';

/** Lets the first paint, or the closing animation of a form, finish first. */
const DEBOUNCE_DELAY_MS = 400;

/**
 * Syncs the pending alerts at launch, after every commit, at midnight and on every app state change.
 * Requests permission once a commit has added an alert and `canPrompt` is true.
 */
export function useAlertSync(canPrompt: boolean): AlertPermission {
  const dependencies = useDependencies();
  const journal = useJournal();
  const today = useToday();
  const [launchJournal] = useState(journal);
  const [enqueueTask] = useState(createTaskQueue);
  const [problem, setProblem] = useState<AlertPermission['problem']>();
  const [isPromptDue, setIsPromptDue] = useState(false);
  const [isRefusalRecent, setIsRefusalRecent] = useState(false);
  const [isAppActive, setIsAppActive] = useState(true);

  async function runSync(): Promise<void> {
    const { permission, expectedAlerts } = await syncAlerts(dependencies);
    const isPermissionNeeded = permission === 'undetermined' && expectedAlerts.length > 0;
    setProblem(permission === 'denied' || isPermissionNeeded ? permission : undefined);
    setIsPromptDue(isPermissionNeeded && hasAddedAlert(launchJournal, expectedAlerts, new Date()));
  }

  /** A failed sync is not reported: the journal is already saved, and the next sync starts over. */
  function enqueueSync(): Promise<unknown> {
    return Promise.allSettled([enqueueTask(runSync)]);
  }

  const [requestPermission] = useAsyncAction('Couldn’t turn on notifications', async () => {
    setIsPromptDue(false);
    const permission = await dependencies.notifications.requestPermission();
    setIsRefusalRecent(permission === 'denied');
    await enqueueSync();
  });

  const handleSyncTimeout = useEffectEvent(enqueueSync);
  useEffect(() => {
    const timeoutId = setTimeout(() => handleSyncTimeout(), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [journal, today]);

  const handlePromptTimeout = useEffectEvent(requestPermission);
  useEffect(() => {
    if (isPromptDue && canPrompt && isAppActive) {
      const timeoutId = setTimeout(() => handlePromptTimeout(), DEBOUNCE_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isPromptDue, canPrompt, isAppActive]);

  useAppStateChange((status) => {
    setIsAppActive(status === 'active');
    if (status === 'background') {
      setIsRefusalRecent(false);
    }
    // Leaving the app also syncs, because timers stop in the background.
    void enqueueSync();
  });

  return { problem, isRefusalRecent, requestPermission };
}
