import { expect, test } from '@playwright/test';
import type { Workbook } from 'exceljs';

import { buildSampleRecords } from '../../dev/sampleData/buildSampleRecords';
import type { Drop } from '../../services/models/entities';
import { applyChangeSet } from '../../services/records/changeSet';
import { getProjectContents, requireById, type Records } from '../../services/records/records';
import { getGroupReport, getProjectReport } from '../../services/reports/reportData';
import { COLUMN_LETTERS } from '../../services/reports/workbook/dropSheet';
import { buildGroupWorkbook } from '../../services/reports/workbook/groupWorkbook';
import { buildProjectWorkbook } from '../../services/reports/workbook/projectWorkbook';
import { decodeExportedValues, NO, YES } from '../../services/reports/workbookLayout';
import { buildTestDrops, buildTestRecords, TEST_PROJECT_ID } from '../support/builders';
import { getSheet, listFormulaCells, readLabeledRow, readWorkbook } from '../support/workbooks';
import { convertWithLibreOffice, readPdfPages } from './support/programs';
import { AWKWARD_GROUP_ID, buildAwkwardRecords } from './support/stressRecords';

const date = new Date('2026-03-10T15:00:00Z');

const exportProject = (projectId: string) => (records: Records) =>
  buildProjectWorkbook(getProjectReport(records, projectId), date);
const exportGroup = (groupId: string) => (records: Records) =>
  buildGroupWorkbook(getGroupReport(records, groupId, true), date);

function readFormulaResults(workbook: Workbook): Record<string, unknown> {
  const entries = workbook.worksheets.flatMap((sheet) =>
    listFormulaCells(sheet).map((cell) => [`${sheet.name}!${cell.address}`, cell.result]),
  );
  return Object.fromEntries(entries);
}

/** Removes the cached results first, so that each result comes from LibreOffice. */
async function recalculate(workbook: Workbook): Promise<Workbook> {
  for (const cell of workbook.worksheets.flatMap(listFormulaCells)) {
    cell.value = { formula: cell.formula };
  }
  const bytes = new Uint8Array(await workbook.xlsx.writeBuffer());
  return readWorkbook(await convertWithLibreOffice(bytes, 'xlsx'));
}

function findDropRow(workbook: Workbook, { id }: Drop) {
  for (const sheet of workbook.worksheets) {
    const rowNumber = sheet.getColumn(COLUMN_LETTERS.recordId).values.indexOf(id);
    if (rowNumber > 0) return sheet.getRow(rowNumber);
  }
  throw new Error(`No sheet has a row with the record ID ${id}`);
}

const sampleRecords = buildSampleRecords(date);
const awkwardRecords = buildAwkwardRecords();
const SCENARIOS = [
  ['the sample project', sampleRecords, 'northgate', exportProject('northgate')],
  ['the sample group', sampleRecords, 'northgate', exportGroup('district')],
  ['a project with pattern-like names', awkwardRecords, 'project1', exportProject('project1')],
  ['a group with awkward names', awkwardRecords, 'project1', exportGroup(AWKWARD_GROUP_ID)],
] as const;

for (const [subject, records, projectId, exportWorkbook] of SCENARIOS) {
  test(`LibreOffice calculates the app's numbers for ${subject}`, async () => {
    const workbook = await readWorkbook(await exportWorkbook(records));
    const expectedResults = readFormulaResults(workbook);

    expect(readFormulaResults(await recalculate(workbook))).toEqual(expectedResults);
  });

  test(`LibreOffice calculates the app's numbers after dropdowns change in ${subject}`, async () => {
    const workbook = await readWorkbook(await exportWorkbook(records));
    const { drops } = getProjectContents(records, projectId);
    const changedDrops = drops.slice(0, 30).map((drop, index) => {
      const field = (['patched', 'completeOverride', 'attention'] as const)[index % 3] ?? 'tested';
      findDropRow(workbook, drop).getCell(COLUMN_LETTERS[field]).value = drop[field] ? NO : YES;
      return { ...drop, [field]: !drop[field] };
    });
    const changedRecords = applyChangeSet(records, { drops: { put: changedDrops } });
    const expectedResults = readFormulaResults(
      await readWorkbook(await exportWorkbook(changedRecords)),
    );
    expect(readFormulaResults(workbook)).not.toEqual(expectedResults);

    expect(readFormulaResults(await recalculate(workbook))).toEqual(expectedResults);
  });
}

for (const [completeCount, dropCount, expectedFraction] of [
  [2499, 2500, 0.999],
  [1, 2500, 0.001],
  [1, 16, 0.063],
  [0, 0, 0],
] as const) {
  test(`LibreOffice rounds ${completeCount} of ${dropCount} to ${expectedFraction}`, async () => {
    const drops = buildTestDrops(dropCount).map((drop, index) => ({
      ...drop,
      completeOverride: index < completeCount,
    }));
    const bytes = await exportProject(TEST_PROJECT_ID)(buildTestRecords({ drops }));

    const workbook = await recalculate(await readWorkbook(bytes));

    const totals = readLabeledRow(getSheet(workbook, 'IDF Breakdown'), 'Total');
    expect(totals.slice(6, 8)).toEqual([completeCount, expectedFraction]);
  });
}

test('the hidden values of each drop survive a save by LibreOffice', async () => {
  const bytes = await exportProject('project1')(awkwardRecords);

  const workbook = await readWorkbook(await convertWithLibreOffice(bytes, 'xlsx'));

  const { drops, idfs } = getProjectContents(awkwardRecords, 'project1');
  for (const drop of drops) {
    const readText = (column: keyof typeof COLUMN_LETTERS) =>
      findDropRow(workbook, drop).getCell(COLUMN_LETTERS[column]).text;
    expect(decodeExportedValues(readText('exportedValues'))).toMatchObject({
      idfName: drop.idfId && requireById(idfs, drop.idfId, 'IDF').name,
      cableIds: drop.cableIds,
      location: drop.location,
      tested: drop.tested,
    });
    expect(readText('exportedNotes')).toBe(readText('notes'));
    expect(readText('notes').replace(/\r/g, '')).toBe(drop.notes.replace(/\r/g, ''));
  }
});

test('each printed page has the project, the column headers and its number', async () => {
  const bytes = await exportProject('northgate')(sampleRecords);

  const pages = await readPdfPages(await convertWithLibreOffice(bytes, 'pdf'));

  pages.forEach((text, index) => {
    expect(text).toContain('Northgate High School');
    expect(text).toContain('Terminated');
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(text).not.toMatch(/Exported values|###/);
  });
  expect(pages.length).toBeGreaterThan(3);
});

test('a sheet prints its project name literally when it has quotes or an ampersand', async () => {
  const bytes = await exportGroup(AWKWARD_GROUP_ID)(awkwardRecords);

  const pages = await readPdfPages(await convertWithLibreOffice(bytes, 'pdf'));

  const firstLines = pages.map((text) => text.trim().split('\n')[0]);
  expect(firstLines).toEqual(expect.arrayContaining(["O'Neil", '[AT&T] "North", 100%!']));
});
