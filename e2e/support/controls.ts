import type { FrameLocator, Locator, Page } from '@playwright/test';

/** The app fills the page in a phone-sized window, and an iframe in a wide one. */
type App = Page | FrameLocator;

/** Returns the first match, because a pattern can match several rows of a list. */
export function locateButton(app: App, name: string | RegExp): Locator {
  return app.getByRole('button', { name, exact: true }).first();
}

export function locateTab(app: App, name: string): Locator {
  return app.getByRole('tab', { name });
}

/** Presses each button in turn. */
export async function pressButtons(app: App, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await locateButton(app, name).click();
  }
}

export async function openTab(app: App, name: string): Promise<void> {
  await locateTab(app, name).click();
}

export async function selectRadio(app: App, name: string | RegExp): Promise<void> {
  await app.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(app: App, name: string, text: string): Promise<void> {
  await app.getByRole('textbox', { name, exact: true }).fill(text);
}
