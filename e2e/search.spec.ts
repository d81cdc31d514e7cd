import { expect } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { openTab, pressButtons } from './support/controls';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';

test('search results have no accessibility violations', async ({ page }) => {
  await openApp(page, { journal: 'sample' });

  await pressButtons(page, 'Search');
  await page.getByRole('textbox', { name: 'Search your journal' }).pressSequentially('ines');
  await page.getByRole('heading', { name: /^\d+ moments$/ }).waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('the year in review has no accessibility violations', async ({ page }) => {
  await openApp(page, { journal: 'sample' });

  await openTab(page, 'Profile');
  await pressButtons(page, /^Year in review/);
  await page.getByRole('heading', { name: 'Who you saw most' }).waitFor();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
