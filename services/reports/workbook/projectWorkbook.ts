import type { Worksheet } from 'exceljs';

import type { DropSection } from '../../drops/breakdown';
import { STAGES } from '../../models/entities';
import { STAGE_LABELS } from '../../models/labels';
import { createWorkbook } from '../createWorkbook';
import { LETTER, type PaperSize } from '../paperSize';
import type { ProjectReport } from '../reportData';
import { CELL_STYLES } from './cellStyles';
import {
  ROW_BELOW_FIGURES,
  ROW_BELOW_TITLE,
  writeFigures,
  writeTitleBand,
} from './dashboardHeader';
import { getSectionKey, writeDropSheet } from './dropSheet';
import {
  addSheet,
  serializeWorkbook,
  setHeaderRow,
  writeRow,
  type DocumentInfo,
} from './sheetSetup';
import { buildPercentFormula } from './statsFormulas';
import {
  COUNT_STYLE,
  PERCENT_STYLE,
  TABLE_ROW_HEIGHT,
  writeStatsTable,
  type StatsRow,
  type TotalCellGetter,
} from './statsTable';

const DROP_SHEET_NAME = 'Drops';
const STAGE_HEADER_ROW = ROW_BELOW_FIGURES;
const TYPE_HEADER_ROW = STAGE_HEADER_ROW + STAGES.length + 2;

function buildSectionRows(
  sections: readonly DropSection[],
  column: 'idfKey' | 'dropTypeKey',
  dropCount: number,
): StatsRow[] {
  return sections.map(({ name, stats }, index) => ({
    labels: [name],
    stats,
    range: { sheetName: DROP_SHEET_NAME, dropCount, filter: { column, key: getSectionKey(index) } },
  }));
}

function writeStageTable(sheet: Worksheet, getTotalCell: TotalCellGetter): void {
  writeRow(sheet, STAGE_HEADER_ROW, [
    { value: 'Stage', style: CELL_STYLES.textHeader },
    ...['Done', 'To go', '% done'].map((value) => ({ value, style: CELL_STYLES.numberHeader })),
  ]).height = TABLE_ROW_HEIGHT;

  const total = getTotalCell('drops');
  STAGES.forEach((stage, index) => {
    const done = getTotalCell(stage);
    const remaining = {
      formula: `${total.address}-${done.address}`,
      result: total.value - done.value,
    };
    writeRow(sheet, STAGE_HEADER_ROW + index + 1, [
      { value: STAGE_LABELS[stage], style: CELL_STYLES.text },
      { value: { formula: done.address, result: done.value }, style: COUNT_STYLE },
      { value: remaining, style: COUNT_STYLE },
      { value: buildPercentFormula(done, total), style: PERCENT_STYLE },
    ]).height = TABLE_ROW_HEIGHT;
  });
}

function writeSummarySheet(sheet: Worksheet, report: ProjectReport, info: DocumentInfo): void {
  const getTotalCell = writeStatsTable(sheet, {
    headerRowNumber: TYPE_HEADER_ROW,
    labelHeaders: ['Drop type'],
    rows: buildSectionRows(report.typeSections, 'dropTypeKey', report.stats.dropCount),
  });
  writeTitleBand(sheet, info, 'Project summary');
  writeFigures(sheet, getTotalCell);
  writeStageTable(sheet, getTotalCell);
  sheet.pageSetup.printTitlesRow = `${TYPE_HEADER_ROW}:${TYPE_HEADER_ROW}`;
}

function writeIdfSheet(sheet: Worksheet, report: ProjectReport, info: DocumentInfo): void {
  writeStatsTable(sheet, {
    headerRowNumber: ROW_BELOW_TITLE,
    labelHeaders: ['IDF'],
    rows: buildSectionRows(report.idfSections, 'idfKey', report.stats.dropCount),
  });
  writeTitleBand(sheet, info, 'IDF breakdown');
  setHeaderRow(sheet, ROW_BELOW_TITLE);
}

export async function buildProjectWorkbook(
  report: ProjectReport,
  date: Date,
  paperSize: PaperSize = LETTER,
): Promise<Uint8Array> {
  const info = { title: report.project.name, client: report.project.client, date, paperSize };
  const workbook = createWorkbook();
  writeDropSheet(await addSheet(workbook, DROP_SHEET_NAME, info), report);
  writeSummarySheet(await addSheet(workbook, 'Project Summary', info), report, info);
  writeIdfSheet(await addSheet(workbook, 'IDF Breakdown', info), report, info);
  return serializeWorkbook(workbook, info);
}
