import { expect, type Page } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';

async function openFilmSearch(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Log your first' }).click();
  await page.getByRole('radio', { name: 'Movie night' }).click();
  await page.getByRole('button', { name: 'Find film' }).click();
}

test('a chosen film shows its stored poster after a restart', async ({ page }) => {
  await openApp(page, { journal: 'empty' });
  await openFilmSearch(page);

  await page.getByRole('textbox', { name: 'Film title' }).fill('Alien');
  await expect(page.getByRole('button', { name: 'Alien, 1979' })).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Alien, 1979' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Movie night/ })).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: /Movie night/ }).click();

  await expect(page.getByRole('img', { name: 'Poster of Alien' })).toHaveJSProperty('naturalWidth', 120);
});

test('a title can be typed without a connection', async ({ page }) => {
  await openApp(page, { journal: 'empty', filmSourceMode: 'offline' });
  await openFilmSearch(page);

  await expect(page.getByText('Film search needs a connection')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('textbox', { name: 'Film title' }).fill('Tampopo');
  await page.getByRole('button', { name: 'Use title as typed' }).click();

  await expect(page.getByRole('button', { name: 'Change film' })).toBeVisible();
});
