import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns one line for each element of `page` with a serious or critical axe violation. */
export async function listSeriousViolations(page: Page): Promise<string[]> {
  // The default mode opens a second tab, which the app's single frame does not need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
