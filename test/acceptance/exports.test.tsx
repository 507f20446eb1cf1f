import { fireEvent, screen } from 'expo-router/testing-library';

import {
  buildTestDrop,
  buildTestIdf,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';
import { readReportPages } from '../support/reportPages';
import { getSheet, listFormulaCells, readWorkbook } from '../support/workbooks';

const idfs = [buildTestIdf(), buildTestIdf({ name: 'IDF-2', sortOrder: 1 })];
const drops = [
  buildTestDrop({ cableIds: ['A1'], idfId: idfs[0]?.id }),
  buildTestDrop({ cableIds: ['B7'], idfId: idfs[1]?.id, attention: true, notes: 'No pathway' }),
];

async function exportProject(formatName: string) {
  const { services } = await renderApp({
    records: buildTestRecords({ idfs, drops }),
    initialUrl: `/projects/${TEST_PROJECT_ID}`,
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Export' }));
  fireEvent.press(screen.getByRole('radio', { name: formatName }));
  fireEvent.press(screen.getByRole('button', { name: 'Create and share' }));
  await advanceTimers(1000);
  return services;
}

test('acceptance 10: the workbook has three sheets, Yes/No dropdowns and locked formulas', async () => {
  const { sharing } = await exportProject('Excel workbook');

  const reading = readWorkbook(sharing.sharedFiles[0]!.bytes);
  await advanceTimers(1000);
  const workbook = await reading;
  const { worksheets } = workbook;
  expect(worksheets.map(({ name }) => name)).toEqual(['Drops', 'Project Summary', 'IDF Breakdown']);
  for (const letter of 'FGHIJK') {
    expect(getSheet(workbook, 'Drops').getCell(`${letter}3`).dataValidation).toMatchObject({
      type: 'list',
      formulae: ['"Yes,No"'],
    });
  }
  for (const sheet of worksheets) {
    const formulaCells = listFormulaCells(sheet);
    expect(sheet).toHaveProperty('sheetProtection.sheet', true);
    expect(formulaCells.length).toBeGreaterThan(0);
    expect(formulaCells.filter((cell) => cell.protection?.locked === false)).toHaveLength(0);
  }
});

test('acceptance 11: a flagged drop is in the attention section of the PDF, under its IDF', async () => {
  const { printer, sharing } = await exportProject('PDF report');

  const attentionPage = readReportPages(printer.jobs[0]!.html)[1];
  expect(attentionPage).toMatch(/^Needs attention 1 drop IDF-2 .* B7 .* No pathway/);
  expect(attentionPage).not.toMatch(/IDF-1|A1/);
  expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});
