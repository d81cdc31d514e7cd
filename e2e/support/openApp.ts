import type { FrameLocator, Page } from '@playwright/test';

import { DEV_SETTINGS_KEY, type DevSettings } from '../../dev/browser/devSettings';
import type { JournalName } from '../../dev/journals/seedJournal';
import { locateTab } from './controls';

interface OpenAppOptions extends Partial<DevSettings> {
  journal: JournalName;
}

async function loadPreview(page: Page, { journal, ...devSettings }: OpenAppOptions): Promise<void> {
  // The script also runs on a reload, which must keep the settings that have changed since.
  await page.addInitScript(({ key, json }) => localStorage.setItem(key, localStorage.getItem(key) ?? json), {
    key: DEV_SETTINGS_KEY,
    json: JSON.stringify({ notificationPermission: 'granted', ...devSettings }),
  });
  await page.goto(`/?journal=${journal}`);
}

/**
 * Resets the journal and resolves when the first screen is visible. `page.reload()` then restarts the app.
 * `notificationPermission` defaults to `granted`, so that no prompt interrupts a test.
 */
export async function openApp(page: Page, options: OpenAppOptions): Promise<void> {
  await loadPreview(page, options);
  await page.getByRole('heading').first().waitFor();
}

/** Like `openApp`, for a wide window. Returns the app's iframe, which has the dev panel beside it. */
export async function openFramedApp(page: Page, options: OpenAppOptions): Promise<FrameLocator> {
  await loadPreview(page, options);
  const app = locateFramedApp(page);
  await locateTab(app, 'Timeline').waitFor();
  return app;
}

export function locateFramedApp(page: Page): FrameLocator {
  return page.getByTitle('Fondly').contentFrame();
}
