import path from 'node:path';

import type { Page } from '@playwright/test';

import { openTab, pressButtons, selectRadio } from '../support/controls';
import { test } from '../support/fixtures';
import { openFramedApp } from '../support/openApp';
import { OUTPUT_DIRECTORY, waitForRender } from './captureState';

const BACKGROUNDS = {
  light: 'linear-gradient(160deg, #eef1ea, #d3dfd6)',
  dark: 'linear-gradient(160deg, #2f3d33, #17232b)',
};

// A wide window shows the app in a phone frame.
test.use({ viewport: { width: 1280, height: 920 }, deviceScaleFactor: 1.25 });

async function capturePhone(page: Page): Promise<Buffer> {
  await waitForRender(page.frame({ url: /framed/ })!);
  return page.getByRole('main').screenshot();
}

async function writeComposite(page: Page, colorScheme: keyof typeof BACKGROUNDS, images: Buffer[]): Promise<void> {
  const compositePage = await page.context().newPage();
  await compositePage.setViewportSize({ width: 1840, height: 960 });
  await compositePage.setContent(`
    <style>
      body { display: flex; align-items: center; justify-content: space-evenly; height: 100vh; margin: 0; }
      body { background: ${BACKGROUNDS[colorScheme]}; }
      img { height: 864px; border-radius: 60px; box-shadow: 0 0 0 2px #555b55, 0 16px 32px #0004; }
    </style>
    ${images.map((image) => `<img src="data:image/png;base64,${image.toString('base64')}">`).join('')}`);
  await compositePage.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'readme', `${colorScheme}.jpg`), quality: 72 });
}

test('README image, light', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  const app = await openFramedApp(page, { journal: 'sample' });
  const timelineImage = await capturePhone(page);
  await pressButtons(app, /^Friday, January 8/);
  const dayImage = await capturePhone(page);
  await pressButtons(app, /^Dinner with/, 'Edit');
  const formImage = await capturePhone(page);
  await pressButtons(app, 'Cancel', 'Back', 'Back');
  await openTab(app, 'People');
  await pressButtons(app, /^Maya Okafor/);
  await writeComposite(page, 'light', [timelineImage, formImage, dayImage, await capturePhone(page)]);
});

test('README image, dark', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  const app = await openFramedApp(page, { journal: 'sample' });
  await pressButtons(app, /^Friday, January 1,/, /^Trip with/);
  const momentImage = await capturePhone(page);
  await pressButtons(app, 'Back', 'Back');
  await openTab(app, 'People');
  const peopleImage = await capturePhone(page);
  await pressButtons(app, /^Inês/, 'Make a poster of your year');
  await selectRadio(app, 'Dusk');
  const posterImage = await capturePhone(page);
  await pressButtons(app, 'Close', 'Back');
  await openTab(app, 'Profile');
  await pressButtons(app, /^Year in review/);
  await writeComposite(page, 'dark', [momentImage, peopleImage, await capturePhone(page), posterImage]);
});
