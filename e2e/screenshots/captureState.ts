import path from 'node:path';

import { expect, type Frame, type Page } from '@playwright/test';

import { listAccessibilityViolations } from '../support/accessibility';
import { changeDevSettings } from './changeDevSettings';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Exceeds the longest fade. */
const RENDER_DELAY_MS = 300;

interface Variant {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

const DEFAULT_VARIANT: Variant = { width: 390, height: 844, colorScheme: 'light', fontScale: 1 };

const PHONE_VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { width: 390, height: 844, colorScheme: 'dark', fontScale: 1 },
  { width: 320, height: 568, colorScheme: 'dark', fontScale: 1 },
  { width: 320, height: 568, colorScheme: 'light', fontScale: 1 },
  { width: 320, height: 568, colorScheme: 'light', fontScale: 2 },
];

const TALL_VARIANTS: Variant[] = [
  { width: 320, height: 2200, colorScheme: 'light', fontScale: 2 },
  { width: 390, height: 2200, colorScheme: 'light', fontScale: 1 },
];

export async function waitForRender(app: Page | Frame): Promise<void> {
  await app.waitForFunction(() => [...document.images].every((image) => image.complete || image.loading === 'lazy'));
  // `onLayout` runs on the page's emulated clock, which can lag behind real time.
  await app.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), RENDER_DELAY_MS);
}

async function applyVariant(page: Page, { width, height, colorScheme, fontScale }: Variant): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await changeDevSettings(page, { fontScale });
}

/** Returns the label and size of each control under 44 pt. A row of at least 240 pt may be 32 pt high. */
function listSmallTouchTargets(page: Page): Promise<string[]> {
  const controls = page.locator('[role=button], [role=radio], [role=checkbox], [role=tab]').filter({ visible: true });
  return controls.evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter(({ offsetWidth, offsetHeight }) => offsetWidth < 44 || offsetHeight < (offsetWidth >= 240 ? 32 : 44))
      .map(({ ariaLabel, offsetWidth, offsetHeight }) => `${ariaLabel}: ${offsetWidth}×${offsetHeight}`),
  );
}

/** Writes `screenshots/<variant>/<stateName>.png` for each variant, and reports accessibility violations. */
export async function captureState(page: Page, stateName: string, variants = PHONE_VARIANTS): Promise<void> {
  for (const variant of variants) {
    const directoryName = `${variant.width}x${variant.height}-${variant.colorScheme}-text${variant.fontScale * 100}`;
    await applyVariant(page, variant);
    await waitForRender(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directoryName, `${stateName}.png`) });

    expect.soft(await listSmallTouchTargets(page), `touch targets in ${directoryName}/${stateName}`).toEqual([]);
    // axe is slow, so it runs once for each colour scheme.
    if (variant.height === DEFAULT_VARIANT.height) {
      expect.soft(await listAccessibilityViolations(page), `axe in ${directoryName}/${stateName}`).toEqual([]);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
}

/** Also captures the content below the fold, in tall viewports. */
export async function captureScrollingState(page: Page, stateName: string): Promise<void> {
  await captureState(page, stateName, [...PHONE_VARIANTS, ...TALL_VARIANTS]);
}
