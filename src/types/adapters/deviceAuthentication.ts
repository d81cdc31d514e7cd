export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export interface DeviceAuthentication {
  /** Whether the device has a passcode or enrolled biometrics. */
  hasScreenLock(): Promise<boolean>;
  /** Resolves to `unavailable` when the device has no screen lock. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content in the system's app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
