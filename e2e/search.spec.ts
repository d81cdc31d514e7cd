import { expect } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';

test('search results have no accessibility violations', async ({ page }) => {
  await openApp(page, { journal: 'sample', now: '2027-01-09T12:00:00Z', notificationPermission: 'granted' });

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('textbox', { name: 'Search your journal' }).pressSequentially('ines');
  await page.getByRole('heading', { name: /^\d+ moments$/ }).waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the year in review has no accessibility violations', async ({ page }) => {
  await openApp(page, { journal: 'sample', now: '2027-01-09T12:00:00Z', notificationPermission: 'granted' });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Year in review/ }).click();
  await page.getByRole('heading', { name: 'Who you saw most' }).waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
