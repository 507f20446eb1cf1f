import type { Page } from '@playwright/test';

import { longPress, swipeBy } from '../support/gestures';
import { waitUntilIdle } from '../support/navigation';
import type { Scene } from '../support/scenes';
import { tapButtons } from '../support/tapButtons';

const NORTHGATE_URL = '/projects/northgate/drops?data=sample';
const LONGEST_URL = '/projects/longest/drops?data=extreme';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getRow = (page: Page, index: number) => getButton(page, /^\d[A-Z]-\d{3}/).nth(index);

async function openSheet(page: Page, buttonName: string) {
  await getButton(page, buttonName).tap();
  await page.getByRole('dialog').waitFor();
  await waitUntilIdle(page);
}

async function filterByIdf(page: Page, idfName: string) {
  await openSheet(page, 'IDF');
  await page.getByRole('checkbox', { name: idfName }).tap();
  await getButton(page, /^Show /).tap();
}

async function searchDrops(page: Page, searchText: string) {
  await page.getByRole('searchbox').fill(searchText);
  await page.getByText(/ of 1,400 drops/).waitFor();
}

async function showMarkedRows(page: Page) {
  await filterByIdf(page, 'IDF-2');
  await getButton(page, /^2A-001/).waitFor();
  await getRow(page, 4).evaluate((row) => row.scrollIntoView());
  await getButton(page, /^2A-013/).evaluate((row) => row.scrollIntoView());
}

async function selectRange(page: Page) {
  await filterByIdf(page, 'IDF-3');
  await longPress(getRow(page, 1));
  await longPress(page.getByRole('checkbox', { name: /^3A-/ }).nth(2));
  await page.getByText('2 selected').waitFor();
}

async function selectAllRows(page: Page) {
  await tapButtons(page, 'Select');
  await getButton(page, /^Select all/).tap();
}

async function selectAllMatches(page: Page, searchText: string) {
  await searchDrops(page, searchText);
  await selectAllRows(page);
}

export const scenes: Scene[] = [
  { name: 'all', url: NORTHGATE_URL },
  { name: 'idf', url: NORTHGATE_URL, prepare: showMarkedRows },
  {
    name: 'undo',
    url: NORTHGATE_URL,
    async prepare(page) {
      await filterByIdf(page, 'IDF-2');
      await openSheet(page, 'To do');
      await page.getByRole('radio', { name: 'Needs testing' }).tap();
      await page.getByRole('checkbox', { name: 'Tested, 2A-019' }).first().tap();
      await getButton(page, 'Undo').waitFor();
    },
  },
  {
    name: 'many-filters',
    url: NORTHGATE_URL,
    async prepare(page) {
      await filterByIdf(page, 'IDF-2');
      await tapButtons(page, 'Attention', 'Incomplete', 'Has notes');
    },
  },
  {
    name: 'attention-reasons',
    url: NORTHGATE_URL,
    async prepare(page) {
      await filterByIdf(page, 'IDF-3');
      await swipeBy(getRow(page, 1), { x: -130 });
      await getButton(page, 'Damaged cable').waitFor();
    },
  },
  { name: 'selection', url: NORTHGATE_URL, prepare: selectRange },
  {
    name: 'selection-empty',
    url: NORTHGATE_URL,
    prepare: (page) => getButton(page, 'Select').tap(),
  },
  {
    name: 'move',
    url: NORTHGATE_URL,
    async prepare(page) {
      await selectAllMatches(page, '2A-0');
      await openSheet(page, 'Move');
    },
  },
  {
    name: 'move-conflict',
    url: NORTHGATE_URL,
    async prepare(page) {
      await selectAllMatches(page, '2A-02');
      await openSheet(page, 'Move');
      await getButton(page, 'To another IDF').tap();
      await waitUntilIdle(page);
      await page.getByRole('radio', { name: 'IDF-3' }).tap();
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'delete',
    url: NORTHGATE_URL,
    async prepare(page) {
      await selectAllMatches(page, '2A-0');
      await getButton(page, 'Delete').tap();
      await page.getByRole('alertdialog').waitFor();
    },
  },
  { name: 'idf-filter', url: NORTHGATE_URL, prepare: (page) => openSheet(page, 'IDF') },
  { name: 'todo-filter', url: NORTHGATE_URL, prepare: (page) => openSheet(page, 'To do') },
  { name: 'sort', url: NORTHGATE_URL, prepare: (page) => openSheet(page, 'Sort') },
  { name: 'add', url: NORTHGATE_URL, prepare: (page) => openSheet(page, 'Add') },
  {
    name: 'templates',
    url: NORTHGATE_URL,
    async prepare(page) {
      await openSheet(page, 'Add');
      await getButton(page, 'From template').tap();
      await page.getByRole('dialog', { name: 'Choose a template' }).waitFor();
    },
  },
  { name: 'no-matches', url: NORTHGATE_URL, prepare: (page) => searchDrops(page, 'boiler 9') },
  {
    name: 'save-failed',
    url: `${NORTHGATE_URL}&fault=write`,
    async prepare(page) {
      await page.getByRole('checkbox').first().tap();
      await page.getByText('Could not save').waitFor();
    },
  },
  { name: 'empty', url: '/projects/emptyProject/drops?data=extreme' },
  { name: 'archived', url: '/projects/library/drops?data=sample' },
  { name: 'longest', url: LONGEST_URL },
  {
    name: 'longest-selection',
    url: LONGEST_URL,
    prepare: selectAllRows,
  },
];
