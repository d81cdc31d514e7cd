import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { buildMoment, buildPerson } from '../support/builders';
import {
  advanceTime,
  enterText,
  launchApp,
  pickDateOrTime,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/renderApp';

const sam = buildPerson({ id: 'sam', name: 'Sam' });
const mia = buildPerson({ id: 'mia', name: 'Mia' });

async function navigateToSamProfile() {
  await pressControl('tab', 'People');
  await pressButton(/^Sam, /);
}

it('check 1: fresh install', async () => {
  const device = await launchApp();

  expect(screen.getByRole('heading', { name: 'No moments yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log your first' })).toBeOnTheScreen();
  expect(screen.queryByText(/sign in|log in|account/i)).toBeNull();
  expect(device.dialogs.requests).toEqual([]);
});

it('check 2: saving a moment', async () => {
  await launchApp();
  await pressControl('tab', 'People');
  await pressButton('New person');
  await enterText('Name', 'Sam');
  await pressButton('Save');

  await pressControl('tab', 'Timeline');
  await pressButton('Log your first');
  await pressControl('radio', 'Dinner');
  await pressControl('checkbox', 'Sam');
  await pressControl('radio', 'Good');
  await pressButton('Save');

  expect(screen.getByText('This week')).toBeOnTheScreen();
  await pressButton('Today, Dinner with Sam');
  expect(screen.getByRole('button', { name: /^Dinner with Sam.*Good$/ })).toBeOnTheScreen();
  await pressButton('Back');
  await navigateToSamProfile();
  expect(screen.getByText('Last met today · 1 moment together')).toBeOnTheScreen();
});

it('check 3: jumping to a day', async () => {
  await launchApp({
    moments: [
      buildMoment({ type: 'trip', startAt: '2026-01-09T23:59:00Z' }),
      buildMoment({ type: 'coffee', startAt: '2026-01-10T00:00:00Z' }),
      buildMoment({ type: 'dinner', startAt: '2026-01-10T23:59:00Z' }),
      buildMoment({ type: 'game_night', startAt: '2026-01-11T00:00:00Z' }),
    ],
  });

  await pickDateOrTime('Jump to a day', '2026-01-10');

  expect(screen.getByRole('button', { name: /^Coffee · / })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Dinner · / })).toBeOnTheScreen();
  expect(screen.queryByText(/Trip|Game night/)).toBeNull();
});

it('check 4: anniversary', async () => {
  await launchApp({ people: [sam], moments: [buildMoment({ startAt: '2025-12-09T19:00:00Z', personIds: ['sam'] })] });

  await navigateToSamProfile();

  expect(screen.getByText('1-year anniversary')).toBeOnTheScreen();
  expect(screen.getByText('Next on Dec 9, 2027 · in 334 days')).toBeOnTheScreen();
});

it('check 12: deleting a person', async () => {
  const device = await launchApp({
    people: [sam, mia],
    moments: [
      buildMoment({ type: 'coffee', startAt: '2027-01-07T09:00:00Z', personIds: ['sam'] }),
      buildMoment({ type: 'dinner', startAt: '2027-01-08T19:00:00Z', personIds: ['sam', 'mia'] }),
    ],
  });
  await navigateToSamProfile();
  await pressButton('Edit');

  await pressButton('Delete person');
  await relaunchApp(device);

  expect(device.dialogs.requests).toMatchObject([{ title: 'Delete Sam?' }]);
  expect(screen.getByRole('button', { name: 'Thursday, January 7, Coffee' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Friday, January 8, Dinner with Mia' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('back button', () => {
    async function pressHardwareBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTime();
    }

    it('closes a pushed screen', async () => {
      await launchApp({ people: [sam] });
      await navigateToSamProfile();

      await pressHardwareBack();

      expect(screen.getByRole('tab', { name: 'People' })).toBeSelected();
    });

    it('goes from another root screen to Timeline', async () => {
      await launchApp();
      await pressControl('tab', 'Reels');

      await pressHardwareBack();

      expect(screen.getByRole('tab', { name: 'Timeline' })).toBeSelected();
    });

    it('exits from Timeline', async () => {
      const exitSpy = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
      await launchApp();

      await pressHardwareBack();

      expect(exitSpy).toHaveBeenCalledTimes(1);
    });
  });
}
