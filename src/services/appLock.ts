import { updateSettings } from '../domain/journal';
import type { ConfirmationRequest } from '../types/adapters/system';
import type { Dependencies } from './dependencies';

// These services expect the dependencies that `wrapAdaptersForLock` returns, which record each authentication.

/** Prompts for authentication. Switches the lock off when the device no longer has a screen lock. */
export async function unlockApp({ deviceAuthentication, dialogs, journalStore }: Dependencies): Promise<void> {
  const result = await deviceAuthentication.authenticateUser('Unlock Fondly');
  if (result === 'unavailable') {
    await journalStore.commitChanges((journal) => updateSettings(journal, { appLockEnabled: false }));
    await dialogs.showMessage({
      title: 'App lock is now off',
      message: 'This phone no longer has a passcode. Set one, then turn App lock back on in Profile.',
    });
  }
}

/** Saves `appLockEnabled` once the user has authenticated. */
export async function setAppLockEnabled(
  { deviceAuthentication, dialogs, journalStore }: Dependencies,
  appLockEnabled: boolean,
): Promise<void> {
  if (appLockEnabled && !(await deviceAuthentication.hasScreenLock())) {
    await dialogs.showMessage({
      title: 'Set a passcode first',
      message: 'App lock uses your phone’s own passcode, face or fingerprint. Set one up in your phone’s settings.',
    });
    return;
  }
  const result = await deviceAuthentication.authenticateUser(appLockEnabled ? 'Turn on App lock' : 'Turn off App lock');
  if (result !== 'failure') {
    await journalStore.commitChanges((journal) => updateSettings(journal, { appLockEnabled }));
  }
}

/**
 * Asks before a restore, import or erase. After a failed load `appLockEnabled` is unknown, so the user must also
 * authenticate.
 */
export async function confirmJournalReplacement(
  { deviceAuthentication, dialogs, journalStore }: Dependencies,
  request: ConfirmationRequest,
): Promise<boolean> {
  if (!(await dialogs.requestConfirmation(request))) {
    return false;
  }
  const isJournalLoaded = journalStore.getState().status === 'ready';
  return isJournalLoaded || (await deviceAuthentication.authenticateUser('Confirm it’s you')) !== 'failure';
}
