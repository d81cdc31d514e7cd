import type {
  AlertTarget,
  NotificationPermission,
  Notifications,
  ScheduledAlert,
} from '../../src/types/adapters/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  pendingAlerts: Map<string, ScheduledAlert>;
  /** The system's notification list. */
  deliveredAlerts: ScheduledAlert[];
  /** Moves the pending alerts that are due to `deliveredAlerts`, and returns them. */
  deliverDueAlerts(): ScheduledAlert[];
  /** Without a subscriber, the tap is kept as the one that launched the app. */
  tapAlert(target: AlertTarget): void;
}

export function createFakeNotifications(): FakeNotifications {
  let tapListener: ((target: AlertTarget) => void) | undefined;
  const launchTaps: AlertTarget[] = [];

  const notifications: FakeNotifications = {
    permission: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    pendingAlerts: new Map(),
    deliveredAlerts: [],
    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.promptCount += 1;
      notifications.permission = notifications.promptAnswer;
      return notifications.permission;
    },
    listPendingAlerts: async () => [...notifications.pendingAlerts.values()],
    async scheduleAlert(alert) {
      notifications.pendingAlerts.set(alert.id, alert);
    },
    async cancelAlert(alertId) {
      notifications.pendingAlerts.delete(alertId);
    },
    async dismissDeliveredAlerts() {
      notifications.deliveredAlerts = [];
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      launchTaps.splice(0).forEach((target) => listener(target));
      return () => {
        tapListener = undefined;
      };
    },
    deliverDueAlerts() {
      const dueAlerts = [...notifications.pendingAlerts.values()].filter((alert) => alert.fireAtMs <= Date.now());
      dueAlerts.forEach((alert) => notifications.pendingAlerts.delete(alert.id));
      notifications.deliveredAlerts.push(...dueAlerts);
      return dueAlerts;
    },
    tapAlert(target) {
      if (tapListener) {
        tapListener(target);
      } else {
        launchTaps.push(target);
      }
    },
  };
  return notifications;
}
