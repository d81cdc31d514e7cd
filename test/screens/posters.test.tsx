import { fireEvent, screen } from '@testing-library/react-native';

import type { Moment } from '../../src/types/entities';
import { blockStorageWrites } from '../support/blockedStorage';
import { buildMoment, buildPerson } from '../support/builders';
import { openSamProfile } from '../support/people';
import { advanceTime, launchApp, pressButton, pressControl, relaunchApp, setSwitch } from '../support/renderApp';

const sam = buildPerson({ id: 'sam', name: 'Sam' });

async function openMomentPoster(overrides: Partial<Moment> = {}) {
  const device = await launchApp({ people: [sam], moments: [buildMoment({ personIds: ['sam'], ...overrides })] });
  await pressButton('Friday, January 8, Dinner with Sam');
  await pressButton(/^Dinner with Sam/);
  await pressButton('Share poster');
  return device;
}

async function openSavedPoster({ hasFile = true } = {}) {
  const poster = { id: 'a', title: 'Dinner', fileUri: 'story-posters/a.jpg', createdAt: '2027-01-01T10:00:00Z' };
  const device = await launchApp({ storyPosters: [poster] });
  if (hasFile) {
    await device.files.writeFile('data/media/story-posters/a.jpg', 'jpg');
  }
  await pressControl('tab', 'Reels');
  await pressButton('Story poster: Dinner');
  return device;
}

function firePhotoEvent(photoNumber: number, eventName: 'display' | 'error') {
  fireEvent(screen.getByLabelText(`Poster photo ${photoNumber}`), eventName, { nativeEvent: {} });
}

describe('a moment’s poster', () => {
  it('shows the note only after the user switches it on', async () => {
    await openMomentPoster({ note: 'Best ramen yet' });
    expect(screen.queryByText('“Best ramen yet”')).toBeNull();

    await setSwitch('Show my note', true);

    expect(screen.getByText('“Best ramen yet”')).toBeOnTheScreen();
  });

  it('ignores the system text size', async () => {
    await openMomentPoster();

    expect(screen.getByText('with Sam')).toHaveProp('allowFontScaling', false);
  });

  it('cannot be captured until every photo is drawn', async () => {
    await openMomentPoster({ photoIds: ['a', 'b'] });

    firePhotoEvent(1, 'display');
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

    firePhotoEvent(2, 'display');
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('waits again for a photo that is deselected and selected', async () => {
    await openMomentPoster({ photoIds: ['a'] });
    firePhotoEvent(1, 'display');

    await pressButton('Choose photos');
    await pressButton('Clear');
    await pressButton('Pick for me');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('leaves out a photo that fails to load', async () => {
    await openMomentPoster({ photoIds: ['a'] });

    firePhotoEvent(1, 'error');

    expect(screen.getByText('1 photo was left out')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('refuses a fifth photo', async () => {
    const device = await openMomentPoster({ photoIds: ['a', 'b', 'c', 'd', 'e'] });
    await pressButton('Choose photos');

    await pressControl('checkbox', /photo 5$/);

    expect(device.dialogs.requests).toMatchObject([{ title: 'Up to 4 photos' }]);
    expect(screen.getByRole('checkbox', { name: /photo 5$/ })).not.toBeChecked();
  });
});

describe('a person’s year', () => {
  async function openYearPoster() {
    const startTimes = ['2025-06-01T10:00:00Z', '2026-03-01T10:00:00Z', '2026-04-01T10:00:00Z'];
    const moments = startTimes.map((startAt) => buildMoment({ startAt, personIds: ['sam'] }));
    await openSamProfile({}, { moments });
    await pressButton('Make a poster of your year');
  }

  it('opens on the latest year with moments', async () => {
    await openYearPoster();

    expect(screen.getByText('Our year · 2026')).toBeOnTheScreen();
  });

  it('shows the year that the user selects', async () => {
    await openYearPoster();

    await pressControl('radio', '2025');

    expect(screen.getByText('Our year · 2025')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('lists the poster under Reels', async () => {
    const device = await openMomentPoster();

    await pressButton('Save');
    await relaunchApp(device);
    await pressControl('tab', 'Reels');

    expect(screen.getByRole('button', { name: 'Story poster: Dinner with Sam' })).toBeOnTheScreen();
  });

  it('adds nothing to the photo library when the user declines', async () => {
    const device = await openMomentPoster();
    device.dialogs.isConfirmed = false;

    await pressButton('Save');

    expect(screen.getByText('Saved in Reels')).toBeOnTheScreen();
    expect(device.sharing.photoLibraryPaths).toEqual([]);
  });

  it('offers Settings when photo library permission is refused', async () => {
    const device = await openMomentPoster();
    device.sharing.isPhotoLibraryAllowed = false;

    await pressButton('Save');
    await pressButton('Open Settings');

    expect(device.system.settingsOpenCount).toBe(1);
  });

  it('is offered again only after the design changes', async () => {
    await openMomentPoster();
    await pressButton('Save');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

    await pressControl('radio', 'Dusk');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('a saved poster', () => {
  it('is shared as a JPEG', async () => {
    const device = await openSavedPoster();

    await pressButton('Share');

    expect(device.sharing.sharedFiles).toEqual([{ path: 'data/media/story-posters/a.jpg', mimeType: 'image/jpeg' }]);
  });

  it('leaves the list when it is deleted', async () => {
    await openSavedPoster();

    await pressButton('Delete poster');

    expect(screen.getByText('No reels yet')).toBeOnTheScreen();
  });

  it('closes no other screen when its deletion finishes after the user went back', async () => {
    const unblock = blockStorageWrites(await openSavedPoster());
    await pressButton('Delete poster');
    await pressButton('Back');
    await pressButton('New reel');

    unblock();
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'New reel' })).toBeOnTheScreen();
  });

  it('explains a missing file', async () => {
    await openSavedPoster({ hasFile: false });

    expect(screen.getByText('This poster’s picture is missing')).toBeOnTheScreen();
  });
});
