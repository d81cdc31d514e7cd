import { screen } from '@testing-library/react-native';

import { buildMoment, buildPerson, buildPlan, buildReminder } from '../support/builders';
import { readStoredJournal } from '../support/device';
import { openSamProfile } from '../support/people';
import { changeAppState, enterText, launchApp, pickDateOrTime, pressButton, pressControl } from '../support/renderApp';

const people = [buildPerson({ id: 'sam' }), buildPerson({ id: 'mia', name: 'Mia' })];
const pastPlan = buildPlan({ startAt: '2027-01-08T19:00:00Z' });

async function openNewPlanForm() {
  const device = await launchApp({ people, moments: [buildMoment()] });
  await pressButton('Plan hangout');
  return device;
}

async function openPlan(plan = buildPlan()) {
  const device = await launchApp({ plans: [plan] });
  await pressButton(/^Ramen/);
  return device;
}

describe('plan form', () => {
  it('shows a saved plan on the Timeline', async () => {
    await openNewPlanForm();

    await enterText('Title', 'Ramen');
    await pickDateOrTime(/^Date,/, '2027-01-12');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Ramen, Tue, Jan 12 · 7:00\sPM$/ })).toBeVisible();
  });

  it('opens from an empty journal', async () => {
    await launchApp();

    await pressButton('Plan hangout');

    expect(screen.getByRole('heading', { name: 'Plan hangout' })).toBeVisible();
  });

  it('opens from a future Day that already has a moment', async () => {
    await launchApp({ moments: [buildMoment({ startAt: '2027-01-20T12:00:00Z' })] });
    await pickDateOrTime('Jump to a day', '2027-01-20');

    await pressButton('Plan hangout');

    expect(screen.getByRole('button', { name: 'Date, Wed, Jan 20' })).toBeVisible();
  });

  it('opens the saved plan from the toast', async () => {
    await openNewPlanForm();
    await enterText('Title', 'Ramen');
    await pressButton('Save');

    await pressButton('View');

    expect(screen.getByRole('heading', { name: 'Ramen' })).toBeVisible();
  });

  it('needs no typing for a person who is due', async () => {
    const device = await launchApp({ people: [buildPerson({ meetupIntervalDays: 7 })] });
    await pressControl('tab', 'People');

    await pressButton('Plan hangout with Sam');
    await pressButton('Save');

    expect((await readStoredJournal(device)).plans).toMatchObject([{ title: 'Catch up with Sam' }]);
  });

  it('requires a title', async () => {
    await openNewPlanForm();

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Add a title');
  });

  it('says when the alert time has passed', async () => {
    await openNewPlanForm();

    await pressControl('radio', '1 day before');

    expect(screen.getByText('The alert time has already passed.')).toBeVisible();
  });

  it('keeps the input when the save fails', async () => {
    const device = await openNewPlanForm();
    await enterText('Title', 'Ramen');
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Write failed'));

    await pressButton('Save');

    expect(device.dialogs.requests).toMatchObject([{ title: 'Couldn’t save this plan' }]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ramen');
  });

  it('asks before discarding input', async () => {
    const device = await openNewPlanForm();
    await enterText('Title', 'Ramen');

    await pressButton('Cancel');

    expect(device.dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }]);
  });

  it('starts on the date of the Day that opened it', async () => {
    const device = await launchApp();
    await pickDateOrTime('Jump to a day', '2027-02-03');
    await pressButton(/^Plan/);

    await enterText('Title', 'Ramen');
    await pressButton('Save');

    expect((await readStoredJournal(device)).plans).toMatchObject([{ startAt: '2027-02-03T19:00:00Z' }]);
  });
});

describe('reminder form', () => {
  it('keeps only the last selected person', async () => {
    const device = await openNewPlanForm();
    await pressControl('radio', 'Date reminder');
    await enterText('Title', 'Graduation');

    await pressControl('checkbox', 'Sam');
    await pressControl('checkbox', 'Mia');
    await pressButton('Save');

    expect((await readStoredJournal(device)).reminders).toMatchObject([{ title: 'Graduation', personId: 'mia' }]);
  });

  it('shows a yearly reminder on the profile that opened it', async () => {
    await openSamProfile();
    await pressButton('Add date reminder');

    await enterText('Title', 'Wedding day');
    await pickDateOrTime(/^Date,/, '2020-06-05');
    await pressControl('radio', 'Yearly');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Wedding day, Sat, Jun 5 ·/ })).toBeVisible();
  });

  it('switches off the alert of one reminder', async () => {
    await launchApp({ reminders: [buildReminder()] });
    await pressButton(/^Graduation/);

    await pressControl('radio', 'No alert');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Graduation, Mon, Feb 1 · Alert off' })).toBeVisible();
  });

  it('deletes a reminder', async () => {
    const device = await launchApp({ reminders: [buildReminder()] });
    await pressButton(/^Graduation/);

    await pressButton('Delete reminder');

    expect((await readStoredJournal(device)).reminders).toEqual([]);
  });
});

describe('plan detail', () => {
  it('reschedules an unanswered plan', async () => {
    await openPlan(pastPlan);

    await pressButton('Reschedule');
    await pickDateOrTime(/^Date,/, '2027-01-15');
    await pressButton('Save');

    expect(screen.getByText('Friday, January 15')).toBeVisible();
    expect(screen.queryByText('Did this happen?')).toBeNull();
  });

  it('closes a plan that did not happen without a moment', async () => {
    const device = await openPlan(pastPlan);

    await pressButton('It didn’t happen');

    const journal = await readStoredJournal(device);
    expect(journal.plans).toMatchObject([{ state: 'cancelled' }]);
    expect(journal.months).toEqual({});
  });

  it('schedules a cancelled plan again', async () => {
    const device = await openPlan();
    await pressButton('Cancel plan');
    expect(screen.getByText('Cancelled')).toBeVisible();

    await pressButton('Reschedule');
    await pressButton('Save');

    expect((await readStoredJournal(device)).plans).toMatchObject([{ state: 'scheduled' }]);
  });

  it('says that "Mark happened" has already saved the moment', async () => {
    await openPlan(pastPlan);

    await pressButton('Mark happened');

    expect(screen.getByText('Saved as a moment')).toBeVisible();
  });

  it('keeps an upcoming plan when "Mark happened" is not confirmed', async () => {
    const device = await openPlan();
    device.dialogs.isConfirmed = false;

    await pressButton('Mark happened');

    expect((await readStoredJournal(device)).plans).toMatchObject([{ state: 'scheduled' }]);
  });

  it('returns to the Timeline after a deletion', async () => {
    await openPlan();

    await pressButton('Delete plan');

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeVisible();
    expect(screen.queryByText('Ramen')).toBeNull();
  });

  it('does not offer "Mark happened" for next year once a yearly plan is answered', async () => {
    await openPlan({ ...pastPlan, repeatYearly: true });

    await pressButton('Mark happened');
    await pressButton('Save');

    expect(screen.getByText('Saturday, January 8, 2028')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Mark happened' })).toBeNull();
  });
});

describe('Coming up', () => {
  it('expands from three rows to all of them', async () => {
    await launchApp({ plans: Array.from({ length: 5 }, () => buildPlan()) });
    expect(screen.getAllByRole('button', { name: /^Ramen/ })).toHaveLength(3);

    await pressButton('Show 2 more');

    expect(screen.getAllByRole('button', { name: /^Ramen/ })).toHaveLength(5);
  });

  it('asks "Did this happen?" about a plan that passed in the background', async () => {
    await launchApp({ plans: [buildPlan()] });
    await changeAppState('background');

    jest.setSystemTime(new Date('2027-01-13T00:20:00Z'));
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Ramen, Yesterday · Did this happen?' })).toBeVisible();
  });
});
