import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createDeviceAuthentication } from '../../src/adapters/deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const authentication = createDeviceAuthentication();

function listScreenCaptureCalls(): string[] {
  return Object.entries(ScreenCapture)
    .filter(([, member]) => jest.isMockFunction(member) && member.mock.calls.length > 0)
    .map(([functionName]) => functionName);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
] as const)('reports security level %s as hasScreenLock %p', async (levelName, expectedValue) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[levelName]);

  expect(await authentication.hasScreenLock()).toBe(expectedValue);
});

it('prompts with the message and leaves the passcode fallback on', async () => {
  await authentication.authenticateUser('Unlock Fondly');

  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock Fondly', requireConfirmation: false });
});

it('reports success', async () => {
  expect(await authentication.authenticateUser('Unlock Fondly')).toBe('success');
});

it.each(['user_cancel', 'lockout', 'not_available', 'not_enrolled'] as const)(
  'reports %s as a failure on a device with a passcode',
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await authentication.authenticateUser('Unlock Fondly')).toBe('failure');
  },
);

it('reports unavailable on a device without a screen lock', async () => {
  const error = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await authentication.authenticateUser('Unlock Fondly')).toBe('unavailable');
});

it.each([
  { isEnabled: true, ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' },
  { isEnabled: false, ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' },
])('sets app switcher protection to $isEnabled with the platform’s function', async ({ isEnabled, ios, android }) => {
  await authentication.setAppSwitcherProtection(isEnabled);

  expect(listScreenCaptureCalls()).toEqual([Platform.select({ ios, android })]);
});
