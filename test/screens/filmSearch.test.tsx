import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { FakeAdapters } from '../../dev/fakes/fakeAdapters';
import type { FilmSearchResult } from '../../src/types/adapters/filmSource';
import { createDeferred } from '../support/deferred';
import { createDevice } from '../support/device';
import { openFilmSearch, searchForFilm } from '../support/filmSearch';
import { advanceTime, enterText, launchApp, launchAppOn, pressButton, pressControl } from '../support/renderApp';

describe('Film Search', () => {
  let device: FakeAdapters;
  let searchSpy: jest.SpiedFunction<FakeAdapters['filmSource']['search']>;

  beforeEach(async () => {
    device = await launchApp();
    searchSpy = jest.spyOn(device.filmSource, 'search');
    await openFilmSearch();
  });

  async function attachAlien() {
    await searchForFilm('Alien');
    await pressButton('Alien, 1979');
  }

  it('keeps the prompt and sends nothing for one character', async () => {
    await searchForFilm(' A ');

    expect(screen.getByText('What did you watch?')).toBeOnTheScreen();
    expect(searchSpy).not.toHaveBeenCalled();
  });

  it('searches once, 400 ms after the last keystroke', async () => {
    await enterText('Film title', 'Ja');
    fireEvent.changeText(screen.getByLabelText('Film title'), 'Jaws');

    await advanceTime(399);
    expect(searchSpy).not.toHaveBeenCalled();

    await advanceTime(1);
    expect(searchSpy.mock.calls.map(([query]) => query)).toEqual(['Jaws']);
  });

  it('does not search again for a trailing space', async () => {
    await searchForFilm('Jaws');
    await searchForFilm('Jaws ');

    expect(searchSpy).toHaveBeenCalledTimes(1);
  });

  it('shows that it is searching until the response arrives', async () => {
    device.filmSource.mode = 'timeout';

    await searchForFilm('Jaws');

    expect(screen.getByText('Searching…')).toBeOnTheScreen();
  });

  it('aborts the earlier request', async () => {
    device.filmSource.mode = 'timeout';

    await searchForFilm('Dune');
    await searchForFilm('Jaws');

    expect(searchSpy.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, false]);
  });

  it('ignores a stale response to an earlier query', async () => {
    const staleResponse = createDeferred<FilmSearchResult[]>();
    searchSpy.mockReturnValueOnce(staleResponse.promise);
    await searchForFilm('Dune');
    await searchForFilm('Jaws');

    staleResponse.resolve([{ id: '841', title: 'Dune' }]);
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Jaws, 1975' })).toBeOnTheScreen();
    expect(screen.queryByText('Dune')).toBeNull();
  });

  it('caches result thumbnails in memory only', async () => {
    await searchForFilm('Jaws');

    expect(screen.getByLabelText('Poster of Jaws')).toHaveProp('cachePolicy', 'memory');
  });

  it('says when nothing matches', async () => {
    await searchForFilm('Zzz');

    expect(screen.getByText('No films found')).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'Film search needs a connection'],
    ['timeout', 'The search took too long'],
    ['refused', 'Film search isn’t available'],
  ] as const)('recovers from the %s failure with a retry', async (mode, expectedTitle) => {
    device.filmSource.mode = mode;
    await searchForFilm('Jaws');
    await advanceTime(8000);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    device.filmSource.mode = 'online';
    await pressButton('Try again');
    await advanceTime(400);

    expect(screen.getByRole('button', { name: 'Jaws, 1975' })).toBeOnTheScreen();
  });

  it('refuses a typed title over 200 characters', async () => {
    await enterText('Film title', 'a'.repeat(201));

    expect(screen.getByText('Keep it to 200 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use title as typed' })).toBeDisabled();
  });

  it('announces a field error to a screen reader', async () => {
    await enterText('Film title', 'a'.repeat(201));
    await advanceTime(600);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Keep it to 200 characters or fewer');
  });

  it('attaches the film when its poster cannot be downloaded', async () => {
    jest.spyOn(device.filmSource, 'fetchPoster').mockRejectedValue(new Error('Connection reset'));

    await attachAlien();

    expect(screen.getByRole('button', { name: 'Change film' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Poster of Alien')).toBeNull();
  });

  it('replaces a poster that fails to load with a title card', async () => {
    await attachAlien();

    fireEvent(screen.getByLabelText('Poster of Alien'), 'error', { nativeEvent: { error: 'Cannot decode' } });

    // The title card repeats the title, hidden from screen readers.
    expect(screen.getAllByText('Alien', { includeHiddenElements: true })).toHaveLength(2);
  });

  it('stays open with a message when the film cannot be saved', async () => {
    jest.spyOn(device.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

    await attachAlien();

    expect(device.dialogs.requests).toMatchObject([{ title: 'Couldn’t add this film' }]);
    expect(screen.getByLabelText('Film title')).toHaveDisplayValue('Alien');
  });

  it('attaches nothing when it is closed during the poster download', async () => {
    const download = createDeferred<Uint8Array>();
    jest.spyOn(device.filmSource, 'fetchPoster').mockReturnValue(download.promise);
    await attachAlien();

    await pressButton('Close');
    download.resolve(new Uint8Array(1));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Find film' })).toBeOnTheScreen();
  });

  it('changes the film', async () => {
    await attachAlien();

    await pressButton('Change film');
    await searchForFilm('Jaws');
    await pressButton('Jaws, 1975');

    expect(screen.getByText('Jaws')).toBeOnTheScreen();
    expect(screen.queryByText('Alien')).toBeNull();
  });

  it('attaches the same film again after it was removed', async () => {
    await attachAlien();
    await pressButton('Remove film');

    await pressButton('Find film');
    await attachAlien();

    expect(screen.getByRole('button', { name: 'Remove film' })).toBeOnTheScreen();
  });
});

it('asks only for the title in a build without a token', async () => {
  await launchAppOn(Object.assign(await createDevice(), { filmSource: undefined }));
  await openFilmSearch();

  await enterText('Film title', 'Tampopo');
  await pressButton('Use this title');

  expect(screen.getByText('Tampopo')).toBeOnTheScreen();
});

describe('Profile', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl('tab', 'Profile');
  });

  it('credits TMDB with its logo and required notice', async () => {
    await pressButton(/^Film database/);

    expect(screen.getByLabelText('The Movie Database logo')).toBeOnTheScreen();
    expect(
      screen.getByText(
        'This product uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.',
      ),
    ).toBeOnTheScreen();
  });

  it('says what is stored, what is sent and that a new phone needs a backup', async () => {
    await pressButton(/^Privacy/);

    expect(screen.getByText('What is stored')).toBeOnTheScreen();
    expect(screen.getByText('What is sent')).toBeOnTheScreen();
    expect(screen.getByText('A new phone needs a backup')).toBeOnTheScreen();
  });
});
