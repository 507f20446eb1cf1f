import type { CellValue, DataValidation, Worksheet } from 'exceljs';

import { isComplete } from '../../drops/completion';
import type { Timestamp } from '../../models/entities';
import { NO_TYPE_LABEL } from '../../models/labels';
import { getColumnLetter } from '../../text/columnLetter';
import type { ProjectReport } from '../reportData';
import {
  DROP_SHEET_COLUMNS,
  DROP_SHEET_HEADERS,
  encodeExportedValues,
  NO,
  YES,
  type DropSheetColumn,
} from '../workbookLayout';
import { HIGHLIGHTS, type CellStyle } from './cellStyles';
import { escapeCellText } from './cellText';
import { buildColumns, COLUMN_FORMATS, joinCableIds } from './dropColumnFormats';
import { countCellLines, getRowHeight } from './rowHeight';
import { addHighlight, setHeaderRow, writeRow } from './sheetSetup';

export const FIRST_DROP_ROW = 2;

export const COLUMN_LETTERS = Object.fromEntries(
  DROP_SHEET_COLUMNS.map((column, index) => [column, getColumnLetter(index)]),
) as Record<DropSheetColumn, string>;

const WRAPPED_COLUMNS = ['idf', 'dropType', 'location', 'notes'] as const;

const YES_NO_VALIDATION: DataValidation = {
  type: 'list',
  formulae: [`"${YES},${NO}"`],
  showErrorMessage: true,
  errorTitle: 'Yes or No',
  error: 'Choose Yes or No from the list.',
};

/** The typings of exceljs omit validation by range. Validation by cell writes overlapping ranges. */
type ValidatedWorksheet = Worksheet & {
  dataValidations: { add(range: string, validation: DataValidation): void };
};

/** The hidden key of the IDF or type at `sectionIndex` of the report's sections. */
export function getSectionKey(sectionIndex: number): number {
  return sectionIndex + 1;
}

const formatFlag = (isOn: boolean) => (isOn ? YES : NO);

/** A spreadsheet date has no time zone, and exceljs writes the UTC fields of a `Date`. */
function toLocalCellDate(timestamp: Timestamp): Date {
  const date = new Date(timestamp);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
}

function buildCompleteFormula(rowNumber: number): string {
  const { roughPulled, patched, completeOverride } = COLUMN_LETTERS;
  const hasAllStages = `COUNTIF(${roughPulled}${rowNumber}:${patched}${rowNumber},"${YES}")=4`;
  return `IF(OR(${completeOverride}${rowNumber}="${YES}",${hasAllStages}),"${YES}","${NO}")`;
}

/** The cell values of each drop's row, in the order of `DROP_SHEET_COLUMNS`. */
export function buildDropRows(report: ProjectReport): CellValue[][] {
  const typeKeys = new Map(report.typeSections.map(({ id }, index) => [id, getSectionKey(index)]));
  const rows: CellValue[][] = [];
  for (const [sectionIndex, section] of report.idfSections.entries()) {
    const idfName = section.id === null ? null : section.name;
    for (const drop of section.drops) {
      const dropTypeName = report.getTypeName(drop);
      const notes = escapeCellText(drop.notes) || null;
      const values: Record<DropSheetColumn, CellValue> = {
        idf: escapeCellText(section.name),
        dropType: escapeCellText(dropTypeName ?? NO_TYPE_LABEL),
        location: escapeCellText(drop.location) || null,
        cableIds: escapeCellText(joinCableIds(drop.cableIds)),
        cableCount: drop.size,
        roughPulled: formatFlag(drop.roughPulled),
        terminated: formatFlag(drop.terminated),
        tested: formatFlag(drop.tested),
        patched: formatFlag(drop.patched),
        completeOverride: formatFlag(drop.completeOverride),
        attention: formatFlag(drop.attention),
        complete: {
          formula: buildCompleteFormula(FIRST_DROP_ROW + rows.length),
          result: formatFlag(isComplete(drop)),
        },
        notes,
        updatedAt: toLocalCellDate(drop.updatedAt),
        recordId: drop.id,
        exportedValues: encodeExportedValues({ ...drop, idfName, dropTypeName }),
        exportedNotes: notes,
        idfKey: getSectionKey(sectionIndex),
        dropTypeKey: typeKeys.get(drop.dropTypeId),
      };
      rows.push(DROP_SHEET_COLUMNS.map((column) => values[column]));
    }
  }
  return rows;
}

function writeDropRows(sheet: Worksheet, report: ProjectReport): void {
  const styles = DROP_SHEET_COLUMNS.map((column) => COLUMN_FORMATS[column].style);
  buildDropRows(report).forEach((values, rowIndex) => {
    const cells = styles.map((style, columnIndex) => ({ value: values[columnIndex], style }));
    const row = writeRow(sheet, FIRST_DROP_ROW + rowIndex, cells);
    const lineCount = Math.max(
      row.getCell(COLUMN_LETTERS.cableIds).text.split('\n').length,
      ...WRAPPED_COLUMNS.map((column) => countCellLines(row.getCell(COLUMN_LETTERS[column]))),
    );
    // A row of one line keeps its automatic height, and so grows when the office types a note.
    if (lineCount > 1) row.height = getRowHeight(lineCount);
  });
}

function addFlagRules(sheet: Worksheet, lastRowNumber: number): void {
  const getRange = (first: DropSheetColumn, last: DropSheetColumn) =>
    `${COLUMN_LETTERS[first]}${FIRST_DROP_ROW}:${COLUMN_LETTERS[last]}${lastRowNumber}`;
  const highlightYes = (first: DropSheetColumn, last: DropSheetColumn, style: CellStyle) => {
    const formula = `${COLUMN_LETTERS[first]}${FIRST_DROP_ROW}="${YES}"`;
    addHighlight(sheet, getRange(first, last), formula, style);
  };

  const flagRange = getRange('roughPulled', 'attention');
  (sheet as ValidatedWorksheet).dataValidations.add(flagRange, YES_NO_VALIDATION);
  highlightYes('roughPulled', 'completeOverride', HIGHLIGHTS.progress);
  highlightYes('attention', 'attention', HIGHLIGHTS.attention);
  highlightYes('complete', 'complete', HIGHLIGHTS.complete);
}

/** Fills `sheet` with the header and one row per drop, in the layout of `workbookLayout`. */
export function writeDropSheet(sheet: Worksheet, report: ProjectReport): void {
  sheet.columns = buildColumns(report);
  const headerCells = DROP_SHEET_COLUMNS.map((column) => ({
    value: DROP_SHEET_HEADERS[column],
    style: COLUMN_FORMATS[column].headerStyle,
  }));
  writeRow(sheet, 1, headerCells).height = 40;
  setHeaderRow(sheet, 1);
  writeDropRows(sheet, report);

  const lastRowNumber = FIRST_DROP_ROW + report.stats.dropCount - 1;
  // The filter spans the hidden columns, so that sorting an unprotected sheet keeps rows whole.
  sheet.autoFilter = `A1:${getColumnLetter(DROP_SHEET_COLUMNS.length - 1)}${lastRowNumber}`;
  if (report.stats.dropCount > 0) addFlagRules(sheet, lastRowNumber);
}
