import { UserError } from '../../models/errors';
import { getNaturalSortKey, sortByKey } from '../../text/naturalOrder';
import {
  createWarningReporter,
  getCellText,
  isFilled,
  quoteText,
  type Cell,
  type RowReference,
  type RowWarning,
  type WarningReporter,
} from '../sheet';
import { countHeaderNames, getHeaderKey, type ColumnRole } from './columnRoles';
import { findPeriod, mapColumns, type ColumnRoles } from './mapColumns';
import { getHeaderNames, listBodyRows, type Table } from './table';
import { listTableWarnings } from './tableWarnings';

/** The column indexes of each role. */
type RoleColumns = Partial<Record<ColumnRole, number[]>>;

export interface DataRow extends RowReference {
  cells: Cell[];
  columns: RoleColumns;
  reportWarning: WarningReporter;
}

const TOTALS_LABEL = /^(grand |sub-? ?)?totals?\b(?![-_.]?\d)|\btotals?:?$/i;

export function assertHasDataRows(rowCount: number): void {
  if (rowCount === 0) throw new UserError('There are no rows below the header row.');
}

export function listCells({ cells, columns }: DataRow, role: ColumnRole): Cell[] {
  return (columns[role] ?? []).map((columnIndex) => cells[columnIndex] ?? '');
}

export function getCell({ cells, columns }: DataRow, role: ColumnRole): Cell {
  return cells[columns[role]?.[0] ?? -1] ?? '';
}

/** One entry for each of the tables that stand side by side, which is usually one. */
function splitIntoBlocks(columnRoles: ColumnRoles, headerNames: readonly Cell[]): RoleColumns[] {
  const columns = columnRoles.flatMap((role, index) => (role ? [{ role, index }] : []));
  const period = findPeriod(columns.map(({ role }) => role));
  const blocks: RoleColumns[] = [];
  columns.forEach(({ role, index }, position) => {
    const block = (blocks[Math.floor(position / period)] ??= {});
    (block[role] ??= []).push(index);
  });
  // "Cable 1" is a drop's first cable wherever its column is.
  const getSortKey = (index: number) => getNaturalSortKey(getHeaderKey(headerNames[index]));
  return blocks.map((block) => ({ ...block, cableId: sortByKey(block.cableId ?? [], getSortKey) }));
}

function isTotalsRow(cells: Cell[], idText: string): boolean {
  if (TOTALS_LABEL.test(idText)) return true;
  return /^[\d,.]*$/.test(idText) && TOTALS_LABEL.test(getCellText(cells.find(isFilled)));
}

function listTableRows(table: Table, roles: readonly ColumnRole[], warnings: RowWarning[]) {
  const { sheet, headerRowIndex } = table;
  const firstHeaderCells = sheet.rows[headerRowIndex ?? -1]?.cells;
  const firstHeaderText = firstHeaderCells?.map(getHeaderKey).join(' ').trim();
  const rowsByBlock: DataRow[][] = [];
  let columnRoles = table.columnRoles;
  let blocks = splitIntoBlocks(columnRoles, getHeaderNames(sheet, headerRowIndex));
  let headerLength = Math.max(firstHeaderCells?.length ?? Infinity, columnRoles.length);

  for (const { rowNumber, cells, isCrossedOut } of listBodyRows(table)) {
    const reference = { sheetName: sheet.name, rowNumber };
    const reportWarning = createWarningReporter(warnings, reference);
    const idText = getCellText(cells[columnRoles.indexOf('cableId')]);

    if (firstHeaderCells && !/\d\d|-\d/.test(idText) && countHeaderNames(cells) > 0) {
      const headerKeys = cells.map(getHeaderKey);
      const isRepeat = headerKeys.join(' ').trim() === firstHeaderText;
      const nextRoles = isRepeat ? table.columnRoles : mapColumns(headerKeys, roles, []);
      const idName = getCellText(cells[nextRoles.indexOf('cableId')]);
      if (isRepeat || (/^\D+$/.test(idName) && new Set(nextRoles.filter(Boolean)).size > 1)) {
        columnRoles = nextRoles;
        blocks = splitIntoBlocks(nextRoles, cells);
        headerLength = cells.length;
        reportWarning(
          isRepeat
            ? 'Skipped: it repeats the header row.'
            : 'Read as a new header for the rows below it.',
        );
        continue;
      }
    }
    if (isTotalsRow(cells, idText)) {
      reportWarning('Skipped: it is a totals row.');
      continue;
    }
    if (isCrossedOut) {
      reportWarning('It is crossed out, and was read anyway. If it is cancelled, delete the row.');
    }
    // In delimited text, an unquoted delimiter inside a value shifts the cells after it.
    const extraCell = sheet.name === null ? cells.slice(headerLength).find(isFilled) : undefined;
    if (extraCell !== undefined) {
      reportWarning(
        `It has more cells than the header, so ${quoteText(getCellText(extraCell))} was not read. Check its other values.`,
      );
    }
    blocks.forEach((columns, blockIndex) => {
      const isBlank =
        blocks.length > 1 &&
        !Object.values(columns).some((indexes) => indexes.some((index) => isFilled(cells[index])));
      if (!isBlank)
        (rowsByBlock[blockIndex] ??= []).push({ ...reference, cells, columns, reportWarning });
    });
  }
  return rowsByBlock.flat();
}

/** The data rows of `table`. Adds a warning for each other row, and for a sheet that is left out. */
export function listDataRows(
  table: Table,
  roles: readonly ColumnRole[],
  warnings: RowWarning[],
): DataRow[] {
  warnings.push(...listTableWarnings(table));
  return table.isIncluded ? listTableRows(table, roles, warnings) : [];
}
