import { getLockStatus, grantAuthentication } from '../domain/appLock';
import type { LockStore } from '../stores/lockStore';
import type { AuthenticationResult } from '../types/adapters/deviceAuthentication';
import type { Dialogs } from '../types/adapters/system';
import type { Dependencies } from './dependencies';

/** Connects every adapter that opens system UI to `lockStore`, so that no feature has to know about the lock. */
export function wrapAdaptersForLock(dependencies: Dependencies, lockStore: LockStore): Dependencies {
  const { photoPicker, documentPicker, contactPicker, sharing, notifications, deviceAuthentication } = dependencies;

  async function trackSystemUi<Result>(openSystemUi: () => Promise<Result>): Promise<Result> {
    lockStore.setState(({ systemUiCount }) => ({ systemUiCount: systemUiCount + 1 }));
    try {
      return await openSystemUi();
    } finally {
      lockStore.setState(({ systemUiCount }) => ({ systemUiCount: systemUiCount - 1 }));
    }
  }

  async function authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
    lockStore.setState({ isPromptDue: false });
    const result = await trackSystemUi(() => deviceAuthentication.authenticateUser(promptMessage));
    // `unavailable` also unlocks: a device without a screen lock could never authenticate.
    if (result !== 'failure') {
      lockStore.setState((state) => grantAuthentication(state, Date.now()));
    }
    return result;
  }

  return {
    ...dependencies,
    photoPicker: overrideMethods(photoPicker, {
      pickImages: (selectionLimit) => trackSystemUi(() => photoPicker.pickImages(selectionLimit)),
    }),
    documentPicker: { pickDocument: () => trackSystemUi(() => documentPicker.pickDocument()) },
    contactPicker: { pickContact: () => trackSystemUi(() => contactPicker.pickContact()) },
    sharing: {
      // An export can finish after the app has locked.
      shareFile: (path, mimeType) =>
        runWhenUnlocked(dependencies, lockStore, () => trackSystemUi(() => sharing.shareFile(path, mimeType))),
      saveToPhotoLibrary: (path) => trackSystemUi(() => sharing.saveToPhotoLibrary(path)),
    },
    notifications: overrideMethods(notifications, {
      requestPermission: () => trackSystemUi(() => notifications.requestPermission()),
    }),
    deviceAuthentication: overrideMethods(deviceAuthentication, { authenticateUser }),
    dialogs: deferDialogsWhileLocked(dependencies, lockStore),
  };
}

/** Returns an object that delegates every member but `overrides` to `adapter`. */
function overrideMethods<Adapter extends object>(adapter: Adapter, overrides: Partial<Adapter>): Adapter {
  return Object.assign(Object.create(adapter), overrides);
}

function isUnlocked({ journalStore }: Dependencies, lockStore: LockStore): boolean {
  return getLockStatus(lockStore.getState(), journalStore.getState().journal.settings.appLockEnabled) === 'unlocked';
}

/** The system draws dialogs and share sheets above the lock screen, where anyone could use them. */
async function runWhenUnlocked<Result>(
  dependencies: Dependencies,
  lockStore: LockStore,
  openSystemUi: () => Promise<Result>,
): Promise<Result> {
  while (!isUnlocked(dependencies, lockStore)) {
    await waitForChange(lockStore);
  }
  return openSystemUi();
}

function deferDialogsWhileLocked(dependencies: Dependencies, lockStore: LockStore): Dialogs {
  const { dialogs } = dependencies;
  const deferredDialogs: Dialogs = {
    showMessage: (request) => runWhenUnlocked(dependencies, lockStore, () => dialogs.showMessage(request)),
    async requestConfirmation(request) {
      const isConfirmed = await runWhenUnlocked(dependencies, lockStore, () => dialogs.requestConfirmation(request));
      // React Native cannot close a dialog that is open when the app locks, so its answer is requested again.
      return isUnlocked(dependencies, lockStore) ? isConfirmed : deferredDialogs.requestConfirmation(request);
    },
  };
  return deferredDialogs;
}

function waitForChange(lockStore: LockStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = lockStore.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
