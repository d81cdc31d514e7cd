import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const LABEL_IN_NAME_RULE = 'label-content-name-mismatch';

/** react-native-web removes the role, but not `aria-modal`, from a Modal that another one covers. */
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

function createAxeBuilder(page: Page): AxeBuilder {
  // Without `resultTypes`, axe also computes a selector for every element that passes.
  return new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
}

async function runAxe(builder: AxeBuilder): Promise<string[]> {
  // Legacy mode skips only cross-origin frames, which the app lacks, and avoids opening a second page for each run.
  const { violations } = await builder.setLegacyMode().exclude(COVERED_MODAL_SELECTOR).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Hides decoration first, because axe would count an avatar's initial or a poster's title as label text. */
async function listLabelMismatches(page: Page): Promise<string[]> {
  const styleTag = await page.addStyleTag({ content: '[aria-hidden="true"] { visibility: hidden }' });
  const violations = await runAxe(createAxeBuilder(page).withRules(LABEL_IN_NAME_RULE));
  await styleTag.evaluate((element) => element.parentNode?.removeChild(element));
  return violations;
}

/** Returns one line for each element that breaks a WCAG A or AA rule. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const violations = await runAxe(createAxeBuilder(page).withTags(WCAG_TAGS).disableRules(LABEL_IN_NAME_RULE));
  return [...violations, ...(await listLabelMismatches(page))];
}
