/** A workbook cell that holds a date or a formula error. A date's `text` is `yyyy-MM-dd[ HH:mm:ss]`. */
export interface NonTextCell {
  kind: 'date' | 'error';
  text: string;
}

export type Cell = string | NonTextCell;

export interface SheetRow {
  /** 1-based, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: Cell[];
  /** Each filled cell has a strikethrough font, which can mean cancelled or finished. */
  isCrossedOut?: boolean;
}

export interface Sheet {
  /** Null for CSV, TSV and pasted rows. */
  name: string | null;
  isHidden: boolean;
  /** Without the blank rows. */
  rows: SheetRow[];
}

export interface RowReference {
  sheetName: string | null;
  rowNumber: number;
}

/** A row that was skipped or partly read. `message` is written for the user. */
export interface RowWarning extends RowReference {
  message: string;
}

export type WarningReporter = (message: string) => void;

const PLAIN_LINE = /^[!-~]*$/;
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u2060\ufeff\ufffe\uffff]/g;
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]+/g;
const HYPHEN_LOOKALIKES = /[\u2010\u2011\u2212]/g;
const MAX_QUOTED_LENGTH = 40;

export function getCellText(cell: Cell | undefined): string {
  return (typeof cell === 'object' ? cell.text : (cell ?? '')).trim();
}

/** Returns `text` on one line, in the form that a phone's keyboard would type. */
export function normalizeLine(text: string): string {
  if (PLAIN_LINE.test(text)) return text;
  return text
    .normalize('NFC')
    .replace(FULL_WIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(HYPHEN_LOOKALIKES, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isFilled(cell: Cell | undefined): boolean {
  return getCellText(cell) !== '';
}

/** Quotes a cell's text for a message, on one line and shortened. */
export function quoteText(text: string): string {
  const line = normalizeLine(text);
  return `“${line.length > MAX_QUOTED_LENGTH ? `${line.slice(0, MAX_QUOTED_LENGTH)}…` : line}”`;
}

export function formatRowReference({ sheetName, rowNumber }: RowReference): string {
  return sheetName === null ? `Row ${rowNumber}` : `${sheetName}, row ${rowNumber}`;
}

export function createWarningReporter(
  warnings: RowWarning[],
  { sheetName, rowNumber }: RowReference,
): WarningReporter {
  return (message) => warnings.push({ sheetName, rowNumber, message });
}
