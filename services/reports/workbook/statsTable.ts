import type { Worksheet } from 'exceljs';

import { sumStats, type DropStats } from '../../drops/stats';
import { STAGES } from '../../models/entities';
import { STAGE_LABELS } from '../../models/labels';
import { getColumnLetter } from '../../text/columnLetter';
import {
  CELL_STYLES,
  COUNT_FORMAT,
  HIGHLIGHTS,
  PERCENT_FORMAT,
  TOTAL_STYLE,
  type CellStyle,
} from './cellStyles';
import { escapeCellText } from './cellText';
import { countCellLines, getRowHeight } from './rowHeight';
import { addHighlight, writeRow, type StyledCell } from './sheetSetup';
import {
  buildMeasureFormula,
  buildPercentFormula,
  getMeasureValue,
  type CountCell,
  type DropRange,
  type Measure,
} from './statsFormulas';

const NUMBER_COLUMNS = ['drops', 'cables', ...STAGES, 'complete', 'percent', 'attention'] as const;
type NumberColumn = (typeof NUMBER_COLUMNS)[number];

const NUMBER_HEADERS: Record<NumberColumn, string> = {
  drops: 'Drops',
  cables: 'Cables',
  ...STAGE_LABELS,
  complete: 'Complete',
  percent: '% complete',
  attention: 'Attention',
};

const NUMBER_COLUMN_WIDTH = 12;
const LABEL_COLUMN_WIDTH = 34;
export const TABLE_ROW_HEIGHT = getRowHeight(1);

export const COUNT_STYLE: CellStyle = { ...CELL_STYLES.number, numFmt: COUNT_FORMAT };
export const PERCENT_STYLE: CellStyle = { ...CELL_STYLES.number, numFmt: PERCENT_FORMAT };

export interface StatsRow {
  /** One text per label header. */
  labels: string[];
  stats: DropStats;
  range: DropRange;
}

export interface StatsTable {
  headerRowNumber: number;
  labelHeaders: string[];
  rows: StatsRow[];
}

/** Returns the cell of the totals row that holds `measure`. */
export type TotalCellGetter = (measure: Measure) => CountCell;

/** Writes a header, a row of formulas per item and a totals row, and sets the column widths. */
export function writeStatsTable(
  sheet: Worksheet,
  { headerRowNumber, labelHeaders, rows }: StatsTable,
): TotalCellGetter {
  const totalRowNumber = headerRowNumber + rows.length + 1;
  const totalStats = sumStats(rows.map(({ stats }) => stats));
  const getAddress = (column: NumberColumn, rowNumber: number) =>
    `${getColumnLetter(labelHeaders.length + NUMBER_COLUMNS.indexOf(column))}${rowNumber}`;
  const getCountCell = (measure: Measure, rowNumber: number, stats: DropStats) => ({
    address: getAddress(measure, rowNumber),
    value: getMeasureValue(stats, measure),
  });

  const buildCells = (
    rowNumber: number,
    { labels, stats }: Omit<StatsRow, 'range'>,
    buildFormula: (measure: Measure) => string,
  ): StyledCell[] => [
    ...labels.map((label) => ({ value: escapeCellText(label) || null, style: CELL_STYLES.text })),
    ...NUMBER_COLUMNS.map((column) =>
      column === 'percent'
        ? {
            value: buildPercentFormula(
              getCountCell('complete', rowNumber, stats),
              getCountCell('drops', rowNumber, stats),
            ),
            style: PERCENT_STYLE,
          }
        : {
            value: { formula: buildFormula(column), result: getMeasureValue(stats, column) },
            style: COUNT_STYLE,
          },
    ),
  ];

  sheet.columns = [
    ...labelHeaders.map(() => ({ width: LABEL_COLUMN_WIDTH })),
    ...NUMBER_COLUMNS.map(() => ({ width: NUMBER_COLUMN_WIDTH })),
  ];
  writeRow(sheet, headerRowNumber, [
    ...labelHeaders.map((value) => ({ value, style: CELL_STYLES.textHeader })),
    ...NUMBER_COLUMNS.map((column) => ({
      value: NUMBER_HEADERS[column],
      style: CELL_STYLES.numberHeader,
    })),
  ]).height = TABLE_ROW_HEIGHT;

  rows.forEach((row, index) => {
    const rowNumber = headerRowNumber + index + 1;
    const cells = buildCells(rowNumber, row, (measure) => buildMeasureFormula(row.range, measure));
    const sheetRow = writeRow(sheet, rowNumber, cells);
    const lineCounts = labelHeaders.map((_header, column) =>
      countCellLines(sheetRow.getCell(column + 1)),
    );
    sheetRow.height = getRowHeight(Math.max(...lineCounts));
  });

  // In a table without rows the sum is over the header, whose text counts as 0.
  const firstSummedRowNumber = headerRowNumber + Math.min(rows.length, 1);
  const totalLabels = labelHeaders.map((_header, index) => (index === 0 ? 'Total' : ''));
  const totalCells = buildCells(
    totalRowNumber,
    { labels: totalLabels, stats: totalStats },
    (measure) =>
      `SUM(${getAddress(measure, firstSummedRowNumber)}:${getAddress(measure, totalRowNumber - 1)})`,
  ).map(({ value, style }) => ({ value, style: { ...style, ...TOTAL_STYLE } }));
  writeRow(sheet, totalRowNumber, totalCells).height = TABLE_ROW_HEIGHT;

  const highlightColumn = (column: NumberColumn, condition: string, style: CellStyle) => {
    const firstAddress = getAddress(column, headerRowNumber + 1);
    const range = `${firstAddress}:${getAddress(column, totalRowNumber)}`;
    addHighlight(sheet, range, firstAddress + condition, style);
  };
  highlightColumn('percent', '=1', HIGHLIGHTS.complete);
  highlightColumn('attention', '>0', HIGHLIGHTS.attention);

  return (measure) => getCountCell(measure, totalRowNumber, totalStats);
}
