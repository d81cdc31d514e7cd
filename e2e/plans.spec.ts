import { expect } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { fillField, locateButton, pressButtons, selectRadio } from './support/controls';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';
import { answerDialog, pickTime } from './support/systemUi';

test('a planned hangout sends an alert that leads to its moment', async ({ page }) => {
  await openApp(page, { journal: 'empty', notificationPermission: 'undetermined' });
  await pressButtons(page, 'Plan hangout');
  await fillField(page, 'Title', 'Picnic');
  await pressButtons(page, /^Time,/);
  await pickTime(page, '12:05');
  await selectRadio(page, 'On time');
  await pressButtons(page, 'Save');
  await answerDialog(page, 'Allow');
  // An alert whose time has passed is never scheduled, so the clock must not jump first.
  await page.waitForFunction(() => localStorage.getItem('fondly.alerts')?.includes('Picnic'));

  await page.clock.fastForward('05:00');
  await page.getByRole('region', { name: 'Notification' }).getByText('Picnic').click();
  await pressButtons(page, 'Mark happened');
  await selectRadio(page, 'Trip');
  await pressButtons(page, 'Save');

  await expect(locateButton(page, 'Trip, Saturday, January 9')).toBeVisible();
});

test('the plan screens have no accessibility violations', async ({ page }) => {
  await openApp(page, { journal: 'sample', notificationPermission: 'denied' });

  await pressButtons(page, /^Dumpling night/);
  await locateButton(page, 'Open Settings').waitFor();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await pressButtons(page, 'Edit plan');
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
