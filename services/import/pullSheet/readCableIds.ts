import { MAX_CABLE_ID_LENGTH } from '../../models/limits';
import { isPlaceholder } from '../cellValues';
import {
  collapseWhitespace,
  getCellText,
  quoteText,
  type Cell,
  type WarningReporter,
} from '../sheet';
import { expandRange, isPossibleRange } from './cableIdRanges';

const MAX_CELL_LENGTH = 2000;
const SIMPLE_ID = /^[A-Za-z0-9]*[-.]?\d+[A-Da-d]?$/;
const ID_SEPARATOR = /[,;\n\r\t|·•]|\s[/&+]\s?|[/&+]\s|\sand\s/i;
const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
/** How a spreadsheet writes a date to CSV. Upper case is left alone, since `DEC-01` can be an ID. */
const DATE_TEXT = new RegExp(
  `^(\\d\\d?-${MONTH}(-\\d+)?|${MONTH}-\\d\\d|\\d\\d?/\\d\\d?/(19|20)\\d\\d)$`,
);
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e\+\d+$/i;
const FORMULA_ERROR = /^#(REF!|VALUE!|NAME\?|DIV\/0!|N\/A|#+)$/;
const RETYPE_ADVICE = 'Format the column as text and type the ID again.';

/** Why `cell` holds something else than the ID that was typed, or null. */
export function describeCorruptedId(cell: Cell): string | null {
  const text = getCellText(cell);
  const kind = typeof cell === 'object' ? cell.kind : null;
  if (kind === 'error' || FORMULA_ERROR.test(text)) return `the cable ID shows the error ${text}.`;
  if (kind === 'date' || DATE_TEXT.test(text)) {
    return `the spreadsheet turned the cable ID into the date ${text}. ${RETYPE_ADVICE}`;
  }
  if (SCIENTIFIC_NUMBER.test(text)) {
    return `the spreadsheet turned the cable ID into the number ${text}. ${RETYPE_ADVICE}`;
  }
  return null;
}

function splitCell(text: string, reportWarning: WarningReporter): string[] {
  const cableIds: string[] = [];
  for (const part of text.split(ID_SEPARATOR).map(collapseWhitespace)) {
    if (part === '' || isPlaceholder(part)) continue;
    const previousId = cableIds[cableIds.length - 1] ?? '';
    const rangeIds = expandRange(part);
    if (rangeIds) {
      cableIds.push(...rangeIds);
    } else if (/^[a-z]$/i.test(part) && /\d[-.]?[a-z]$/i.test(previousId)) {
      cableIds.push(previousId.slice(0, -1) + part);
    } else if (part.length > MAX_CABLE_ID_LENGTH) {
      reportWarning(
        `Skipped ${quoteText(part)}: a cable ID has at most ${MAX_CABLE_ID_LENGTH} characters.`,
      );
    } else {
      if (isPossibleRange(part)) {
        reportWarning(
          `${quoteText(part)} was read as one cable ID. If it means several, list them with commas.`,
        );
      }
      cableIds.push(part);
    }
  }
  return cableIds;
}

function readCell(cell: Cell, reportWarning: WarningReporter): string[] {
  const text = getCellText(cell);
  const problem =
    text.length > MAX_CELL_LENGTH ? 'the cable ID is too long.' : describeCorruptedId(cell);
  if (problem) {
    reportWarning(`Skipped: ${problem}`);
    return [];
  }
  const isSimple = text.length <= MAX_CABLE_ID_LENGTH && SIMPLE_ID.test(text);
  return isSimple ? [text] : splitCell(text, reportWarning);
}

/** The cable IDs of one row. A row that gives none always gets a warning. */
export function readCableIds(cells: readonly Cell[], reportWarning: WarningReporter): string[] {
  const messages: string[] = [];
  const cableIds = cells.flatMap((cell) => readCell(cell, (message) => messages.push(message)));
  if (cableIds.length === 0 && messages.length === 0) messages.push('Skipped: it has no cable ID.');
  messages.forEach((message) => reportWarning(message));
  return cableIds;
}
