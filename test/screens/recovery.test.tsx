import { screen } from '@testing-library/react-native';

import { createDependenciesWithFiles, FULL_JOURNAL, readDeviceContent } from '../support/backup';
import { chooseArchive, countStoredMoments } from '../support/backupInteractions';
import { buildMoment } from '../support/builders';
import { createDevice } from '../support/device';
import { advanceTime, changeAppState, launchAppOn, pressButton, pressControl, relaunchApp } from '../support/renderApp';

async function launchWithFailingFirstRead() {
  const device = await createDevice({ moments: Array.from({ length: 400 }, () => buildMoment()) });
  jest.spyOn(device.storage, 'getItem').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  const storedValues = new Map(device.storage.values);
  await launchAppOn(device);
  return { device, storedValues };
}

async function launchAfterStorageReset(content = FULL_JOURNAL) {
  const device = await createDependenciesWithFiles(content);
  await launchAppOn(device);
  await changeAppState('background');
  device.storage.values.clear();
  await relaunchApp(device);
  return device;
}

it('writes nothing when the first read fails, so the next launch has all 400 moments', async () => {
  const { device, storedValues } = await launchWithFailingFirstRead();

  await advanceTime(10_000);
  await changeAppState('background');

  expect(screen.getByText('Your journal didn’t open')).toBeOnTheScreen();
  expect(device.storage.values).toEqual(storedValues);
  expect(device.files.entries.size).toBe(0);
  expect(await countStoredMoments(device)).toBe(400);
});

it('opens the journal when a retry succeeds', async () => {
  await launchWithFailingFirstRead();

  await pressButton('Try again');
  await pressControl('tab', 'Profile');

  expect(screen.getByText('400')).toBeOnTheScreen();
});

it('says so when a retry fails', async () => {
  const device = await launchAfterStorageReset();

  await pressButton('Try again');

  expect(device.dialogs.requests).toMatchObject([{ title: 'It still won’t open' }]);
});

it('restores the snapshot, with its files and App lock, after storage resets', async () => {
  const content = { ...FULL_JOURNAL, settings: { appLockEnabled: true } };
  const device = await launchAfterStorageReset(content);

  await pressButton(/^Restore safety copy, Jan 9, 12:00\sPM · 3 moments$/);

  expect(await readDeviceContent(device)).toEqual(await readDeviceContent(await createDependenciesWithFiles(content)));
});

it('imports a backup', async () => {
  const device = await launchAfterStorageReset();
  await chooseArchive(device);

  await pressButton('Import');

  expect(screen.getByRole('tab', { name: 'Timeline' })).toBeOnTheScreen();
  expect(await countStoredMoments(device)).toBe(2);
});

it.each([
  ['restore', () => pressButton(/^Restore safety copy/)],
  ['erase', () => pressButton(/^Erase everything/)],
  ['import', (device) => chooseArchive(device).then(() => pressButton('Import'))],
])('does not %s when authentication fails', async (_action, runAction) => {
  const device = await launchAfterStorageReset();
  device.deviceAuthentication.result = 'failure';

  await runAction(device);

  expect(device.storage.values.size).toBe(0);
});

it('restores the snapshot on a phone without a passcode', async () => {
  const device = await launchAfterStorageReset();
  device.deviceAuthentication.result = 'unavailable';

  await pressButton(/^Restore safety copy/);

  expect(await countStoredMoments(device)).toBe(3);
});

it('mounts no journal screen when a retry loads a locked journal', async () => {
  const device = await createDevice({ settings: { appLockEnabled: true } });
  device.deviceAuthentication.result = 'failure';
  jest.spyOn(device.storage, 'getItem').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await launchAppOn(device);

  await pressButton('Try again');

  expect(screen.getByText('Fondly is locked')).toBeOnTheScreen();
  expect(screen.queryByText('No moments yet', { includeHiddenElements: true })).toBeNull();
});

it('offers nothing destructive for a journal from a newer version', async () => {
  const device = await createDevice();
  device.storage.values.set('currentRevisionId', 'next').set('manifest:next', '{"schemaVersion":2}');

  await launchAppOn(device);

  expect(screen.getByText('Update Fondly to continue')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
});
