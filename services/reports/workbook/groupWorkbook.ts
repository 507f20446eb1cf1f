import { formatCount, formatNumber } from '../../text/format';
import { createWorkbook } from '../createWorkbook';
import { LETTER, type PaperSize } from '../paperSize';
import type { GroupReport, ProjectReport } from '../reportData';
import { ROW_BELOW_FIGURES, writeFigures, writeTitleBand } from './dashboardHeader';
import { writeDropSheet } from './dropSheet';
import { createSheetName } from './sheetNames';
import { addSheet, serializeWorkbook, setHeaderRow } from './sheetSetup';
import { writeStatsTable, type StatsRow } from './statsTable';

function describePortfolio(projectReports: readonly ProjectReport[]): string {
  const archivedCount = projectReports.filter(({ project }) => project.archived).length;
  const archivedNote =
    archivedCount > 0 ? `, includes ${formatNumber(archivedCount)} archived` : '';
  return `Portfolio of ${formatCount(projectReports.length, 'project')}${archivedNote}`;
}

export async function buildGroupWorkbook(
  { group, projectReports }: GroupReport,
  date: Date,
  paperSize: PaperSize = LETTER,
): Promise<Uint8Array> {
  const info = { title: group.name, client: null, date, paperSize };
  const workbook = createWorkbook();
  const portfolioSheet = await addSheet(workbook, 'Portfolio', info);

  const rows: StatsRow[] = [];
  for (const report of projectReports) {
    const { name, client, archived } = report.project;
    const usedNames = workbook.worksheets.map((sheet) => sheet.name);
    const sheetName = createSheetName(name, usedNames);
    writeDropSheet(await addSheet(workbook, sheetName, { ...info, title: name, client }), report);
    rows.push({
      labels: [archived ? `${name} (archived)` : name, client ?? ''],
      stats: report.stats,
      range: { sheetName, dropCount: report.stats.dropCount },
    });
  }

  const getTotalCell = writeStatsTable(portfolioSheet, {
    headerRowNumber: ROW_BELOW_FIGURES,
    labelHeaders: ['Project', 'Client'],
    rows,
  });
  writeTitleBand(portfolioSheet, info, describePortfolio(projectReports));
  writeFigures(portfolioSheet, getTotalCell);
  setHeaderRow(portfolioSheet, ROW_BELOW_FIGURES);
  return serializeWorkbook(workbook, info);
}
