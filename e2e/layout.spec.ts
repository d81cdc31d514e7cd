import { expect, type Page } from '@playwright/test';

import { openTab, pressButtons } from './support/controls';
import { test } from './support/fixtures';
import { chooseLongTextBackup, LONG_NAME } from './support/longTextBackup';
import { openApp } from './support/openApp';

/** Returns each text of a control that leaves the control's bounds or overlaps another of its texts or icons. */
function listMisplacedTexts(page: Page): Promise<string[]> {
  return page.locator('[role=button]:visible, [role=tab]:visible').evaluateAll((controls) => {
    function getOverlapArea(first: Element, second: Element): number {
      const [firstBox, secondBox] = [first.getBoundingClientRect(), second.getBoundingClientRect()];
      const width = Math.min(firstBox.right, secondBox.right) - Math.max(firstBox.left, secondBox.left);
      const height = Math.min(firstBox.bottom, secondBox.bottom) - Math.max(firstBox.top, secondBox.top);
      return Math.round(Math.max(width, 0) * Math.max(height, 0));
    }

    return controls.flatMap((control) => {
      const texts = [...control.querySelectorAll('[dir=auto]')];
      const isOverflowing = (text: Element): boolean => getOverlapArea(text, control) < getOverlapArea(text, text);
      const isOverlapped = (text: Element): boolean =>
        texts.some((other) => other !== text && getOverlapArea(text, other) > 0);
      return texts.filter((text) => isOverflowing(text) || isOverlapped(text)).map((text) => text.textContent);
    });
  });
}

test('every hub opens without overlapping text at 320 pt and 200% text size', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { journal: 'empty', fontScale: 2 });
  await chooseLongTextBackup(page);
  await pressButtons(page, 'Import');
  await pressButtons(page, 'Open Timeline');
  await expect(page.getByText('6 moments').last()).toHaveCSS('font-size', '28px');

  const expectedTextsByTab = { People: LONG_NAME, Reels: 'New reel', Profile: 'Year in review', Timeline: '6 moments' };
  for (const [tabName, expectedText] of Object.entries(expectedTextsByTab)) {
    await openTab(page, tabName);
    await expect(page.getByText(expectedText).last()).toBeVisible();
    expect(await listMisplacedTexts(page)).toEqual([]);
  }
});
