import { UserError } from '../../models/errors';
import { MAX_DROP_SIZE, MAX_DROPS_PER_PROJECT, MAX_IDF_NAME_LENGTH } from '../../models/limits';
import { formatCount, formatNumber } from '../../text/format';
import { PULL_SHEET_ROLES } from '../columns/columnRoles';
import {
  assertHasDataRows,
  getCell,
  listCells,
  listDataRows,
  type DataRow,
} from '../columns/dataRows';
import { listBodyRows, type Table } from '../columns/table';
import { hasDateLikeScheme } from '../corruptedIds';
import type { ImportedDrop } from '../importPlan';
import { getCableKey } from '../namedDrops';
import {
  normalizeLine,
  formatRowReference,
  getCellText,
  isFilled,
  quoteText,
  type RowWarning,
} from '../sheet';
import { groupLetteredRows } from './groupLetteredRows';
import type { PullSheetOptions } from './pullSheetOptions';
import { readCableIds } from './readCableIds';
import { readRowValues } from './readRowValues';

export interface PullSheet {
  /** In file order. No two have a cable ID in the same IDF and type. */
  drops: ImportedDrop[];
  warnings: RowWarning[];
  sheetNames: (string | null)[];
}

const MAX_CABLE_COUNT = MAX_DROPS_PER_PROJECT * MAX_DROP_SIZE;
const CLOSET_HEADING = /^(mdf|(idf|mdf|tr|closet)([ -]\w{1,2}|\d{1,2}[a-z]?)([.-]\w)?):?$/i;
const AREA_HEADING =
  /^(level|floor|building|bldg|wing|phase|area|page|sheet|rev|revision|notes?|end of)[ :.]|\b(floor|level|wing)$|^[#*=-]{1,}\s|:(\s|$)/i;

function createTooManyDropsError(): UserError {
  return new UserError(
    `This file has more than ${formatNumber(MAX_DROPS_PER_PROJECT)} drops, which is the most that a project holds. Split it over several projects.`,
  );
}

const countFilledCells = ({ cells }: DataRow) => cells.filter(isFilled).length;

/** The text of a row that only divides the table, such as "Level 2" or "IDF-3", or null. */
function findHeading(row: DataRow, hasSeveralColumns: boolean): string | null {
  if (countFilledCells(row) !== 1) return null;
  const text = normalizeLine(getCellText(row.cells.find(isFilled)));
  const isProse = /^\D+$/.test(text) && text.includes(' ');
  const isHeading =
    AREA_HEADING.test(text) || (hasSeveralColumns && (isProse || CLOSET_HEADING.test(text)));
  return isHeading ? text : null;
}

/** A row of more than four cables becomes several drops. */
function splitIntoDrops(drop: ImportedDrop, row: DataRow): ImportedDrop[] {
  const { cableIds } = drop;
  const dropCount = Math.ceil(cableIds.length / MAX_DROP_SIZE);
  if (dropCount === 1) return [drop];
  if (dropCount > 1) {
    row.reportWarning(
      `Its ${formatCount(cableIds.length, 'cable')} became ${dropCount} drops, since a drop holds at most ${MAX_DROP_SIZE}.`,
    );
  }
  return Array.from({ length: dropCount }, (_, index) => ({
    ...drop,
    cableIds: cableIds.slice(index * MAX_DROP_SIZE, (index + 1) * MAX_DROP_SIZE),
  }));
}

function removeRepeatedCables(drop: ImportedDrop, row: DataRow, firstRows: Map<string, DataRow>) {
  drop.cableIds = drop.cableIds.filter((cableId) => {
    const key = getCableKey(drop, cableId);
    const firstRow = firstRows.get(key);
    if (!firstRow) firstRows.set(key, row);
    else if (firstRow !== row) {
      const position =
        firstRow.sheetName === row.sheetName
          ? `row ${firstRow.rowNumber}`
          : formatRowReference(firstRow);
      row.reportWarning(
        `Skipped ${cableId}: it is already in ${position}, with the same IDF and type.`,
      );
    }
    return !firstRow;
  });
  if (firstRows.size > MAX_CABLE_COUNT) throw createTooManyDropsError();
}

function readTable(
  table: Table,
  options: PullSheetOptions,
  firstRows: Map<string, DataRow>,
  warnings: RowWarning[],
): ImportedDrop[] {
  const rows = listDataRows(table, PULL_SHEET_ROLES, warnings);
  const hasSeveralColumns = rows.slice(0, 20).some((row) => countFilledCells(row) > 1);
  const allowsDateLikeIds = rows.some((row) => hasDateLikeScheme(getCell(row, 'cableId')));
  const hasIdfColumn = table.columnRoles.includes('idf');
  const sheetName = normalizeLine(table.sheet.name ?? '').slice(0, MAX_IDF_NAME_LENGTH);
  let sectionIdfName = (!hasIdfColumn && options.usesSheetNamesAsIdfs && sheetName) || null;

  const drops: ImportedDrop[] = [];
  for (const row of rows) {
    const heading = findHeading(row, hasSeveralColumns);
    if (heading !== null) {
      const isIdf = !hasIdfColumn && !options.idfNameForAll && CLOSET_HEADING.test(heading);
      if (isIdf) sectionIdfName = heading.replace(':', '');
      row.reportWarning(
        isIdf
          ? `${quoteText(heading)} was read as the IDF of the rows below it.`
          : `Skipped: ${quoteText(heading)} reads as a heading, not a cable ID.`,
      );
      continue;
    }
    const cableIds = readCableIds(listCells(row, 'cableId'), allowsDateLikeIds, row.reportWarning);
    if (cableIds.length === 0) continue;
    const drop = readRowValues(row, cableIds, drops[drops.length - 1]);
    drop.idfName = options.idfNameForAll ?? drop.idfName ?? sectionIdfName;
    drop.dropTypeName = options.dropTypeNameForAll ?? drop.dropTypeName;
    removeRepeatedCables(drop, row, firstRows);
    drops.push(...splitIntoDrops(drop, row));
  }
  return drops;
}

export function readPullSheet(options: PullSheetOptions): PullSheet {
  const includedTables = options.tables.filter(({ isIncluded }) => isIncluded);
  const rowCount = includedTables.reduce((count, table) => count + listBodyRows(table).length, 0);
  assertHasDataRows(rowCount);
  if (rowCount > MAX_CABLE_COUNT) throw createTooManyDropsError();

  const warnings: RowWarning[] = [];
  const firstRows = new Map<string, DataRow>();
  const rowDrops = options.tables.flatMap((table) =>
    readTable(table, options, firstRows, warnings),
  );
  const drops = options.groupsLetteredRows ? groupLetteredRows(rowDrops) : rowDrops;
  if (drops.length > MAX_DROPS_PER_PROJECT) throw createTooManyDropsError();
  return { drops, warnings, sheetNames: options.tables.map(({ sheet }) => sheet.name) };
}
