import type { Cell } from 'exceljs';

import { wrapText, type TextStyle } from '../wrapText';

// Previewers never fit a row to its wrapped text, and LibreOffice does not in a long sheet.

/** Arial 10. */
const CELL_TEXT: TextStyle = { fontSize: 13.3, font: 'regular' };
const PIXELS_PER_WIDTH_UNIT = 7;
const INDENT_PIXELS = 9;

// In points.
const LINE_HEIGHT = 13;
const ROW_PADDING = 7;
const MAX_ROW_HEIGHT = 409;

/** The number of lines that the text of `cell` needs at its column's width. */
export function countCellLines({ text, worksheet, fullAddress }: Cell): number {
  if (text === '') return 1;
  const columnWidth = worksheet.getColumn(fullAddress.col).width ?? 0;
  const textWidth = columnWidth * PIXELS_PER_WIDTH_UNIT - INDENT_PIXELS;
  return text
    .split('\n')
    .reduce((total, line) => total + Math.max(wrapText(line, textWidth, CELL_TEXT).length, 1), 0);
}

export function getRowHeight(lineCount: number): number {
  return Math.min(lineCount * LINE_HEIGHT + ROW_PADDING, MAX_ROW_HEIGHT);
}
