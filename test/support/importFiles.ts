import type * as ExcelJs from 'exceljs';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createWorkbook } from '../../services/reports/createWorkbook';
import { DROP_SHEET_COLUMNS, type DropSheetColumn } from '../../services/reports/workbookLayout';

export function getImportFixturePath(name: string): string {
  return join(__dirname, '../fixtures/import', name);
}

export function readImportFixture(name: string): Uint8Array {
  return new Uint8Array(readFileSync(getImportFixturePath(name)));
}

export function encodeLines(...lines: string[]): Uint8Array {
  return new TextEncoder().encode(lines.join('\n'));
}

/** Builds an XLSX file with one sheet per entry of `rowsBySheetName`. */
export async function buildXlsx(
  rowsBySheetName: Record<string, ExcelJs.CellValue[][]>,
  editSheet?: (worksheet: ExcelJs.Worksheet) => void,
): Promise<Uint8Array> {
  const workbook = createWorkbook();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    const worksheet = workbook.addWorksheet(name);
    rows.forEach((row, index) => (worksheet.getRow(index + 1).values = row));
    editSheet?.(worksheet);
  }
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}

/** Opens an XLSX file, edits it as the office would, and saves it again. */
export async function editXlsx(
  bytes: Uint8Array,
  editWorkbook: (workbook: ExcelJs.Workbook) => void,
): Promise<Uint8Array> {
  const workbook = createWorkbook();
  await workbook.xlsx.load(new Uint8Array(bytes).buffer, { ignoreNodes: ['dataValidations'] });
  editWorkbook(workbook);
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}

export function setDropSheetCell(
  workbook: ExcelJs.Workbook,
  rowNumber: number,
  column: DropSheetColumn,
  value: ExcelJs.CellValue,
  sheetName = 'Drops',
): void {
  const worksheet = workbook.getWorksheet(sheetName);
  if (!worksheet) throw new Error(`The workbook has no sheet named ${sheetName}`);
  worksheet.getCell(rowNumber, DROP_SHEET_COLUMNS.indexOf(column) + 1).value = value;
}
