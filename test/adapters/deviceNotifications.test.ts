import AsyncStorage from '@react-native-async-storage/async-storage';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { createDeviceNotifications } from '../../src/adapters/deviceNotifications';
import type { ScheduledAlert } from '../../src/types/adapters/notifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.fondly.journal' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');
const isAndroid = Platform.OS === 'android';

const FIRE_AT_MS = Date.parse('2027-01-12T19:00:00Z');
const DATA = { category: 'meetup', fireAtMs: FIRE_AT_MS, target: { kind: 'plan', id: 'ramen' } } as const;
const ALERT: ScheduledAlert = { id: 'plan:ramen', title: 'Ramen', body: 'Starting now', ...DATA };

/** `ALERT` as the platform lists it. */
const REQUEST = {
  identifier: 'plan:ramen',
  content: { title: 'Ramen', body: 'Starting now', data: DATA },
  trigger: isAndroid
    ? { type: 'date', value: FIRE_AT_MS, repeats: false, channelId: 'meetup' }
    : { type: 'timeInterval', seconds: 284_400, repeats: false },
};

beforeEach(async () => {
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  library.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  await AsyncStorage.clear();
});

describe('scheduling', () => {
  it('schedules with a date trigger on the channel of the category', async () => {
    await createDeviceNotifications().scheduleAlert(ALERT);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'plan:ramen',
      content: { title: 'Ramen', body: 'Starting now', data: DATA, sound: true },
      trigger: { type: 'date', date: FIRE_AT_MS, channelId: 'meetup' },
    });
  });

  it('reads an alert back from the trigger shape of the platform', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);

    expect(await createDeviceNotifications().listPendingAlerts()).toEqual([ALERT]);
  });

  it('cancels by identifier', async () => {
    await createDeviceNotifications().cancelAlert('plan:ramen');

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('plan:ramen');
  });

  it('dismisses the delivered alerts', async () => {
    await createDeviceNotifications().dismissDeliveredAlerts();

    expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('shows a banner while the app is in the foreground', async () => {
    createDeviceNotifications();
    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  it('sets the stored alarms again once per launch, only on Android', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
    const notifications = createDeviceNotifications();

    await notifications.listPendingAlerts();
    await notifications.listPendingAlerts();

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s before any request', async (response, expectedPermission) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    expect(await createDeviceNotifications().getPermission()).toBe(expectedPermission);
  });

  it('reports a refusal at the next launch, although the system could ask again', async () => {
    const response = { status: 'denied', granted: false, canAskAgain: true };
    library.requestPermissionsAsync.mockResolvedValue(response);
    library.getPermissionsAsync.mockResolvedValue(response);

    await createDeviceNotifications().requestPermission();

    expect(await createDeviceNotifications().getPermission()).toBe('denied');
  });

  it('creates the channels before the request, only on Android', async () => {
    const calls: string[] = [];
    library.setNotificationChannelAsync.mockImplementation(async (channelId: string) => calls.push(channelId));
    library.requestPermissionsAsync.mockImplementation(async () => {
      calls.push('request');
      return { granted: true };
    });

    await createDeviceNotifications().requestPermission();

    expect(calls).toEqual(isAndroid ? ['meetup', 'anniversary', 'reminder', 'request'] : ['request']);
  });
});

describe('taps', () => {
  const response = { notification: { request: REQUEST } };

  it('reports the tap that launched the app once', () => {
    library.getLastNotificationResponse.mockReturnValue(response);
    library.clearLastNotificationResponse.mockImplementation(() =>
      library.getLastNotificationResponse.mockReturnValue(null),
    );
    const notifications = createDeviceNotifications();
    const listener = jest.fn();

    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[{ kind: 'plan', id: 'ramen' }]]);
  });

  it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    createDeviceNotifications().subscribeToTaps(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(response);

    expect(listener).toHaveBeenCalledWith({ kind: 'plan', id: 'ramen' });
  });
});

describe('exact alarm settings', () => {
  it('opens the page for this app, only on Android', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

    await createDeviceNotifications().openExactAlarmSettings?.();

    const androidCall = ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.fondly.journal' }];
    expect(jest.mocked(startActivityAsync).mock.calls).toEqual(isAndroid ? [androidCall] : []);
  });

  it('is absent below API level 31', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

    expect(createDeviceNotifications().openExactAlarmSettings).toBeUndefined();
  });
});
