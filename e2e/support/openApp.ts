import type { Page } from '@playwright/test';

import { DEV_SETTINGS_KEY, type DevSettings } from '../../dev/browser/devSettings';
import type { JournalName } from '../../dev/journals/seedJournal';

interface OpenAppOptions extends Partial<DevSettings> {
  journal: JournalName;
  /** An ISO 8601 instant from which the page's clock runs. Defaults to the real time. */
  now?: string;
}

/** Resets the journal and resolves when the first screen is visible. `page.reload()` then restarts the app. */
export async function openApp(page: Page, { journal, now, ...devSettings }: OpenAppOptions): Promise<void> {
  if (now) {
    await page.clock.install({ time: now });
  }
  await page.addInitScript(({ key, json }) => localStorage.setItem(key, localStorage.getItem(key) ?? json), {
    key: DEV_SETTINGS_KEY,
    json: JSON.stringify(devSettings),
  });
  await page.goto(`/?journal=${journal}`);
  await page.getByRole('heading').first().waitFor();
}
