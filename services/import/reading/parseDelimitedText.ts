import Papa from 'papaparse';

import { UserError } from '../../models/errors';
import { MAX_DROPS_PER_PROJECT } from '../../models/limits';
import { formatNumber } from '../../text/format';
import { countHeaderNames } from '../columns/columnRoles';
import { isFilled, type Sheet, type SheetRow } from '../sheet';

/** A tie goes to the earlier one. Tab is first, so a single column keeps the commas in its cells. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 4096;
const SAMPLE_ROW_COUNT = 30;
/** Four cables for each drop, and blank rows between them. Parsing stops here. */
const MAX_ROW_COUNT = MAX_DROPS_PER_PROJECT * 8;
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
/** `="001"` and `'001` are how programs stop a spreadsheet from converting or running a cell. */
const TEXT_ESCAPE = /^="(.*)"$|^'([-=+@\d].*)$/;

function parseRows(text: string, delimiter: string, preview: number) {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
}

/**
 * Prefers the delimiter that reveals the most column names and, in a file without any, the one
 * that splits the most rows. papaparse's own detection is misled by title rows.
 */
function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const delimiters = DELIMITERS.filter(
    (delimiter) => delimiter === '\t' || sample.includes(delimiter),
  );
  const candidates = delimiters.map((delimiter) => {
    const rows = parseRows(sample, delimiter, SAMPLE_ROW_COUNT).data;
    const nameCounts = rows.map(countHeaderNames);
    const nameCount = Math.max(0, ...nameCounts);
    const splitRowCount = rows.filter((cells) => cells.length > 1).length;
    const isHeaderSplit = (rows[nameCounts.indexOf(nameCount)]?.length ?? 0) > 1;
    const tieBreak = nameCount === 0 || isHeaderSplit ? splitRowCount : 0;
    return { delimiter, score: nameCount * (SAMPLE_ROW_COUNT + 1) + tieBreak };
  });
  return candidates.reduce((best, next) => (next.score > best.score ? next : best)).delimiter;
}

/** In `a, "b, c"` papaparse would read the quotation marks as text, and split at the second comma. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!DELIMITERS.includes(delimiter) || !text.includes(`${delimiter} "`)) return text;
  const spacedCell = new RegExp(
    `([${delimiter}]) +(?="(?:[^"\\n]|"")*" *(?:[${delimiter}]|$))`,
    'gm',
  );
  return text.replace(spacedCell, '$1');
}

/** A spreadsheet can write a million empty rows after the table. */
function removeTrailingBlankRows(text: string, delimiter: string): string {
  let endIndex = text.length - 1;
  while (text[endIndex] === '\n' || text[endIndex] === delimiter) endIndex--;
  const lineEndIndex = text.indexOf('\n', endIndex);
  return lineEndIndex < 0 ? text : text.slice(0, lineEndIndex);
}

function unescapeCell(cell: string): string {
  return cell[0] === '=' || cell[0] === "'" ? cell.replace(TEXT_ESCAPE, '$1$2') : cell;
}

export function parseDelimitedText(rawText: string): Sheet {
  const fullText = rawText.replace(/\r\n?/g, '\n');
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE.exec(fullText) ?? [];
  const text = fullText.slice(separatorLine.length);
  const delimiter = declaredDelimiter ?? detectDelimiter(text);
  const tableText = removeSpacesBeforeQuotes(removeTrailingBlankRows(text, delimiter), delimiter);
  const { data, errors } = parseRows(tableText, delimiter, MAX_ROW_COUNT + 1);
  if (data.length > MAX_ROW_COUNT) {
    throw new UserError(
      `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows, and a project holds at most ${formatNumber(MAX_DROPS_PER_PROJECT)} drops. Split it over several projects.`,
    );
  }

  // After a stray quotation mark, the following rows would be read as the text of one cell.
  const [quoteError] = errors;
  if (quoteError) {
    throw new UserError(
      `Row ${(quoteError.row ?? 0) + 1} has a quotation mark (") that is not closed. Correct that row, or save the file as XLSX.`,
    );
  }

  const rows: SheetRow[] = [];
  const hasEscapes = text.includes("'") || text.includes('="');
  data.forEach((cells, index) => {
    if (!cells.some(isFilled)) return;
    rows.push({ rowNumber: index + 1, cells: hasEscapes ? cells.map(unescapeCell) : cells });
  });
  return { name: null, isHidden: false, rows };
}
