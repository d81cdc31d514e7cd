import { act, screen } from '@testing-library/react-native';

import type { FakeAdapters } from '../../dev/fakes/fakeAdapters';
import type { AlertTarget, NotificationPermission } from '../../src/types/adapters/notifications';
import { waitForAlertSync } from '../support/alerts';
import { buildMoment, buildPerson, buildPlan, buildReminder } from '../support/builders';
import { createDevice, listPendingTitles, readStoredJournal } from '../support/device';
import {
  advanceTime,
  changeAppState,
  enterText,
  launchApp,
  launchAppOn,
  pressButton,
  pressControl,
  relaunchApp,
  setSwitch,
} from '../support/renderApp';

const CONTENT = {
  people: [buildPerson({ id: 'sam' })],
  plans: [
    buildPlan({ id: 'ramen' }),
    buildPlan({ title: 'Climbing', startAt: '2027-01-08T19:00:00Z', personIds: ['sam'] }),
  ],
  reminders: [buildReminder({ id: 'graduation', personId: 'sam' })],
};

async function launchWithPermission(permission: NotificationPermission) {
  const device = await createDevice(CONTENT);
  device.notifications.permission = permission;
  await launchAppOn(device);
  await waitForAlertSync();
  return device;
}

async function savePlan(title: string) {
  await pressButton('Plan hangout');
  await enterText('Title', title);
  await pressButton('Save');
  await waitForAlertSync();
}

async function tapAlert(device: FakeAdapters, target: AlertTarget) {
  act(() => device.notifications.tapAlert(target));
  await advanceTime();
}

describe('sync', () => {
  it('rebuilds an empty pending list at launch', async () => {
    const device = await launchWithPermission('granted');
    device.notifications.pendingAlerts.clear();

    await relaunchApp(device);
    await waitForAlertSync();

    expect(listPendingTitles(device)).toEqual(['Graduation', 'Ramen']);
  });

  it('cancels the reminder alert of a deleted person', async () => {
    const device = await launchWithPermission('granted');
    await tapAlert(device, { kind: 'person', id: 'sam' });
    await pressButton('Edit');

    await pressButton('Delete person');
    await waitForAlertSync();

    expect(listPendingTitles(device)).toEqual(['Ramen']);
  });

  it('removes every alert and prompt about a person whose alerts are switched off', async () => {
    const device = await launchApp({
      people: [buildPerson({ id: 'sam', birthday: '--01-14' })],
      moments: [buildMoment({ startAt: '2025-01-15T19:00:00Z', personIds: ['sam'] })],
    });
    await waitForAlertSync();
    await pressButton(/^Sam’s birthday/);
    await pressButton('Edit');

    await setSwitch('Alerts', false);
    await pressButton('Save');
    await pressButton('Back');
    await waitForAlertSync();

    expect(listPendingTitles(device)).toEqual([]);
    expect(screen.queryByText(/birthday|anniversary/i)).toBeNull();
  });

  it.each(['scheduleAlert', 'listPendingAlerts'] as const)('saves a plan although %s rejects', async (methodName) => {
    const device = await launchWithPermission('granted');
    jest.spyOn(device.notifications, methodName).mockRejectedValue(new Error('Scheduler unavailable'));

    await savePlan('Picnic');

    expect((await readStoredJournal(device)).plans.at(-1)?.title).toBe('Picnic');
    expect(device.dialogs.requests).toEqual([]);
  });
});

describe('permission', () => {
  it('is not requested at launch or on resume', async () => {
    const device = await launchWithPermission('undetermined');

    await changeAppState('background');
    await changeAppState('active');
    await waitForAlertSync();

    expect(device.notifications.promptCount).toBe(0);
  });

  it('is not requested after a change that adds no alert', async () => {
    const device = await launchWithPermission('undetermined');
    await pressControl('tab', 'Profile');

    await setSwitch('Anniversary alerts', false);
    await waitForAlertSync();

    expect(device.notifications.promptCount).toBe(0);
  });

  it('is requested after a save that adds an alert', async () => {
    const device = await launchWithPermission('undetermined');

    await savePlan('Picnic');

    expect(device.notifications.promptCount).toBe(1);
    expect(listPendingTitles(device)).toEqual(['Graduation', 'Picnic', 'Ramen']);
  });

  it('is not requested until the open form closes', async () => {
    const device = await launchWithPermission('undetermined');
    await pressButton(/^Climbing/);
    await pressButton('Mark happened');
    await waitForAlertSync();
    expect(device.notifications.promptCount).toBe(0);

    await pressButton('Cancel');
    await waitForAlertSync();

    expect(device.notifications.promptCount).toBe(1);
  });

  it('is not requested until the app is unlocked', async () => {
    const device = await launchApp({ ...CONTENT, settings: { appLockEnabled: true } });
    device.notifications.permission = 'undetermined';
    await pressButton('Plan hangout');
    await enterText('Title', 'Picnic');
    await pressButton('Save');
    device.deviceAuthentication.result = 'failure';
    await changeAppState('background');
    await changeAppState('active');
    await waitForAlertSync();
    expect(device.notifications.promptCount).toBe(0);

    device.deviceAuthentication.result = 'success';
    await pressButton('Unlock');
    await waitForAlertSync();

    expect(device.notifications.promptCount).toBe(1);
  });

  it('can be requested from Profile', async () => {
    const device = await launchWithPermission('undetermined');
    await pressControl('tab', 'Profile');

    await pressButton('Turn on notifications');

    expect(listPendingTitles(device)).toEqual(['Graduation', 'Ramen']);
  });

  it('shows a banner that opens Settings after a refusal', async () => {
    const device = await launchWithPermission('undetermined');
    device.notifications.promptAnswer = 'denied';
    await savePlan('Picnic');

    await pressButton('Open Settings');

    expect(device.system.settingsOpenCount).toBe(1);
  });

  it('shows an earlier refusal on Profile but not on the Timeline', async () => {
    await launchWithPermission('denied');
    expect(screen.queryByText('Notifications are off')).toBeNull();

    await pressControl('tab', 'Profile');

    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  it('schedules everything once it is granted in Settings', async () => {
    const device = await launchWithPermission('denied');
    await changeAppState('background');

    device.notifications.permission = 'granted';
    await changeAppState('active');

    expect(listPendingTitles(device)).toEqual(['Graduation', 'Ramen']);
  });

  it('opens the exact alarm page on a device that has one', async () => {
    const device = await createDevice();
    device.notifications.openExactAlarmSettings = jest.fn(async () => {});
    await launchAppOn(device);
    await pressControl('tab', 'Profile');

    await pressButton(/^Alarms & reminders/);

    expect(device.notifications.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });
});

describe('taps', () => {
  it.each([
    [{ kind: 'plan', id: 'ramen' }, 'Ramen'],
    [{ kind: 'person', id: 'sam' }, 'Sam'],
    [{ kind: 'reminder', id: 'graduation' }, 'Sam'],
    [{ kind: 'plan', id: 'deleted' }, 'Timeline'],
  ] as const)('routes %j to the screen headed %s', async (target, expectedHeading) => {
    const device = await launchApp(CONTENT);
    await pressControl('tab', 'Profile');

    await tapAlert(device, target);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });

  it('puts the Timeline beneath the target on a cold start', async () => {
    const device = await createDevice(CONTENT);
    device.notifications.tapAlert({ kind: 'plan', id: 'ramen' });
    await launchAppOn(device);

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  });

  it('keeps the notes being typed on a profile', async () => {
    const device = await launchApp(CONTENT);
    await tapAlert(device, { kind: 'person', id: 'sam' });
    await enterText('Private notes', 'No mushrooms');

    await tapAlert(device, { kind: 'plan', id: 'ramen' });

    expect(screen.getByRole('heading', { name: 'Ramen' })).toBeVisible();
    expect((await readStoredJournal(device)).people).toMatchObject([{ notes: 'No mushrooms' }]);
  });

  it('holds a tap until the open form closes', async () => {
    const device = await launchApp(CONTENT);
    await pressButton('Plan hangout');
    await enterText('Title', 'Picnic');

    await tapAlert(device, { kind: 'plan', id: 'ramen' });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Picnic');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Ramen' })).toBeVisible();
  });
});
