import { saveSafetySnapshot } from '../../services/backup/snapshots';
import type { ImportPlan } from '../../services/import/importPlan';
import type { EditContext } from '../../services/models/factories';
import { isEmptyChangeSet } from '../../services/records/changeSet';
import { assertNotArchived } from '../../services/records/commitRules';
import { requireById, type Records } from '../../services/records/records';
import { commitEdit } from './commit';
import type { AppThunk } from './createStore';
import { resetDropFilters } from './dropListSettings';
import { selectDrops } from './selectors';

export type ImportPlanner<Plan extends ImportPlan = ImportPlan> = (
  records: Records,
  context: EditContext,
) => Plan;

/** Plans the import on the current records, keeps a snapshot of them, and makes one commit. */
export function commitImport(projectId: string, planImport: ImportPlanner): AppThunk {
  return async (dispatch, getState, { services }) => {
    const previousDropCount = selectDrops(getState(), projectId).length;
    await dispatch(
      commitEdit(async (records, context) => {
        assertNotArchived(requireById(records.projects, projectId, 'project'));
        const plan = planImport(records, context);
        if (!isEmptyChangeSet(plan.changeSet))
          await saveSafetySnapshot(services, records, 'import');
        return plan;
      }),
    );
    // A remembered filter could hide the new drops.
    if (selectDrops(getState(), projectId).length > previousDropCount) {
      await dispatch(resetDropFilters(projectId));
    }
  };
}
