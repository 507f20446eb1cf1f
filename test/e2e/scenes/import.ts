import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { buildSampleRecords } from '../../../dev/sampleData/buildSampleRecords';
import { getGroupReport, getProjectReport } from '../../../services/reports/reportData';
import { buildGroupWorkbook } from '../../../services/reports/workbook/groupWorkbook';
import { buildProjectWorkbook } from '../../../services/reports/workbook/projectWorkbook';
import { editXlsx, getImportFixturePath, setDropSheetCell } from '../../support/importFiles';
import { chooseFiles } from '../support/files';
import type { Scene } from '../support/scenes';
import { tapButtons } from '../support/tapButtons';

const PULL_SHEET_URL = '/projects/depot/import?data=sample';
const RESULTS_URL = '/projects/northgate/import-results?data=sample';

async function chooseFile(page: Page, name: string, content: Uint8Array | string) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await chooseFiles(page.getByRole('button', { name: 'Choose a file' }), file);
}

async function openColumns(page: Page, name: string, content?: string) {
  await chooseFile(page, name, content ?? (await readFile(getImportFixturePath(name))));
  await page.getByRole('heading', { name: 'Check the columns' }).waitFor();
}

const waitForPreview = (page: Page) => page.getByRole('heading', { name: 'Preview' }).waitFor();

async function openPreview(page: Page, name: string, content?: string) {
  await openColumns(page, name, content);
  await tapButtons(page, 'Preview');
  await waitForPreview(page);
}

function buildErrorScene(name: string, fileName: string, content: Uint8Array | string): Scene {
  return {
    name: `error-${name}`,
    url: PULL_SHEET_URL,
    prepare: async (page) => {
      await chooseFile(page, fileName, content);
      await page.getByText('Can’t import this file').waitFor();
    },
  };
}

const buildRows = (rowCount: number, buildRow: (number: number) => string) =>
  Array.from({ length: rowCount }, (_, index) => buildRow(index + 1)).join('\n');

async function buildEditedWorkbook(): Promise<Uint8Array> {
  const now = new Date();
  const bytes = await buildProjectWorkbook(getProjectReport(buildSampleRecords(now), 'depot'), now);
  return editXlsx(bytes, (workbook) => {
    setDropSheetCell(workbook, 2, 'location', 'Loading dock, north door');
    setDropSheetCell(workbook, 3, 'attention', 'Yes');
    setDropSheetCell(workbook, 3, 'notes', 'Client wants the camera 2 ft higher.');
    setDropSheetCell(workbook, 4, 'exportedNotes', 'Waiting for the lift');
    setDropSheetCell(workbook, 4, 'notes', 'Lift is booked for Friday');
    setDropSheetCell(workbook, 5, 'tested', 'maybe');
  });
}

const OFFICE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const LONG_NAME = 'Telecommunications room, east wing level';
const REVISED_SHEET = `Cable ID,IDF,Room,Notes
MA-001,MDF,Gatehouse,
MA-002,MDF,,Use the high mount
MA-003,IDF-9,,
MA-101,MDF,Yard,`;
const RESULTS = `Cable ID,Summary,Date
1A-001,FAIL,2020-01-06 09:00
2A-015,PASS,
2A-019,FAIL,
2A-019,FAIL*,
9Z-999,PASS,
${buildRows(24, (number) => `3A-${String(number).padStart(3, '0')},PASS,`)}
3A-030,FAIL,
3A-030,PASS,`;

export const scenes: Scene[] = [
  { name: 'start', url: PULL_SHEET_URL },
  { name: 'archived', url: '/projects/library/import?data=sample' },
  {
    name: 'paste',
    url: PULL_SHEET_URL,
    prepare: async (page) => {
      await tapButtons(page, 'Paste rows');
      await page
        .getByRole('textbox', { name: 'Rows' })
        .fill('Cable ID\tRoom\n214A\t214\n214B\t214');
    },
  },
  {
    name: 'columns',
    url: PULL_SHEET_URL,
    prepare: (page) => openColumns(page, 'title-block.xlsx'),
  },
  {
    name: 'columns-options',
    url: PULL_SHEET_URL,
    prepare: async (page) => {
      await openColumns(page, 'sheet-per-idf.xlsx');
      await page.getByRole('button', { name: /^Type for all rows/ }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'no-header', url: PULL_SHEET_URL, prepare: (page) => openColumns(page, 'no-header.csv') },
  {
    name: 'column-picker',
    url: PULL_SHEET_URL,
    prepare: async (page) => {
      await openColumns(page, 'no-header.csv');
      await tapButtons(page, 'Column A: Not imported');
      await page.getByRole('radio', { name: 'Cable ID' }).waitFor();
    },
  },
  {
    name: 'preview',
    url: PULL_SHEET_URL,
    prepare: (page) => openPreview(page, 'title-block.xlsx'),
  },
  {
    name: 'preview-all-drops',
    url: PULL_SHEET_URL,
    prepare: async (page) => {
      const rows = buildRows(
        1400,
        (number) => `C-${number},IDF-${1 + (number % 5)},Room ${number}`,
      );
      await openPreview(page, 'school.csv', `Cable ID,IDF,Room\n${rows}`);
      await tapButtons(page, 'Show all 1,400');
      await page.getByText('C-8', { exact: true }).waitFor();
    },
  },
  {
    name: 'preview-longest',
    url: '/projects/longest/import?data=extreme',
    prepare: (page) => {
      const cableIds = [1, 3, 5, 7].map((number) => `${'W'.repeat(29)}${number}`).join(' / ');
      const content = `Cable ID,IDF,Type,Room\n${cableIds},"${LONG_NAME}","${LONG_NAME}","${LONG_NAME.repeat(2)}"`;
      return openPreview(page, `${LONG_NAME.repeat(2)}.csv`, content);
    },
  },
  {
    name: 'revision-question',
    url: PULL_SHEET_URL,
    prepare: (page) => openPreview(page, 'revision-b.csv', REVISED_SHEET),
  },
  {
    name: 'revision-changes',
    url: PULL_SHEET_URL,
    prepare: async (page) => {
      await openPreview(page, 'revision-b.csv', REVISED_SHEET);
      await page.getByRole('radio', { name: 'The same drops' }).tap();
      await page.getByText('Nothing is deleted.').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'nothing-new',
    url: PULL_SHEET_URL,
    prepare: (page) => openPreview(page, 'revision-a.csv', 'Cable ID\nMA-001\nMA-002'),
  },
  {
    name: 'save-failed',
    url: `${PULL_SHEET_URL}&fault=write`,
    prepare: async (page) => {
      await openPreview(page, 'one-row-per-drop.csv');
      await tapButtons(page, 'Import 3 drops');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'workbook-update',
    url: PULL_SHEET_URL,
    prepare: async (page) => {
      await chooseFile(page, 'Depot 7 Cameras.xlsx', await buildEditedWorkbook());
      await waitForPreview(page);
    },
  },
  {
    name: 'workbook-copy',
    url: PULL_SHEET_URL,
    prepare: async (page) => {
      const now = new Date();
      const report = getGroupReport(buildSampleRecords(now), 'district', true);
      await chooseFile(page, 'District.xlsx', await buildGroupWorkbook(report, now));
      await waitForPreview(page);
    },
  },
  { name: 'results-start', url: RESULTS_URL },
  {
    name: 'results-columns',
    url: RESULTS_URL,
    prepare: (page) => openColumns(page, 'test-results.csv'),
  },
  {
    name: 'results-preview',
    url: RESULTS_URL,
    prepare: (page) => openPreview(page, 'level-3.csv', RESULTS),
  },
  {
    name: 'results-question',
    url: '/projects/emptyProject/import?data=extreme',
    prepare: async (page) => {
      await openPreview(page, 'sheet-per-idf.xlsx');
      await tapButtons(page, 'Import 8 drops');
      await page.getByRole('button', { name: 'Undo' }).waitFor();
      await page.goto('/projects/emptyProject/import-results');
      await openPreview(page, 'closet.csv', 'Cable ID,Summary\n001A,PASS');
    },
  },
  buildErrorScene('pdf', 'schedule.pdf', '%PDF-1.7'),
  buildErrorScene('xls', 'schedule.xls', OFFICE_SIGNATURE),
  buildErrorScene(
    'password',
    'schedule.xlsx',
    Buffer.concat([
      OFFICE_SIGNATURE,
      Buffer.alloc(504),
      Buffer.from('EncryptedPackage', 'utf16le'),
    ]),
  ),
  buildErrorScene('empty', 'schedule.csv', ''),
  buildErrorScene('encoding', 'schedule.csv', Buffer.from('Cable ID,Room\nA1,Café', 'latin1')),
  buildErrorScene('too-large', 'schedule.csv', Buffer.alloc(11_000_000, 'A1\n')),
  {
    name: 'error-drop-limit',
    url: PULL_SHEET_URL,
    prepare: (page) =>
      openPreview(page, 'campus.csv', `Cable ID\n${buildRows(19_990, (number) => `C-${number}`)}`),
  },
];
