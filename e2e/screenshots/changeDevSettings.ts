import type { Page } from '@playwright/test';

import { DEV_SETTINGS_KEY, type DevSettings } from '../../dev/browser/devSettings';

/** Changes the simulated phone while the app runs, as the dev panel does. */
export async function changeDevSettings(page: Page, changes: Partial<DevSettings>): Promise<void> {
  await page.evaluate(
    ({ key, values }) => {
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...values }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: DEV_SETTINGS_KEY, values: changes },
  );
}
