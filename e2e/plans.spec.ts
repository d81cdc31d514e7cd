import { expect } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';
import { answerDialog, pickTime } from './support/systemUi';

test('a planned hangout sends an alert that leads to its moment', async ({ page }) => {
  await openApp(page, { journal: 'sample', now: '2027-01-09T12:00:00Z' });
  await page.getByRole('button', { name: 'Plan hangout' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Picnic');
  await page.getByRole('button', { name: /^Time,/ }).click();
  await pickTime(page, '12:05');
  await page.getByRole('radio', { name: 'On time' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await answerDialog(page, 'Allow');

  await page.clock.fastForward('05:00');
  await page.getByRole('region', { name: 'Notification' }).getByText('Picnic').click();
  await page.getByRole('button', { name: 'Mark happened' }).click();
  await page.getByRole('radio', { name: 'Trip' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Trip, Saturday, January 9' })).toBeVisible();
});

test('the plan screens have no accessibility violations', async ({ page }) => {
  await openApp(page, { journal: 'sample', notificationPermission: 'denied' });

  await page.getByRole('button', { name: /^Dumpling night/ }).click();
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Edit plan' }).click();
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
