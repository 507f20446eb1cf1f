import { DROP_FLAGS } from '../../models/entities';
import { UserError } from '../../models/errors';
import * as limits from '../../models/limits';
import {
  decodeExportedValues,
  DROP_SHEET_COLUMNS,
  DROP_SHEET_HEADERS,
  DROP_SHEET_MARKER,
  type DropSheetColumn,
  type ExportedValues,
} from '../../reports/workbookLayout';
import { describeUnknownMark, limitLength, parseFlag, readText } from '../cellValues';
import type { ImportedDrop } from '../importPlan';
import {
  normalizeLine,
  createWarningReporter,
  getCellText,
  type Cell,
  type RowWarning,
  type Sheet,
  type WarningReporter,
} from '../sheet';

/** One drop of a workbook that the app exported: as it left the phone, and as it came back. */
export interface WorkbookRow {
  recordId: string;
  exported: ImportedDrop;
  edited: ImportedDrop;
}

export interface DropSheet {
  name: string | null;
  rows: WorkbookRow[];
  warnings: RowWarning[];
}

/** Returns undefined for a column that was deleted. */
type CellReader = (column: DropSheetColumn) => Cell | undefined;

const MARKER_WITHOUT_FORMAT = DROP_SHEET_MARKER.replace(/\d+\)$/, '');
const HEADER_SEARCH_ROW_COUNT = 20;

function isValidText(text: string | null, maxLength: number): boolean {
  return text === null || (text !== '' && text === text.trim() && text.length <= maxLength);
}

/** The same limits as the yup schemas, which would take seconds for a large workbook on a phone. */
function isWithinLimits({ idfName, dropTypeName, location, cableIds }: ExportedValues): boolean {
  return (
    isValidText(idfName, limits.MAX_IDF_NAME_LENGTH) &&
    isValidText(dropTypeName, limits.MAX_DROP_TYPE_NAME_LENGTH) &&
    isValidText(location || null, limits.MAX_LOCATION_LENGTH) &&
    cableIds.length <= limits.MAX_DROP_SIZE &&
    cableIds.every((cableId) => isValidText(cableId, limits.MAX_CABLE_ID_LENGTH))
  );
}

function readEdits(exported: ImportedDrop, getCell: CellReader, reportWarning: WarningReporter) {
  const edited = { ...exported };
  for (const field of DROP_FLAGS) {
    const cell = getCell(field);
    if (cell === undefined) continue;
    const isOn = parseFlag(cell);
    if (isOn !== null) edited[field] = isOn;
    else
      reportWarning(`${describeUnknownMark(cell, DROP_SHEET_HEADERS[field])}, so it is ignored.`);
  }

  const locationCell = getCell('location') ?? exported.location;
  const location = normalizeLine(readText(locationCell, 'Location', reportWarning));
  const isError = typeof locationCell === 'object' && locationCell.kind === 'error';
  if (!isError && location !== normalizeLine(exported.location)) {
    edited.location = limitLength(location, limits.MAX_LOCATION_LENGTH, 'Location', reportWarning);
  }

  const notes = getCellText(getCell('notes') ?? exported.notes);
  const editedNotes = notes === exported.notes ? notes : notes.replace(/\r\n?/g, '\n');
  edited.notes = limitLength(editedNotes, limits.MAX_NOTES_LENGTH, 'The note', reportWarning);
  return edited;
}

/** False after a sort or a paste that moved the visible cells without the hidden ones. */
function showsExportedCables(cell: Cell | undefined, { cableIds }: ExportedValues): boolean {
  if (cell === undefined) return true;
  const exportedText = cableIds.join(', ');
  return cell === exportedText || normalizeLine(getCellText(cell)) === normalizeLine(exportedText);
}

function readDropSheet(sheet: Sheet, headerRowIndex: number): DropSheet {
  const headers = sheet.rows[headerRowIndex]?.cells.map(getCellText) ?? [];
  const columnIndexes = new Map(
    DROP_SHEET_COLUMNS.map((column) => [column, headers.indexOf(DROP_SHEET_HEADERS[column])]),
  );
  if (columnIndexes.get('recordId') === -1) {
    throw new UserError('This workbook is from a newer version of the app. Update the app first.');
  }

  const warnings: RowWarning[] = [];
  const recordIds = new Set<string>();
  const rows = sheet.rows.slice(headerRowIndex + 1).flatMap(({ rowNumber, cells }) => {
    const reference = { sheetName: sheet.name, rowNumber };
    const reportWarning = createWarningReporter(warnings, reference);
    const getCell: CellReader = (column) => {
      const columnIndex = columnIndexes.get(column) ?? -1;
      return columnIndex < 0 ? undefined : (cells[columnIndex] ?? '');
    };
    const recordId = getCellText(getCell('recordId'));
    const values = decodeExportedValues(getCellText(getCell('exportedValues')));
    const notes = getCellText(getCell('exportedNotes') ?? getCell('notes'));

    if (!recordId) {
      reportWarning('Skipped: it was added after the export. Add new drops with a pull sheet.');
    } else if (!values || !isWithinLimits(values)) {
      reportWarning('Skipped: its hidden cells were changed.');
    } else if (!showsExportedCables(getCell('cableIds'), values)) {
      reportWarning(
        'Skipped: its cable IDs were changed, or were sorted without the hidden columns.',
      );
    } else if (recordIds.has(recordId)) {
      reportWarning('Skipped: it is a copy of an earlier row.');
    } else {
      recordIds.add(recordId);
      const exported = { ...reference, ...values, notes };
      return [{ recordId, exported, edited: readEdits(exported, getCell, reportWarning) }];
    }
    return [];
  });
  return { name: sheet.name, rows, warnings };
}

/** The drop sheets of a workbook that the app exported. Any other file has none. */
export function readDropSheets(sheets: readonly Sheet[]): DropSheet[] {
  return sheets.flatMap((sheet) => {
    const headerRowIndex = sheet.rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .findIndex(({ cells }) =>
        cells.some((cell) => getCellText(cell).startsWith(MARKER_WITHOUT_FORMAT)),
      );
    return headerRowIndex < 0 ? [] : [readDropSheet(sheet, headerRowIndex)];
  });
}
