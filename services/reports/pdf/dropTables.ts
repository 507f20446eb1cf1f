import type { DropSection } from '../../drops/breakdown';
import { formatPercent, hasAllStages } from '../../drops/completion';
import { STAGES, type Drop } from '../../models/entities';
import { NO_TYPE_LABEL, STAGE_LABELS } from '../../models/labels';
import { formatCount } from '../../text/format';
import type { ProjectReport } from '../reportData';
import { wrapList, wrapText } from '../wrapText';
import { renderLines } from './html';
import {
  BODY_TEXT,
  CABLE_ID_TEXT,
  CELL_PADDING_Y,
  CONTENT_WIDTH,
  getRowHeight,
  getTextWidth,
  LINE_HEIGHT,
  NOTE_INDENT,
  SMALL_TEXT,
} from './pageLayout';
import { prependTitle, type Block, type BlockGroup } from './paginate';
import { buildSectionTitle, buildTable, type Column } from './tables';

/** Holds a cable ID of the greatest length, with its comma, on one line. */
const CABLE_ID_WIDTH = 210;
const TYPE_WIDTH = 84;
const STAGE_WIDTHS = { roughPulled: 56, terminated: 60, tested: 42, patched: 46 };
const STATUS_WIDTH = 96;
const LOCATION_WIDTH = 134;
const NOTE_WIDTH = getTextWidth(CONTENT_WIDTH) - NOTE_INDENT;

/** A note with more lines is run together, so that its row still fits on one page. */
const MAX_NOTE_LINE_COUNT = 40;

/** The widths add up to `CONTENT_WIDTH`. */
const COLUMNS: Column[] = [
  { header: 'Cable IDs', width: CABLE_ID_WIDTH },
  { header: 'Type', width: TYPE_WIDTH },
  { header: 'Location', width: LOCATION_WIDTH },
  ...STAGES.map((stage): Column => ({
    header: STAGE_LABELS[stage],
    width: STAGE_WIDTHS[stage],
    align: 'center',
  })),
  { header: 'Status', width: STATUS_WIDTH },
];

function wrapNotes(notes: string): string[] {
  const paragraphs = notes.split(/[\r\n]+/);
  const lines = paragraphs.flatMap((paragraph) => wrapText(paragraph, NOTE_WIDTH, SMALL_TEXT));
  if (lines.length <= MAX_NOTE_LINE_COUNT) return lines;
  return wrapText(paragraphs.join(' / '), NOTE_WIDTH, SMALL_TEXT);
}

function renderStatusLines(drop: Drop): string[] {
  const lines: string[] = [];
  if (drop.completeOverride) lines.push('<b>Marked complete</b>');
  else if (hasAllStages(drop)) lines.push('<b>Complete</b>');
  if (drop.attention) lines.push('<mark>Attention</mark>');
  if (lines.length > 0) return lines;
  return [STAGES.some((stage) => drop[stage]) ? 'In progress' : 'Not started'];
}

function buildDropRow(drop: Drop, report: ProjectReport, includeNotes: boolean): Block {
  const textCells = [
    wrapList(drop.cableIds, getTextWidth(CABLE_ID_WIDTH), CABLE_ID_TEXT),
    wrapText(report.getTypeName(drop) ?? NO_TYPE_LABEL, getTextWidth(TYPE_WIDTH), BODY_TEXT),
    wrapText(drop.location, getTextWidth(LOCATION_WIDTH), BODY_TEXT),
  ];
  const statusLines = renderStatusLines(drop);
  const cells = [
    ...textCells.map(renderLines),
    ...STAGES.map((stage) => (drop[stage] ? '<b>✓</b>' : '–')),
    statusLines.join('\n'),
  ];
  const lineCount = Math.max(statusLines.length, ...textCells.map((lines) => lines.length));

  let html = `<tr><td>${cells.join('</td><td>')}</td></tr>`;
  let height = getRowHeight(lineCount);
  const noteLines = includeNotes && drop.notes !== '' ? wrapNotes(drop.notes) : [];
  if (noteLines.length > 0) {
    html += `<tr class="note"><td colspan="${COLUMNS.length}"><p>${renderLines(noteLines)}</p></td></tr>`;
    height += noteLines.length * LINE_HEIGHT + CELL_PADDING_Y;
  }
  return { html: `<tbody>${html}</tbody>`, height };
}

interface DropListing {
  title: string;
  detail: string;
  selectDrops: (section: DropSection) => Drop[];
  describeSection: (section: DropSection) => string;
}

function buildListing(
  report: ProjectReport,
  includeNotes: boolean,
  { title, detail, selectDrops, describeSection }: DropListing,
): BlockGroup[] {
  const tables = report.idfSections.map((section) =>
    buildTable({
      className: 'drops',
      title: section.name,
      detail: describeSection(section),
      continuedDetail: `${title}, continued`,
      columns: COLUMNS,
      rows: selectDrops(section).map((drop) => buildDropRow(drop, report, includeNotes)),
    }),
  );
  const filledTables = tables.filter(({ rows }) => rows.length > 0);
  return prependTitle(buildSectionTitle(title, detail), filledTables);
}

export function buildAttentionTables(report: ProjectReport, includeNotes: boolean): BlockGroup[] {
  return buildListing(report, includeNotes, {
    title: 'Needs attention',
    detail: formatCount(report.stats.attentionCount, 'drop'),
    selectDrops: ({ drops }) => drops.filter((drop) => drop.attention),
    describeSection: ({ stats }) => formatCount(stats.attentionCount, 'drop'),
  });
}

export function buildAllDropTables(report: ProjectReport, includeNotes: boolean): BlockGroup[] {
  const { dropCount, cableCount } = report.stats;
  return buildListing(report, includeNotes, {
    title: 'All drops',
    detail: `${formatCount(dropCount, 'drop')} · ${formatCount(cableCount, 'cable')}`,
    selectDrops: ({ drops }) => drops,
    describeSection: ({ stats }) =>
      `${formatCount(stats.dropCount, 'drop')} · ${formatPercent(stats.completeCount, stats.dropCount)} complete`,
  });
}
