import { UserError } from '../../models/errors';
import { MAX_DROP_SIZE, MAX_DROPS_PER_PROJECT } from '../../models/limits';
import { formatNumber } from '../../text/format';
import { TEST_RESULT_ROLES } from '../columns/columnRoles';
import {
  assertHasDataRows,
  getCell,
  listCells,
  listDataRows,
  type DataRow,
} from '../columns/dataRows';
import { detectTables, type Table } from '../columns/table';
import { describeCorruptedId } from '../corruptedIds';
import { sortWarnings } from '../importPlan';
import {
  normalizeLine,
  getCellText,
  isFilled,
  quoteText,
  type RowWarning,
  type Sheet,
} from '../sheet';
import { parseTestTimes, type TimeSpan } from './testTimes';

export interface CableTest {
  cableId: string;
  idfName: string | null;
  hasPassed: boolean;
  /** One for each possible reading of the date, and none without a date. */
  times: TimeSpan[];
}

export interface TestResults {
  /** In file order. */
  tests: CableTest[];
  warnings: RowWarning[];
}

export const REQUIRED_RESULT_ROLES = ['cableId', 'result'] as const;
const MAX_TEST_COUNT = MAX_DROPS_PER_PROJECT * MAX_DROP_SIZE;
const RESULT = /^(\*|marginal)? ?(p|f|pass|passed|fail|failed) ?\*?$/i;

export function detectResultTables(sheets: readonly Sheet[]): Table[] {
  return detectTables(sheets, TEST_RESULT_ROLES, REQUIRED_RESULT_ROLES);
}

const readLine = (row: DataRow, role: 'result' | 'idf') =>
  normalizeLine(getCellText(getCell(row, role)));

function describeUnusableRow(row: DataRow): string | null {
  const idCell = listCells(row, 'cableId').find(isFilled);
  const result = readLine(row, 'result');
  if (idCell === undefined) return 'it has no cable ID.';
  if (result === '') return 'it has no result.';
  if (!RESULT.test(result)) return `the result ${quoteText(result)} is neither PASS nor FAIL.`;
  return describeCorruptedId(idCell, true);
}

export function readTestResults(tables: readonly Table[]): TestResults {
  const warnings: RowWarning[] = [];
  const dataRows = tables.flatMap((table) => listDataRows(table, TEST_RESULT_ROLES, warnings));
  assertHasDataRows(dataRows.length + warnings.length);
  if (dataRows.length > MAX_TEST_COUNT) {
    throw new UserError(
      `This file has more than ${formatNumber(MAX_TEST_COUNT)} results. Export one project’s results at a time.`,
    );
  }
  const rows = dataRows.filter((row) => {
    const problem = describeUnusableRow(row);
    if (problem) row.reportWarning(`Skipped: ${problem}`);
    return !problem;
  });

  const dateTexts = rows.map((row) => listCells(row, 'testDate').map(getCellText).join(' ').trim());
  const timesByRow = parseTestTimes(dateTexts);
  const tests = rows.map((row, index) => {
    const times = timesByRow[index] ?? [];
    const dateText = dateTexts[index];
    if (dateText && times.length === 0) {
      row.reportWarning(`The date ${quoteText(dateText)} is unclear, so the row order counts.`);
    }
    return {
      cableId: normalizeLine(getCellText(listCells(row, 'cableId').find(isFilled))),
      idfName: readLine(row, 'idf') || null,
      hasPassed: /^p$|pass/i.test(readLine(row, 'result')),
      times,
    };
  });
  const sheetNames = tables.map(({ sheet }) => sheet.name);
  return { tests, warnings: sortWarnings(warnings, sheetNames) };
}
