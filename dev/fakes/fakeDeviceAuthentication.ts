import type { AuthenticationResult, DeviceAuthentication } from '../../src/types/adapters/deviceAuthentication';

export interface FakeDeviceAuthentication extends DeviceAuthentication {
  /** `unavailable` simulates a device without a screen lock. */
  result: AuthenticationResult;
  promptCount: number;
  isAppSwitcherProtected: boolean;
}

export function createFakeDeviceAuthentication(): FakeDeviceAuthentication {
  const authentication: FakeDeviceAuthentication = {
    result: 'success',
    promptCount: 0,
    isAppSwitcherProtected: false,
    hasScreenLock: async () => authentication.result !== 'unavailable',
    async authenticateUser() {
      authentication.promptCount += 1;
      return authentication.result;
    },
    async setAppSwitcherProtection(isEnabled) {
      authentication.isAppSwitcherProtected = isEnabled;
    },
  };
  return authentication;
}
