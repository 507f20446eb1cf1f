import type * as ExcelJs from 'exceljs';

import { UserError } from '../../models/errors';
import { createWorkbook } from '../../reports/createWorkbook';
import { isFilled, type Cell, type Sheet, type SheetRow } from '../sheet';
import { formatCellNumber } from './numberFormat';
import { extractCellValueParts } from './workbookArchive';

/** exceljs expands a validation to each of its cells, which is a million for a whole column. */
const IGNORED_NODES = [
  'cols',
  'conditionalFormatting',
  'dataValidations',
  'drawing',
  'extLst',
  'hyperlinks',
  'picture',
  'tableParts',
];

/** exceljs returns the wall-clock time of a date cell as UTC. */
function convertDate(date: Date): Cell {
  if (Number.isNaN(date.getTime())) return { kind: 'error', text: '#VALUE!' };
  const roundedDate = new Date(Math.round(date.getTime() / 1000) * 1000);
  const text = roundedDate.toISOString().slice(0, -5).replace('T', ' ');
  return { kind: 'date', text: text.replace(' 00:00:00', '') };
}

function convertValue(value: ExcelJs.CellValue, cell: ExcelJs.Cell): Cell {
  if (typeof value === 'string') return value;
  if (typeof value === 'number') return formatCellNumber(value, cell.numFmt);
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (!value) return '';
  if (value instanceof Date) return convertDate(value);
  if ('richText' in value) return value.richText.map((run) => run.text).join('');
  if ('error' in value) return { kind: 'error', text: value.error };
  // `value.result` omits the results 0 and false.
  return convertValue(cell.result, cell);
}

/** A merged range repeats its value downwards, as an IDF beside its rows does, but not across. */
function convertCell(cell: ExcelJs.Cell): Cell {
  const { master } = cell;
  return master.col === cell.col ? convertValue(master.value, master) : '';
}

function convertWorksheet(worksheet: ExcelJs.Worksheet): Sheet {
  const rows: SheetRow[] = [];
  worksheet.eachRow((row, rowNumber) => {
    const cells: Cell[] = [];
    let isCrossedOut = true;
    row.eachCell((cell, columnNumber) => {
      const value = convertCell(cell);
      if (!isFilled(value)) return;
      while (cells.length < columnNumber - 1) cells.push('');
      cells.push(value);
      isCrossedOut &&= cell.font?.strike === true;
    });
    if (cells.length > 0) rows.push({ rowNumber, cells, isCrossedOut });
  });
  const isHidden = worksheet.state === 'hidden' || worksheet.state === 'veryHidden';
  return { name: worksheet.name, isHidden, rows };
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const archive = extractCellValueParts(bytes);
    const workbook = createWorkbook();
    await workbook.xlsx.load(archive.buffer as ArrayBuffer, { ignoreNodes: IGNORED_NODES });
    if (workbook.worksheets.length === 0) throw new Error('The workbook lists no worksheet');
    return workbook.worksheets.map(convertWorksheet);
  } catch (error) {
    if (error instanceof UserError) throw error;
    throw new UserError(
      'This workbook can’t be read. It may be damaged or only partly downloaded. Open it in your spreadsheet program and save it again as XLSX or CSV UTF-8.',
      { cause: error },
    );
  }
}
