import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Sharing } from '../types/adapters/media';
import { resolveUri } from './fileLocations';

/** From Android 11, adding to the photo library needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

async function requestAddPermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const isWriteOnly = true;
  const permission = await requestPermissionsAsync(isWriteOnly);
  return permission.granted;
}

export function createDeviceSharing(): Sharing {
  return {
    shareFile: async (path, mimeType) => shareAsync(resolveUri(path), { mimeType }),
    async saveToPhotoLibrary(path) {
      if (!(await requestAddPermission())) {
        return 'denied';
      }
      await Asset.create(resolveUri(path));
      return 'saved';
    },
  };
}
