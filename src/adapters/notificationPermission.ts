import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { NotificationPermission } from '../types/adapters/notifications';

/** From Android 13, "never asked" and "refused once" give the same response. This key tells them apart. */
const REFUSAL_KEY = 'notificationPermissionRefused';

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  const wasRefused = (await AsyncStorage.getItem(REFUSAL_KEY)) !== null;
  return canAskAgain && !wasRefused ? 'undetermined' : 'denied';
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  const { granted } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  if (granted) {
    return 'granted';
  }
  await AsyncStorage.setItem(REFUSAL_KEY, 'true');
  return 'denied';
}
