import { strFromU8, unzipSync } from 'fflate';

import {
  downloadArchive,
  findButton,
  resetStorage,
  takeAutomaticSnapshot,
} from './support/backups';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { openApp } from './support/navigation';

/** Every entry except the manifest, which has the creation time. */
function readContentEntries({ buffer }: { buffer: Buffer }): [string, string][] {
  const entries = unzipSync(buffer, { filter: ({ name }) => name !== 'manifest.json' });
  return Object.entries(entries).map(([path, bytes]) => [path, strFromU8(bytes, true)]);
}

test('a downloaded backup restores an empty install to the same records and images', async ({
  page,
}) => {
  const backup = await downloadArchive(page, '/backup?data=sample');

  await openApp(page, '/?data=empty');
  await findButton(page, 'Restore a backup').tap();
  await chooseFiles(findButton(page, 'Choose a file'), backup);
  await findButton(page, 'Restore 7 projects').tap();

  await expect(page.getByText('Depot 7 Cameras')).toBeVisible();
  await expect(page.getByText('Restored 7 projects')).toBeVisible();
  const secondBackup = await downloadArchive(page, '/backup');
  expect(readContentEntries(secondBackup)).toEqual(readContentEntries(backup));
});

test('after storage resets, the launch screen restores the snapshot with its images', async ({
  page,
}) => {
  const backup = await downloadArchive(page, '/backup?data=sample');
  await takeAutomaticSnapshot(page);

  await resetStorage(page);
  await findButton(page, 'Restore the latest snapshot').tap();
  await findButton(page, 'Restore 7 projects').tap();

  await expect(page.getByText('Restored 7 projects')).toBeVisible();
  const secondBackup = await downloadArchive(page, '/backup');
  expect(readContentEntries(secondBackup)).toEqual(readContentEntries(backup));
});
