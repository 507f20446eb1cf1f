import type { ProjectReport } from '../reportData';
import { DROP_SHEET_COLUMNS, type DropSheetColumn } from '../workbookLayout';
import { CELL_STYLES, type CellStyle } from './cellStyles';

interface ColumnFormat {
  /** In characters. The sheet prints one page wide, so each spare character shrinks its text. */
  minWidth: number;
  style: CellStyle;
  headerStyle: CellStyle;
}

/** Longer names wrap. A cable ID never does. */
const MAX_NAME_WIDTH = 24;
const CELL_INDENT_WIDTH = 3;
const NAME_CHARACTER_WIDTH = 1.1;
const MONOSPACE_CHARACTER_WIDTH = 1.15;
const MAX_CABLE_ID_LINE_LENGTH = 34;

/** A row is at most 409 points high, so a longer note needs a wider column to show in full. */
const MAX_NOTE_LINE_COUNT = 28;

function createLeftFormat(minWidth: number, style: CellStyle): ColumnFormat {
  return { minWidth, style, headerStyle: CELL_STYLES.leftFilterHeader };
}

function createCenteredFormat(minWidth: number, style: CellStyle): ColumnFormat {
  return { minWidth, style, headerStyle: CELL_STYLES.centeredFilterHeader };
}

const HIDDEN_FORMAT: ColumnFormat = { minWidth: 12, style: {}, headerStyle: {} };

export const COLUMN_FORMATS: Record<DropSheetColumn, ColumnFormat> = {
  idf: createLeftFormat(8, CELL_STYLES.text),
  dropType: createLeftFormat(10, CELL_STYLES.text),
  location: createLeftFormat(16, CELL_STYLES.editableText),
  cableIds: createLeftFormat(14, CELL_STYLES.cableIds),
  cableCount: createCenteredFormat(8, CELL_STYLES.centered),
  roughPulled: createCenteredFormat(8, CELL_STYLES.editableFlag),
  terminated: createCenteredFormat(12, CELL_STYLES.editableFlag),
  tested: createCenteredFormat(8, CELL_STYLES.editableFlag),
  patched: createCenteredFormat(9.5, CELL_STYLES.editableFlag),
  completeOverride: createCenteredFormat(10, CELL_STYLES.editableFlag),
  attention: createCenteredFormat(10, CELL_STYLES.editableFlag),
  complete: createCenteredFormat(10, CELL_STYLES.centered),
  notes: createLeftFormat(34, CELL_STYLES.editableText),
  updatedAt: createCenteredFormat(17, CELL_STYLES.date),
  recordId: HIDDEN_FORMAT,
  exportedValues: HIDDEN_FORMAT,
  exportedNotes: HIDDEN_FORMAT,
  idfKey: HIDDEN_FORMAT,
  dropTypeKey: HIDDEN_FORMAT,
};

/** A long list gets a line per ID, because automatic wrapping would break an ID at its hyphen. */
export function joinCableIds(cableIds: readonly string[]): string {
  const line = cableIds.join(', ');
  return line.length <= MAX_CABLE_ID_LINE_LENGTH ? line : cableIds.join(',\n');
}

function getMaxLength(texts: readonly string[]): number {
  return texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 0);
}

function getNameWidth(names: readonly string[]): number {
  return Math.min(
    Math.ceil(getMaxLength(names) * NAME_CHARACTER_WIDTH) + CELL_INDENT_WIDTH,
    MAX_NAME_WIDTH,
  );
}

/** The column definitions of a drop sheet, with the text columns fitted to `report`. */
export function buildColumns({ idfSections, typeSections }: ProjectReport) {
  const drops = idfSections.flatMap((section) => section.drops);
  const cableIdLength = getMaxLength(
    drops.flatMap((drop) => joinCableIds(drop.cableIds).split('\n')),
  );
  const notesLength = getMaxLength(drops.map((drop) => drop.notes));
  const contentWidths: Partial<Record<DropSheetColumn, number>> = {
    idf: getNameWidth(idfSections.map(({ name }) => name)),
    dropType: getNameWidth(typeSections.map(({ name }) => name)),
    location: getNameWidth(drops.map((drop) => drop.location)),
    cableIds: Math.ceil(cableIdLength * MONOSPACE_CHARACTER_WIDTH) + CELL_INDENT_WIDTH,
    notes: Math.ceil(notesLength / MAX_NOTE_LINE_COUNT),
  };
  return DROP_SHEET_COLUMNS.map((column) => ({
    width: Math.max(COLUMN_FORMATS[column].minWidth, contentWidths[column] ?? 0),
    hidden: COLUMN_FORMATS[column] === HIDDEN_FORMAT,
  }));
}
