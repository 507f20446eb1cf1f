import type { Alignment, Borders, Fill, Font, Style } from 'exceljs';

import { DOCUMENT_COLORS } from '../documentStyle';

export type CellStyle = Partial<Style>;
type ColorName = keyof typeof DOCUMENT_COLORS;

function getColor(name: ColorName) {
  return { argb: `FF${DOCUMENT_COLORS[name].slice(1)}` };
}

function createFont(color: ColorName, size = 10, bold = false): Partial<Font> {
  return { name: 'Arial', family: 2, size, bold, color: getColor(color) };
}

/** A cell's fill uses `fgColor`, and a conditional fill uses `bgColor`. */
function createFill(color: ColorName): Fill {
  return { type: 'pattern', pattern: 'solid', fgColor: getColor(color), bgColor: getColor(color) };
}

function createHighlight(textColor: ColorName, fillColor: ColorName): CellStyle {
  return { font: { bold: true, color: getColor(textColor) }, fill: createFill(fillColor) };
}

const LEFT: Partial<Alignment> = {
  horizontal: 'left',
  vertical: 'middle',
  wrapText: true,
  indent: 1,
};
const CENTER: Partial<Alignment> = { horizontal: 'center', vertical: 'middle' };
const RIGHT: Partial<Alignment> = { horizontal: 'right', vertical: 'middle' };
const THIN_RULE: Partial<Borders> = { bottom: { style: 'thin', color: getColor('rule') } };

// `_)` pads the right edge. LibreOffice drops a right indent next to a conditional fill.
export const COUNT_FORMAT = '#,##0_)';
export const PERCENT_FORMAT = '[=0]0%_);[=1]0%_);0.0%_)';

/** The text format keeps a typed `001` or `=A1` as text. */
const TEXT_FORMAT = '@';

const BODY: CellStyle = { font: createFont('text'), border: THIN_RULE };
const TEXT: CellStyle = { ...BODY, alignment: LEFT, numFmt: TEXT_FORMAT };
const UNLOCKED: CellStyle = { protection: { locked: false } };
const BAND: CellStyle = { fill: createFill('navy'), alignment: LEFT };
const HEADER: CellStyle = { ...BAND, font: createFont('onNavy', 10, true) };
const PANEL: CellStyle = { fill: createFill('panel'), alignment: LEFT };

/** exceljs caches styles by object identity, so cells share these objects. */
export const CELL_STYLES = {
  title: { ...BAND, font: createFont('onNavy', 18, true) },
  subtitle: {
    ...BAND,
    font: createFont('onNavyMuted', 11),
    alignment: { ...LEFT, vertical: 'top' },
  },
  figure: { ...PANEL, font: createFont('navy', 24, true) },
  figureLabel: {
    ...PANEL,
    font: createFont('mutedText'),
    alignment: { ...LEFT, vertical: 'top' },
  },
  textHeader: HEADER,
  // At the top, which leaves the bottom of the cell to the filter button.
  leftFilterHeader: { ...HEADER, alignment: { ...LEFT, vertical: 'top' } },
  centeredFilterHeader: { ...HEADER, alignment: { ...CENTER, vertical: 'top', wrapText: true } },
  numberHeader: { ...HEADER, alignment: RIGHT, numFmt: '@_)' },
  text: TEXT,
  editableText: { ...TEXT, ...UNLOCKED },
  cableIds: { ...TEXT, font: { ...createFont('text', 10, true), name: 'Courier New', family: 3 } },
  centered: { ...BODY, alignment: CENTER },
  editableFlag: { ...BODY, ...UNLOCKED, font: createFont('mutedText'), alignment: CENTER },
  number: { ...BODY, alignment: RIGHT },
  date: {
    ...BODY,
    font: createFont('mutedText'),
    alignment: CENTER,
    numFmt: 'yyyy-mm-dd hh:mm',
  },
} satisfies Record<string, CellStyle>;

/** Added to the style of each cell in a totals row. */
export const TOTAL_STYLE: CellStyle = {
  font: createFont('text', 10, true),
  fill: createFill('panel'),
  border: { top: { style: 'thin', color: getColor('navy') } },
};

export const HIGHLIGHTS = {
  progress: createHighlight('progress', 'progressFill'),
  complete: createHighlight('complete', 'completeFill'),
  attention: createHighlight('attention', 'attentionFill'),
};
