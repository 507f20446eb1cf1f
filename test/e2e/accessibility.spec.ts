import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { applyColorScheme, loadScenes, openScene } from './support/scenes';
import { findSmallTouchTargets } from './support/touchTargets';

async function findSeriousViolations(builder: AxeBuilder): Promise<string[]> {
  const { violations } = await builder.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
}

function createAxeBuilder(page: Page): AxeBuilder {
  // The app has no frames, so axe needs no second page to combine their results.
  return new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
}

for (const scene of loadScenes()) {
  test(`${scene.name} has no serious axe finding and no small touch target`, async ({ page }) => {
    await openScene(page, scene);

    await applyColorScheme(page, 'light');
    expect.soft(await findSeriousViolations(createAxeBuilder(page))).toEqual([]);
    expect.soft(await findSmallTouchTargets(page)).toEqual([]);

    await applyColorScheme(page, 'dark');
    const contrastBuilder = createAxeBuilder(page).withRules('color-contrast');
    expect.soft(await findSeriousViolations(contrastBuilder)).toEqual([]);
  });
}
