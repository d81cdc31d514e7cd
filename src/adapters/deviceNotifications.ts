import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertCategory, AlertTarget, Notifications, ScheduledAlert } from '../types/adapters/notifications';
import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';

const CHANNEL_NAMES: Record<AlertCategory, string> = {
  meetup: 'Meetups',
  anniversary: 'Anniversaries and birthdays',
  reminder: 'Date reminders',
};

const MIN_EXACT_ALARM_API_LEVEL = 31;

/** iOS lists a date trigger as an interval without its start, so the fire time is kept in `content.data`. */
type AlertData = Pick<ScheduledAlert, 'category' | 'fireAtMs' | 'target'>;

function parseAlert({ identifier, content }: NotificationRequest): ScheduledAlert {
  const { category, fireAtMs, target } = content.data as AlertData;
  return { id: identifier, title: content.title ?? '', body: content.body ?? '', category, fireAtMs, target };
}

async function listPendingAlerts(): Promise<ScheduledAlert[]> {
  return (await getAllScheduledNotificationsAsync()).map(parseAlert);
}

async function scheduleAlert({ id, title, body, ...data }: ScheduledAlert): Promise<void> {
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: data.fireAtMs, channelId: data.category },
  });
}

function subscribeToTaps(listener: (target: AlertTarget) => void): () => void {
  function reportTap(response: NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    clearLastNotificationResponse();
    listener(parseAlert(response.notification.request).target);
  }

  const subscription = addNotificationResponseReceivedListener(reportTap);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  return () => subscription.remove();
}

async function createChannels(): Promise<void> {
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await setNotificationChannelAsync(channelId, { name, importance: AndroidImportance.HIGH });
  }
}

/**
 * Android lists the library's stored requests, not the system's alarms. A force stop drops the alarms,
 * and an alarm that was set without the exact alarm permission stays inexact, until each is set again.
 */
async function rescheduleAlarms(): Promise<void> {
  const futureAlerts = (await listPendingAlerts()).filter((alert) => alert.fireAtMs > Date.now());
  await Promise.all(futureAlerts.map(scheduleAlert));
}

async function openExactAlarmSettings(): Promise<void> {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
  await rescheduleAlarms();
}

export function createDeviceNotifications(): Notifications {
  setNotificationHandler({
    // Android shows no banner when `shouldPlaySound` is false.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let androidSetup: Promise<unknown> | undefined;

  /** Runs on first use, which keeps it out of the app's start-up. */
  async function setUpAndroid(): Promise<void> {
    if (Platform.OS === 'android') {
      androidSetup ??= Promise.allSettled([createChannels(), rescheduleAlarms()]);
      await androidSetup;
    }
  }

  const hasExactAlarmSettings = Platform.OS === 'android' && Platform.Version >= MIN_EXACT_ALARM_API_LEVEL;
  return {
    getPermission: getNotificationPermission,
    requestPermission: () => setUpAndroid().then(requestNotificationPermission),
    listPendingAlerts: () => setUpAndroid().then(listPendingAlerts),
    scheduleAlert: (alert) => setUpAndroid().then(() => scheduleAlert(alert)),
    cancelAlert: cancelScheduledNotificationAsync,
    dismissDeliveredAlerts: dismissAllNotificationsAsync,
    subscribeToTaps,
    openExactAlarmSettings: hasExactAlarmSettings ? openExactAlarmSettings : undefined,
  };
}
