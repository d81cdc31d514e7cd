import { locateButton, openTab, pressButtons, selectRadio } from '../support/controls';
import { test } from '../support/fixtures';
import { openApp } from '../support/openApp';
import { answerDialog } from '../support/systemUi';
import { captureScrollingState, captureState } from './captureState';

/** The browser draws and encodes in software. */
const RENDER_TIMEOUT_MS = 240_000;

test('reels and posters', async ({ page }) => {
  await openApp(page, { journal: 'sample', photoLibraryPermission: 'denied' });
  await pressButtons(page, /^Friday, January 8/, /^Dinner with/, 'Share poster');
  await captureState(page, 'poster-moment');
  await pressButtons(page, 'Save');
  await answerDialog(page, 'Not now');
  await pressButtons(page, 'Add to Photos');
  await captureState(page, 'poster-permission-denied');
  await pressButtons(page, 'Close', 'Back', 'Back');
  await openTab(page, 'People');
  await pressButtons(page, /^Inês/, 'Make a poster of your year');
  await selectRadio(page, 'Dusk');
  await captureState(page, 'poster-person');
  await pressButtons(page, 'Close', 'Back');

  await openTab(page, 'Reels');
  await pressButtons(page, 'New reel');
  await selectRadio(page, 'Year');
  await captureScrollingState(page, 'reel-form-year');
  await selectRadio(page, 'Last 4 weeks');
  await pressButtons(page, 'Clear');
  for (const photoIndex of [0, 1, 2, 3]) {
    await page.getByRole('checkbox').nth(photoIndex).click();
  }
  await captureState(page, 'reel-form');
  await pressButtons(page, 'Preview');
  await captureState(page, 'reel-progress');
  await locateButton(page, 'Save').waitFor({ timeout: RENDER_TIMEOUT_MS });
  await captureState(page, 'reel-preview');
  await pressButtons(page, 'Save');
  await answerDialog(page, 'Not now');
  await pressButtons(page, 'Done');
  await captureState(page, 'reels');
  await pressButtons(page, /4 photos/);
  await captureState(page, 'reel');
  await pressButtons(page, 'Back', /Dinner/);
  await captureState(page, 'poster');
});
