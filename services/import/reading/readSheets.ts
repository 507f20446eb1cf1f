import { detectFileKind, FILE_KIND_LABELS } from '../../files/fileKind';
import { UserError } from '../../models/errors';
import type { Sheet } from '../sheet';
import { parseDelimitedText } from './parseDelimitedText';
import { readWorkbook } from './readWorkbook';

const MAX_FILE_MEGABYTES = 10;
const EMPTY_FILE_MESSAGE = 'This file is empty. Choose one that has rows in it.';
const UNDECODABLE_MESSAGE =
  'The text in this file can’t be read. Open it in your spreadsheet program and save it as CSV UTF-8 or XLSX.';

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new UserError(
      `This file is over ${MAX_FILE_MEGABYTES} MB. Save only the cable list as a CSV file, or split it into smaller files.`,
    );
  }
}

/** Office stores an encrypted workbook in the container format of .xls, in a stream of this name. */
function hasEncryptedPackage(bytes: Uint8Array): boolean {
  const streamName = [...'EncryptedPackage'].flatMap((letter) => [letter.charCodeAt(0), 0]);
  const directoryEntryLength = 128;
  for (let offset = 0; offset < bytes.length; offset += directoryEntryLength) {
    if (streamName.every((byte, index) => bytes[offset + index] === byte)) return true;
  }
  return false;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new UserError(UNDECODABLE_MESSAGE, { cause: error });
  }
}

function assertHasRows(sheets: Sheet[]): Sheet[] {
  const filledSheets = sheets.filter((sheet) => sheet.rows.length > 0);
  if (filledSheets.length === 0) throw new UserError(EMPTY_FILE_MESSAGE);
  return filledSheets;
}

/** Reads CSV, TSV or pasted rows as one sheet. */
export function readTextSheets(text: string): Sheet[] {
  assertFileSize(text.length);
  if (text.includes('\0')) throw new UserError(UNDECODABLE_MESSAGE);
  if (/^\s*(<[!?a-z]|\{\\rtf|[[{]\s*[{"])/i.test(text)) {
    throw new UserError(
      'This file is a web page or a document, not a table. Open it in your spreadsheet program and save it as CSV UTF-8 or XLSX.',
    );
  }
  return assertHasRows([parseDelimitedText(text)]);
}

/** Resolves to the file's sheets that have rows, or rejects with a `UserError` that names the cause. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  assertFileSize(bytes.length);
  const fileKind = detectFileKind(bytes);
  switch (fileKind) {
    case 'unknown':
      return readTextSheets(decodeText(bytes));
    case 'zip':
      return assertHasRows(await readWorkbook(bytes));
    case 'empty':
      throw new UserError(EMPTY_FILE_MESSAGE);
    case 'legacyOffice':
      throw new UserError(
        hasEncryptedPackage(bytes)
          ? 'This workbook is protected by a password. Save a copy without the password, and import that.'
          : 'This is an older Office file, such as .xls. Open it in your spreadsheet program and save it as XLSX or CSV UTF-8.',
      );
    default:
      throw new UserError(
        `This file is ${FILE_KIND_LABELS[fileKind]}, not a spreadsheet. Ask for the same list as an XLSX or CSV file.`,
      );
  }
}
