import { advanceTime } from './renderApp';

/** Exceeds the delay in `useAlertSync`. */
const SYNC_DURATION_MS = 500;

/** Runs the deferred sync, then the deferred permission prompt that can follow it. */
export async function waitForAlertSync(): Promise<void> {
  await advanceTime(SYNC_DURATION_MS);
  await advanceTime(SYNC_DURATION_MS);
}
