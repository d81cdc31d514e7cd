import type { DeviceAuthentication } from '../../src/types/adapters/deviceAuthentication';
import { browserDialogs } from './browserDialogs';
import { devSettingsStore } from './devSettingsStore';

export const browserDeviceAuthentication: DeviceAuthentication = {
  hasScreenLock: async () => devSettingsStore.getState().hasScreenLock,
  async authenticateUser(promptMessage) {
    if (!devSettingsStore.getState().hasScreenLock) {
      return 'unavailable';
    }
    const isAuthenticated = await browserDialogs.requestConfirmation({
      title: promptMessage,
      message: 'A phone asks for your face, fingerprint or passcode here.',
      confirmLabel: 'Authenticate',
      cancelLabel: 'Cancel',
    });
    return isAuthenticated ? 'success' : 'failure';
  },
  setAppSwitcherProtection: async () => {},
};
