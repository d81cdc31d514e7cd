import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { BufferSource, Input, MP4 } from 'mediabunny';

import type { PixelSize } from '../src/types/adapters/media';
import { locateButton, openTab, pressButtons, selectRadio } from './support/controls';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';
import { answerDialog, choosePhotos, receiveSharedFile } from './support/systemUi';

async function saveMomentWithPhotos(page: Page, typeLabel: string, photoCount: number): Promise<void> {
  await selectRadio(page, typeLabel);
  await choosePhotos(locateButton(page, 'Add photos'), photoCount);
  await locateButton(page, `Remove photo ${photoCount}`).waitFor();
  await pressButtons(page, 'Save');
}

async function readVideoMetadata(path: string): Promise<{ codec?: string | null; durationSec: number }> {
  const input = new Input({ source: new BufferSource(await readFile(path)), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  return { codec: await track?.getCodec(), durationSec: await input.computeDuration() };
}

async function readImageSize(page: Page, path: string): Promise<PixelSize> {
  return page.evaluate(
    async (base64) => {
      const image = new Image();
      image.src = `data:image/jpeg;base64,${base64}`;
      await image.decode();
      return { width: image.naturalWidth, height: image.naturalHeight };
    },
    await readFile(path, 'base64'),
  );
}

// The `test` fixture fails on any request to another origin.
test('check 9: person reel', async ({ page }) => {
  // The browser draws and encodes in software.
  test.slow();
  await openApp(page, { journal: 'empty' });
  await pressButtons(page, 'Log your first');
  await pressButtons(page, 'Add people');
  await page.getByLabel('Search or add a name').fill('Sam');
  await pressButtons(page, 'Add “Sam”');
  await pressButtons(page, 'Done');
  await saveMomentWithPhotos(page, 'Dinner', 3);
  await pressButtons(page, 'New moment');
  await page.getByRole('checkbox', { name: 'Sam' }).click();
  await saveMomentWithPhotos(page, 'Coffee', 2);

  await openTab(page, 'Reels');
  await pressButtons(page, 'New reel');
  await selectRadio(page, 'Person');
  await page.getByRole('checkbox', { name: 'Sam' }).click();
  await pressButtons(page, 'Preview');
  await pressButtons(page, 'Save');
  await answerDialog(page, 'Not now');
  await pressButtons(page, 'Done');
  await pressButtons(page, 'With Sam, 5 photos · 12.5 s');
  const videoPath = await receiveSharedFile(locateButton(page, 'Share'));

  expect(await readVideoMetadata(videoPath)).toEqual({ codec: 'avc', durationSec: 12.5 });
});

test.describe('on a small screen with a fractional pixel ratio', () => {
  test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2.625 });

  test('a story poster measures 1080×1920', async ({ page }) => {
    await openApp(page, { journal: 'empty' });
    await pressButtons(page, 'Log your first');
    await saveMomentWithPhotos(page, 'Dinner', 2);
    await pressButtons(page, /, Dinner$/);
    await pressButtons(page, /^Dinner · /);
    await pressButtons(page, 'Share poster');

    const posterPath = await receiveSharedFile(locateButton(page, 'Share'));

    expect(await readImageSize(page, posterPath)).toEqual({ width: 1080, height: 1920 });
  });
});
