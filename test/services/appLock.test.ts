import { setImmediate as flushPromises } from 'node:timers/promises';

import { applyAppState, getLockStatus } from '../../src/domain/appLock';
import { setAppLockEnabled, unlockApp } from '../../src/services/appLock';
import { wrapAdaptersForLock } from '../../src/services/appLockAdapters';
import type { Dependencies } from '../../src/services/dependencies';
import { createLockStore, type LockStore } from '../../src/stores/lockStore';
import { createTestDependencies, readStoredJournal, type TestDependencies } from '../support/device';

const CONFIRMATION = { title: 'Delete Sam?', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

let device: TestDependencies;
let lockStore: LockStore;
let dependencies: Dependencies;

async function loadApp(appLockEnabled: boolean) {
  device = await createTestDependencies({ settings: { appLockEnabled } });
  lockStore = createLockStore();
  dependencies = wrapAdaptersForLock(device, lockStore);
}

function suspendAndResumeApp() {
  lockStore.setState((state) => applyAppState(applyAppState(state, 'background', 0), 'active', 1000));
}

function getStatus() {
  return getLockStatus(lockStore.getState(), device.journalStore.getState().journal.settings.appLockEnabled);
}

async function readStoredSetting() {
  return (await readStoredJournal(device)).settings.appLockEnabled;
}

describe('unlockApp', () => {
  beforeEach(() => loadApp(true));

  it.each([
    ['success', 'unlocked'],
    ['failure', 'locked'],
    ['unavailable', 'unlocked'],
  ] as const)('turns the result %s into the status %s', async (result, expectedStatus) => {
    device.deviceAuthentication.result = result;

    await unlockApp(dependencies);

    expect(getStatus()).toBe(expectedStatus);
  });

  it('disables the lock and says so when the passcode was removed', async () => {
    device.deviceAuthentication.result = 'unavailable';

    await unlockApp(dependencies);

    expect(await readStoredSetting()).toBe(false);
    expect(device.dialogs.requests).toMatchObject([{ title: 'App lock is now off' }]);
  });

  it('unlocks without a passcode even when the setting cannot be saved', async () => {
    device.deviceAuthentication.result = 'unavailable';
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(unlockApp(dependencies)).rejects.toThrow('SQLITE_FULL');

    expect(getStatus()).toBe('unlocked');
  });
});

describe('setAppLockEnabled', () => {
  it.each([true, false])('saves %p after authentication', async (isEnabled) => {
    await loadApp(!isEnabled);

    await setAppLockEnabled(dependencies, isEnabled);

    expect(await readStoredSetting()).toBe(isEnabled);
  });

  it.each([true, false])('keeps %p when authentication fails', async (isEnabled) => {
    await loadApp(isEnabled);
    device.deviceAuthentication.result = 'failure';

    await setAppLockEnabled(dependencies, !isEnabled);

    expect(await readStoredSetting()).toBe(isEnabled);
  });

  it('leaves the app unlocked after enabling the lock', async () => {
    await loadApp(false);

    await setAppLockEnabled(dependencies, true);

    expect(getStatus()).toBe('unlocked');
  });

  it('asks for a passcode instead of enabling the lock on a device without one', async () => {
    await loadApp(false);
    device.deviceAuthentication.result = 'unavailable';

    await setAppLockEnabled(dependencies, true);

    expect(await readStoredSetting()).toBe(false);
    expect(device.dialogs.requests).toMatchObject([{ title: 'Set a passcode first' }]);
  });
});

describe('wrapAdaptersForLock', () => {
  beforeEach(async () => {
    await loadApp(true);
    await unlockApp(dependencies);
  });

  it.each([
    ['the photo picker', () => dependencies.photoPicker.pickImages(1)],
    ['the document picker', () => dependencies.documentPicker.pickDocument()],
    ['the contact picker', () => dependencies.contactPicker.pickContact()],
    ['the share sheet', () => dependencies.sharing.shareFile('temp/reel.mp4', 'video/mp4')],
    ['the photo library prompt', () => dependencies.sharing.saveToPhotoLibrary('temp/reel.mp4')],
    ['the notification prompt', () => dependencies.notifications.requestPermission()],
  ])('does not lock while %s is open', async (_name, openSystemUi) => {
    const pendingResult = openSystemUi();

    suspendAndResumeApp();
    await pendingResult;

    expect(getStatus()).toBe('unlocked');
  });

  it('does not lock for an authentication prompt that the user cancels', async () => {
    device.deviceAuthentication.result = 'failure';
    const pendingChange = setAppLockEnabled(dependencies, false);

    suspendAndResumeApp();
    await pendingChange;

    expect(getStatus()).toBe('unlocked');
  });

  it('locks again once a picker has closed', async () => {
    await dependencies.photoPicker.pickImages(1);

    suspendAndResumeApp();

    expect(getStatus()).toBe('locked');
  });

  it('locks again once a picker has rejected', async () => {
    jest.spyOn(device.photoPicker, 'pickImages').mockRejectedValue(new Error('No activity'));
    await expect(dependencies.photoPicker.pickImages(1)).rejects.toThrow('No activity');

    suspendAndResumeApp();

    expect(getStatus()).toBe('locked');
  });

  it('defers a message until the app is unlocked', async () => {
    suspendAndResumeApp();

    const pendingMessage = dependencies.dialogs.showMessage({ title: 'Reel saved' });
    await flushPromises();
    expect(device.dialogs.requests).toEqual([]);

    await unlockApp(dependencies);
    await pendingMessage;
    expect(device.dialogs.requests).toEqual([{ title: 'Reel saved' }]);
  });

  it('defers the share sheet until the app is unlocked', async () => {
    suspendAndResumeApp();

    const pendingShare = dependencies.sharing.shareFile('temp/export/backup.zip', 'application/zip');
    await flushPromises();
    expect(device.sharing.sharedFiles).toEqual([]);

    await unlockApp(dependencies);
    await pendingShare;
    expect(device.sharing.sharedFiles).toEqual([{ path: 'temp/export/backup.zip', mimeType: 'application/zip' }]);
  });

  it('asks again for a confirmation that was answered while the app was locked', async () => {
    const pendingAnswer = dependencies.dialogs.requestConfirmation(CONFIRMATION);
    suspendAndResumeApp();
    await flushPromises();

    device.dialogs.isConfirmed = false;
    await unlockApp(dependencies);

    expect(await pendingAnswer).toBe(false);
    expect(device.dialogs.requests).toEqual([CONFIRMATION, CONFIRMATION]);
  });
});
