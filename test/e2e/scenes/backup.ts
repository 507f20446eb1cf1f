import type { Page } from '@playwright/test';

import {
  downloadArchive,
  findButton,
  resetStorage,
  takeAutomaticSnapshot,
} from '../support/backups';
import { catchDownload, chooseFiles } from '../support/files';
import { openApp } from '../support/navigation';
import type { Scene } from '../support/scenes';
import { tapButtons } from '../support/tapButtons';

const createArchive = (page: Page) => catchDownload(findButton(page, 'Create and share'));
const waitForText = (page: Page, text: string | RegExp) => page.getByText(text).first().waitFor();

async function chooseArchive(page: Page, url: string, file: Parameters<typeof chooseFiles>[1]) {
  await openApp(page, url);
  await chooseFiles(findButton(page, 'Choose a file'), file);
}

/** Shares the open screen's archive, and opens it at `restoreUrl`. */
async function previewArchive(page: Page, restoreUrl: string): Promise<void> {
  await chooseArchive(page, restoreUrl, await createArchive(page));
  await waitForText(page, 'Restore from a file');
}

/** Stalls each file write after the first few, so that the progress stays on screen. */
function stallFileWrites(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { write } = FileSystemWritableFileStream.prototype;
    let writeCount = 0;
    FileSystemWritableFileStream.prototype.write = function (data) {
      return ++writeCount > 40 ? new Promise(() => undefined) : write.call(this, data);
    };
  });
}

async function listSnapshotsAfterDeletion(page: Page): Promise<void> {
  await takeAutomaticSnapshot(page);
  await openApp(page, '/projects/northgate');
  await tapButtons(page, 'Project menu', 'Delete project');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete project' }).tap();
  await waitForText(page, /^Deleted/);
  await openApp(page, '/snapshots');
  await waitForText(page, 'Before deleting a project');
}

async function openUnreadableStorage(page: Page): Promise<void> {
  await takeAutomaticSnapshot(page);
  await openApp(page, '/?fault=corrupt');
  await findButton(page, 'Restore the latest snapshot').waitFor();
}

export const scenes: Scene[] = [
  { name: 'start', url: '/backup?data=sample' },
  { name: 'empty', url: '/backup?data=empty' },
  {
    name: 'busy',
    url: '/backup?data=sample',
    async prepare(page) {
      await stallFileWrites(page);
      await findButton(page, 'Create and share').tap();
      await page.getByRole('progressbar').first().waitFor();
    },
  },
  {
    name: 'failed',
    url: '/backup?data=sample&fault=file-write',
    async prepare(page) {
      await findButton(page, 'Create and share').tap();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'created',
    url: '/backup?data=sample',
    prepare: (page) => createArchive(page).then(() => waitForText(page, 'Backup created')),
  },
  { name: 'share', url: '/projects/northgate/share?data=sample' },
  {
    name: 'share-created-longest',
    url: '/projects/longest/share?data=extreme',
    prepare: (page) => createArchive(page).then(() => waitForText(page, 'Project file created')),
  },
  { name: 'restore', url: '/restore?data=empty' },
  {
    name: 'restore-truncated',
    url: '/?data=sample',
    async prepare(page) {
      const file = await downloadArchive(page, '/projects/depot/share');
      await chooseArchive(page, '/restore', { ...file, buffer: file.buffer.subarray(0, 500) });
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'restore-preview',
    url: '/backup?data=sample',
    prepare: (page) => previewArchive(page, '/restore?data=empty'),
  },
  {
    name: 'restore-existing-longest',
    url: '/backup?data=extreme',
    prepare: (page) => previewArchive(page, '/restore'),
  },
  {
    name: 'restore-without-photos',
    url: '/projects/northgate/share?data=sample',
    async prepare(page) {
      await page.getByRole('switch', { name: 'Include photos' }).tap();
      await previewArchive(page, '/restore?data=empty');
    },
  },
  {
    name: 'restore-failed',
    url: '/backup?data=sample',
    async prepare(page) {
      await previewArchive(page, '/restore?data=empty&fault=write');
      await findButton(page, /^Restore \d/).tap();
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'snapshots-empty', url: '/snapshots?data=sample' },
  { name: 'snapshots', url: '/?data=sample', prepare: listSnapshotsAfterDeletion },
  {
    name: 'snapshot-preview',
    url: '/?data=sample',
    async prepare(page) {
      await listSnapshotsAfterDeletion(page);
      await page.getByText('Before deleting a project').tap();
      await waitForText(page, 'Restore a snapshot');
    },
  },
  {
    name: 'recovery-reset',
    url: '/?data=sample',
    async prepare(page) {
      await takeAutomaticSnapshot(page);
      await resetStorage(page);
      await findButton(page, 'Restore the latest snapshot').waitFor();
    },
  },
  { name: 'recovery-newer', url: '/?data=empty&fault=newer-format' },
  { name: 'recovery-with-snapshot', url: '/?data=sample', prepare: openUnreadableStorage },
  {
    name: 'recovery-preview',
    url: '/?data=sample',
    async prepare(page) {
      await openUnreadableStorage(page);
      await findButton(page, 'Restore the latest snapshot').tap();
      await waitForText(page, 'Restore a snapshot');
    },
  },
  {
    name: 'recovery-start-empty',
    url: '/?data=sample&fault=corrupt',
    async prepare(page) {
      await findButton(page, 'Start with no projects').tap();
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'snapshots-set-aside',
    url: '/?data=sample',
    async prepare(page) {
      await openUnreadableStorage(page);
      await tapButtons(page, 'Start with no projects', 'Start empty');
      await waitForText(page, 'No projects yet');
      await openApp(page, '/snapshots');
      await waitForText(page, /^Set aside/);
    },
  },
];
