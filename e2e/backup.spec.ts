import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import JSZip from 'jszip';

import { listAccessibilityViolations } from './support/accessibility';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';
import { answerDialog, chooseFiles, receiveSharedFile } from './support/systemUi';

async function exportArchive(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Export backup' }).click();
  const archivePath = await receiveSharedFile(page.getByRole('button', { name: 'Create backup' }));
  await page.getByRole('button', { name: 'Yes, it’s saved' }).click();
  return readFile(archivePath);
}

async function chooseArchive(page: Page, buffer: Buffer) {
  await page.getByRole('button', { name: 'Import backup' }).click();
  await chooseFiles(page.getByRole('button', { name: 'Choose backup file' }), {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer,
  });
}

/** Returns the records, and the hash of every other entry. */
async function readArchiveContent(archive: Buffer) {
  const { 'data.json': documentEntry, ...fileEntries } = (await JSZip.loadAsync(archive)).files;
  const { exportedAt, settings, ...records } = JSON.parse(await documentEntry.async('string'));
  const hashesByName: Record<string, string> = {};
  for (const [name, entry] of Object.entries(fileEntries)) {
    hashesByName[name] = createHash('sha256')
      .update(await entry.async('uint8array'))
      .digest('hex');
  }
  return { records, hashesByName };
}

test('check 10: backup round trip', async ({ page }) => {
  await openApp(page, { journal: 'sample', notificationPermission: 'granted' });
  const archive = await exportArchive(page);

  await openApp(page, { journal: 'empty' });
  await chooseArchive(page, archive);
  await expect(page.getByLabel(/^Photos: [1-9]\d* in the backup, 0 on this phone$/)).toBeVisible();
  await expect(page.getByText('missing')).toBeHidden();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('button', { name: 'Open Timeline' }).click();
  await page.reload();

  expect(await readArchiveContent(await exportArchive(page))).toEqual(await readArchiveContent(archive));
});

test('check 11: corrupt backup', async ({ page }) => {
  await openApp(page, { journal: 'sample', notificationPermission: 'granted' });
  const archive = await exportArchive(page);

  await chooseArchive(page, archive.subarray(0, archive.length / 2));

  await expect(page.getByRole('alertdialog')).toContainText('This backup is incomplete');
  await answerDialog(page, 'OK');
  await page.reload();
  expect(await readArchiveContent(await exportArchive(page))).toEqual(await readArchiveContent(archive));
});
