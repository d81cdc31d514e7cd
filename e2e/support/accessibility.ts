import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** react-native-web removes the role, but not `aria-modal`, from a Modal that another one covers. */
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

/** Returns one line for each element that breaks a WCAG A or AA rule. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).exclude(COVERED_MODAL_SELECTOR).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
