import { truncateText } from '../../text/truncateText';
import { removeUnsafeCharacters } from './cellText';

const MAX_SHEET_NAME_LENGTH = 31;
const TAIL_LENGTH = 10;

/** Excel keeps this name for itself. */
const RESERVED_SHEET_NAME = 'History';

function cleanSheetName(name: string): string {
  return (
    removeUnsafeCharacters(name)
      .replace(/[*?:\\/]/g, '-')
      .replace(/\[/g, '(')
      .replace(/\]/g, ')')
      // exceljs writes print titles without escaping an apostrophe, which corrupts the file.
      .replace(/'/g, '’')
      .replace(/\s+/g, ' ')
      .trim() || 'Project'
  );
}

/** Cuts the middle, because related projects usually differ at the end of their names. */
function shortenName(name: string, maxLength: number): string {
  if (name.length <= maxLength) return name;
  const tail = name.slice(-TAIL_LENGTH).replace(/^[\udc00-\udfff]/, '');
  return `${truncateText(name, maxLength - TAIL_LENGTH - 1)}…${tail}`;
}

/** Returns a valid sheet name for `name` that differs, ignoring case, from all `usedNames`. */
export function createSheetName(name: string, usedNames: readonly string[]): string {
  const usedKeys = new Set([RESERVED_SHEET_NAME, ...usedNames].map((used) => used.toUpperCase()));
  const cleanName = cleanSheetName(name);
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
    const sheetName = shortenName(cleanName, MAX_SHEET_NAME_LENGTH - suffix.length) + suffix;
    if (!usedKeys.has(sheetName.toUpperCase())) return sheetName;
  }
}
