import { DROP_FLAGS, type DropFlag, type DropValues } from '../models/entities';
import { APP_NAME, STAGE_LABELS } from '../models/labels';

export const YES = 'Yes';
export const NO = 'No';

/** The header that identifies a drop sheet. A change to the hidden values needs a new number. */
export const DROP_SHEET_MARKER = `${APP_NAME} record ID (format 1)`;

/** Row 1 of a drop sheet, in column order. Each following row is one drop. */
export const DROP_SHEET_HEADERS = {
  idf: 'IDF',
  dropType: 'Type',
  location: 'Location',
  cableIds: 'Cable IDs',
  cableCount: 'Cables',
  ...STAGE_LABELS,
  completeOverride: 'Marked complete',
  attention: 'Attention',
  complete: 'Complete',
  notes: 'Notes',
  updatedAt: 'Last updated',
  // The remaining columns are hidden and locked.
  recordId: DROP_SHEET_MARKER,
  exportedValues: 'Exported values',
  // Apart from the other values, so that the file stores each note once, as a shared string, and
  // a program that rewrites line breaks changes the visible and the hidden cell alike.
  exportedNotes: 'Exported notes',
  idfKey: 'IDF key',
  dropTypeKey: 'Type key',
};

export type DropSheetColumn = keyof typeof DROP_SHEET_HEADERS;
export const DROP_SHEET_COLUMNS = Object.keys(DROP_SHEET_HEADERS) as DropSheetColumn[];

/** A drop as exported, without its notes. A null name means no IDF or no type. */
export interface ExportedValues extends Pick<DropValues, 'cableIds' | 'location' | DropFlag> {
  idfName: string | null;
  dropTypeName: string | null;
}

/** Characters that XML cannot hold, and the start of a spreadsheet escape such as `_x0041_`. */
const UNSAFE_JSON_CHARACTER = /[\u007f\ufffe\uffff]|_(?=x)/g;
const FLAG_DIGITS = new RegExp(`^[01]{${DROP_FLAGS.length}}$`);

/** Returns the JSON array `[idfName, dropTypeName, location, flagDigits, ...cableIds]`. */
export function encodeExportedValues(values: ExportedValues): string {
  const flagDigits = DROP_FLAGS.map((field) => (values[field] ? '1' : '0')).join('');
  const { idfName, dropTypeName, location, cableIds } = values;
  return JSON.stringify([idfName, dropTypeName, location, flagDigits, ...cableIds]).replace(
    UNSAFE_JSON_CHARACTER,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function parseJsonArray(text: string): unknown[] {
  try {
    const value: unknown = JSON.parse(text);
    return Array.isArray(value) ? value : [];
  } catch {
    return [];
  }
}

const isString = (value: unknown) => typeof value === 'string';
const isName = (value: unknown) => value === null || typeof value === 'string';

/** Returns null when `text` lacks the shape that `encodeExportedValues` writes. Checks no limit. */
export function decodeExportedValues(text: string): ExportedValues | null {
  const [idfName, dropTypeName, location, flagDigits, ...cableIds] = parseJsonArray(text);
  if (!isName(idfName) || !isName(dropTypeName) || !isString(location)) return null;
  if (!isString(flagDigits) || !FLAG_DIGITS.test(flagDigits)) return null;
  if (cableIds.length === 0 || !cableIds.every(isString)) return null;
  const flags = Object.fromEntries(
    DROP_FLAGS.map((field, index) => [field, flagDigits[index] === '1']),
  ) as Record<DropFlag, boolean>;
  return { idfName, dropTypeName, location, cableIds, ...flags };
}
