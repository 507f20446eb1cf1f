import { normalizeLine, getCellText, isFilled, type Sheet, type SheetRow } from '../sheet';
import { countHeaderNames, getHeaderKey, type ColumnRole } from './columnRoles';
import { mapColumns, type ColumnRoles } from './mapColumns';

/** A sheet and the choices of how to read it. */
export interface Table {
  sheet: Sheet;
  isIncluded: boolean;
  /** An index into `sheet.rows`, or null when the first row is already data. */
  headerRowIndex: number | null;
  columnRoles: ColumnRoles;
}

/** The header is looked for among this many non-blank rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
const SAMPLE_ROW_COUNT = 25;
export const MAX_COLUMN_COUNT = 200;

export function listBodyRows({ sheet, headerRowIndex }: Pick<Table, 'sheet' | 'headerRowIndex'>) {
  return sheet.rows.slice((headerRowIndex ?? -1) + 1);
}

/** Completes a header from the row above, where a header on two rows has the rest of its names. */
export function getHeaderNames({ rows }: Sheet, headerRowIndex: number | null): string[] {
  const row = rows[headerRowIndex ?? -1];
  if (!row) return [];
  const previousRow = rows[(headerRowIndex ?? 0) - 1];
  const upperCells = previousRow?.rowNumber === row.rowNumber - 1 ? previousRow.cells : [];
  const canComplete = upperCells.filter(isFilled).length > 1;
  const columnCount = Math.max(row.cells.length, canComplete ? upperCells.length : 0);
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => {
    const name = normalizeLine(getCellText(row.cells[index]));
    const fullName = normalizeLine(`${getCellText(upperCells[index])} ${name}`);
    return canComplete && !/\d/.test(name) && countHeaderNames([fullName]) > 0 ? fullName : name;
  });
}

export function buildTable(
  sheet: Sheet,
  headerRowIndex: number | null,
  roles: readonly ColumnRole[],
): Table {
  const firstBodyIndex = (headerRowIndex ?? -1) + 1;
  const sampleRows = sheet.rows.slice(firstBodyIndex, firstBodyIndex + SAMPLE_ROW_COUNT);
  const headerKeys = getHeaderNames(sheet, headerRowIndex).map(getHeaderKey);
  const columnRoles = mapColumns(headerKeys, roles, sampleRows);
  return { sheet, isIncluded: true, headerRowIndex, columnRoles };
}

/** Counts the roles. Cable IDs count more, and the number of columns breaks a tie. */
function scoreHeader({ sheet, headerRowIndex, columnRoles }: Table): number {
  const names = getHeaderNames(sheet, headerRowIndex);
  const roleCount = new Set(columnRoles.filter(Boolean)).size;
  const [idName, secondIdName] = names.filter((_, index) => columnRoles[index] === 'cableId');
  if (idName === undefined) return roleCount > 1 ? roleCount : 0;
  // A lone "Drop 1" is a cable ID, not the name of a column.
  if (secondIdName === undefined && /\d/.test(idName) && roleCount < 3) return 0;
  return roleCount + 2 + Math.min(names.filter(Boolean).length, 9) / 10;
}

/** True when `row` has a cable ID under a header that is too complete to be a title block. */
function isDataRow({ columnRoles }: Table, { cells }: SheetRow): boolean {
  const idText = getCellText(cells[columnRoles.indexOf('cableId')]);
  const hasThreeRoles = new Set(columnRoles.filter(Boolean)).size > 2;
  return hasThreeRoles && /\d/.test(idText) && countHeaderNames([idText]) === 0;
}

function detectTable(sheet: Sheet, roles: readonly ColumnRole[]): Table {
  let bestTable = buildTable(sheet, null, roles);
  let bestScore = 0;
  for (const [rowIndex, row] of sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    if (isDataRow(bestTable, row)) break;
    if (countHeaderNames(row.cells.slice(0, MAX_COLUMN_COUNT)) === 0) continue;
    const table = buildTable(sheet, rowIndex, roles);
    const score = scoreHeader(table);
    if (score > bestScore) [bestTable, bestScore] = [table, score];
  }
  return bestTable;
}

/** Includes the visible sheets that have all `requiredRoles` or, when none has, the likeliest one. */
export function detectTables(
  sheets: readonly Sheet[],
  roles: readonly ColumnRole[],
  requiredRoles: readonly ColumnRole[],
): Table[] {
  const tables = sheets.map((sheet) => detectTable(sheet, roles));
  const visibleTables = tables.filter(({ sheet }) => !sheet.isHidden);
  const completeTables = visibleTables.filter(({ columnRoles }) =>
    requiredRoles.every((role) => columnRoles.includes(role)),
  );
  const [largestTable] = (visibleTables.length > 0 ? visibleTables : [...tables]).sort(
    (left, right) => right.sheet.rows.length - left.sheet.rows.length,
  );
  return tables.map((table) => ({
    ...table,
    isIncluded: completeTables.length > 0 ? completeTables.includes(table) : table === largestTable,
  }));
}
