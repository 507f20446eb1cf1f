import { readFile } from 'node:fs/promises';

import type { FileChooser, Locator } from '@playwright/test';

/** Taps `trigger` and answers the picker with `files`: paths, or `{ name, mimeType, buffer }`. */
export async function chooseFiles(
  trigger: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([trigger.page().waitForEvent('filechooser'), trigger.tap()]);
  await chooser.setFiles(files);
}

/** Taps `trigger` and resolves to the file that the app shares. `chooseFiles` accepts the result. */
export async function catchDownload(trigger: Locator) {
  const [download] = await Promise.all([
    trigger.page().waitForEvent('download', { timeout: 90_000 }),
    trigger.tap(),
  ]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };
}
