import { fireEvent, screen } from '@testing-library/react-native';

import { listMoments } from '../../src/domain/moment/momentQueries';
import { waitForAlertSync } from '../support/alerts';
import { buildMoment, buildPerson, buildPlan } from '../support/builders';
import { createDevice, listPendingTitles, readStoredJournal } from '../support/device';
import {
  advanceTime,
  enterText,
  launchApp,
  launchAppOn,
  pickDateOrTime,
  pressButton,
  pressControl,
  setSwitch,
} from '../support/renderApp';

const people = [buildPerson({ id: 'sam' })];
const moments = [buildMoment({ startAt: '2025-12-09T19:00:00Z', personIds: ['sam'] })];

it('check 7: planned hangout', async () => {
  const device = await launchApp({ people, moments });
  await pressButton('Plan hangout');
  await enterText('Title', 'Ramen');
  await pressControl('checkbox', 'Sam');
  await pickDateOrTime(/^Time,/, '12:02');
  await pressControl('radio', 'On time');
  await pressButton('Save');

  // The minute clock sets its next timer in an effect, which runs only when an advance ends.
  await advanceTime(60_000);
  await advanceTime(60_000);
  expect(device.notifications.deliverDueAlerts()).toMatchObject([{ title: 'Ramen', body: 'Starting now, with Sam' }]);

  await pressButton('Ramen, Today · Did this happen?, with Sam');
  await pressButton('Mark happened');
  await pressControl('radio', 'Dinner');
  await pressButton('Save');

  expect(listMoments((await readStoredJournal(device)).months)).toMatchObject([
    { type: 'dinner', note: 'Ramen', startAt: '2027-01-09T12:02:00Z', personIds: ['sam'] },
    { startAt: '2025-12-09T19:00:00Z' },
  ]);
});

it('check 8: alert toggle', async () => {
  const device = await launchApp({ people, moments, plans: [buildPlan()] });
  await waitForAlertSync();
  expect(listPendingTitles(device)).toEqual(['Anniversary with Sam', 'Ramen']);

  await pressControl('tab', 'Profile');
  await setSwitch('Anniversary alerts', false);
  await waitForAlertSync();

  expect(listPendingTitles(device)).toEqual(['Ramen']);
});

it('creates one moment on the planned day when an alert is answered twice after midnight', async () => {
  jest.setSystemTime(new Date('2027-05-13T00:20:00Z'));
  const device = await createDevice({ plans: [buildPlan({ id: 'ramen', startAt: '2027-05-12T21:00:00Z' })] });
  device.notifications.tapAlert({ kind: 'plan', id: 'ramen' });
  await launchAppOn(device);

  const button = screen.getByRole('button', { name: 'Mark happened' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(listMoments((await readStoredJournal(device)).months)).toMatchObject([{ startAt: '2027-05-12T21:00:00Z' }]);
});
