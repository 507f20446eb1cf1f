import { planWorkbookCopy } from '../../services/import/appWorkbook/planWorkbookCopy';
import { readDropSheets } from '../../services/import/appWorkbook/readDropSheets';
import { describeMissingChoice } from '../../services/import/columns/columnChoices';
import type { ImportPlan } from '../../services/import/importPlan';
import { listNamedDrops } from '../../services/import/namedDrops';
import {
  DEFAULT_PULL_SHEET_CHOICES,
  planPullSheet,
} from '../../services/import/pullSheet/planPullSheet';
import { getDefaultPullSheetOptions } from '../../services/import/pullSheet/pullSheetOptions';
import { readPullSheet } from '../../services/import/pullSheet/readPullSheet';
import { readSheets } from '../../services/import/reading/readSheets';
import type { Sheet } from '../../services/import/sheet';
import { UserError } from '../../services/models/errors';
import type { EditContext } from '../../services/models/factories';
import { applyChangeSet } from '../../services/records/changeSet';
import { EMPTY_RECORDS, type Records } from '../../services/records/records';

/** What the import screen plans for a new file when the user only confirms. */
export function planWithDefaults(
  records: Records,
  projectId: string,
  sheets: readonly Sheet[],
  context: EditContext,
): ImportPlan {
  const dropSheets = readDropSheets(sheets);
  if (dropSheets.length > 0) return planWorkbookCopy(records, projectId, dropSheets, context);
  const options = getDefaultPullSheetOptions(sheets);
  const missingChoice = describeMissingChoice(options.tables, ['cableId']);
  if (missingChoice) throw new UserError(missingChoice);
  const pullSheet = readPullSheet(options);
  return planPullSheet(records, projectId, pullSheet, DEFAULT_PULL_SHEET_CHOICES, context);
}

/** Imports `bytes` into an empty project. Rejects with a `UserError` where the app refuses or asks. */
export async function importWithDefaults(bytes: Uint8Array) {
  let idCount = 0;
  const context = { now: new Date().toISOString(), generateId: () => `id${++idCount}` };
  const projectId = context.generateId();
  const plan = planWithDefaults(EMPTY_RECORDS, projectId, await readSheets(bytes), context);
  const namedDrops = listNamedDrops(applyChangeSet(EMPTY_RECORDS, plan.changeSet), projectId);
  const drops = namedDrops.map(({ drop, idfName, dropTypeName }) => ({
    cableIds: drop.cableIds,
    idf: idfName,
    dropType: dropTypeName,
    location: drop.location,
    notes: drop.notes,
    roughPulled: drop.roughPulled,
    terminated: drop.terminated,
    tested: drop.tested,
    patched: drop.patched,
  }));
  return { drops, warnings: plan.warnings };
}
