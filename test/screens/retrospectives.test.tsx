import { screen } from '@testing-library/react-native';

import { buildFilm, buildMoment, buildPerson, buildReel, type JournalContent } from '../support/builders';
import { changeAppState, launchApp, pressButton, pressControl, relaunchApp } from '../support/renderApp';

const sampleContent = {
  people: [buildPerson({ id: 'sam', name: 'Sam' }), buildPerson({ id: 'mia', name: 'Mia' })],
  films: [buildFilm({ id: 'alien', title: 'Alien' })],
  moments: [
    buildMoment({ type: 'trip', startAt: '2024-01-09T10:00:00Z', personIds: ['sam'] }),
    buildMoment({
      startAt: '2026-01-09T19:00:00Z',
      personIds: ['sam'],
      photoIds: ['soup', 'cake'],
      placeName: 'Osteria Verde',
      mood: 5,
      note: 'Every dessert',
    }),
    buildMoment({ startAt: '2026-01-10T19:00:00Z', personIds: ['sam'], mood: 2 }),
    buildMoment({ type: 'movie_night', startAt: '2026-03-14T20:00:00Z', personIds: ['mia'], filmId: 'alien' }),
    buildMoment({ type: 'solo', startAt: '2027-01-05T10:00:00Z' }),
  ],
};

describe('On this day', () => {
  it('opens the moment from a year ago', async () => {
    await launchApp(sampleContent);

    await pressButton('On this day, 1 year ago, Dinner with Sam');

    expect(screen.getByText('Every dessert')).toBeOnTheScreen();
  });

  it('shows another year in the same card', async () => {
    await launchApp(sampleContent);

    await pressControl('radio', '2024');

    expect(screen.getByRole('button', { name: /^On this day/ })).toHaveAccessibleName(
      'On this day, 3 years ago, Trip with Sam',
    );
  });

  it('stays dismissed after a relaunch', async () => {
    const device = await launchApp(sampleContent);

    await pressButton('Hide On this day for today');
    await relaunchApp(device);

    expect(screen.queryByRole('button', { name: /^On this day/ })).not.toBeOnTheScreen();
  });

  it('returns on the day after a dismissal', async () => {
    await launchApp({ ...sampleContent, settings: { onThisDayDismissedDate: '2027-01-09' } });

    jest.setSystemTime(new Date('2027-01-10T08:00:00Z'));
    await changeAppState('active');

    expect(screen.getByRole('button', { name: /^On this day/ })).toBeOnTheScreen();
  });
});

describe('Year in review', () => {
  async function openReview(content: JournalContent = sampleContent) {
    await launchApp(content);
    await pressControl('tab', 'Profile');
    await pressButton(/^Year in review/);
  }

  it('opens on the previous year in early January', async () => {
    await openReview();

    expect(screen.getByRole('radio', { name: '2026' })).toBeChecked();
  });

  it('labels each chart with its figures', async () => {
    await openReview();

    expect(
      screen.getByRole('img', { name: 'Whole year: 1 great day, 1 low day, 1 day without a mood' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Moments by type: Dinner 2, Movie night 1' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Moments by month: 2 in January, 1 in March' })).toBeOnTheScreen();
  });

  it.each([
    ['people', 'Sam, 2 moments'],
    ['films', 'Alien, watched on March 14'],
    ['new friends', 'Mia, Since March 14'],
  ])('lists the year’s %s', async (_sectionName, expectedLabel) => {
    await openReview();

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('leads from a month to one of its days', async () => {
    await openReview();

    await pressButton('January: 1 great day, 1 low day');
    await pressButton('Friday, January 9, 2026, Great, 1 moment');

    expect(screen.getByRole('heading', { name: 'Friday, Jan 9, 2026' })).toBeOnTheScreen();
  });

  it('leads from a place to a search within the year', async () => {
    await openReview();

    await pressButton('Osteria Verde, 1 time');

    expect(screen.getByLabelText('Search your journal')).toHaveDisplayValue('Osteria Verde');
    expect(screen.getByRole('button', { name: 'Year filter, 2026' })).toBeOnTheScreen();
  });

  it('leads to a new reel of the year', async () => {
    await openReview();

    await pressButton('Make your 2026 reel');

    expect(screen.getByRole('heading', { name: 'New reel' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '2026' })).toBeChecked();
  });

  it('leads to the reel that the year already has', async () => {
    await openReview({
      ...sampleContent,
      reels: [buildReel({ scope: 'year', scopeRef: '2026', title: 'What a year' })],
    });

    await pressButton('Watch reel');

    expect(screen.getByRole('heading', { name: 'What a year' })).toBeOnTheScreen();
  });

  it('omits the sections for which a year has nothing', async () => {
    await openReview();

    await pressControl('radio', '2027');

    expect(screen.queryAllByText(/Who you saw most|Favourite places|Films watched|New friends/)).toEqual([]);
  });

  it('explains why a year without photos has no reel', async () => {
    await openReview();

    await pressControl('radio', '2024');

    expect(screen.getByText('With 2 photos or more, you can turn 2024 into a reel.')).toBeOnTheScreen();
  });

  it('is empty while every moment is in the future', async () => {
    await openReview({ moments: [buildMoment({ startAt: '2027-06-01T10:00:00Z' })] });

    expect(screen.getByRole('heading', { name: 'Your year starts here' })).toBeOnTheScreen();
  });
});
