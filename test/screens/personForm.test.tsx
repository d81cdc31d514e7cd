import { screen } from '@testing-library/react-native';

import { waitForAlertSync } from '../support/alerts';
import { buildMoment, buildPerson } from '../support/builders';
import { listPendingTitles } from '../support/device';
import { openPeople, openSamProfile, readStoredPeople } from '../support/people';
import { enterText, pressButton, pressControl, setSwitch } from '../support/renderApp';

const listAvatarPaths = (device) => [...device.files.entries.keys()].filter((path) => path.includes('avatars/'));

async function openNewForm(people = []) {
  const device = await openPeople({ people });
  await pressButton('New person');
  return device;
}

async function openSamForm(samFields = {}, content = {}) {
  const device = await openSamProfile(samFields, content);
  await pressButton('Edit');
  return device;
}

describe('saving', () => {
  it.each([
    ['  ', 'Add a name'],
    ['x'.repeat(61), 'Keep it to 60 characters or fewer'],
  ])('rejects the name "%s"', async (name, expectedMessage) => {
    await openNewForm();
    await enterText('Name', name);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('stores 29 February without a year', async () => {
    const device = await openSamForm();
    await enterText('Birthday day', '29');
    await pressButton(/^Birthday month/);
    await pressControl('radio', 'February');

    await pressButton('Save');

    expect(await readStoredPeople(device)).toMatchObject([{ birthday: '--02-29' }]);
  });

  it('rejects 29 February in a common year', async () => {
    await openSamForm({ birthday: '--02-29' });
    await enterText('Birthday year', '1995');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('That date doesn’t exist');
  });

  it('keeps the form open and explains a failed write', async () => {
    const device = await openNewForm();
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk error'));
    await enterText('Name', 'Mia');

    await pressButton('Save');

    expect(device.dialogs.requests).toMatchObject([{ title: 'Couldn’t save this person' }]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
  });
});

describe('alerts', () => {
  it('schedules one meetup alert for a chosen interval', async () => {
    const device = await openSamForm();
    await pressControl('radio', '2 weeks');

    await pressButton('Save');
    await waitForAlertSync();

    expect([...device.notifications.pendingAlerts.values()]).toMatchObject([
      { title: 'Time to see Sam?', fireAtMs: Date.parse('2027-01-15T09:00:00Z') },
    ]);
  });

  it.each([
    ['Alerts', false],
    ['Birthday alert', false],
    ['Archive', true],
  ])('cancels the birthday alert when "%s" becomes %s', async (switchName, value) => {
    const device = await openSamForm({ birthday: '--01-15' });
    await waitForAlertSync();
    expect(listPendingTitles(device)).toHaveLength(1);
    await setSwitch(switchName, value);

    await pressButton('Save');
    await waitForAlertSync();

    expect(listPendingTitles(device)).toEqual([]);
  });
});

describe('photo', () => {
  async function openFormWithPhoto() {
    const device = await openSamForm();
    device.photoPicker.selectedImages = [{}];
    await pressButton('Add photo');
    return device;
  }

  it('keeps only the last photo that was picked', async () => {
    const device = await openFormWithPhoto();

    await pressButton('Change photo');
    await pressButton('Save');

    const [sam] = await readStoredPeople(device);
    expect(listAvatarPaths(device)).toEqual([`data/media/${sam.photoUri}`]);
  });

  it('deletes the picked photo when the form is discarded', async () => {
    const device = await openFormWithPhoto();

    await pressButton('Cancel');

    expect(device.dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(listAvatarPaths(device)).toEqual([]);
  });
});

describe('contacts', () => {
  it('imports the name, and the birthday without its filler year', async () => {
    const device = await openNewForm();
    device.contactPicker.result = { status: 'picked', name: 'Mia Chen', birthday: { day: 1, month: 8, year: 1604 } };

    await pressButton('Import from contacts');
    await pressButton('Save');

    expect(await readStoredPeople(device)).toMatchObject([{ name: 'Mia Chen', birthday: '--08-01' }]);
  });

  it('offers the system settings when access is denied', async () => {
    const device = await openNewForm();
    device.contactPicker.result = { status: 'denied' };

    await pressButton('Import from contacts');
    await pressButton('Open Settings');

    expect(device.system.settingsOpenCount).toBe(1);
  });
});

describe('a name that exists', () => {
  const zoe = buildPerson({ name: 'Zoë', notes: 'Vegetarian' });

  it('leads to the existing person', async () => {
    const device = await openNewForm([zoe]);
    await enterText('Name', 'zoe');

    await pressButton(/^Zoë, /);

    expect(screen.getByLabelText('Private notes')).toHaveDisplayValue('Vegetarian');
    expect(device.dialogs.requests).toEqual([]);
  });

  it('can still be saved as a namesake', async () => {
    const device = await openNewForm([zoe]);
    await enterText('Name', 'Zoë');

    await pressButton('Save');

    expect(await readStoredPeople(device)).toMatchObject([{ name: 'Zoë' }, { name: 'Zoë' }]);
  });
});

/** From Sam's profile, opens a second one through a shared dinner. */
async function openNestedProfile() {
  await pressButton(/^Dinner with Sam/);
  await pressButton('Sam');
}

describe('deleting', () => {
  it('keeps the person when it is cancelled', async () => {
    const device = await openSamForm();
    device.dialogs.isConfirmed = false;

    await pressButton('Delete person');

    expect(await readStoredPeople(device)).toHaveLength(1);
  });

  it('leaves no screen of the person in the back stack', async () => {
    await openSamProfile({}, { moments: [buildMoment({ personIds: ['sam'] })] });
    await openNestedProfile();
    await pressButton('Edit');
    await enterText('Nickname', 'Sammy');

    await pressButton('Delete person');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Add someone who matters' })).toBeOnTheScreen();
  });
});

describe('merging', () => {
  const content = {
    people: [buildPerson({ id: 'samuel', name: 'Samuel', notes: 'Moves in April' })],
    moments: [buildMoment({ personIds: ['sam'] }), buildMoment({ type: 'coffee', personIds: ['samuel'] })],
  };

  async function openMergeReview() {
    await pressButton('Edit');
    await pressButton(/^Merge with a duplicate/);
    await pressButton(/^Samuel, /);
  }

  it('joins notes that were typed just before', async () => {
    await openSamProfile({}, content);
    await enterText('Private notes', 'No mushrooms');
    await openMergeReview();

    await pressButton('Merge');

    expect(screen.getByLabelText('Private notes')).toHaveProp('value', 'No mushrooms\n\nMoves in April');
  });

  it('names what it does not keep', async () => {
    await openSamProfile({}, content);

    await openMergeReview();

    expect(screen.getByText('The name “Samuel”')).toBeOnTheScreen();
  });

  it('points every profile of the removed person at the one who stays', async () => {
    await openSamProfile({}, content);
    await openNestedProfile();
    await openMergeReview();
    await pressControl('radio', 'Samuel, 1 moment');

    await pressButton('Merge');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Samuel' })).toBeOnTheScreen();
    expect(screen.getByText('Last met yesterday · 2 moments together')).toBeOnTheScreen();
  });

  it('is refused while the joined notes exceed the limit', async () => {
    await openSamProfile({ notes: 'x'.repeat(4990) }, content);

    await openMergeReview();

    expect(screen.getByText(/^Shorten the notes on either profile by 6 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
  });
});
