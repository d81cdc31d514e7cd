import { expect, type FrameLocator, type Page } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';

test('a change survives a reload after ?journal= has reset the journal', async ({ page }) => {
  await openApp(page, { journal: 'empty' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Dark', checked: true }).waitFor();

  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a system dialog follows the Appearance setting', async ({ page }) => {
  await openApp(page, { journal: 'empty' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.getByRole('switch', { name: 'App lock' }).click();

  await expect(page.getByRole('alertdialog')).toHaveCSS('background-color', 'rgb(36, 36, 38)');
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  function locateApp(page: Page): FrameLocator {
    return page.getByTitle('Fondly').contentFrame();
  }

  test('the dev panel fires a pending alert of the sample journal', async ({ page }) => {
    await page.goto('/');
    await locateApp(page).getByRole('tab', { name: 'Timeline' }).waitFor();
    await page.getByRole('combobox', { name: 'Notifications' }).selectOption('Allowed');

    await page.getByRole('button', { name: 'Fire now' }).first().click();

    await expect(locateApp(page).getByRole('region', { name: 'Notification' })).toBeVisible();
  });

  test('"Damage storage" opens the recovery screen', async ({ page }) => {
    await page.goto('/');
    await locateApp(page).getByRole('tab', { name: 'Timeline' }).waitFor();

    await page.getByRole('button', { name: 'Damage storage' }).click();

    await expect(locateApp(page).getByText('Your journal didn’t open')).toBeVisible();
  });
});
