import type { Page } from '@playwright/test';

import { locateButton } from './controls';
import { chooseFiles } from './systemUi';

/** Picks `archive` on the open import screen. */
export async function chooseBackup(page: Page, archive: Buffer): Promise<void> {
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: archive };
  await chooseFiles(locateButton(page, 'Choose backup file'), file);
}
