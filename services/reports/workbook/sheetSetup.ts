import type { CellValue, Workbook, Worksheet } from 'exceljs';

import { APP_NAME } from '../../models/labels';
import { truncateText } from '../../text/truncateText';
import { formatDocumentDate } from '../documentStyle';
import type { PaperSize } from '../paperSize';
import type { CellStyle } from './cellStyles';
import { removeUnsafeCharacters } from './cellText';

/** What the title band and the printed header and footer of a sheet say. */
export interface DocumentInfo {
  title: string;
  client: string | null;
  date: Date;
  paperSize: PaperSize;
}

/** A print header holds 255 characters, for the title, the client and their font codes. */
const MAX_HEADER_PART_LENGTH = 105;
const HEADER_FONT = '&9&"Arial,Regular"';
const BOLD_HEADER_FONT = '&9&"Arial,Bold"';

function escapeHeaderText(text: string): string {
  const escapedText = removeUnsafeCharacters(text).replace(/&/g, '&&');
  // The cut can split a doubled ampersand, whose first half would start a format code.
  return truncateText(escapedText, MAX_HEADER_PART_LENGTH).replace(/&+$/, (ampersands) =>
    ampersands.slice(ampersands.length % 2),
  );
}

/** Adds a protected sheet that prints in landscape, one page wide. */
export async function addSheet(
  workbook: Workbook,
  name: string,
  { title, client, date, paperSize }: DocumentInfo,
): Promise<Worksheet> {
  const sheet = workbook.addWorksheet(name, {
    views: [{ showGridLines: false }],
    pageSetup: {
      paperSize: paperSize.spreadsheetCode,
      orientation: 'landscape',
      fitToPage: true,
      fitToWidth: 1,
      fitToHeight: 0,
      margins: { left: 0.4, right: 0.4, top: 0.75, bottom: 0.7, header: 0.4, footer: 0.4 },
    },
    headerFooter: {
      oddHeader: `&L${BOLD_HEADER_FONT}${escapeHeaderText(title)}&R${HEADER_FONT}${escapeHeaderText(client ?? '')}`,
      oddFooter: [
        `&L${HEADER_FONT}${APP_NAME} · ${formatDocumentDate(date)}`,
        `&C${HEADER_FONT}&A`,
        `&R${HEADER_FONT}Page &P of &N`,
      ].join(''),
    },
  });
  // A password would need `crypto`. The protection is against accidental edits only.
  await sheet.protect('', { autoFilter: true, formatColumns: true, formatRows: true });
  return sheet;
}

/** Repeats row `rowNumber` on each printed page, and keeps it in view while scrolling. */
export function setHeaderRow(sheet: Worksheet, rowNumber: number): void {
  sheet.views = [{ state: 'frozen', ySplit: rowNumber, showGridLines: false }];
  sheet.pageSetup.printTitlesRow = `${rowNumber}:${rowNumber}`;
}

export interface StyledCell {
  value: CellValue;
  style: CellStyle;
}

/** Writes `cells` to row `rowNumber`, from column A. */
export function writeRow(sheet: Worksheet, rowNumber: number, cells: readonly StyledCell[]) {
  const row = sheet.getRow(rowNumber);
  cells.forEach(({ value, style }, index) => {
    const cell = row.getCell(index + 1);
    cell.value = value;
    cell.style = style;
  });
  return row;
}

/** Applies `style` where `formula`, written for the first cell of `range`, is true. */
export function addHighlight(
  sheet: Worksheet,
  range: string,
  formula: string,
  style: CellStyle,
): void {
  sheet.addConditionalFormatting({
    ref: range,
    rules: [{ type: 'expression', formulae: [formula], priority: 0, style }],
  });
}

export async function serializeWorkbook(
  workbook: Workbook,
  { title, date }: DocumentInfo,
): Promise<Uint8Array> {
  workbook.title = removeUnsafeCharacters(title);
  workbook.creator = APP_NAME;
  workbook.lastModifiedBy = APP_NAME;
  workbook.created = date;
  workbook.modified = date;
  // Level 1 is several times faster than the default on Hermes, for a slightly larger file.
  const buffer = await workbook.xlsx.writeBuffer({
    zip: { compression: 'DEFLATE', compressionOptions: { level: 1 } },
  });
  return new Uint8Array(buffer);
}
