import { APP_NAME } from '../../models/labels';
import { formatDocumentDate } from '../documentStyle';
import type { PaperSize } from '../paperSize';
import type { ProjectReport } from '../reportData';
import { fitOnOneLine } from '../wrapText';
import { buildAllDropTables, buildAttentionTables } from './dropTables';
import { escapeHtml } from './html';
import { getContentHeight, SMALL_TEXT } from './pageLayout';
import { paginate } from './paginate';
import { buildPhotoGrid } from './photoGrid';
import { buildReportCss } from './reportCss';
import type { ReportPhotos } from './reportPhotos';
import { renderSummaryPages } from './summaryPages';

const FOOTER_NAME_WIDTH = 460;

export interface ReportOptions {
  date: Date;
  paperSize: PaperSize;
  listEveryDrop: boolean;
  includeNotes: boolean;
  photos?: ReportPhotos;
}

export interface ReportHtml {
  html: string;
  pageCount: number;
}

/** Paginates in code, because iOS has no CSS page numbers and does not repeat a table's header. */
export function renderReportHtml(report: ProjectReport, options: ReportOptions): ReportHtml {
  const { date, paperSize, listEveryDrop, includeNotes, photos } = options;
  const pageHeight = getContentHeight(paperSize);
  const sections = [
    buildAttentionTables(report, includeNotes),
    listEveryDrop ? buildAllDropTables(report, includeNotes) : [],
    photos ? buildPhotoGrid(report, photos) : [],
  ];
  const pages = [
    ...renderSummaryPages(report, date, pageHeight),
    ...sections.flatMap((groups) => paginate(groups, pageHeight)),
  ];

  const { name } = report.project;
  const footerName = escapeHtml(fitOnOneLine(name, FOOTER_NAME_WIDTH, SMALL_TEXT));
  const footerText = `<bdi>${footerName}</bdi> · ${formatDocumentDate(date)} · ${APP_NAME}`;
  const body = pages.map((page, index) => {
    const footer = `<p>${footerText}</p><p>Page ${index + 1} of ${pages.length}</p>`;
    return `<section><article>${page}</article><footer>${footer}</footer></section>`;
  });
  const head = [
    '<meta charset="utf-8">',
    `<title>${escapeHtml(name)} progress report</title>`,
    `<style>${buildReportCss(paperSize)}</style>`,
  ];
  return {
    html: `<!DOCTYPE html><html lang="en"><head>${head.join('')}</head><body>${body.join('')}</body></html>`,
    pageCount: pages.length,
  };
}
