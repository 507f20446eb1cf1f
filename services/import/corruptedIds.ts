import { getCellText, type Cell } from './sheet';

const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const YEAR = '(19|20)\\d\\d';
/** How a spreadsheet writes a date to CSV. Upper case is left alone, since `DEC-01` can be an ID. */
const DATE_TEXT = new RegExp(
  `^(\\d\\d?[- ]${MONTH}([- ]\\d+)?|${MONTH}-\\d\\d|${MONTH} \\d\\d?, ${YEAR}|\\d\\d?/\\d\\d?/${YEAR})$`,
);
/** A date, or an ID such as room 2026, plate 01, jack 02. */
const DATE_LIKE_TEXT = new RegExp(
  `^(${YEAR}[-/.](0[1-9]|1[0-2])[-/.][0-3]\\d|[0-3]\\d[-.][0-3]\\d[-.]${YEAR})( [\\d:]+)?$`,
);
const THREE_NUMBERS = /^(\d{3,4}[-/.]\d\d[-/.]\d\d|\d\d[-.]\d\d[-.]\d{3,4})$/;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e\+\d+$/i;
const FORMULA_ERROR = /^#(REF!|VALUE!|NAME\?|DIV\/0!|N\/A|#+)$/;
const RETYPE_ADVICE = 'Format the column as text and type the ID again.';

/** True when `cell` shows that its column numbers cables in a form that can resemble a date. */
export function hasDateLikeScheme(cell: Cell): boolean {
  return typeof cell === 'string' && THREE_NUMBERS.test(cell) && !DATE_LIKE_TEXT.test(cell);
}

/** Why `cell` no longer holds the ID that was typed into it, or null. */
export function describeCorruptedId(cell: Cell, allowsDateLikeIds: boolean): string | null {
  const text = getCellText(cell);
  const kind = typeof cell === 'object' ? cell.kind : null;
  if (kind === 'error' || FORMULA_ERROR.test(text)) return `the cable ID shows the error ${text}.`;
  if (
    kind === 'date' ||
    DATE_TEXT.test(text) ||
    (!allowsDateLikeIds && DATE_LIKE_TEXT.test(text))
  ) {
    return `the spreadsheet turned the cable ID into the date ${text}. ${RETYPE_ADVICE}`;
  }
  if (SCIENTIFIC_NUMBER.test(text)) {
    return `the spreadsheet turned the cable ID into the number ${text}. ${RETYPE_ADVICE}`;
  }
  return null;
}
