import { expect, type Page } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { fillField, locateButton, openTab, pressButtons, selectRadio } from './support/controls';
import { createRotatedJpeg } from './support/createJpeg';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';
import { listStoredPhotos } from './support/storedPhotos';
import { chooseFiles, choosePhotos } from './support/systemUi';

async function openDinnerForm(page: Page): Promise<void> {
  await pressButtons(page, 'Log your first');
  await selectRadio(page, 'Dinner');
}

/** Starts on Timeline and ends on the dinner's detail. */
async function expectDinnerByWeekDayAndPerson(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Jan 3–9' })).toBeVisible();
  await pressButtons(page, 'Today, Dinner with Sam');
  const dayCard = locateButton(page, /^Dinner with Sam.*Osteria Verde/);
  await expect(dayCard.locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);

  await pressButtons(page, 'Back');
  await openTab(page, 'People');
  await pressButtons(page, 'Sam, Last met today');
  await pressButtons(page, 'Dinner with Sam, Saturday, January 9');
  await expect(locateButton(page, 'Photo 2 of 2')).toBeVisible();
}

test('a dinner with photos is found by week, day and person, also after a restart', async ({ page }) => {
  await openApp(page, { journal: 'empty' });
  await openTab(page, 'People');
  await pressButtons(page, 'Add a person');
  await fillField(page, 'Name', 'Sam');
  await pressButtons(page, 'Save');

  await openTab(page, 'Timeline');
  await openDinnerForm(page);
  await page.getByRole('checkbox', { name: 'Sam' }).click();
  await fillField(page, 'Place', 'Osteria Verde');
  await choosePhotos(locateButton(page, 'Add photos'), 2);
  await pressButtons(page, 'Save');

  await expectDinnerByWeekDayAndPerson(page);
  await page.reload();
  await expectDinnerByWeekDayAndPerson(page);
});

test('a rotated photo and its thumbnail are stored upright, without GPS data', async ({ page }) => {
  await openApp(page, { journal: 'empty' });
  await openDinnerForm(page);
  const file = { name: 'portrait.jpg', mimeType: 'image/jpeg', buffer: await createRotatedJpeg(page) };

  await chooseFiles(locateButton(page, 'Add photos'), file);
  await locateButton(page, 'Remove photo 1').waitFor();

  expect(await listStoredPhotos(page)).toEqual([
    { width: 1536, height: 2048, hasExif: false },
    { width: 360, height: 480, hasExif: false },
  ]);
});

test('a 15-line note on a small phone keeps its last line and Save in view', async ({ page }) => {
  const note = Array.from({ length: 15 }, (_, lineIndex) => lineIndex + 1).join('\n');
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page, { journal: 'empty' });
  await openDinnerForm(page);
  const noteField = page.getByRole('textbox', { name: 'Note' });
  const saveButton = locateButton(page, 'Save');

  await noteField.pressSequentially(note);
  await page.getByRole('heading', { name: 'New moment' }).click();

  const noteBottom = await noteField.evaluate((field) => field.getBoundingClientRect().top + field.scrollHeight);
  const saveTop = await saveButton.evaluate((button) => button.getBoundingClientRect().top);
  expect(noteBottom).toBeLessThanOrEqual(saveTop);
  await expect(saveButton).toBeInViewport({ ratio: 1 });
  await expect(noteField).toHaveValue(note);
});

test('the people screens have no accessibility violations', async ({ page }) => {
  await openApp(page, { journal: 'sample' });
  await openTab(page, 'People');
  await locateButton(page, /^Maya Okafor/).waitFor();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await pressButtons(page, /^Maya Okafor/);
  await locateButton(page, 'Edit').waitFor();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await pressButtons(page, 'Edit');
  await locateButton(page, /^Merge with a duplicate/).waitFor();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await pressButtons(page, /^Merge with a duplicate/);
  await locateButton(page, /^Amara Diallo/).waitFor();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await pressButtons(page, /^Amara Diallo/);
  await locateButton(page, 'Merge').waitFor();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
