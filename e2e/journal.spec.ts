import { expect, type Page } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';
import { createRotatedJpeg, listStoredPhotos } from './support/storedPhotos';
import { chooseFiles, choosePhotos } from './support/systemUi';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openDinnerForm(page: Page): Promise<void> {
  await pressButton(page, 'Log your first');
  await page.getByRole('radio', { name: 'Dinner' }).click();
}

/** Starts on Timeline and ends on the dinner's detail. */
async function expectDinnerByWeekDayAndPerson(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Jan 3–9' })).toBeVisible();
  await pressButton(page, 'Today, Dinner with Sam');
  const dayCard = page.getByRole('button', { name: /^Dinner with Sam.*Osteria Verde/ });
  await expect(dayCard.locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'People' }).click();
  await pressButton(page, 'Sam, Last met today');
  await pressButton(page, 'Dinner with Sam, Saturday, January 9');
  await expect(page.getByRole('button', { name: 'Photo 2 of 2' })).toBeVisible();
}

test('a dinner with photos is found by week, day and person, also after a restart', async ({ page }) => {
  await openApp(page, { journal: 'empty', now: '2027-01-09T20:00:00Z', notificationPermission: 'granted' });
  await page.getByRole('tab', { name: 'People' }).click();
  await pressButton(page, 'Add a person');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Sam');
  await pressButton(page, 'Save');

  await page.getByRole('tab', { name: 'Timeline' }).click();
  await openDinnerForm(page);
  await page.getByRole('checkbox', { name: 'Sam' }).click();
  await page.getByRole('textbox', { name: 'Place' }).fill('Osteria Verde');
  await choosePhotos(page.getByRole('button', { name: 'Add photos' }), 2);
  await pressButton(page, 'Save');

  await expectDinnerByWeekDayAndPerson(page);
  await page.reload();
  await expectDinnerByWeekDayAndPerson(page);
});

test('a rotated photo and its thumbnail are stored upright, without GPS data', async ({ page }) => {
  await openApp(page, { journal: 'empty' });
  await openDinnerForm(page);
  const file = { name: 'portrait.jpg', mimeType: 'image/jpeg', buffer: await createRotatedJpeg(page) };

  await chooseFiles(page.getByRole('button', { name: 'Add photos' }), file);
  await page.getByRole('button', { name: 'Remove photo 1' }).waitFor();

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
  const saveButton = page.getByRole('button', { name: 'Save' });

  await noteField.pressSequentially(note);
  await page.getByRole('heading', { name: 'New moment' }).click();

  const noteBottom = await noteField.evaluate((field) => field.getBoundingClientRect().top + field.scrollHeight);
  const saveTop = await saveButton.evaluate((button) => button.getBoundingClientRect().top);
  expect(noteBottom).toBeLessThanOrEqual(saveTop);
  await expect(saveButton).toBeInViewport({ ratio: 1 });
  await expect(noteField).toHaveValue(note);
});

test('the people screens have no accessibility violations', async ({ page }) => {
  await openApp(page, { journal: 'sample', notificationPermission: 'granted' });
  await page.getByRole('tab', { name: 'People' }).click();

  for (const buttonName of [/^Maya Okafor/, 'Edit', /^Merge with a duplicate/, /^Amara Diallo/, 'Merge']) {
    await page.getByRole('button', { name: buttonName, exact: true }).waitFor();
    expect(await listAccessibilityViolations(page)).toEqual([]);
    await pressButton(page, buttonName);
  }
});
