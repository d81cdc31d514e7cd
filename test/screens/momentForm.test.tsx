import { fireEvent, screen } from '@testing-library/react-native';

import { listMoments } from '../../src/domain/moment/momentQueries';
import { buildMoment, buildPerson } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { readStoredJournal } from '../support/device';
import {
  advanceTime,
  enterText,
  launchApp,
  pickDateOrTime,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/renderApp';
import { setTimeZone } from '../support/timeZone';

const sam = buildPerson({ id: 'sam', name: 'Sam' });

const readStoredMoments = async (device) => listMoments((await readStoredJournal(device)).months);

async function openDinnerForm(people = [sam]) {
  const device = await launchApp({ people });
  await pressButton('Log your first');
  await pressControl('radio', 'Dinner');
  return device;
}

async function addPhotos(device, images) {
  device.photoPicker.selectedImages = images;
  await pressButton(/^Add photos/);
}

describe('saving', () => {
  it('logs a moment with a recent person in four taps', async () => {
    await launchApp({ people: [sam], moments: [buildMoment({ personIds: ['sam'] })] });

    await pressButton('New moment');
    await pressControl('radio', 'Coffee');
    await pressControl('checkbox', 'Sam');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Today, Coffee with Sam' })).toBeOnTheScreen();
  });

  it('names the day of a back-dated moment', async () => {
    await openDinnerForm();
    await pickDateOrTime(/^Start date/, '2026-06-01');

    await pressButton('Save');

    expect(screen.getByText('Saved to Mon, Jun 1, 2026')).toBeOnTheScreen();
  });

  it('opens the saved moment from the toast', async () => {
    await openDinnerForm();
    await pressButton('Save');

    await pressButton('View');

    expect(screen.getByRole('heading', { name: 'Dinner' })).toBeOnTheScreen();
  });

  it('removes the toast after 5 seconds', async () => {
    await openDinnerForm();
    await pressButton('Save');
    const toastText = screen.getByText('Saved to today');

    await advanceTime(5000);

    expect(toastText).not.toBeOnTheScreen();
  });

  it('asks for a type', async () => {
    await launchApp();
    await pressButton('Log your first');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose what kind of moment it was');
  });

  it('refuses an end before the start', async () => {
    await openDinnerForm();
    await pressButton('Add end');
    await pickDateOrTime(/^End time/, '08:00');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('The end can’t be before the start');
  });

  it('saves once on a double tap', async () => {
    const device = await openDinnerForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await readStoredMoments(device)).toHaveLength(1);
  });

  it('keeps the form and names the cause when the save fails', async () => {
    const device = await openDinnerForm();
    await enterText('Note', 'Every dessert');
    device.files.availableByteCount = 0;
    jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Save');

    expect(device.dialogs.requests).toEqual([
      { title: 'Couldn’t save this moment', message: 'Your phone is out of space. Free some up, then try again.' },
    ]);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Every dessert');
  });

  it('keeps the day and time of a moment whose note is edited in another zone', async () => {
    setTimeZone('America/Los_Angeles');
    const device = await launchApp({
      moments: [buildMoment({ type: 'coffee', startAt: '2026-03-14T08:30:00+09:00' })],
    });
    await pressButton('Saturday, March 14, 2026, Coffee');
    await pressButton(/^Coffee · 8:30\sAM/);
    await pressButton('Edit');

    await enterText('Note', 'Kissaten');
    await pressButton('Save');

    expect(await readStoredMoments(device)).toMatchObject([{ note: 'Kissaten', startAt: '2026-03-14T08:30:00+09:00' }]);
  });
});

describe('fields', () => {
  it('creates and selects a person inline', async () => {
    await openDinnerForm();
    await pressButton('Add people');
    await enterText('Search or add a name', 'Mia');

    await pressButton('Add “Mia”');
    await pressButton('Done');

    expect(screen.getByRole('checkbox', { name: 'Mia' })).toBeChecked();
  });

  it('offers both the existing person and a namesake for a known name', async () => {
    await openDinnerForm([buildPerson({ name: 'Łucja' })]);
    await pressButton('Add people');

    await enterText('Search or add a name', 'lucja');

    expect(screen.getAllByRole('checkbox', { name: 'Łucja' })).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Add another “lucja”' })).toBeOnTheScreen();
  });

  it('hides the people for Solo', async () => {
    await openDinnerForm();

    await pressControl('radio', 'Solo');

    expect(screen.queryByText('Who was there?')).toBeNull();
  });

  it('fills the place from a suggestion', async () => {
    await launchApp({ moments: [buildMoment({ placeName: 'Osteria Verde' })] });
    await pressButton('New moment');
    fireEvent(screen.getByLabelText('Place'), 'focus');

    await pressButton('Osteria Verde');

    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Osteria Verde');
  });
});

describe('photos', () => {
  it('offers the date on which the photos were taken', async () => {
    const device = await openDinnerForm();
    await addPhotos(device, [{ exifDateTime: '2027:01:03 19:30:00' }]);

    await pressButton('Use that date');
    await pressButton('Save');

    expect(await readStoredMoments(device)).toMatchObject([{ startAt: '2027-01-03T19:30:00Z' }]);
  });

  it('stores the chosen cover photo first', async () => {
    const device = await launchApp({ moments: [buildMoment({ photoIds: ['soup', 'fish', 'cake'] })] });
    await pressButton('Friday, January 8, Dinner');
    await pressButton(/^Dinner/);
    await pressButton('Edit');

    await pressButton('Make photo 3 the cover');
    await pressButton('Save');

    expect(await readStoredMoments(device)).toMatchObject([{ photoIds: ['cake', 'soup', 'fish'] }]);
  });

  it('stops at 20 photos', async () => {
    const device = await openDinnerForm();

    await addPhotos(device, Array(15).fill({}));
    await addPhotos(device, Array(15).fill({}));

    expect(screen.getByRole('button', { name: 'Add photos, 20 of 20' })).toBeDisabled();
  });

  it('keeps the other photos and says why when one cannot be copied', async () => {
    const device = await openDinnerForm();
    jest.spyOn(device.imageResizer, 'resizeToJpeg').mockRejectedValueOnce(new Error('Decoding failed'));

    await addPhotos(device, [{}, {}, {}]);

    expect(screen.getByText('2 of 20')).toBeOnTheScreen();
    expect(device.dialogs.requests[0].message).toBe(
      '1 photo couldn’t be copied. The file may be damaged, or not a photo.',
    );
  });
});

describe('leaving', () => {
  it('closes an unchanged form without asking', async () => {
    const device = await launchApp();
    await pressButton('Log your first');

    await pressButton('Cancel');

    expect(device.dialogs.requests).toEqual([]);
    expect(screen.getByText('No moments yet')).toBeOnTheScreen();
  });

  it('stays open when the user keeps editing', async () => {
    const device = await openDinnerForm();
    device.dialogs.isConfirmed = false;

    await pressButton('Cancel');

    expect(screen.getByRole('radio', { name: 'Dinner' })).toBeChecked();
  });

  it('leaves no draft or file after a discard', async () => {
    const device = await openDinnerForm();
    await addPhotos(device, [{}]);

    await pressButton('Cancel');

    expect(device.storage.values.has('momentDraft')).toBe(false);
    expect([...device.files.entries.keys()]).toEqual([]);
  });
});

describe('after the app is killed', () => {
  it('restores the whole draft without saving a moment', async () => {
    const device = await openDinnerForm();
    await pressControl('checkbox', 'Sam');
    await enterText('Note', 'a'.repeat(300));
    await addPhotos(device, [{}, {}]);

    await relaunchApp(device);

    expect(screen.getByRole('checkbox', { name: 'Sam' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(300));
    expect(screen.getByText('2 of 20')).toBeOnTheScreen();
    expect(await readStoredMoments(device)).toEqual([]);
  });

  it('adds the photos that were being picked', async () => {
    const device = await openDinnerForm();
    device.photoPicker.pendingImages = [{}];

    await relaunchApp(device);

    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });

  it('restores the draft above a form that was opened before it was read', async () => {
    const device = await openDinnerForm();
    await enterText('Note', 'Every dessert');
    const { getItem } = device.storage;
    const readDelay = createDeferred<void>();
    device.storage.getItem = (key) => getItem(key).finally(() => key === 'momentDraft' && readDelay.promise);
    await relaunchApp(device);
    await pressButton('Log your first');

    readDelay.resolve();
    await advanceTime();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Every dessert');
  });

  it('does not reopen a form that was saved', async () => {
    const device = await openDinnerForm();
    await pressButton('Save');

    await relaunchApp(device);

    expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
  });
});
