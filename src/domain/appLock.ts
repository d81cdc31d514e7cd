/** How long the app may stay in the background behind a picker, share sheet or prompt without locking. */
const SYSTEM_UI_TIMEOUT_MS = 120_000;

/** `covered` hides the journal from the app switcher, and ends without authentication. */
export type LockStatus = 'unlocked' | 'covered' | 'locked';

export interface LockState {
  isAuthenticated: boolean;
  /** Whether to prompt automatically. Once per lock, because closing the prompt activates the app again. */
  isPromptDue: boolean;
  isAppActive: boolean;
  /** The number of open pickers, share sheets and prompts. Android moves the app to the background for each. */
  systemUiCount: number;
  /** When the app entered the background with system UI open. */
  backgroundedAtMs?: number;
}

export const INITIAL_LOCK_STATE: LockState = {
  isAuthenticated: false,
  isPromptDue: true,
  isAppActive: true,
  systemUiCount: 0,
};

export function getLockStatus(state: LockState, isLockEnabled: boolean): LockStatus {
  if (!isLockEnabled) {
    return 'unlocked';
  }
  if (!state.isAuthenticated) {
    return 'locked';
  }
  return state.isAppActive ? 'unlocked' : 'covered';
}

/** `appState` is a value of React Native's `AppState`. */
export function applyAppState(state: LockState, appState: string, nowMs: number): LockState {
  if (appState === 'active') {
    const activeState = { ...state, isAppActive: true, backgroundedAtMs: undefined };
    return hasSystemUiTimedOut(state, nowMs) ? revokeAuthentication(activeState) : activeState;
  }
  const inactiveState = { ...state, isAppActive: false };
  if (appState !== 'background') {
    return inactiveState;
  }
  return state.systemUiCount === 0
    ? revokeAuthentication(inactiveState)
    : { ...inactiveState, backgroundedAtMs: state.backgroundedAtMs ?? nowMs };
}

/** Restarts a running timeout, so that time spent on Android's passcode screen does not lock the app again. */
export function grantAuthentication(state: LockState, nowMs: number): LockState {
  const backgroundedAtMs = state.backgroundedAtMs === undefined ? undefined : nowMs;
  return { ...state, isAuthenticated: true, isPromptDue: false, backgroundedAtMs };
}

function revokeAuthentication(state: LockState): LockState {
  return { ...state, isAuthenticated: false, isPromptDue: true };
}

function hasSystemUiTimedOut({ backgroundedAtMs }: LockState, nowMs: number): boolean {
  if (backgroundedAtMs === undefined) {
    return false;
  }
  const elapsedMs = nowMs - backgroundedAtMs;
  // A negative duration means that the device's clock was set back.
  return elapsedMs < 0 || elapsedMs > SYSTEM_UI_TIMEOUT_MS;
}
