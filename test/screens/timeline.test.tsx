import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ScrollView } from 'react-native';

import { generateJournal } from '../../dev/journals/generateJournal';
import { buildMoment, buildPerson } from '../support/builders';
import { createTestDependencies } from '../support/device';
import {
  advanceTime,
  changeAppState,
  enterText,
  launchApp,
  launchAppOn,
  pickDateOrTime,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/renderApp';

const dinner = buildMoment({
  startAt: '2027-01-08T19:00:00Z',
  endAt: '2027-01-08T22:30:00Z',
  personIds: ['sam'],
  photoIds: ['soup', 'cake'],
  placeName: 'Osteria Verde',
  mood: 4,
  note: 'Every dessert',
});
const content = { people: [buildPerson({ id: 'sam', name: 'Sam' })], moments: [dinner] };

async function openDinnerDetail() {
  const device = await launchApp(content);
  await pressButton('Friday, January 8, Dinner with Sam');
  await pressButton(/^Dinner with Sam/);
  return device;
}

async function failImageLoad() {
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  await advanceTime();
}

describe('Timeline', () => {
  it('collapses a run of empty weeks to one line', async () => {
    await launchApp({ moments: [buildMoment({ startAt: '2026-12-08T19:00:00Z' })] });

    expect(screen.getByText('3 quiet weeks')).toBeOnTheScreen();
  });

  it('uses the place of a day as its accessibility hint', async () => {
    await launchApp(content);

    expect(screen.getByHintText('Osteria Verde')).toHaveAccessibleName('Friday, January 8, Dinner with Sam');
  });

  it('mounts only the visible weeks of ten years', async () => {
    const device = await createTestDependencies();
    await device.journalStore.replaceJournal(generateJournal({ seed: 1, momentCount: 2000, now: new Date() }));

    await launchAppOn(device);

    expect(screen.getAllByRole('heading', { name: /–/ }).length).toBeLessThan(20);
  });

  it('regroups the weeks when the locale changes', async () => {
    const device = await launchApp({ moments: [buildMoment({ startAt: '2027-01-03T10:00:00Z' })] });
    device.system.locale = { languageTag: 'en-GB', weekStartsOn: 1, uses24HourClock: true };

    await changeAppState('active');

    expect(screen.getByRole('heading', { name: '28 Dec – 3 Jan' })).toBeOnTheScreen();
  });

  it('moves to the next day at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-09T23:59:30Z'));
    await launchApp(content);

    await advanceTime(31_000);

    expect(screen.getByRole('heading', { name: 'Jan 10–16' })).toBeOnTheScreen();
  });

  it('moves to the current day on resume', async () => {
    await launchApp(content);
    jest.setSystemTime(new Date('2027-01-10T08:00:00Z'));

    await changeAppState('active');

    expect(screen.getByRole('heading', { name: 'Jan 10–16' })).toBeOnTheScreen();
  });
});

describe('thumbnails', () => {
  it('loads from the new location after the document directory moves', async () => {
    const device = await launchApp(content);
    device.files.containerUri = 'file:///moved';

    await relaunchApp(device);

    expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe('file:///moved/data/media/thumbnails/photos/soup.jpg');
  });

  it('rebuilds a missing thumbnail', async () => {
    const device = await launchApp(content);

    await failImageLoad();

    expect(device.files.entries.has('data/media/thumbnails/photos/soup.jpg')).toBe(true);
    expect(screen.queryByLabelText('Photo unavailable')).toBeNull();
  });

  it('shows a placeholder when the photo file is missing', async () => {
    const device = await launchApp(content);
    await device.files.deleteFile('data/media/photos/soup.jpg');

    await failImageLoad();

    expect(screen.getByLabelText('Photo unavailable')).toBeOnTheScreen();
  });
});

describe('Day', () => {
  it('switches day from the week strip', async () => {
    await launchApp(content);
    await pressButton('Today, no moments');

    await pressControl('radio', 'Friday, January 8, 1 moment');

    expect(
      screen.getByRole('button', { name: /^Dinner with Sam · 7:00\sPM · Osteria Verde · Good$/ }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Previous week', 'Saturday, Jan 2'],
    ['Next week', 'Saturday, Jan 16'],
  ])('moves with "%s" to %s', async (buttonName, expectedTitle) => {
    await launchApp(content);
    await pressButton('Today, no moments');

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('leads from a later day of a trip to the trip', async () => {
    const trip = buildMoment({
      type: 'trip',
      startAt: '2027-01-04T09:00:00Z',
      endAt: '2027-01-06T18:00:00Z',
      note: 'Trams',
    });
    await launchApp({ moments: [trip] });

    await pressButton('Tuesday, January 5, Trip · Day 2 of 3');
    await pressButton('Trip, Day 2 of 3');

    expect(screen.getByText('Trams')).toBeOnTheScreen();
  });

  it('starts a new moment on its own date', async () => {
    await launchApp(content);
    await pickDateOrTime('Jump to a day', '2026-06-01');

    await pressButton('New moment');

    expect(screen.getByRole('button', { name: 'Start date, Mon, Jun 1, 2026' })).toBeOnTheScreen();
  });
});

describe('Moment Detail', () => {
  it('shows every field', async () => {
    await openDinnerDetail();

    for (const text of [
      'Dinner with Sam',
      'Friday, January 8 · 7:00 PM – 10:30 PM',
      'Osteria Verde',
      'Good',
      'Every dessert',
      '2 photos',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens the viewer at the pressed photo', async () => {
    await openDinnerDetail();

    await pressButton('Photo 2 of 2');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('keeps the moment when the deletion is cancelled', async () => {
    const device = await openDinnerDetail();
    device.dialogs.isConfirmed = false;

    await pressButton('Delete');

    expect(screen.getByText('Every dessert')).toBeOnTheScreen();
  });

  it('returns to the day after a deletion', async () => {
    await openDinnerDetail();

    await pressButton('Delete');

    expect(screen.getByText('A quiet day')).toBeOnTheScreen();
  });

  it('leaves no screen of a deleted moment in the back stack', async () => {
    await openDinnerDetail();
    await pressButton('Sam');
    await pressButton(/^Dinner with Sam/);

    await pressButton('Delete');
    await pressButton('Back');

    expect(screen.getByText('A quiet day')).toBeOnTheScreen();
  });

  it('returns to the day after a deletion from the changed form', async () => {
    await openDinnerDetail();
    await pressButton('Edit');
    await enterText('Note', 'Changed');

    await pressButton('Delete');

    expect(screen.getByText('A quiet day')).toBeOnTheScreen();
  });
});

it.each(['Timeline', 'People', 'Profile'])(
  'scrolls %s to the top when its selected hub button is pressed',
  async (tabName) => {
    await launchApp(content);
    await pressControl('tab', tabName);
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

    await pressControl('tab', tabName);

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  },
);

it('applies the chosen appearance again after a relaunch', async () => {
  const device = await launchApp();
  await pressControl('tab', 'Profile');
  await pressControl('radio', 'Dark');
  device.system.appearance = 'system';

  await relaunchApp(device);

  expect(device.system.appearance).toBe('dark');
});

it('recovers from a render error with "Try again"', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createTestDependencies(content);
  const getUri = jest.spyOn(device.files, 'getUri').mockImplementation(() => {
    throw new Error('getUri failed');
  });
  await launchAppOn(device);
  getUri.mockRestore();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
});
