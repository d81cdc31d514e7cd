import { fireEvent, screen } from '@testing-library/react-native';

import { addCalendarDays } from '../../src/domain/time/calendar';
import { blockStorageWrites } from '../support/blockedStorage';
import { buildMoment, buildPerson } from '../support/builders';
import { openPeople, openSamProfile, readStoredPeople } from '../support/people';
import { advanceTime, changeAppState, enterText, pressButton, pressControl, relaunchApp } from '../support/renderApp';

const ARCHIVED_AT = '2027-01-01T10:00:00Z';

const buildPeople = (...names) => names.map((name) => buildPerson({ name }));
const buildOverduePerson = (name, createdAt) => buildPerson({ name, createdAt, meetupIntervalDays: 30 });

function listRowNames() {
  return screen.queryAllByLabelText(/Last met/).map((row) => row.props.accessibilityLabel.split(',')[0]);
}

describe('People', () => {
  it('invites the first person', async () => {
    await openPeople();

    expect(screen.getByRole('heading', { name: 'Add someone who matters' })).toBeOnTheScreen();
  });

  it('sorts names by the collation of the locale', async () => {
    await openPeople({ people: buildPeople('Zoë', 'Émile', 'ari', 'Finn') });

    expect(listRowNames()).toEqual(['ari', 'Émile', 'Finn', 'Zoë']);
  });

  it.each([
    ['zoe', 'Zoë'],
    ['ines', 'Inês'],
    ['lucja', 'Łucja'],
    ['BOB', 'Robert'],
  ])('finds by the query %s only %s', async (query, expectedName) => {
    const people = [...buildPeople('Zoë', 'Inês', 'Łucja'), buildPerson({ name: 'Robert', nickname: 'Bob' })];
    await openPeople({ people });

    await enterText('Search people', query);

    expect(listRowNames()).toEqual([expectedName]);
  });

  it('offers to add a name that matches no one', async () => {
    await openPeople({ people: buildPeople('Sam') });
    await enterText('Search people', 'Noor');

    await pressButton('Add “Noor”');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noor');
  });

  it('updates the last meetup at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-09T23:59:30Z'));
    await openPeople({ people: [buildPerson({ id: 'sam' })], moments: [buildMoment({ personIds: ['sam'] })] });

    await advanceTime(31_000);

    expect(screen.getByText('Last met 2 days ago')).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 1,000 people', async () => {
    await openPeople({ people: Array.from({ length: 1000 }, () => buildPerson()) });

    expect(screen.getAllByLabelText(/Last met/).length).toBeLessThan(30);
  });
});

describe('keep in touch', () => {
  const people = [
    buildOverduePerson('Ari', '2026-12-01T10:00:00Z'),
    buildOverduePerson('Priya', '2026-10-01T10:00:00Z'),
  ];

  it('shows only the most overdue person above the list', async () => {
    await openPeople({ people });

    expect(screen.getByText(/^Time to see/)).toHaveTextContent('Time to see Priya?');
  });

  it('lists every overdue person under Due', async () => {
    await openPeople({ people });

    await pressControl('radio', 'Due · 2');

    expect(screen.getAllByText(/^Time to see/)).toHaveLength(2);
  });

  it('stops prompting once a hangout is planned from the card', async () => {
    await openPeople({ people });

    await pressButton('Plan hangout with Priya');
    await enterText('Title', 'Ramen');
    await pressButton('Save');

    expect(screen.getByText(/^Time to see/)).toHaveTextContent('Time to see Ari?');
  });
});

describe('archived people', () => {
  const people = [buildPerson({ name: 'Daniel', archivedAt: ARCHIVED_AT }), buildPerson({ name: 'Mia' })];

  it('are left out of the main list', async () => {
    await openPeople({ people });

    expect(listRowNames()).toEqual(['Mia']);
  });

  it('are listed under Archived', async () => {
    await openPeople({ people });

    await pressControl('radio', 'Archived · 1');

    expect(listRowNames()).toEqual(['Daniel']);
  });

  it('are found by a search', async () => {
    await openPeople({ people });

    await enterText('Search people', 'dan');

    expect(listRowNames()).toEqual(['Daniel']);
  });

  it('can be unarchived on their profile', async () => {
    const device = await openSamProfile({ archivedAt: ARCHIVED_AT });

    await pressButton('Unarchive');

    expect((await readStoredPeople(device))[0]).not.toHaveProperty('archivedAt');
  });
});

describe('Person Profile', () => {
  const dailyMoments = Array.from({ length: 5000 }, (_, dayIndex) =>
    buildMoment({ startAt: `${addCalendarDays('2027-01-08', -dayIndex)}T19:00:00Z`, personIds: ['sam'] }),
  );

  it('shows "Not yet" while the only moment is in the future', async () => {
    await openSamProfile({}, { moments: [buildMoment({ startAt: '2027-02-01T19:00:00Z', personIds: ['sam'] })] });

    expect(screen.getByText('Last met: Not yet · 0 moments together')).toBeOnTheScreen();
  });

  it.each(['New moment', 'Plan hangout', 'Add date reminder'])('preselects the person for "%s"', async (buttonName) => {
    await openSamProfile();

    await pressButton(buttonName);

    expect(screen.getByRole('checkbox', { name: 'Sam' })).toBeChecked();
  });

  it('mounts only the visible rows of 5,000 moments', async () => {
    await openSamProfile({}, { moments: dailyMoments });

    expect(screen.getAllByLabelText(/^Dinner with Sam/).length).toBeLessThan(30);
  });

  it('shows the year of the topmost moment in the header', async () => {
    await openSamProfile({}, { moments: dailyMoments.slice(0, 300) });

    fireEvent.scroll(screen.getByText('Together in 2027'), { nativeEvent: { contentOffset: { x: 0, y: 10_000 } } });
    await advanceTime();

    expect(screen.getByRole('heading', { name: '2026 · Sam' })).toBeOnTheScreen();
  });
});

describe('private notes', () => {
  const failWrites = (device) => jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk error'));

  it.each([
    ['a pause in typing', () => advanceTime(500)],
    ['going back', () => pressButton('Back')],
    ['opening the form', () => pressButton('Edit')],
    ['the app becomes inactive', () => changeAppState('inactive')],
  ])('are saved after %s', async (_description, triggerSave) => {
    const device = await openSamProfile();
    await enterText('Private notes', 'No mushrooms');

    await triggerSave();

    expect(await readStoredPeople(device)).toMatchObject([{ notes: 'No mushrooms' }]);
  });

  it('keep a keystroke that arrives during a save', async () => {
    const device = await openSamProfile();
    const { multiSet } = device.storage;
    jest.spyOn(device.storage, 'multiSet').mockImplementationOnce((entries) => {
      fireEvent.changeText(screen.getByLabelText('Private notes'), 'No mushrooms');
      return multiSet(entries);
    });
    await enterText('Private notes', 'No mush');

    await advanceTime(500);
    await advanceTime(500);

    expect(await readStoredPeople(device)).toMatchObject([{ notes: 'No mushrooms' }]);
  });

  it('start collapsed when they are long', async () => {
    await openSamProfile({ notes: 'x'.repeat(401) });

    await pressButton('Show all notes');

    expect(screen.getByLabelText('Private notes')).toHaveDisplayValue('x'.repeat(401));
  });

  it('say by how much they exceed the limit', async () => {
    await openSamProfile();

    await enterText('Private notes', 'x'.repeat(5003));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'These notes are 3 characters too long. They’re kept as a draft.',
    );
  });

  it('survive a relaunch while they exceed the limit', async () => {
    const device = await openSamProfile();
    await enterText('Private notes', 'x'.repeat(5003));
    await advanceTime(500);

    await relaunchApp(device);
    await pressControl('tab', 'People');
    await pressButton(/^Sam/);
    await pressButton('Show all notes');

    expect(screen.getByLabelText('Private notes')).toHaveDisplayValue('x'.repeat(5003));
  });

  it('replace their draft once they fit', async () => {
    const device = await openSamProfile();
    await enterText('Private notes', 'x'.repeat(5003));
    await advanceTime(500);

    await enterText('Private notes', 'No mushrooms');
    await advanceTime(500);

    const [{ notes, notesDraft }] = await readStoredPeople(device);
    expect({ notes, notesDraft }).toEqual({ notes: 'No mushrooms', notesDraft: undefined });
  });

  it.each(['Back', 'Edit'])(
    'stay open after "%s" when they cannot be saved and are not discarded',
    async (buttonName) => {
      const device = await openSamProfile();
      device.dialogs.isConfirmed = false;
      failWrites(device);
      await enterText('Private notes', 'No mushrooms');

      await pressButton(buttonName);

      expect(device.dialogs.requests).toMatchObject([{ title: 'Your notes aren’t saved' }]);
      expect(screen.getByLabelText('Private notes')).toHaveDisplayValue('No mushrooms');
    },
  );

  it('let the screen close when they are discarded', async () => {
    failWrites(await openSamProfile());
    await enterText('Private notes', 'No mushrooms');

    await pressButton('Back');

    expect(screen.getByLabelText('Search people')).toBeOnTheScreen();
  });

  it('can be saved again after a failure', async () => {
    const setItem = failWrites(await openSamProfile());
    await enterText('Private notes', 'No mushrooms');
    await advanceTime(500);
    setItem.mockRestore();

    await pressButton('Try again');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });
});

it('stays on the profile when a slow save finishes after its form was closed', async () => {
  const device = await openSamProfile();
  await pressButton('Edit');
  const unblock = blockStorageWrites(device);
  await pressButton('Save');
  await pressButton('Cancel');

  unblock();
  await advanceTime();

  expect(screen.getByLabelText('Private notes')).toBeOnTheScreen();
});
