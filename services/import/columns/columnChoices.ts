import { normalizeLine, getCellText } from '../sheet';
import type { ColumnRole } from './columnRoles';
import { getHeaderNames, listBodyRows, MAX_COLUMN_COUNT, type Table } from './table';

const SAMPLE_ROW_COUNT = 100;

export interface ColumnSample {
  columnIndex: number;
  headerName: string;
  values: string[];
}

/** The columns that have a name or a value, each with its first distinct values. */
export function listColumnSamples(table: Table, valueCount: number): ColumnSample[] {
  const headerNames = getHeaderNames(table.sheet, table.headerRowIndex);
  const rows = listBodyRows(table).slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(headerNames.length, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, columnIndex) => {
    const values = rows.map(({ cells }) => normalizeLine(getCellText(cells[columnIndex])));
    return {
      columnIndex,
      headerName: headerNames[columnIndex] ?? '',
      values: [...new Set(values.filter(Boolean))].slice(0, valueCount),
    };
  }).filter(({ headerName, values }) => headerName !== '' || values.length > 0);
}

const MULTI_COLUMN_ROLES: readonly ColumnRole[] = ['cableId', 'location', 'notes', 'testDate'];

/** A role that only one column can have moves from its previous column. */
function setTableColumnRole(table: Table, columnIndex: number, role: ColumnRole | null): Table {
  const isExclusive = role !== null && !MULTI_COLUMN_ROLES.includes(role);
  const length = Math.max(table.columnRoles.length, columnIndex + 1);
  const columnRoles = Array.from({ length }, (_, index) => {
    if (index === columnIndex) return role;
    const currentRole = table.columnRoles[index] ?? null;
    return isExclusive && currentRole === role ? null : currentRole;
  });
  return { ...table, columnRoles };
}

/** Changes the column in `editedTable` and in each sheet with the same header, such as one per IDF. */
export function setColumnRole(
  tables: readonly Table[],
  editedTable: Table,
  columnIndex: number,
  role: ColumnRole | null,
): Table[] {
  const getHeaderText = ({ sheet, headerRowIndex }: Table) =>
    getHeaderNames(sheet, headerRowIndex).join('\n');
  const hasSameHeader = (table: Table) =>
    table.headerRowIndex !== null && getHeaderText(table) === getHeaderText(editedTable);
  return tables.map((table) =>
    table === editedTable || hasSameHeader(table)
      ? setTableColumnRole(table, columnIndex, role)
      : table,
  );
}

/** Says what the user must still choose before the tables can be read, or returns null. */
export function describeMissingChoice(
  tables: readonly Table[],
  requiredRoles: readonly ('cableId' | 'result')[],
): string | null {
  const includedTables = tables.filter(({ isIncluded }) => isIncluded);
  if (includedTables.length === 0) return 'Choose at least one sheet.';
  for (const { sheet, columnRoles } of includedTables) {
    const role = requiredRoles.find((requiredRole) => !columnRoles.includes(requiredRole));
    if (!role) continue;
    const column = tables.length > 1 ? `column of “${sheet.name}”` : 'column';
    return `Choose the ${column} that holds the ${role === 'result' ? 'PASS or FAIL results' : 'cable IDs'}.`;
  }
  return null;
}
