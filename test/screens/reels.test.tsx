import { screen } from '@testing-library/react-native';

import { buildMoment, buildPhoto, buildReel, type JournalContent } from '../support/builders';
import { readStoredJournal } from '../support/device';
import { buildReelContent } from '../support/reelContent';
import { pressAndAwaitRender } from '../support/reelInteractions';
import { enterText, launchApp, pressButton, pressControl, setSwitch } from '../support/renderApp';

async function openReelForm(content: JournalContent = buildReelContent()) {
  const device = await launchApp(content);
  await pressControl('tab', 'Reels');
  await pressButton('New reel');
  return device;
}

async function openPreview() {
  const device = await openReelForm();
  await pressAndAwaitRender('Preview');
  return device;
}

async function startBlockedRender() {
  const device = await openReelForm();
  device.reelEncoder.isBlocked = true;
  await pressButton('Preview');
  await screen.findByText('Making your reel · 60%');
  return device;
}

async function openSavedReel({ photoIds = ['a', 'b'], hasFile = true } = {}) {
  const device = await launchApp(buildReelContent({ reels: [buildReel({ id: 'summer', title: 'Summer', photoIds })] }));
  if (hasFile) {
    await device.files.writeFile('data/media/reels/summer.mp4', 'mp4');
  }
  await pressControl('tab', 'Reels');
  await pressButton('Summer, 2 photos · 5 s');
  return device;
}

describe('the form', () => {
  it('opens on the person from "Make reel"', async () => {
    await launchApp(buildReelContent());
    await pressControl('tab', 'People');
    await pressButton(/^Sam/);

    await pressButton('Make reel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('With Sam');
    expect(screen.getByText('5 photos · 12.5 s')).toBeOnTheScreen();
  });

  it('says "Not enough photos" when one photo is in scope', async () => {
    await openReelForm({ moments: [buildMoment({ photoIds: ['a'] })] });

    expect(screen.getByText('Not enough photos')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Preview' })).toBeNull();
  });

  it('updates the count and duration when a photo is deselected', async () => {
    await openReelForm();

    await pressControl('checkbox', 'Dinner, Jan 8, photo 1');

    expect(screen.getByText('4 photos · 10 s')).toBeOnTheScreen();
  });

  it('disables Preview below two selected photos', async () => {
    await openReelForm();

    await pressButton('Clear');
    await pressControl('checkbox', 'Dinner, Jan 8, photo 1');

    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  it('removes a photo through the strip above a long grid', async () => {
    await openReelForm({ moments: Array.from({ length: 31 }, (_, index) => buildMoment({ photoIds: [`${index}`] })) });

    await pressButton('Leave out photo 30');

    expect(screen.getByText('29 of 31')).toBeOnTheScreen();
  });

  it('selects the previous year in January', async () => {
    await openReelForm();

    await pressControl('radio', 'Year');

    expect(screen.getByRole('radio', { name: '2026' })).toBeChecked();
  });

  it('explains a title that is too long', async () => {
    await openReelForm();

    await enterText('Title', 'a'.repeat(201));

    expect(screen.getByText('Keep it to 200 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  it('saves the typed title and the caption setting', async () => {
    const device = await openReelForm();

    await enterText('Title', ' Winter ');
    await setSwitch('Show dates and places', false);
    await pressAndAwaitRender('Preview');
    await pressButton('Save');

    expect((await readStoredJournal(device)).reels).toMatchObject([{ title: 'Winter', showCaptions: false }]);
  });
});

describe('rendering', () => {
  it('keeps the screen awake until it ends', async () => {
    const device = await startBlockedRender();
    expect(device.system.isKeepAwakeEnabled).toBe(true);

    await pressButton('Cancel');

    expect(device.system.isKeepAwakeEnabled).toBe(false);
  });

  it('returns to the form without a file or a message after Cancel', async () => {
    const device = await startBlockedRender();

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Preview' })).toBeEnabled();
    expect(await device.files.listFiles('temp/reels')).toEqual([]);
    expect(device.dialogs.requests).toEqual([]);
  });

  it('leaves no file when the screen closes while captions are captured', async () => {
    const device = await openReelForm();
    await pressButton('Preview');

    await pressButton('Close');

    expect(await device.files.listFiles('temp/reels')).toEqual([]);
    expect(device.reelEncoder.requests).toEqual([]);
  });
});

describe('the preview', () => {
  it('fails to save with "Not enough space" when storage is low', async () => {
    const device = await openPreview();
    device.files.availableByteCount = 1_000_000;

    await pressButton('Save');

    expect(device.dialogs.requests).toMatchObject([{ title: 'Not enough space' }]);
    expect((await readStoredJournal(device)).reels).toEqual([]);
  });

  it('offers the photo library after Save', async () => {
    const device = await openPreview();

    await pressButton('Save');

    expect(device.sharing.photoLibraryPaths).toHaveLength(1);
    expect(screen.getByText('Saved in Reels and Photos')).toBeOnTheScreen();
  });

  it('stays open when the user declines to discard it', async () => {
    const device = await openPreview();
    device.dialogs.isConfirmed = false;

    await pressButton('Close');

    expect(screen.getByLabelText('Reel: Last 4 weeks')).toBeOnTheScreen();
  });

  it('deletes its video when the user returns to the form', async () => {
    const device = await openPreview();

    await pressButton('Edit');

    expect(await device.files.listFiles('temp/reels')).toEqual([]);
  });

  it('keeps a shared video for the app that received it', async () => {
    const device = await openPreview();

    await pressButton('Share');
    await pressButton('Close');

    expect(await device.files.readText(device.sharing.sharedFiles[0].path)).toBe('mp4 with 375 frames');
  });
});

describe('a saved reel', () => {
  it('plays after all of its photos have been deleted', async () => {
    await openSavedReel({ photoIds: [] });

    expect(screen.getByLabelText('Reel: Summer')).toBeOnTheScreen();
  });

  it('is shared as an MP4', async () => {
    const device = await openSavedReel();

    await pressButton('Share');

    expect(device.sharing.sharedFiles).toEqual([{ path: 'data/media/reels/summer.mp4', mimeType: 'video/mp4' }]);
  });

  it('leaves the list when it is deleted', async () => {
    await openSavedReel();

    await pressButton('Delete reel');

    expect(screen.getByText('No reels yet')).toBeOnTheScreen();
  });

  it('offers removal when its file is missing and one photo remains', async () => {
    await openSavedReel({ photoIds: ['a'], hasFile: false });

    expect(screen.getByRole('button', { name: 'Remove from Reels' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Rebuild reel' })).toBeNull();
  });

  it('is rebuilt at 10 s with a notice when one of five photo files is missing', async () => {
    const photos = [
      buildPhoto({ id: 'portrait', width: 1536, height: 2048 }),
      buildPhoto({ id: 'landscape', width: 2048, height: 1536 }),
      buildPhoto({ id: 'square', width: 1024, height: 1024 }),
      buildPhoto({ id: 'panorama', width: 2048, height: 410 }),
      buildPhoto({ id: 'odd-width', width: 1233, height: 1600 }),
    ];
    const photoIds = photos.map((photo) => photo.id);
    const reels = [buildReel({ photoIds, durationSec: 12.5 })];
    const device = await launchApp({ moments: [buildMoment({ id: 'moment', photoIds })], photos, reels });
    await device.files.deleteFile('data/media/photos/square.jpg');
    await pressControl('tab', 'Reels');
    await pressButton('Last 4 weeks, 5 photos · 12.5 s');

    await pressAndAwaitRender('Rebuild reel');

    expect(screen.getByText('1 photo was left out')).toBeOnTheScreen();
    expect(screen.getByText('4 photos · 10 s · Made Jan 1')).toBeOnTheScreen();
  });
});
