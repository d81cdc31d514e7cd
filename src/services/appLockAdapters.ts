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
      shareFile: (path, mimeType) => trackSystemUi(() => sharing.shareFile(path, mimeType)),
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

/** The system draws a dialog above the lock screen, where anyone could read and answer it. */
function deferDialogsWhileLocked({ dialogs, journalStore }: Dependencies, lockStore: LockStore): Dialogs {
  function isUnlocked(): boolean {
    return getLockStatus(lockStore.getState(), journalStore.getState().journal.settings.appLockEnabled) === 'unlocked';
  }

  async function runWhenUnlocked<Result>(showDialog: () => Promise<Result>): Promise<Result> {
    while (!isUnlocked()) {
      await waitForChange(lockStore);
    }
    return showDialog();
  }

  const deferredDialogs: Dialogs = {
    showMessage: (request) => runWhenUnlocked(() => dialogs.showMessage(request)),
    async requestConfirmation(request) {
      const isConfirmed = await runWhenUnlocked(() => dialogs.requestConfirmation(request));
      // React Native cannot close a dialog that is open when the app locks, so its answer is requested again.
      return isUnlocked() ? isConfirmed : deferredDialogs.requestConfirmation(request);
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
