import { screen } from '@testing-library/react-native';

import {
  corruptText,
  createDependenciesWithFiles,
  readDeviceContent,
  readFileBytes,
  selectDocument,
} from '../support/backup';
import { launchApp, launchAppOn, pressButton, pressControl } from '../support/renderApp';

async function exportFromProfile(device) {
  await launchAppOn(device);
  await pressControl('tab', 'Profile');
  await pressButton(/^Export backup/);
  await pressButton('Create backup');
  await pressButton('Yes, it’s saved');
  return readFileBytes(device.files, device.sharing.sharedFiles[0].path);
}

it('check 10: backup round trip', async () => {
  const oldDevice = await createDependenciesWithFiles();
  const archive = await exportFromProfile(oldDevice);
  screen.unmount();

  const reinstalledDevice = await launchApp();
  await selectDocument(reinstalledDevice, archive);
  await pressButton('Import backup');
  await pressButton('Choose backup file');
  await pressButton('Import');

  expect(screen.getByText('3 moments, 2 people and 2 photos are on this phone.')).toBeOnTheScreen();
  expect(await readDeviceContent(reinstalledDevice)).toEqual(await readDeviceContent(oldDevice));
});

it('check 11: corrupt backup', async () => {
  const device = await createDependenciesWithFiles();
  const expectedContent = await readDeviceContent(device);
  await selectDocument(device, corruptText(await exportFromProfile(device), 'Osteria'));

  await pressButton('Import backup');
  await pressButton('Choose backup file');

  expect(device.dialogs.requests).toEqual([
    {
      title: 'Couldn’t import this file',
      message:
        'Part of this backup is damaged. Try another copy of it, or an earlier backup.\n\nNothing on this phone has changed.',
    },
  ]);
  expect(await readDeviceContent(device)).toEqual(expectedContent);
});
