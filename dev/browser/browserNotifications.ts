import type { AlertTarget, Notifications, ScheduledAlert } from '../../src/types/adapters/notifications';
import { requestPermission } from './browserPermissions';
import { devSettingsStore } from './devSettingsStore';
import { createSharedStore } from './sharedStore';

interface AlertState {
  /** Sorted by `fireAtMs`. */
  pendingAlerts: ScheduledAlert[];
  /** The alert that the banner shows. */
  deliveredAlert: ScheduledAlert | null;
}

const EMPTY_ALERT_STATE: AlertState = { pendingAlerts: [], deliveredAlert: null };

export const alertStore = createSharedStore('fondly.alerts', EMPTY_ALERT_STATE);

const tapListeners = new Set<(target: AlertTarget) => void>();

function listOtherAlerts(alertId: string): ScheduledAlert[] {
  return alertStore.getState().pendingAlerts.filter((alert) => alert.id !== alertId);
}

/** Without permission the alert is dropped, as on a phone. */
export function deliverAlert(alert: ScheduledAlert): void {
  const isGranted = devSettingsStore.getState().notificationPermission === 'granted';
  alertStore.setState({ pendingAlerts: listOtherAlerts(alert.id), deliveredAlert: isGranted ? alert : null });
}

export function deliverDueAlerts(): void {
  const dueAlerts = alertStore.getState().pendingAlerts.filter((alert) => alert.fireAtMs <= Date.now());
  dueAlerts.forEach(deliverAlert);
}

export function dismissAlert(): void {
  alertStore.setState({ deliveredAlert: null });
}

export function tapAlert(alert: ScheduledAlert): void {
  dismissAlert();
  tapListeners.forEach((listener) => listener(alert.target));
}

export function clearAlerts(): void {
  alertStore.setState(EMPTY_ALERT_STATE);
}

export const browserNotifications: Notifications = {
  getPermission: async () => devSettingsStore.getState().notificationPermission,
  requestPermission: () => requestPermission('notificationPermission'),
  listPendingAlerts: async () => alertStore.getState().pendingAlerts,
  async scheduleAlert(alert) {
    const pendingAlerts = [...listOtherAlerts(alert.id), alert];
    alertStore.setState({ pendingAlerts: pendingAlerts.sort((first, second) => first.fireAtMs - second.fireAtMs) });
  },
  async cancelAlert(alertId) {
    alertStore.setState({ pendingAlerts: listOtherAlerts(alertId) });
  },
  dismissDeliveredAlerts: async () => dismissAlert(),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => {
      tapListeners.delete(listener);
    };
  },
};
