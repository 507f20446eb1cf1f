import type { PaperSize } from '../paperSize';
import type { TextStyle } from '../wrapText';

/**
 * In CSS pixels. Android lays a Letter page out 816 px wide and iOS 765 px wide, and both shrink
 * wider content to fit. So a page of this width fills the paper on both, at the same proportions.
 */
export const PAGE_WIDTH = 816;
export const PAGE_MARGIN = 44;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const FOOTER_HEIGHT = 32;

/** Left unused, so that a print engine's rounding never spills a page onto the next sheet. */
const BOTTOM_MARGIN = 36;

export const SECTION_TITLE_HEIGHT = 40;
export const TABLE_TITLE_HEIGHT = 40;
export const TABLE_TITLE_LINE_HEIGHT = 16;
export const COLUMN_HEADER_HEIGHT = 22;

// The page breaks no line itself. `wrapText` does, so a row's height is exact in any font.
export const LINE_HEIGHT = 14;
export const CELL_PADDING_X = 6;
export const CELL_PADDING_Y = 3;
export const RULE_WIDTH = 1;
export const NOTE_INDENT = 12;

export const BAND_PADDING = 24;
export const BAND_LINE_HEIGHT = 20;
export const TITLE_LINE_HEIGHT = 32;
export const FIGURES_HEIGHT = 72;
export const STAGE_CARDS_HEIGHT = 92;

export const PHOTO_WIDTH = 356;
export const PHOTO_HEIGHT = 224;
export const PHOTO_ROW_SPACING = 18;

export const TITLE_TEXT: TextStyle = { fontSize: 26, font: 'bold' };
export const CLIENT_TEXT: TextStyle = { fontSize: 14, font: 'regular' };
export const BODY_TEXT: TextStyle = { fontSize: 11, font: 'regular' };
export const SMALL_TEXT: TextStyle = { fontSize: 10.5, font: 'regular' };
export const CABLE_ID_TEXT: TextStyle = { fontSize: 10.5, font: 'monospace' };
export const TABLE_TITLE_TEXT: TextStyle = { fontSize: 14, font: 'bold' };

/** The height between the top margin and the footer. */
export function getContentHeight({ width, height }: PaperSize): number {
  return Math.floor((PAGE_WIDTH * height) / width) - PAGE_MARGIN - FOOTER_HEIGHT - BOTTOM_MARGIN;
}

/** The height of a table row whose tallest cell has `lineCount` lines. */
export function getRowHeight(lineCount: number, paddingY = CELL_PADDING_Y): number {
  return lineCount * LINE_HEIGHT + 2 * paddingY + RULE_WIDTH;
}

export function getTextWidth(columnWidth: number): number {
  return columnWidth - 2 * CELL_PADDING_X;
}
