import { expect } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { locateTab, openTab, pressButtons, selectRadio } from './support/controls';
import { test } from './support/fixtures';
import { locateFramedApp, openApp, openFramedApp } from './support/openApp';

test('a change survives a reload after ?journal= has reset the journal', async ({ page }) => {
  await openApp(page, { journal: 'empty' });
  await openTab(page, 'Profile');
  await selectRadio(page, 'Dark');
  await page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();

  await page.reload();
  await openTab(page, 'Profile');

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a system dialog follows the Appearance setting', async ({ page }) => {
  await openApp(page, { journal: 'empty' });
  await openTab(page, 'Profile');
  await selectRadio(page, 'Dark');

  await page.getByRole('switch', { name: 'App lock' }).click();

  await expect(page.getByRole('alertdialog')).toHaveCSS('background-color', 'rgb(36, 36, 38)');
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the dev panel fires a pending alert of the sample journal', async ({ page }) => {
    await page.goto('/');
    const app = locateFramedApp(page);
    await locateTab(app, 'Timeline').waitFor();
    await page.getByRole('combobox', { name: 'Notifications' }).selectOption('Allowed');

    await pressButtons(page, /^Fire now/);

    await expect(app.getByRole('region', { name: 'Notification' })).toBeVisible();
  });

  test('"Damage storage" opens the recovery screen', async ({ page }) => {
    const app = await openFramedApp(page, { journal: 'sample' });

    await pressButtons(page, 'Damage storage');

    await expect(app.getByText('Your journal didn’t open')).toBeVisible();
  });
});
