import type { Page } from '@playwright/test';

import { catchDownload } from './files';
import { openApp } from './navigation';

export function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Opens `url`, a screen that creates an archive, and resolves to the downloaded file. */
export async function downloadArchive(page: Page, url: string) {
  await openApp(page, url);
  return catchDownload(findButton(page, 'Create and share'));
}

/** Sends the app to the background, and waits until it has noted the snapshot. */
export async function takeAutomaticSnapshot(page: Page): Promise<void> {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await accessStorage(page, 'waitForSnapshot');
}

/** Removes the record keys, as AsyncStorage does after an error, and reloads. */
export async function resetStorage(page: Page): Promise<void> {
  await accessStorage(page, 'removeRecords');
  await page.reload();
}

function accessStorage(page: Page, operation: 'waitForSnapshot' | 'removeRecords'): Promise<void> {
  return page.evaluate(async (name) => {
    const settle = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settle(indexedDB.open('keyval-store'));
    const openStore = () => database.transaction('keyval', 'readwrite').objectStore('keyval');
    if (name === 'removeRecords') {
      await settle(openStore().delete(IDBKeyRange.bound('records/', 'records0')));
      return;
    }
    const readStatus = () => settle(openStore().get('preferences/backupStatus'));
    while (!String(await readStatus()).includes('"isSnapshotCurrent":true')) {
      await new Promise(requestAnimationFrame);
    }
  }, operation);
}
