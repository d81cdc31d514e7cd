import type { AuthenticationResult, DeviceAuthentication } from '../../src/types/adapters/deviceAuthentication';

export interface FakeDeviceAuthentication extends DeviceAuthentication {
  /** `unavailable` simulates a device without a screen lock. */
  result: AuthenticationResult;
  isAppSwitcherProtected: boolean;
}

export function createFakeDeviceAuthentication(): FakeDeviceAuthentication {
  const authentication: FakeDeviceAuthentication = {
    result: 'success',
    isAppSwitcherProtected: false,
    hasScreenLock: async () => authentication.result !== 'unavailable',
    authenticateUser: async () => authentication.result,
    async setAppSwitcherProtection(isEnabled) {
      authentication.isAppSwitcherProtected = isEnabled;
    },
  };
  return authentication;
}
