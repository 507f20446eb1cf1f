import type { CellValue, Worksheet } from 'exceljs';

import { formatDocumentDate } from '../documentStyle';
import { CELL_STYLES, COUNT_FORMAT, PERCENT_FORMAT, type CellStyle } from './cellStyles';
import { escapeCellText } from './cellText';
import type { DocumentInfo } from './sheetSetup';
import { buildPercentFormula, type Measure } from './statsFormulas';
import type { TotalCellGetter } from './statsTable';

const FIGURE_ROW = 3;
const FIGURE_COLUMN_SPAN = 2;

/** The first free row, after one blank row, below the title band and below the figures. */
export const ROW_BELOW_TITLE = 4;
export const ROW_BELOW_FIGURES = 6;

const FIGURE_LABELS: [Measure, string][] = [
  ['drops', 'Drops'],
  ['cables', 'Cables'],
  ['complete', 'Drops complete'],
  ['attention', 'Need attention'],
];

function writeMergedCell(
  sheet: Worksheet,
  [rowNumber, firstColumn, lastColumn]: [number, number, number],
  value: CellValue,
  style: CellStyle,
): void {
  const cell = sheet.getCell(rowNumber, firstColumn);
  cell.value = value;
  cell.style = style;
  sheet.mergeCells(rowNumber, firstColumn, rowNumber, lastColumn);
}

/** Writes rows 1 and 2, as wide as the sheet's table. `subject` says what the sheet shows. */
export function writeTitleBand(sheet: Worksheet, info: DocumentInfo, subject: string): void {
  const { columnCount } = sheet;
  const subtitle = [subject, info.client, formatDocumentDate(info.date)].filter(Boolean);
  writeMergedCell(sheet, [1, 1, columnCount], escapeCellText(info.title), CELL_STYLES.title);
  writeMergedCell(
    sheet,
    [2, 1, columnCount],
    escapeCellText(subtitle.join('  ·  ')),
    CELL_STYLES.subtitle,
  );
  sheet.getRow(1).height = info.title.length > 60 ? 58 : 40;
  sheet.getRow(2).height = 26;
}

/** Writes the large numbers in rows 3 and 4. The completion takes the columns left by the counts. */
export function writeFigures(sheet: Worksheet, getTotalCell: TotalCellGetter): void {
  const writeFigure = (
    columns: [number, number],
    label: string,
    value: CellValue,
    numFmt: string,
  ) => {
    writeMergedCell(sheet, [FIGURE_ROW, ...columns], value, { ...CELL_STYLES.figure, numFmt });
    writeMergedCell(sheet, [FIGURE_ROW + 1, ...columns], label, CELL_STYLES.figureLabel);
  };

  const percentSpan = sheet.columnCount - FIGURE_LABELS.length * FIGURE_COLUMN_SPAN;
  const percent = buildPercentFormula(getTotalCell('complete'), getTotalCell('drops'));
  writeFigure([1, percentSpan], 'Completion', percent, PERCENT_FORMAT);
  FIGURE_LABELS.forEach(([measure, label], index) => {
    const lastColumn = percentSpan + (index + 1) * FIGURE_COLUMN_SPAN;
    const { address, value } = getTotalCell(measure);
    const formula = { formula: address, result: value };
    writeFigure([lastColumn - FIGURE_COLUMN_SPAN + 1, lastColumn], label, formula, COUNT_FORMAT);
  });
  sheet.getRow(FIGURE_ROW).height = 42;
  sheet.getRow(FIGURE_ROW + 1).height = 24;
}
