import { formatNumber } from '../text/format';
import { truncateText } from '../text/truncateText';
import { normalizeLine, getCellText, quoteText, type Cell, type WarningReporter } from './sheet';

const PLACEHOLDER = /^([-–—_.?*`~=]+|n\/?a|#n\/a|null|none|tb[acd])$/i;
const ON_MARK =
  /^([xy✓✔✅☑☒√●•]\ufe0f?|yes|true|1([.,]0+)?|100 ?%|ok|done|completed?|\*?pass(ed|\*)?|pulled|terminated|tested|patched|s[ií]|ja|oui|wahr|vrai|verdadero)$/i;
const OFF_MARK =
  /^([n☐□]|no|false|0([.,]0+)?( ?%)?|open|pending|to ?do|not (yet|done|started)|nein|non|falsch|faux|falso)$/i;
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const DATE_MARK = new RegExp(
  `^(\\d{1,4}[-/.] ?\\d{1,2}[-/.] ?\\d{1,4}|\\d{1,2}/\\d{1,2}|\\d{1,2}[- ]${MONTH}([-, ]+\\d{2,4})?|${MONTH} \\d{1,2}(,? \\d{4})?)([ T,]+\\d{1,2}:\\d\\d.*)?$`,
  'i',
);

/** True for text that stands for no value, such as `-`, `N/A` and `TBD`. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

/** Reads a mark such as `X`, `Yes` or a date. Returns null for a mark with no clear meaning. */
export function parseFlag(cell: Cell): boolean | null {
  if (typeof cell === 'object') return cell.kind === 'date' ? true : null;
  const text = cell && normalizeLine(cell);
  if (text === '' || isPlaceholder(text) || OFF_MARK.test(text)) return text === '?' ? null : false;
  return ON_MARK.test(text) || DATE_MARK.test(text) ? true : null;
}

export function describeUnknownMark(cell: Cell, label: string): string {
  return `${quoteText(getCellText(cell))} under ${label} is not a clear yes or no`;
}

export function limitLength(
  text: string,
  maxLength: number,
  label: string,
  reportWarning: WarningReporter,
): string {
  if (text.length <= maxLength) return text;
  reportWarning(`${label} ${quoteText(text)} was cut to ${formatNumber(maxLength)} characters.`);
  return truncateText(text, maxLength).trim();
}

/** Returns no text for a formula error, and reports it. */
export function readText(cell: Cell, label: string, reportWarning: WarningReporter): string {
  if (typeof cell === 'string') return cell.trim();
  if (cell.kind === 'error') {
    reportWarning(`${label} shows the error ${cell.text}, and was left empty.`);
    return '';
  }
  reportWarning(
    `${label} is the date ${cell.text}. Check that the spreadsheet did not convert it.`,
  );
  return cell.text;
}
