import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import JSZip from 'jszip';

import { listAccessibilityViolations } from './support/accessibility';
import { chooseBackup } from './support/chooseBackup';
import { locateButton, openTab, pressButtons } from './support/controls';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';
import { answerDialog, receiveSharedFile } from './support/systemUi';

interface ArchiveContent {
  records: unknown;
  /** Covers every entry except `data.json`. */
  hashesByName: Record<string, string>;
}

async function exportArchive(page: Page): Promise<Buffer> {
  await openTab(page, 'Profile');
  await pressButtons(page, /^Export backup/);
  const archivePath = await receiveSharedFile(locateButton(page, 'Create backup'));
  await pressButtons(page, 'Yes, it’s saved');
  return readFile(archivePath);
}

async function readArchiveContent(archive: Buffer): Promise<ArchiveContent> {
  const { 'data.json': documentEntry, ...fileEntries } = (await JSZip.loadAsync(archive)).files;
  const { exportedAt, settings, ...records } = JSON.parse(await documentEntry!.async('string'));
  const hashesByName: Record<string, string> = {};
  for (const [name, entry] of Object.entries(fileEntries)) {
    hashesByName[name] = createHash('sha256')
      .update(await entry.async('uint8array'))
      .digest('hex');
  }
  return { records, hashesByName };
}

test('check 10: backup round trip', async ({ page }) => {
  await openApp(page, { journal: 'sample' });
  const archive = await exportArchive(page);

  await openApp(page, { journal: 'empty' });
  await pressButtons(page, /^Import backup/);
  await chooseBackup(page, archive);
  await expect(page.getByLabel(/^Photos: [1-9]\d* in the backup, 0 on this phone$/)).toBeVisible();
  await expect(page.getByText('missing')).toBeHidden();
  expect(await listAccessibilityViolations(page)).toEqual([]);
  await pressButtons(page, 'Import');
  await pressButtons(page, 'Open Timeline');
  await page.reload();

  expect(await readArchiveContent(await exportArchive(page))).toEqual(await readArchiveContent(archive));
});

test('check 11: corrupt backup', async ({ page }) => {
  await openApp(page, { journal: 'sample' });
  const archive = await exportArchive(page);

  await pressButtons(page, /^Import backup/);
  await chooseBackup(page, archive.subarray(0, archive.length / 2));

  await expect(page.getByRole('alertdialog')).toContainText('This backup is incomplete');
  await answerDialog(page, 'OK');
  await page.reload();
  expect(await readArchiveContent(await exportArchive(page))).toEqual(await readArchiveContent(archive));
});
