import path from 'node:path';

import { test } from './support/fixtures';
import { applyColorScheme, loadScenes, openScene } from './support/scenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

for (const scene of loadScenes()) {
  test(scene.name, async ({ page, viewport }) => {
    await openScene(page, scene);
    for (const colorScheme of ['light', 'dark'] as const) {
      await applyColorScheme(page, colorScheme);
      const fileName = `${scene.name}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${viewport?.width}`, fileName) });
    }
  });
}
