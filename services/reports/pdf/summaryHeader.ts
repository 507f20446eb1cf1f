import { formatPercent } from '../../drops/completion';
import { countStagesInWeek, getWeekStart } from '../../drops/stats';
import { STAGES } from '../../models/entities';
import { STAGE_LABELS } from '../../models/labels';
import { formatNumber } from '../../text/format';
import { formatDocumentDate } from '../documentStyle';
import type { ProjectReport } from '../reportData';
import { wrapText } from '../wrapText';
import { renderLines, renderProgressBar } from './html';
import {
  BAND_LINE_HEIGHT,
  BAND_PADDING,
  CLIENT_TEXT,
  FIGURES_HEIGHT,
  STAGE_CARDS_HEIGHT,
  TITLE_LINE_HEIGHT,
  TITLE_TEXT,
} from './pageLayout';
import { joinBlocks, type Block } from './paginate';

/** The rest of the band is for the completion. */
const TITLE_WIDTH = 500;

function buildTitleBand({ project, stats }: ProjectReport, date: Date): Block {
  const titleLines = wrapText(project.name, TITLE_WIDTH, TITLE_TEXT);
  const clientLines = wrapText(project.client ?? '', TITLE_WIDTH, CLIENT_TEXT);
  // The line above the title, then the client's lines, whose first is reserved when there is none.
  const smallLineCount = 1 + Math.max(clientLines.length, 1);
  const height =
    2 * BAND_PADDING + titleLines.length * TITLE_LINE_HEIGHT + smallLineCount * BAND_LINE_HEIGHT;
  const html = [
    `<header style="height:${height}px"><div>`,
    `<p class="subject">Progress report · ${formatDocumentDate(date)}</p>`,
    `<h1>${renderLines(titleLines)}</h1><p class="client">${renderLines(clientLines)}</p>`,
    '</div><div class="completion">',
    `<strong>${formatPercent(stats.completeCount, stats.dropCount)}</strong><p>complete</p>`,
    renderProgressBar(stats.completeCount, stats.dropCount),
    '</div></header>',
  ];
  return { html: html.join(''), height };
}

function buildFigures({ stats }: ProjectReport): Block {
  const renderFigure = (label: string, count: number, className = '') =>
    `<div class="${className}"><strong>${formatNumber(count)}</strong><p>${label}</p></div>`;
  const figures = [
    renderFigure('Drops', stats.dropCount),
    renderFigure('Cables', stats.cableCount),
    renderFigure('Drops complete', stats.completeCount),
    renderFigure('Need attention', stats.attentionCount, stats.attentionCount > 0 ? 'warning' : ''),
  ];
  return { html: `<div class="figures">${figures.join('')}</div>`, height: FIGURES_HEIGHT };
}

function buildStageCards({ stats, idfSections }: ProjectReport, date: Date): Block {
  const drops = idfSections.flatMap((section) => section.drops);
  const weekCounts = countStagesInWeek(drops, getWeekStart(date));
  const cards = STAGES.map((stage) => {
    const count = stats.stageCounts[stage];
    return [
      `<div><h4>${STAGE_LABELS[stage]}</h4>`,
      `<p><strong>${formatNumber(count)}</strong>${formatPercent(count, stats.dropCount)}</p>`,
      renderProgressBar(count, stats.dropCount),
      `<p>+${formatNumber(weekCounts[stage])} this week</p></div>`,
    ].join('');
  });
  return { html: `<div class="stages">${cards.join('')}</div>`, height: STAGE_CARDS_HEIGHT };
}

/** The top of page 1: the title band, the totals and the stages. */
export function buildSummaryHeader(report: ProjectReport, date: Date): Block {
  return joinBlocks(
    buildTitleBand(report, date),
    buildFigures(report),
    buildStageCards(report, date),
  );
}
