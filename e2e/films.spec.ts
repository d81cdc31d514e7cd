import { expect, type Page } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { fillField, locateButton, pressButtons, selectRadio } from './support/controls';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';

async function openFilmSearch(page: Page): Promise<void> {
  await pressButtons(page, 'Log your first');
  await selectRadio(page, 'Movie night');
  await pressButtons(page, /^Find film/);
}

test('a chosen film shows its stored poster after a restart', async ({ page }) => {
  await openApp(page, { journal: 'empty' });
  await openFilmSearch(page);

  await fillField(page, 'Film title', 'Alien');
  await expect(locateButton(page, 'Alien, 1979')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await pressButtons(page, 'Alien, 1979');
  await pressButtons(page, 'Save');
  await expect(locateButton(page, /Movie night/)).toBeVisible();
  await page.reload();
  await pressButtons(page, /Movie night/);

  await expect(page.getByRole('img', { name: 'Poster of Alien' })).toHaveJSProperty('naturalWidth', 120);
});

test('a title can be typed without a connection', async ({ page }) => {
  await openApp(page, { journal: 'empty', filmSourceMode: 'offline' });
  await openFilmSearch(page);

  await expect(page.getByText('Film search needs a connection')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await fillField(page, 'Film title', 'Tampopo');
  await pressButtons(page, 'Use title as typed');

  await expect(locateButton(page, 'Change film')).toBeVisible();
});
