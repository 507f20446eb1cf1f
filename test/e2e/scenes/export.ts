import type { Page } from '@playwright/test';

import type { Scene } from '../support/scenes';

const chooseFormat = (page: Page, name: string) => page.getByRole('radio', { name }).tap();
const startExport = (page: Page) => page.getByRole('button', { name: 'Create and share' }).tap();

export const scenes: Scene[] = [
  { name: 'pdf', url: '/projects/northgate/export?data=sample' },
  {
    name: 'workbook',
    url: '/projects/northgate/export?data=sample',
    prepare: (page) => chooseFormat(page, 'Excel workbook'),
  },
  {
    name: 'busy',
    url: '/projects/northgate/export?data=sample',
    prepare: async (page) => {
      // The stand-in printer hangs when it cannot write its file.
      await page.evaluate(() => {
        FileSystemFileHandle.prototype.createWritable = () => new Promise(() => undefined);
        window.open = () => null;
      });
      await startExport(page);
      await page.getByRole('progressbar', { name: /^Printing/ }).waitFor();
    },
  },
  {
    name: 'ready',
    url: '/projects/longest/export?data=extreme',
    prepare: async (page) => {
      await chooseFormat(page, 'Label list');
      await startExport(page);
      await page.getByText(/is ready/).waitFor();
    },
  },
  {
    name: 'error',
    url: '/projects/northgate/export?data=sample&fault=print',
    prepare: async (page) => {
      await startExport(page);
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  { name: 'no-drops', url: '/projects/emptyProject/export?data=extreme' },
  { name: 'group', url: '/groups/district/export?data=sample' },
  { name: 'group-longest', url: '/groups/longestGroup/export?data=extreme' },
  { name: 'group-empty', url: '/groups/emptyGroup/export?data=extreme' },
];
