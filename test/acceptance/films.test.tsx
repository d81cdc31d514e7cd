import { screen } from '@testing-library/react-native';

import { createDevice, readStoredJournal } from '../support/device';
import { openFilmSearch, searchForFilm } from '../support/filmSearch';
import { enterText, launchApp, launchAppOn, pressButton, relaunchApp } from '../support/renderApp';

async function openSavedMovieNight() {
  await pressButton(/Movie night/);
  await pressButton(/Movie night/);
}

it('check 5: film search online', async () => {
  const device = await launchApp();
  await openFilmSearch();

  await searchForFilm('Alien');
  await pressButton('Alien, 1979');

  expect(screen.getByText('Alien')).toBeOnTheScreen();
  expect(screen.getByText('1979')).toBeOnTheScreen();
  expect(screen.getByLabelText('Poster of Alien')).toBeOnTheScreen();

  await pressButton('Save');
  device.filmSource.mode = 'offline';
  await relaunchApp(device);
  await openSavedMovieNight();

  const { films } = await readStoredJournal(device);
  const posterPath = `data/media/${films[0]?.posterLocalUri}` as const;
  expect(screen.getByLabelText('Poster of Alien')).toHaveProp('source', [{ uri: device.files.getUri(posterPath) }]);
  expect(device.files.entries.has(posterPath)).toBe(true);
});

it('check 6: film search offline', async () => {
  const device = await createDevice();
  device.filmSource.mode = 'offline';
  await launchAppOn(device);

  await openFilmSearch();
  expect(screen.getByText('Film search needs a connection')).toBeOnTheScreen();

  await enterText('Film title', 'Tampopo');
  await pressButton('Use title as typed');
  await pressButton('Save');
  await relaunchApp(device);
  await openSavedMovieNight();

  expect(screen.getByText('Tampopo')).toBeOnTheScreen();
});
