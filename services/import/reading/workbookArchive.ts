import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { ZIP_ENTRY_TIME } from '../../files/zipEntryTime';
import { UserError } from '../../models/errors';

const MAX_UNPACKED_MEGABYTES = 8;
const WORKBOOK_PART = 'xl/workbook.xml';
const CELL_VALUE_PARTS =
  /^xl\/(workbook\.xml|_rels\/workbook\.xml\.rels|sharedStrings\.xml|styles\.xml|worksheets\/[^/]+\.xml)$/;
const DEFINED_NAMES = /<definedNames>[^]*<\/definedNames>/;
const MERGED_RANGE = /<mergeCell ref="([A-Z]+)(\d+):([A-Z]+)(\d+)"/g;
const MAX_MERGED_CELL_COUNT = 500_000;
/** A sheet lists its merged ranges after its rows, so they are within this many final bytes. */
const SHEET_TAIL_LENGTH = 256 * 1024;

/** Reads only the archive's directory. */
function assertUnpackedSize(bytes: Uint8Array): void {
  let unpackedSize = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      unpackedSize += originalSize;
      return false;
    },
  });
  if (unpackedSize > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
    throw new UserError(
      `This workbook unpacks to over ${MAX_UNPACKED_MEGABYTES} MB, which is too much for a phone. Save the cable list as CSV UTF-8, and import that.`,
    );
  }
}

function parseColumnLetters(letters = ''): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** exceljs allocates each cell of a merged range, which is millions for merged whole columns. */
function assertMergedCellCount(part: Uint8Array): void {
  const tail = strFromU8(part.subarray(-SHEET_TAIL_LENGTH), true);
  let cellCount = 0;
  for (const [, left, top, right, bottom] of tail.matchAll(MERGED_RANGE)) {
    const columnCount = Math.abs(parseColumnLetters(right) - parseColumnLetters(left)) + 1;
    cellCount += columnCount * (Math.abs(Number(bottom) - Number(top)) + 1);
  }
  if (cellCount > MAX_MERGED_CELL_COUNT) {
    throw new UserError(
      'This workbook has too many merged cells for a phone. Save the cable list as CSV UTF-8, and import that.',
    );
  }
}

/**
 * Returns an uncompressed archive of only the parts that hold cell values. exceljs throws on the
 * charts, comments and tables of some programs, and allocates each cell of a defined name.
 */
export function extractCellValueParts(bytes: Uint8Array): Uint8Array {
  assertUnpackedSize(bytes);
  const parts = unzipSync(bytes, { filter: ({ name }) => CELL_VALUE_PARTS.test(name) });
  const workbookPart = parts[WORKBOOK_PART];
  if (!workbookPart) {
    throw new UserError(
      'This file is not an XLSX workbook. If it is a Numbers, OpenDocument or XLSB spreadsheet, save it as XLSX or CSV UTF-8. If it is a ZIP archive, unpack it first.',
    );
  }
  Object.values(parts).forEach(assertMergedCellCount);
  parts[WORKBOOK_PART] = strToU8(strFromU8(workbookPart).replace(DEFINED_NAMES, ''));
  return zipSync(parts, { level: 0, mtime: ZIP_ENTRY_TIME });
}
