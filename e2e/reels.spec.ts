import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { BufferSource, Input, MP4 } from 'mediabunny';

import { test } from './support/fixtures';
import { openApp } from './support/openApp';
import { answerDialog, choosePhotos, receiveSharedFile } from './support/systemUi';

/** The browser draws and encodes in software. */
const RENDER_TIMEOUT_MS = 120_000;

function locateButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function saveMomentWithPhotos(page: Page, typeLabel: string, photoCount: number) {
  await page.getByRole('radio', { name: typeLabel }).click();
  await choosePhotos(locateButton(page, 'Add photos'), photoCount);
  await locateButton(page, `Remove photo ${photoCount}`).waitFor();
  await locateButton(page, 'Save').click();
}

async function readVideoMetadata(path: string) {
  const input = new Input({ source: new BufferSource(await readFile(path)), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  return { codec: await track?.getCodec(), durationSec: await input.computeDuration() };
}

async function readImageSize(page: Page, path: string) {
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
  test.slow();
  await openApp(page, { journal: 'empty' });
  await locateButton(page, 'Log your first').click();
  await locateButton(page, 'Add people').click();
  await page.getByLabel('Search or add a name').fill('Sam');
  await locateButton(page, 'Add “Sam”').click();
  await locateButton(page, 'Done').click();
  await saveMomentWithPhotos(page, 'Dinner', 3);
  await locateButton(page, 'New moment').click();
  await page.getByRole('checkbox', { name: 'Sam' }).click();
  await saveMomentWithPhotos(page, 'Coffee', 2);

  await page.getByRole('tab', { name: 'Reels' }).click();
  await locateButton(page, 'New reel').click();
  await page.getByRole('radio', { name: 'Person' }).click();
  await page.getByRole('checkbox', { name: 'Sam' }).click();
  await locateButton(page, 'Preview').click();
  await locateButton(page, 'Save').click({ timeout: RENDER_TIMEOUT_MS });
  await answerDialog(page, 'Not now');
  await locateButton(page, 'Done').click();
  await locateButton(page, 'With Sam, 5 photos · 12.5 s').click();
  const videoPath = await receiveSharedFile(locateButton(page, 'Share'));

  expect(await readVideoMetadata(videoPath)).toEqual({ codec: 'avc', durationSec: 12.5 });
});

test.describe('on a small screen with a fractional pixel ratio', () => {
  test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2.625 });

  test('a story poster measures 1080×1920', async ({ page }) => {
    await openApp(page, { journal: 'empty' });
    await locateButton(page, 'Log your first').click();
    await saveMomentWithPhotos(page, 'Dinner', 2);
    await page.getByRole('button', { name: /, Dinner$/ }).click();
    await page.getByRole('button', { name: /^Dinner · / }).click();
    await locateButton(page, 'Share poster').click();

    const posterPath = await receiveSharedFile(locateButton(page, 'Share'));

    expect(await readImageSize(page, posterPath)).toEqual({ width: 1080, height: 1920 });
  });
});
