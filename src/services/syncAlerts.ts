import { millisecondsInHour } from 'date-fns/constants';

import { buildAlertSchedule } from '../domain/plan/alertSchedule';
import { findById } from '../domain/records';
import type { NotificationPermission, ScheduledAlert } from '../types/adapters/notifications';
import type { Journal } from '../types/journal';
import type { Dependencies } from './dependencies';

/** Without the exact alarm permission, Android can deliver an alert this late. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;

interface AlertSyncResult {
  permission: NotificationPermission;
  /** The alerts that the journal calls for. They are scheduled only with permission. */
  expectedAlerts: ScheduledAlert[];
}

/**
 * Reconciles the system's pending list with the journal, by id and by text. Never prompts for permission.
 * An alert that the system rejects does not block the others, and the next call tries it again.
 */
export async function syncAlerts({ notifications, journalStore }: Dependencies): Promise<AlertSyncResult> {
  const permission = await notifications.getPermission();
  const pendingAlerts = await notifications.listPendingAlerts();
  const journal = await journalStore.getLatestJournal();
  if (!journal) {
    return { permission, expectedAlerts: [] };
  }
  const now = new Date();
  const expectedAlerts = buildAlertSchedule(journal, now);

  // Cancelling comes first, so the pending list never exceeds the system's limit.
  const obsoleteAlerts = pendingAlerts.filter(
    (alert) => !includesAlert(expectedAlerts, alert) && !isAwaitingDelivery(journal, alert, now),
  );
  await Promise.allSettled(obsoleteAlerts.map((alert) => notifications.cancelAlert(alert.id)));

  if (permission === 'granted') {
    const missingAlerts = expectedAlerts.filter((alert) => !includesAlert(pendingAlerts, alert));
    await Promise.allSettled(missingAlerts.map((alert) => notifications.scheduleAlert(alert)));
  }
  return { permission, expectedAlerts };
}

function includesAlert(alerts: readonly ScheduledAlert[], { id, title, body }: ScheduledAlert): boolean {
  const alert = findById(alerts, id);
  return alert?.title === title && alert.body === body;
}

/** Whether `alert` is late, and `journal` still calls for it at its fire time. */
function isAwaitingDelivery(journal: Journal, alert: ScheduledAlert, now: Date): boolean {
  const delayMs = now.getTime() - alert.fireAtMs;
  if (delayMs < 0 || delayMs >= MAX_DELIVERY_DELAY_MS) {
    return false;
  }
  return findById(buildAlertSchedule(journal, new Date(alert.fireAtMs - 1)), alert.id) !== undefined;
}
