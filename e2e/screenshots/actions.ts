import type { FrameLocator, Locator, Page } from '@playwright/test';

import { DEV_SETTINGS_KEY, type DevSettings } from '../../dev/browser/devSettings';
import type { JournalName } from '../../dev/journals/seedJournal';
import { openApp } from '../support/openApp';

/** Fixed, so that every run shows the same content. */
export const SCREENSHOT_TIME = '2027-01-09T12:00:00Z';

export async function openJournal(page: Page, journal: JournalName, settings?: Partial<DevSettings>): Promise<void> {
  await openApp(page, { journal, now: SCREENSHOT_TIME, notificationPermission: 'granted', ...settings });
}

export function locateButton(page: Page | FrameLocator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).first();
}

/** Presses each button in turn. */
export async function pressButtons(page: Page | FrameLocator, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await locateButton(page, name).click();
  }
}

export async function openTab(page: Page | FrameLocator, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function selectRadio(page: Page | FrameLocator, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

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
