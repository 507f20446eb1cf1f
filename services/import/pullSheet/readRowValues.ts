import type { Stage } from '../../models/entities';
import { NO_IDF_LABEL, NO_TYPE_LABEL } from '../../models/labels';
import * as limits from '../../models/limits';
import {
  describeUnknownMark,
  isPlaceholder,
  limitLength,
  parseFlag,
  readText,
} from '../cellValues';
import { COLUMN_ROLE_LABELS } from '../columns/columnRoles';
import { getCell, listCells, type DataRow } from '../columns/dataRows';
import type { ImportedDrop } from '../importPlan';
import { normalizeLine, getCellText } from '../sheet';

const DITTO_MARK = /^(["“”〃]|''|ditto|same( as above)?)$/i;

function readLine(
  row: DataRow,
  role: 'idf' | 'dropType' | 'location',
  maxLength: number,
  previousText: string | null | undefined,
): string {
  const label = COLUMN_ROLE_LABELS[role];
  const texts = listCells(row, role).map((cell) => readText(cell, label, row.reportWarning));
  const text = normalizeLine(texts[0] === texts[1] ? (texts[0] ?? '') : texts.join(' '));
  if (previousText && DITTO_MARK.test(text)) return previousText;
  return limitLength(text, maxLength, label, row.reportWarning);
}

function convertToName(text: string, noneLabel: string): string | null {
  return text === '' || text === noneLabel || isPlaceholder(text) ? null : text;
}

function readNotes(row: DataRow): string {
  const notes = listCells(row, 'notes').map(getCellText).filter(Boolean).join('\n');
  const text = notes.replace(/\r\n?/g, '\n').replace(/\u00a0/g, ' ');
  return limitLength(text, limits.MAX_NOTES_LENGTH, 'The note', row.reportWarning);
}

function readFlag(row: DataRow, role: Stage | 'attention'): boolean {
  const cell = getCell(row, role);
  const isOn = parseFlag(cell);
  if (isOn === null) {
    row.reportWarning(`${describeUnknownMark(cell, COLUMN_ROLE_LABELS[role])}, so it is left off.`);
  }
  return isOn ?? false;
}

/** `previousDrop` supplies the value that a ditto mark repeats. */
export function readRowValues(
  row: DataRow,
  cableIds: string[],
  previousDrop: ImportedDrop | undefined,
): ImportedDrop {
  const idfText = readLine(row, 'idf', limits.MAX_IDF_NAME_LENGTH, previousDrop?.idfName);
  const typeText = readLine(
    row,
    'dropType',
    limits.MAX_DROP_TYPE_NAME_LENGTH,
    previousDrop?.dropTypeName,
  );
  return {
    sheetName: row.sheetName,
    rowNumber: row.rowNumber,
    cableIds,
    idfName: convertToName(idfText, NO_IDF_LABEL),
    dropTypeName: convertToName(typeText, NO_TYPE_LABEL),
    location: readLine(row, 'location', limits.MAX_LOCATION_LENGTH, previousDrop?.location),
    notes: readNotes(row),
    roughPulled: readFlag(row, 'roughPulled'),
    terminated: readFlag(row, 'terminated'),
    tested: readFlag(row, 'tested'),
    patched: readFlag(row, 'patched'),
    attention: readFlag(row, 'attention'),
    completeOverride: false,
  };
}
