import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { openApp, waitUntilIdle } from './navigation';

/** One state of one screen. Each file in ../scenes exports a list of them as `scenes`. */
export interface Scene {
  /** In kebab case and unique in its file. The file's name is prepended to it. */
  name: string;
  /** A route with its preview parameters, such as `/projects/northgate/drops?data=sample`. */
  url: string;
  /** Brings the opened screen into the state, and waits until that is visible. */
  prepare?: (page: Page) => Promise<unknown>;
}

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');

export function loadScenes(): Scene[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENES_DIRECTORY).flatMap((fileName) => {
    const { scenes }: { scenes: Scene[] } = loadModule(path.join(SCENES_DIRECTORY, fileName));
    return scenes.map((scene) => ({
      ...scene,
      name: `${path.parse(fileName).name}-${scene.name}`,
    }));
  });
}

export async function openScene(page: Page, scene: Scene): Promise<void> {
  await openApp(page, scene.url);
  await scene.prepare?.(page);
}

export async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitUntilIdle(page);
}
