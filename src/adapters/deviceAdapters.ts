import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Adapters } from '../types/adapters/adapters';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createDeviceAuthentication } from './deviceAuthentication';
import { createDeviceContactPicker } from './deviceContactPicker';
import { createDeviceDialogs } from './deviceDialogs';
import { createDeviceDocumentPicker } from './deviceDocumentPicker';
import { createDeviceFileStore } from './deviceFileStore';
import { createDeviceImageResizer } from './deviceImageResizer';
import { createDeviceNetworkState } from './deviceNetworkState';
import { createDeviceNotifications } from './deviceNotifications';
import { createDevicePhotoPicker } from './devicePhotoPicker';
import { createDeviceReelEncoder } from './deviceReelEncoder';
import { createDeviceSharing } from './deviceSharing';
import { createDeviceSystem } from './deviceSystem';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';
import { createDeviceViewCapture } from './deviceViewCapture';
import { IosDateTimePicker } from './IosDateTimePicker';
import { createTmdbFilmSource } from './tmdbFilmSource';

export function createDeviceAdapters(): Adapters {
  const files = createDeviceFileStore();
  const token = process.env.EXPO_PUBLIC_TMDB_TOKEN;
  return {
    storage: AsyncStorage,
    files,
    system: createDeviceSystem(),
    dialogs: createDeviceDialogs(),
    photoPicker: createDevicePhotoPicker(),
    imageResizer: createDeviceImageResizer(),
    documentPicker: createDeviceDocumentPicker(files),
    contactPicker: createDeviceContactPicker(),
    notifications: createDeviceNotifications(),
    sharing: createDeviceSharing(),
    viewCapture: createDeviceViewCapture(),
    reelEncoder: createDeviceReelEncoder(files),
    deviceAuthentication: createDeviceAuthentication(),
    network: createDeviceNetworkState(),
    filmSource: token ? createTmdbFilmSource({ token }) : undefined,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    VideoPlayer: DeviceVideoPlayer,
  };
}
