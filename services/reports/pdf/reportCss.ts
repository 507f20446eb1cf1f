import { DOCUMENT_COLORS as colors } from '../documentStyle';
import type { PaperSize } from '../paperSize';
import * as layout from './pageLayout';

const SANS_FONTS = 'Helvetica, Arial, Roboto, sans-serif';
const MONOSPACE_FONTS = 'Menlo, "Roboto Mono", "DejaVu Sans Mono", monospace';

// Every height here is one that pagination counts on. Change the constant, not the rule.

const SUMMARY_CSS = `
header { display: flex; align-items: center; justify-content: space-between;
  padding: 0 ${layout.BAND_PADDING}px; border-radius: 10px; background: ${colors.navy};
  color: ${colors.onNavyMuted}; line-height: ${layout.BAND_LINE_HEIGHT}px; }
h1 { color: ${colors.onNavy}; font-size: ${layout.TITLE_TEXT.fontSize}px;
  line-height: ${layout.TITLE_LINE_HEIGHT}px; }
.subject { font-size: 12px; }
.client { color: ${colors.onNavy}; font-size: ${layout.CLIENT_TEXT.fontSize}px; }
.completion { width: 150px; font-size: 12px; text-align: right; }
.completion strong { display: block; color: ${colors.onNavy}; font-size: 42px; line-height: 44px; }
.completion .bar { margin-top: 4px; background: ${colors.navyTrack}; }
.completion .bar div { background: ${colors.onNavyProgress}; }
.figures, .stages { display: flex; justify-content: space-between; color: ${colors.mutedText}; }
.figures > div, .stages > div { width: 173px; padding: 0 12px; }
.figures { height: ${layout.FIGURES_HEIGHT}px; align-items: center; font-size: 12px; }
.figures strong { display: block; color: ${colors.text}; font-size: 26px; line-height: 30px; }
.figures .warning, .figures .warning strong { color: ${colors.attention}; }
.stages { height: ${layout.STAGE_CARDS_HEIGHT}px; }
.stages > div { padding-top: 9px; border: 1px solid ${colors.rule}; border-radius: 8px; }
.stages h4 { color: ${colors.text}; font-size: 12px; }
.stages h4 + p { display: flex; align-items: baseline; justify-content: space-between; }
.stages strong { color: ${colors.text}; font-size: 22px; line-height: 32px; }
.stages .bar { margin-bottom: 7px; }
.bar { height: 6px; border-radius: 3px; background: ${colors.rule}; }
.bar div { height: 6px; border-radius: 3px; background: ${colors.progress}; }
.bar.full div { background: ${colors.complete}; }
header .completion .bar.full div { background: ${colors.onNavyProgress}; }
.stats td { padding: 0 ${layout.CELL_PADDING_X}px; text-align: right;
  border-bottom: ${layout.RULE_WIDTH}px solid ${colors.rule}; }
.stats td:first-child { text-align: left; }
.stats td:last-child, .total td { font-weight: bold; }
.total td { background: ${colors.panel}; }`;

const DROP_TABLE_CSS = `
.drops td { padding: ${layout.CELL_PADDING_Y}px ${layout.CELL_PADDING_X}px; vertical-align: top; }
.drops tr:last-child td { border-bottom: ${layout.RULE_WIDTH}px solid ${colors.rule}; }
.drops td:first-child, code { font: bold ${layout.CABLE_ID_TEXT.fontSize}px/${layout.LINE_HEIGHT}px ${MONOSPACE_FONTS}; }
.drops td:nth-child(n + 4) { color: ${colors.faintText}; text-align: center; }
.drops td b { color: ${colors.progress}; }
.drops td:nth-child(8) { color: ${colors.mutedText}; font-size: 10px; text-align: left; }
.drops td:nth-child(8) b { color: ${colors.complete}; }
.drops .note td { padding-top: 0; }
.note p { padding-left: ${layout.NOTE_INDENT - 2}px; border-left: 2px solid ${colors.faintText}; }
.note p, figcaption p { color: ${colors.mutedText};
  font: ${layout.SMALL_TEXT.fontSize}px/${layout.LINE_HEIGHT}px ${SANS_FONTS}; }`;

const PHOTO_CSS = `
.photos { display: flex; justify-content: space-between; padding-top: 12px; }
figure { width: ${layout.PHOTO_WIDTH}px; }
figure div { display: flex; align-items: center; justify-content: center;
  height: ${layout.PHOTO_HEIGHT}px; margin-bottom: ${layout.PHOTO_ROW_SPACING - 12}px;
  background: ${colors.panel}; color: ${colors.mutedText}; }
img { width: 100%; height: ${layout.PHOTO_HEIGHT}px; object-fit: contain; }
code { display: block; }`;

export function buildReportCss(paperSize: PaperSize): string {
  return `
@page { size: ${paperSize.width}pt ${paperSize.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { width: ${layout.PAGE_WIDTH}px; color: ${colors.text};
  font: ${layout.BODY_TEXT.fontSize}px/${layout.LINE_HEIGHT}px ${SANS_FONTS}; }
section { padding: ${layout.PAGE_MARGIN}px ${layout.PAGE_MARGIN}px 0; white-space: pre; }
section + section { page-break-before: always; }
article { min-height: ${layout.getContentHeight(paperSize)}px; }
footer, h2, h3 { display: flex; align-items: flex-end; justify-content: space-between; }
footer { height: ${layout.FOOTER_HEIGHT}px; color: ${colors.mutedText}; font-size: 10px; }
h2 { height: ${layout.SECTION_TITLE_HEIGHT}px; padding-bottom: 6px; font-size: 20px; line-height: 22px;
  border-bottom: 2px solid ${colors.navy}; color: ${colors.navy}; }
h3 { min-height: ${layout.TABLE_TITLE_HEIGHT}px; padding: 18px ${layout.CELL_PADDING_X}px 6px;
  font-size: ${layout.TABLE_TITLE_TEXT.fontSize}px; line-height: ${layout.TABLE_TITLE_LINE_HEIGHT}px; }
small { color: ${colors.mutedText}; font-size: 11px; font-weight: normal; line-height: 16px; }
mark { padding: 0 3px; margin: 0 -3px; border-radius: 3px; background: ${colors.attentionFill};
  color: ${colors.attention}; font-weight: bold; }
table { width: ${layout.CONTENT_WIDTH}px; border-spacing: 0; table-layout: fixed; }
th { height: ${layout.COLUMN_HEADER_HEIGHT}px; padding: 0 ${layout.CELL_PADDING_X}px;
  border-bottom: 1px solid ${colors.navy}; background: ${colors.headerFill}; font-size: 9px; }
.drops th:nth-child(n + 4):not(:last-child) { padding: 0; }
.stats th + th { padding-left: 0; }
${SUMMARY_CSS}${DROP_TABLE_CSS}${PHOTO_CSS}`;
}
