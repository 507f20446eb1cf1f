import { MAX_CABLE_ID_LENGTH } from '../../models/limits';
import { isPlaceholder } from '../cellValues';
import { describeCorruptedId } from '../corruptedIds';
import { normalizeLine, getCellText, quoteText, type Cell, type WarningReporter } from '../sheet';
import { expandRange, isPossibleRange } from './cableIdRanges';

const MAX_CELL_LENGTH = 2000;
/** Most IDs, which need no further check. `Jan-02` is not among them. */
const SIMPLE_ID = /^(?![A-Z][a-z]{2}-)[A-Za-z0-9]+([-.]\d+[A-Da-d]?)?$/;
const ID_SEPARATOR = /[,;\n\r\t|·•]|\s[/&+]\s?|[/&+]\s|\sand\s/i;

function splitCell(text: string, reportWarning: WarningReporter): string[] {
  const cableIds: string[] = [];
  for (const part of text.split(ID_SEPARATOR).map(normalizeLine)) {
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

function readCell(
  cell: Cell,
  allowsDateLikeIds: boolean,
  reportWarning: WarningReporter,
): string[] {
  const text = getCellText(cell);
  if (
    text.length <= MAX_CABLE_ID_LENGTH &&
    typeof cell === 'string' &&
    SIMPLE_ID.test(text) &&
    /\d/.test(text)
  )
    return [text];
  const problem =
    text.length > MAX_CELL_LENGTH
      ? 'the cable ID is too long.'
      : describeCorruptedId(cell, allowsDateLikeIds);
  if (problem) {
    reportWarning(`Skipped: ${problem}`);
    return [];
  }
  return splitCell(text, reportWarning);
}

/** The cable IDs of one row. A row that gives none always gets a warning. */
export function readCableIds(
  cells: readonly Cell[],
  allowsDateLikeIds: boolean,
  reportWarning: WarningReporter,
): string[] {
  const messages: string[] = [];
  const cableIds = cells.flatMap((cell) =>
    readCell(cell, allowsDateLikeIds, (message) => messages.push(message)),
  );
  if (cableIds.length === 0 && messages.length === 0) messages.push('Skipped: it has no cable ID.');
  messages.forEach((message) => reportWarning(message));
  return cableIds;
}
