import { buildBulkBatch, type BulkInput } from '../../services/bulk/bulkBatch';
import { assertDropReferences } from '../../services/drops/dropReferences';
import { applyDropValues } from '../../services/drops/dropValues';
import { createFilterPredicates } from '../../services/drops/filters';
import { indexScopeDrops } from '../../services/editor/cableConflicts';
import type { Drop } from '../../services/models/entities';
import { UserError } from '../../services/models/errors';
import { buildDrop } from '../../services/models/factories';
import { getProjectContents } from '../../services/records/records';
import { formatCount, formatNumber } from '../../services/text/format';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';
import { resetDropFilters, selectDropQuery } from './dropListSettings';

/** Creates the batch in one commit. A conflict refuses all of it, unless `skipsConflicts`. */
export function createBulkDrops(
  projectId: string,
  input: BulkInput,
  { skipsConflicts } = { skipsConflicts: false },
): AppThunk<Edit & { drops: Drop[] }> {
  return commitEdit((records, context) => {
    assertDropReferences(records, projectId, input);
    const scopeDrops = indexScopeDrops(getProjectContents(records, projectId).drops, input);
    const { freeGroups, conflicts } = buildBulkBatch(input, scopeDrops);
    if (conflicts.length > 0 && !skipsConflicts) {
      throw new UserError(
        `${formatCount(conflicts.length, 'drop')} would conflict. Nothing was created.`,
      );
    }

    const { idfId, dropTypeId, stageFlags } = input;
    const drops = freeGroups.map((cableIds) => {
      const blankDrop = buildDrop({ projectId, idfId, dropTypeId, cableIds }, context);
      return applyDropValues(blankDrop, stageFlags, context.now);
    });
    const skippedText = conflicts.length > 0 ? `, skipped ${formatNumber(conflicts.length)}` : '';
    return {
      changeSet: { drops: { put: drops } },
      undoMessage: `Created ${formatCount(drops.length, 'drop')}${skippedText}`,
      drops,
    };
  });
}

/** Clears the list's search and filters when they could hide one of the new `drops`. */
export function revealDrops(projectId: string, drops: readonly Drop[]): AppThunk {
  return async (dispatch, getState) => {
    const { searchText, filters } = selectDropQuery(getState(), projectId);
    const predicates = createFilterPredicates(filters, new Set());
    const areListed =
      searchText.trim() === '' && predicates.every((predicate) => drops.every(predicate));
    if (!areListed) await dispatch(resetDropFilters(projectId));
  };
}
