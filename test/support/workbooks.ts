import type { Cell, Workbook, Worksheet } from 'exceljs';

import { createWorkbook } from '../../services/reports/createWorkbook';

export function readWorkbook(bytes: Uint8Array): Promise<Workbook> {
  return createWorkbook().xlsx.load(new Uint8Array(bytes).buffer);
}

export function getSheet(workbook: Workbook, name: string): Worksheet {
  const sheet = workbook.getWorksheet(name);
  if (!sheet) throw new Error(`The workbook has no sheet named ${name}`);
  return sheet;
}

export function listFormulaCells(sheet: Worksheet): Cell[] {
  const cells: Cell[] = [];
  sheet.eachRow((row) =>
    row.eachCell((cell) => {
      if (cell.formula) cells.push(cell);
    }),
  );
  return cells;
}

/** The values of one row from column A, with the cached result in place of each formula. */
export function readRow(sheet: Worksheet, rowNumber: number): unknown[] {
  const values: unknown[] = [];
  sheet.getRow(rowNumber).eachCell({ includeEmpty: true }, (cell) => {
    values.push(cell.formula ? cell.result : cell.value);
  });
  return values;
}

/** The values after `label` in the first row that starts with it. */
export function readLabeledRow(sheet: Worksheet, label: string): unknown[] {
  const rowNumber = sheet.getColumn(1).values.indexOf(label);
  if (rowNumber < 0) throw new Error(`Sheet ${sheet.name} has no row labeled ${label}`);
  return readRow(sheet, rowNumber).slice(1);
}
