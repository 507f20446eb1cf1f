import { readDropSheets } from '../../services/import/appWorkbook/readDropSheets';
import type { ImportPlan } from '../../services/import/importPlan';
import {
  DEFAULT_PULL_SHEET_CHOICES,
  planPullSheet,
  type PullSheetChoices,
} from '../../services/import/pullSheet/planPullSheet';
import { getDefaultPullSheetOptions } from '../../services/import/pullSheet/pullSheetOptions';
import { readPullSheet } from '../../services/import/pullSheet/readPullSheet';
import { readSheets, readTextSheets } from '../../services/import/reading/readSheets';
import type { ResultScope } from '../../services/import/testResults/matchTests';
import { planTestResults } from '../../services/import/testResults/planTestResults';
import {
  detectResultTables,
  readTestResults,
} from '../../services/import/testResults/readTestResults';
import { applyChangeSet } from '../../services/records/changeSet';
import { getProjectContents, type Records } from '../../services/records/records';
import { getProjectReport } from '../../services/reports/reportData';
import { buildProjectWorkbook } from '../../services/reports/workbook/projectWorkbook';
import { createIdGenerator } from '../fakes/createFakeServices';
import { TEST_PROJECT_ID } from './builders';

export const IMPORT_CONTEXT = {
  now: '2026-03-10T15:00:00.000Z',
  generateId: createIdGenerator('imported'),
};

export const exportProject = (records: Records) =>
  buildProjectWorkbook(getProjectReport(records, TEST_PROJECT_ID), new Date(IMPORT_CONTEXT.now));

export const readAppWorkbook = async (bytes: Uint8Array) => readDropSheets(await readSheets(bytes));

export function applyPlan<Plan extends ImportPlan>(previousRecords: Records, plan: Plan) {
  const records = applyChangeSet(previousRecords, plan.changeSet);
  return { plan, records, ...getProjectContents(records, TEST_PROJECT_ID) };
}

export function importPullSheet(
  records: Records,
  lines: string[],
  choices: Partial<PullSheetChoices> = {},
) {
  const pullSheet = readPullSheet(getDefaultPullSheetOptions(readTextSheets(lines.join('\n'))));
  const allChoices = { ...DEFAULT_PULL_SHEET_CHOICES, ...choices };
  return applyPlan(
    records,
    planPullSheet(records, TEST_PROJECT_ID, pullSheet, allChoices, IMPORT_CONTEXT),
  );
}

export function importResults(records: Records, lines: string[], scope: ResultScope | null = null) {
  const results = readTestResults(detectResultTables(readTextSheets(lines.join('\n'))));
  return applyPlan(
    records,
    planTestResults(records, TEST_PROJECT_ID, results, scope, IMPORT_CONTEXT),
  );
}
