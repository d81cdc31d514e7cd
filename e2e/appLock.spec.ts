import { expect } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { openTab, pressButtons } from './support/controls';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';
import { answerDialog } from './support/systemUi';

test('the app lock hides the journal after a restart until the user authenticates', async ({ page }) => {
  await openApp(page, { journal: 'empty' });
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await answerDialog(page, 'Authenticate');
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await page.reload();
  await answerDialog(page, 'Cancel');

  await expect(page.getByText('Fondly is locked')).toBeVisible();
  await expect(page.getByText('No moments yet')).toHaveCount(0);
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await pressButtons(page, 'Unlock');
  await answerDialog(page, 'Authenticate');

  await expect(page.getByText('No moments yet')).toBeVisible();
});
