import { wrapText } from '../wrapText';
import { renderLines } from './html';
import {
  COLUMN_HEADER_HEIGHT,
  SECTION_TITLE_HEIGHT,
  TABLE_TITLE_HEIGHT,
  TABLE_TITLE_LINE_HEIGHT,
  TABLE_TITLE_TEXT,
} from './pageLayout';
import { joinBlocks, type Block, type BlockGroup } from './paginate';

/** The rest of the line is for the detail. */
const TABLE_TITLE_WIDTH = 480;

export interface Column {
  header: string;
  width: number;
  align?: 'center' | 'right';
}

export interface Table {
  className: string;
  /** The user's text, unlike the details, which are not escaped. */
  title: string;
  detail: string;
  continuedDetail: string;
  columns: readonly Column[];
  rows: Block[];
}

export function buildSectionTitle(title: string, detail: string): Block {
  return { html: `<h2>${title}<small>${detail}</small></h2>`, height: SECTION_TITLE_HEIGHT };
}

function buildTableTitle(title: string, detail: string): Block {
  const lines = wrapText(title, TABLE_TITLE_WIDTH, TABLE_TITLE_TEXT);
  const extraLineCount = Math.max(lines.length - 1, 0);
  return {
    html: `<h3><span>${renderLines(lines)}</span><small>${detail}</small></h3>`,
    height: TABLE_TITLE_HEIGHT + extraLineCount * TABLE_TITLE_LINE_HEIGHT,
  };
}

export function buildTable(table: Table): BlockGroup {
  const headerCells = table.columns.map(
    ({ header, width, align = 'left' }) =>
      `<th style="width:${width}px;text-align:${align}">${header}</th>`,
  );
  const headerRow = {
    html: `<table class="${table.className}"><thead><tr>${headerCells.join('')}</tr></thead>`,
    height: COLUMN_HEADER_HEIGHT,
  };
  return {
    heading: joinBlocks(buildTableTitle(table.title, table.detail), headerRow),
    continuedHeading: joinBlocks(buildTableTitle(table.title, table.continuedDetail), headerRow),
    rows: table.rows,
    closingHtml: '</table>',
  };
}
