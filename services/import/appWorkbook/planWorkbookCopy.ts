import { groupBy } from '../../collections';
import { findDuplicateDropIds } from '../../drops/duplicates';
import type { EditContext } from '../../models/factories';
import { assertDropLimit } from '../../records/commitRules';
import type { Records } from '../../records/records';
import { DropBuilder, type NewRecords } from '../DropBuilder';
import { buildUndoMessage, type ImportPlan } from '../importPlan';
import { getCableKey, listNamedDrops } from '../namedDrops';
import type { DropSheet } from './readDropSheets';

export interface WorkbookCopyPlan extends ImportPlan {
  newRecords: NewRecords;
  /** The rows that the project already has: the same cables, IDF and type. */
  matchedDropCount: number;
  /** The new drops that will show the duplicate badge. */
  duplicateCount: number;
}

/** Copies another project's drops exactly, conflicting ones too. A second copy adds nothing. */
export function planWorkbookCopy(
  records: Records,
  projectId: string,
  dropSheets: readonly DropSheet[],
  context: EditContext,
): WorkbookCopyPlan {
  const namedDrops = listNamedDrops(records, projectId);
  const unclaimedDrops = groupBy(namedDrops, (named) =>
    getCableKey(named, named.drop.cableIds.join('\n')),
  );
  const builder = new DropBuilder(records, projectId, context);
  const rows = dropSheets.flatMap((sheet) => sheet.rows);
  for (const { edited } of rows) {
    const key = getCableKey(edited, edited.cableIds.join('\n'));
    if (!unclaimedDrops.get(key)?.pop()) builder.addDrop(edited);
  }
  assertDropLimit(namedDrops.length, builder.newDrops.length);
  const duplicateIds = findDuplicateDropIds([
    ...namedDrops.map(({ drop }) => drop),
    ...builder.newDrops,
  ]);
  return {
    changeSet: builder.buildChangeSet([]),
    undoMessage: buildUndoMessage(builder.newDrops.length, 0),
    warnings: dropSheets.flatMap((sheet) => sheet.warnings),
    newRecords: builder.describeNewRecords(),
    duplicateCount: builder.newDrops.filter(({ id }) => duplicateIds.has(id)).length,
    matchedDropCount: rows.length - builder.newDrops.length,
  };
}
