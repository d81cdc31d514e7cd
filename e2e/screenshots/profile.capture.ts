import type { Page } from '@playwright/test';

import { chooseBackup } from '../support/chooseBackup';
import { locateButton, openTab, pressButtons } from '../support/controls';
import { test } from '../support/fixtures';
import { openApp, openFramedApp } from '../support/openApp';
import { answerDialog, chooseFiles, receiveSharedFile } from '../support/systemUi';
import { captureScrollingState, captureState } from './captureState';

/** Leaves every later file read pending, so that a progress screen stays visible. */
async function suspendFileReads(page: Page): Promise<void> {
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => {});
  });
}

test('profile and its pages', async ({ page }) => {
  await openApp(page, { journal: 'sample' });
  await openTab(page, 'Profile');
  await captureScrollingState(page, 'profile');
  await pressButtons(page, /^Year in review/);
  await captureScrollingState(page, 'year-review');
  await pressButtons(page, /^June:/);
  await captureState(page, 'year-review-month');
  await pressButtons(page, 'Done');
  await page.getByRole('heading').last().scrollIntoViewIfNeeded();
  await captureScrollingState(page, 'year-review-end');
  await pressButtons(page, 'Back', /^Storage used/);
  await captureScrollingState(page, 'storage');
  await pressButtons(page, 'Back', 'Privacy');
  await captureScrollingState(page, 'privacy');
  await pressButtons(page, 'Back', 'Film database');
  await captureState(page, 'film-database');
});

test('export and import', async ({ page }) => {
  await openApp(page, { journal: 'sample' });
  await openTab(page, 'Profile');
  await pressButtons(page, /^Export backup/);
  await captureState(page, 'export');
  const archivePath = await receiveSharedFile(locateButton(page, 'Create backup'));
  await captureState(page, 'export-confirmation');
  await pressButtons(page, 'Yes, it’s saved', /^Import backup/);
  await captureState(page, 'import');
  await chooseBackup(page, Buffer.from('invalid'));
  await captureState(page, 'import-error');
  await answerDialog(page, 'OK');
  await chooseFiles(locateButton(page, 'Choose backup file'), archivePath);
  await locateButton(page, 'Choose another file').waitFor();
  await captureScrollingState(page, 'import-review');
  await suspendFileReads(page);
  await pressButtons(page, 'Back', /^Export backup/, 'Create backup');
  await captureState(page, 'export-progress');
});

test('app lock', async ({ page }) => {
  await openApp(page, { journal: 'empty' });
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await answerDialog(page, 'Authenticate');
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
  await page.reload();
  await answerDialog(page, 'Cancel');
  await captureState(page, 'lock');
});

test('recovery', async ({ page }) => {
  // Only a wide window has the dev panel.
  await page.setViewportSize({ width: 1280, height: 900 });
  const framedApp = await openFramedApp(page, { journal: 'sample' });
  await pressButtons(page, 'Damage storage');
  await framedApp.getByText('Your journal didn’t open').waitFor();
  await page.setViewportSize({ width: 390, height: 844 });
  await page.reload();
  await locateButton(page, /^Import backup/).waitFor();
  await captureState(page, 'recovery');
});
