export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export type AlertCategory = 'meetup' | 'anniversary' | 'reminder';

/** The record that a tap on the notification opens. */
export interface AlertTarget {
  kind: 'plan' | 'reminder' | 'person';
  id: string;
}

export interface ScheduledAlert {
  /** Derived from the entity and `fireAtMs`. */
  id: string;
  category: AlertCategory;
  fireAtMs: number;
  title: string;
  body: string;
  target: AlertTarget;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listPendingAlerts(): Promise<ScheduledAlert[]>;
  scheduleAlert(alert: ScheduledAlert): Promise<void>;
  cancelAlert(alertId: string): Promise<void>;
  /** Removes this app's notifications from the system's notification list. */
  dismissDeliveredAlerts(): Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: AlertTarget) => void): () => void;
  /** Opens the system's "Alarms & reminders" page. Absent where there is no such page. */
  openExactAlarmSettings?: () => Promise<void>;
}
