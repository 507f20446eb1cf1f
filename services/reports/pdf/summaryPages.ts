import type { DropSection } from '../../drops/breakdown';
import { formatPercent } from '../../drops/completion';
import type { DropStats } from '../../drops/stats';
import { STAGES } from '../../models/entities';
import { STAGE_LABELS } from '../../models/labels';
import { formatNumber } from '../../text/format';
import type { ProjectReport } from '../reportData';
import { wrapText } from '../wrapText';
import { renderLines, renderProgressBar } from './html';
import { BODY_TEXT, CONTENT_WIDTH, getRowHeight, getTextWidth } from './pageLayout';
import { paginate, prependTitle, type Block } from './paginate';
import { buildSummaryHeader } from './summaryHeader';
import { buildTable, type Column } from './tables';

const NUMBER_COLUMNS: Column[] = [
  { header: 'Drops', width: 50, align: 'right' },
  { header: 'Cables', width: 50, align: 'right' },
  ...STAGES.map((stage): Column => ({ header: STAGE_LABELS[stage], width: 60, align: 'right' })),
  { header: 'Attention', width: 56, align: 'right' },
  { header: 'Complete', width: 58, align: 'right' },
  { header: '', width: 76 },
  { header: 'Percent', width: 50, align: 'right' },
];
const NAME_WIDTH = NUMBER_COLUMNS.reduce((rest, { width }) => rest - width, CONTENT_WIDTH);

/** Vertical cell paddings, loosest first. The first that keeps the summary on one page is used. */
const ROW_PADDINGS = [9, 7, 5, 4, 3, 2, 1, 0];
const MULTI_PAGE_ROW_PADDING = 3;

function buildStatsRow(name: string, stats: DropStats, paddingY: number, className = ''): Block {
  const nameLines = wrapText(name, getTextWidth(NAME_WIDTH), BODY_TEXT);
  const { dropCount, cableCount, stageCounts, attentionCount, completeCount } = stats;
  const cells = [
    renderLines(nameLines),
    ...[dropCount, cableCount, ...STAGES.map((stage) => stageCounts[stage])].map(formatNumber),
    attentionCount > 0 ? `<mark>${formatNumber(attentionCount)}</mark>` : '0',
    formatNumber(completeCount),
    renderProgressBar(completeCount, dropCount),
    formatPercent(completeCount, dropCount),
  ];
  const height = getRowHeight(Math.max(nameLines.length, 1), paddingY);
  const cellsHtml = `<td>${cells.join('</td><td>')}</td>`;
  return { html: `<tr class="${className}" style="height:${height}px">${cellsHtml}</tr>`, height };
}

function buildStatsTables(report: ProjectReport, paddingY: number) {
  const buildRows = (sections: readonly DropSection[]) =>
    sections.map(({ name, stats }) => buildStatsRow(name, stats, paddingY));
  const buildStatsTable = (title: string, nameHeader: string, rows: Block[]) =>
    buildTable({
      className: 'stats',
      title,
      detail: '',
      continuedDetail: 'Continued',
      columns: [{ header: nameHeader, width: NAME_WIDTH }, ...NUMBER_COLUMNS],
      rows,
    });

  const totalRow = buildStatsRow('Total', report.stats, paddingY, 'total');
  const typeRows = buildRows(report.typeSections);
  return [
    buildStatsTable('Progress by IDF', 'IDF', [...buildRows(report.idfSections), totalRow]),
    buildStatsTable('Progress by drop type', 'Type', typeRows.length > 0 ? typeRows : [totalRow]),
  ];
}

/** One page, unless the project has more IDFs and types than the tightest rows can hold. */
export function renderSummaryPages(
  report: ProjectReport,
  date: Date,
  pageHeight: number,
): string[] {
  const header = buildSummaryHeader(report, date);
  const renderPages = (paddingY: number) =>
    paginate(prependTitle(header, buildStatsTables(report, paddingY)), pageHeight);
  const fittingPadding = ROW_PADDINGS.find((paddingY) => renderPages(paddingY).length === 1);
  return renderPages(fittingPadding ?? MULTI_PAGE_ROW_PADDING);
}
