import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

/** Returns axe's violations in the page's own document, each with the elements that cause it. */
export async function findViolations(page: Page) {
  // Legacy mode runs in the page itself, which suffices without frames and is faster.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ["violations"] })
    .analyze();
  return violations.map(({ id, impact, nodes }) => ({
    id,
    impact,
    elements: nodes.map(({ html, failureSummary }) => `${html} ${failureSummary}`),
  }));
}
