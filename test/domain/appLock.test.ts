import {
  applyAppState,
  getLockStatus,
  grantAuthentication,
  INITIAL_LOCK_STATE,
  type LockState,
} from '../../src/domain/appLock';

const UNLOCKED_STATE = grantAuthentication(INITIAL_LOCK_STATE, 0);
const PICKER_OPEN_STATE = { ...UNLOCKED_STATE, systemUiCount: 1 };
const PROMPT_OPEN_STATE = { ...INITIAL_LOCK_STATE, isPromptDue: false, systemUiCount: 1 };

function resumeAfter(state: LockState, backgroundDurationMs: number): LockState {
  return applyAppState(applyAppState(state, 'background', 0), 'active', backgroundDurationMs);
}

it('is locked at launch', () => {
  expect(getLockStatus(INITIAL_LOCK_STATE, true)).toBe('locked');
});

it('is unlocked in the background while the lock is disabled', () => {
  expect(getLockStatus(applyAppState(INITIAL_LOCK_STATE, 'background', 0), false)).toBe('unlocked');
});

it('locks as soon as the app enters the background', () => {
  expect(getLockStatus(applyAppState(UNLOCKED_STATE, 'background', 0), true)).toBe('locked');
});

it('is covered while the app is inactive', () => {
  expect(getLockStatus(applyAppState(UNLOCKED_STATE, 'inactive', 0), true)).toBe('covered');
});

it('needs no authentication after the app was only inactive', () => {
  const inactiveState = applyAppState(UNLOCKED_STATE, 'inactive', 0);

  expect(getLockStatus(applyAppState(inactiveState, 'active', 5000), true)).toBe('unlocked');
});

it('is covered in the background behind a picker', () => {
  expect(getLockStatus(applyAppState(PICKER_OPEN_STATE, 'background', 0), true)).toBe('covered');
});

it('stays unlocked after two minutes behind a picker', () => {
  expect(getLockStatus(resumeAfter(PICKER_OPEN_STATE, 120_000), true)).toBe('unlocked');
});

it('locks after more than two minutes behind a picker', () => {
  expect(getLockStatus(resumeAfter(PICKER_OPEN_STATE, 120_001), true)).toBe('locked');
});

it('locks when the clock was set back behind a picker', () => {
  expect(getLockStatus(resumeAfter(PICKER_OPEN_STATE, -1000), true)).toBe('locked');
});

it('measures the timeout from the first of two background events', () => {
  const backgroundState = applyAppState(applyAppState(PICKER_OPEN_STATE, 'background', 0), 'background', 100_000);

  expect(getLockStatus(applyAppState(backgroundState, 'active', 130_000), true)).toBe('locked');
});

it('has a prompt due after the background', () => {
  expect(resumeAfter(UNLOCKED_STATE, 1000).isPromptDue).toBe(true);
});

it('has no prompt due after the prompt itself moved the app to the background', () => {
  expect(resumeAfter(PROMPT_OPEN_STATE, 1000).isPromptDue).toBe(false);
});

describe('after authentication succeeds on a passcode screen that was open for five minutes', () => {
  const authenticatedState = grantAuthentication(applyAppState(PROMPT_OPEN_STATE, 'background', 0), 300_000);

  it('is unlocked when the app resumes at once', () => {
    expect(getLockStatus(applyAppState(authenticatedState, 'active', 300_100), true)).toBe('unlocked');
  });

  it('is locked when the app resumes an hour later', () => {
    expect(getLockStatus(applyAppState(authenticatedState, 'active', 3_900_000), true)).toBe('locked');
  });
});
