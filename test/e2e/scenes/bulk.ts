import type { Page } from '@playwright/test';

import type { Scene } from '../support/scenes';

const BULK_URL = '/projects/northgate/bulk?data=sample';

async function fillRange(page: Page, values: Record<string, string>, size: string) {
  for (const [name, text] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await page.getByRole('radio', { name: size }).tap();
}

export const scenes: Scene[] = [
  { name: 'initial', url: BULK_URL },
  { name: 'archived', url: '/projects/library/bulk?data=sample' },
  {
    name: 'conflicts',
    url: '/projects/northgate/bulk?templateId=workstation&data=sample',
    prepare: async (page) => {
      await page.getByRole('button', { name: /^IDF:/ }).tap();
      await page.getByRole('radio', { name: 'IDF-3' }).tap();
      await fillRange(page, { Prefix: '3A-', From: '43', To: '90' }, 'Quad');
      await page.getByRole('button', { name: /^Skip conflicting/ }).waitFor();
    },
  },
  {
    name: 'short-drop',
    url: BULK_URL,
    prepare: async (page) => {
      await fillRange(page, { Prefix: '6A-', From: '1', To: '46' }, 'Quad');
      await page.getByText('The last drop is short.').waitFor();
    },
  },
  {
    name: 'lettered',
    url: BULK_URL,
    prepare: async (page) => {
      await fillRange(page, { Prefix: '', From: '214', To: '237' }, 'Double');
      await page.getByRole('radio', { name: /^Letters/ }).tap();
      await page.getByText('214A · 214B').waitFor();
    },
  },
  {
    name: 'invalid',
    url: BULK_URL,
    prepare: async (page) => {
      await fillRange(page, { From: '1', To: '2400' }, 'Single');
      await page.getByText('This range has 2,400 cables').waitFor();
    },
  },
  {
    name: 'longest',
    url: '/projects/longest/bulk?data=extreme',
    prepare: async (page) => {
      const range = { Prefix: 'NORTH-CAMPUS-BLDG-12-FL3', From: '1', To: '500', Digits: '5' };
      await fillRange(page, range, 'Quad');
      await page.getByRole('radio', { name: /^Letters/ }).tap();
      await page.getByRole('button', { name: 'Create 500 drops' }).waitFor();
    },
  },
  {
    name: 'templates',
    url: BULK_URL,
    prepare: async (page) => {
      await page.getByRole('button', { name: 'Template' }).tap();
      await page.getByRole('dialog').waitFor();
    },
  },
];
