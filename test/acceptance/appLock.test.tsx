import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import type { FakeAdapters } from '../../dev/fakes/fakeAdapters';
import type { AuthenticationResult } from '../../src/types/adapters/deviceAuthentication';
import type { PickedImage } from '../../src/types/adapters/media';
import { buildPlan } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { createDevice } from '../support/device';
import {
  advanceTime,
  changeAppState,
  enterText,
  launchApp,
  launchAppOn,
  pressButton,
  pressControl,
  setSwitch,
} from '../support/renderApp';

async function launchWithLock(result: AuthenticationResult): Promise<FakeAdapters> {
  const device = await createDevice({
    plans: [buildPlan({ id: 'ramen' })],
    settings: { appLockEnabled: true },
  });
  device.deviceAuthentication.result = result;
  await launchAppOn(device);
  return device;
}

async function lockApp(device: FakeAdapters) {
  device.deviceAuthentication.result = 'failure';
  await changeAppState('background');
  await changeAppState('active');
}

async function unlockApp(device: FakeAdapters) {
  device.deviceAuthentication.result = 'success';
  await pressButton('Unlock');
}

async function openPhotoPickerFor(device: FakeAdapters, durationMs: number) {
  const selection = createDeferred<PickedImage[]>();
  jest.spyOn(device.photoPicker, 'pickImages').mockReturnValue(selection.promise);
  await pressButton(/^Add photos/);
  await changeAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => selection.resolve([]));
  await changeAppState('active');
}

it('never prompts by default', async () => {
  const device = await launchApp();

  await lockApp(device);

  expect(screen.getByText('No moments yet')).toBeOnTheScreen();
  expect(device.deviceAuthentication.promptCount).toBe(0);
});

it('locks the app once it is switched on in Profile', async () => {
  const device = await launchApp();
  await pressControl('tab', 'Profile');

  await setSwitch('App lock', true);
  await lockApp(device);

  expect(screen.getByText('Fondly is locked')).toBeOnTheScreen();
});

it('protects the app switcher until it is switched off', async () => {
  const device = await launchWithLock('success');
  expect(device.deviceAuthentication.isAppSwitcherProtected).toBe(true);

  await pressControl('tab', 'Profile');
  await setSwitch('App lock', false);

  expect(device.deviceAuthentication.isAppSwitcherProtected).toBe(false);
});

it('renders no journal content at launch until the user authenticates', async () => {
  const device = await launchWithLock('failure');
  expect(screen.queryByText('No moments yet', { includeHiddenElements: true })).toBeNull();

  await unlockApp(device);

  expect(screen.getByText('No moments yet')).toBeOnTheScreen();
});

it('prompts by itself when the app resumes', async () => {
  const device = await launchWithLock('success');

  await changeAppState('background');
  await changeAppState('active');

  expect(device.deviceAuthentication.promptCount).toBe(2);
});

it('does not prompt again when a cancelled prompt activates the app', async () => {
  const device = await launchWithLock('failure');

  await changeAppState('inactive');
  await changeAppState('active');

  expect(device.deviceAuthentication.promptCount).toBe(1);
});

it('stays locked when the prompt rejects', async () => {
  const device = await launchWithLock('failure');
  jest.spyOn(device.deviceAuthentication, 'authenticateUser').mockRejectedValue(new Error('Missing activity'));

  await pressButton('Unlock');

  expect(screen.getByText('Fondly is locked')).toBeOnTheScreen();
});

it('opens the journal on a phone whose passcode was removed', async () => {
  await launchWithLock('unavailable');

  expect(screen.getByText('No moments yet')).toBeOnTheScreen();
});

it('hides the journal only for as long as the app is inactive', async () => {
  const device = await launchWithLock('success');
  device.deviceAuthentication.result = 'failure';

  await changeAppState('inactive');
  expect(screen.queryByText('No moments yet')).toBeNull();

  await changeAppState('active');
  expect(screen.getByText('No moments yet')).toBeOnTheScreen();
});

it('holds a notification tap until the app is unlocked', async () => {
  const device = await launchWithLock('success');
  await lockApp(device);

  act(() => device.notifications.tapAlert({ kind: 'plan', id: 'ramen' }));
  await advanceTime();
  expect(screen.queryByText('Mark happened', { includeHiddenElements: true })).toBeNull();

  await unlockApp(device);
  expect(screen.getByText('Mark happened')).toBeOnTheScreen();
});

it('opens the notification that launched the app after the first unlock', async () => {
  const device = await launchWithLock('failure');
  device.notifications.tapAlert({ kind: 'plan', id: 'ramen' });

  await unlockApp(device);

  expect(screen.getByText('Mark happened')).toBeOnTheScreen();
});

describe('with the moment form open', () => {
  let device: FakeAdapters;

  beforeEach(async () => {
    device = await launchWithLock('success');
    device.deviceAuthentication.result = 'failure';
    await pressButton('Log your first');
  });

  it('keeps typed text through a lock', async () => {
    await enterText('Note', 'Half a thought');

    await lockApp(device);
    await unlockApp(device);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  it('leaves Unlock as the only button that a screen reader reaches', async () => {
    await lockApp(device);

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  it('dismisses the keyboard when it locks', async () => {
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await lockApp(device);

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });

  it('does not lock for the photo picker', async () => {
    await openPhotoPickerFor(device, 30_000);

    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });

  it('locks after 10 minutes in the photo picker', async () => {
    await openPhotoPickerFor(device, 600_000);

    expect(screen.getByText('Fondly is locked')).toBeOnTheScreen();
  });
});
