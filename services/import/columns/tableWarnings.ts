import { getColumnLetter } from '../../text/columnLetter';
import { getCellText, isFilled, quoteText, type RowWarning, type SheetRow } from '../sheet';
import { getHeaderKey } from './columnRoles';
import { getHeaderNames, listBodyRows, type Table } from './table';

function reportSkippedSheet({ sheet }: Table, warnings: RowWarning[]): void {
  const rowNumber = sheet.rows[0]?.rowNumber ?? 1;
  warnings.push({ sheetName: sheet.name, rowNumber, message: 'This whole sheet was left out.' });
}

/** A title is expected above the header. A row that looks like data there is reported. */
function reportDataAboveHeader(table: Table, warnings: RowWarning[]): void {
  const { sheet, headerRowIndex, columnRoles } = table;
  const countFilledCells = (row: SheetRow) =>
    row.cells.filter((cell, index) => columnRoles[index] && isFilled(cell)).length;
  const [firstBodyRow] = listBodyRows(table);
  const minFilledCount = Math.max(2, firstBodyRow ? countFilledCells(firstBodyRow) : 0);
  for (const row of sheet.rows.slice(0, headerRowIndex ?? 0)) {
    const idText = getCellText(row.cells[columnRoles.indexOf('cableId')]);
    if (/^\S*\d\S*$/.test(idText) && countFilledCells(row) >= minFilledCount) {
      const message = `Skipped: ${quoteText(idText)} is above the header row.`;
      warnings.push({ sheetName: sheet.name, rowNumber: row.rowNumber, message });
    }
  }
}

function reportRepeatedHeaderNames(table: Table, warnings: RowWarning[]): void {
  const { sheet, headerRowIndex, columnRoles } = table;
  const headerNames = getHeaderNames(sheet, headerRowIndex);
  const headerKeys = headerNames.map(getHeaderKey);
  headerKeys.forEach((headerKey, index) => {
    const firstIndex = headerKeys.indexOf(headerKey);
    if (!headerKey || columnRoles[index] || !columnRoles[firstIndex]) return;
    const hasOtherValues = listBodyRows(table).some(
      ({ cells }) =>
        isFilled(cells[index]) && getCellText(cells[index]) !== getCellText(cells[firstIndex]),
    );
    if (!hasOtherValues) return;
    warnings.push({
      sheetName: sheet.name,
      rowNumber: sheet.rows[headerRowIndex ?? 0]?.rowNumber ?? 1,
      message: `Two columns are named ${quoteText(headerNames[index] ?? '')}. Column ${getColumnLetter(firstIndex)} was read, and column ${getColumnLetter(index)} was not.`,
    });
  });
}

/** What is left out of `table` apart from its body rows. A hidden sheet is left out silently. */
export function listTableWarnings(table: Table): RowWarning[] {
  const warnings: RowWarning[] = [];
  if (table.isIncluded) {
    reportDataAboveHeader(table, warnings);
    reportRepeatedHeaderNames(table, warnings);
  } else if (!table.sheet.isHidden) {
    reportSkippedSheet(table, warnings);
  }
  return warnings;
}
