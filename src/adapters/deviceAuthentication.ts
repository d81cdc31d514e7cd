import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceAuthentication } from '../types/adapters/deviceAuthentication';

const MAX_BLUR_INTENSITY = 1;

/** `isEnrolledAsync` would ignore a passcode without biometrics. */
async function hasScreenLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export function createDeviceAuthentication(): DeviceAuthentication {
  return {
    hasScreenLock,

    async authenticateUser(promptMessage) {
      const { success } = await authenticateAsync({ promptMessage, requireConfirmation: false });
      if (success) {
        return 'success';
      }
      // The error code cannot decide this: `not_available` and `not_enrolled` also describe only the sensor.
      return (await hasScreenLock()) ? 'failure' : 'unavailable';
    },

    setAppSwitcherProtection(isEnabled) {
      if (Platform.OS === 'ios') {
        // The blur appears without waiting for JavaScript, but only over the root view. `LockOverlay` covers modals.
        return isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
      }
      // Sets FLAG_SECURE, which blanks the app switcher's preview and also blocks screenshots.
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    },
  };
}
