import { sumBy } from '../../collections';
import { UserError } from '../../models/errors';
import { MAX_DROP_SIZE, MAX_DROPS_PER_PROJECT, MAX_IDF_NAME_LENGTH } from '../../models/limits';
import { formatCount, formatNumber } from '../../text/format';
import { truncateText } from '../../text/truncateText';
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
import { normalizeLine, formatRowReference, quoteText, type RowWarning } from '../sheet';
import { groupLetteredRows } from './groupLetteredRows';
import { createHeadingFinder } from './headingRows';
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

function createTooManyDropsError(): UserError {
  return new UserError(
    `This file has more than ${formatNumber(MAX_DROPS_PER_PROJECT)} drops, which is the most that a project holds. Split it over several projects.`,
  );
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
    else if (firstRow === row)
      row.reportWarning(`${cableId} is in this row twice, and was read once.`);
    else {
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
  const findHeading = createHeadingFinder(rows);
  const allowsDateLikeIds = rows.some((row) => hasDateLikeScheme(getCell(row, 'cableId')));
  const hasIdfColumn = table.columnRoles.includes('idf');
  const sheetName = truncateText(normalizeLine(table.sheet.name ?? ''), MAX_IDF_NAME_LENGTH).trim();
  let sectionIdfName = (!hasIdfColumn && options.usesSheetNamesAsIdfs && sheetName) || null;

  const drops: ImportedDrop[] = [];
  for (const row of rows) {
    const heading = findHeading(row);
    if (heading !== null) {
      const isIdf = !hasIdfColumn && !options.idfNameForAll && heading.isCloset;
      if (isIdf) sectionIdfName = heading.text;
      row.reportWarning(
        isIdf
          ? `${quoteText(heading.text)} was read as the IDF of the rows below it.`
          : `Skipped: ${quoteText(heading.text)} reads as a heading, not a cable ID.`,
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
  const rowCount = sumBy(includedTables, (table) => listBodyRows(table).length);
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
