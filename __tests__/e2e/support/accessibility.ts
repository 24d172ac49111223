import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

/** Returns one line for each element with a serious or critical axe violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => `${id}: ${html} ${failureSummary}`),
    );
}
