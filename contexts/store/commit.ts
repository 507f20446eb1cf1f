import { SaveError } from '../../services/models/errors';
import type { EditContext } from '../../services/models/factories';
import { applyChangeSet, isEmptyChangeSet, type ChangeSet } from '../../services/records/changeSet';
import { assertCommitAllowed } from '../../services/records/commitRules';
import { invertChangeSet } from '../../services/records/invertChangeSet';
import type { Records } from '../../services/records/records';
import { stampChangeSet } from '../../services/records/stampChangeSet';
import { recordsCommitted, type UndoEntry } from './actions';
import type { AppThunk } from './createStore';

export const UNDO_TIMEOUT_MS = 10_000;

export interface Edit {
  changeSet: ChangeSet;
  /** Offers Undo with this text. Undo covers drops, IDFs, media items and drop types. */
  undoMessage?: string;
}

/** Runs inside the commit lock, on the current records. It throws a `UserError` to refuse. */
export type Planner<Plan extends Edit> = (
  records: Records,
  context: EditContext,
) => Plan | Promise<Plan>;

type Stamper = typeof stampChangeSet;

function commitPlan<Plan extends Edit>(planEdit: Planner<Plan>, stamp: Stamper): AppThunk<Plan> {
  return (dispatch, getState, { services, repository, commitLock }) =>
    commitLock.runExclusive(async () => {
      const { records } = getState();
      const now = services.clock.now().toISOString();
      const plan = await planEdit(records, { now, generateId: services.generateId });
      const changeSet = stamp(records, plan.changeSet, now);
      if (isEmptyChangeSet(changeSet)) return plan;

      const nextRecords = applyChangeSet(records, changeSet);
      assertCommitAllowed(records, nextRecords, changeSet);
      try {
        await repository.saveRecords(nextRecords);
      } catch (error) {
        throw new SaveError(error);
      }

      const undoEntry: UndoEntry | null = plan.undoMessage
        ? {
            message: plan.undoMessage,
            changeSet: invertChangeSet(records, changeSet),
            expiresAt: services.clock.now().getTime() + UNDO_TIMEOUT_MS,
          }
        : null;
      dispatch(recordsCommitted({ records: nextRecords, undoEntry }));
      return plan;
    });
}

/**
 * The write path of a change made on this phone: one storage commit, then one action. Resolves to
 * the planner's result. When it rejects, neither storage nor the store has changed.
 */
export function commitEdit<Plan extends Edit>(planEdit: Planner<Plan>): AppThunk<Plan> {
  return commitPlan(planEdit, stampChangeSet);
}

/** Like `commitEdit`, for records from a backup or another phone, which keep their own times. */
export function commitVerbatim<Plan extends Edit>(planEdit: Planner<Plan>): AppThunk<Plan> {
  return commitPlan(planEdit, (_records, changeSet) => changeSet);
}

/** Reverts `undoEntry`. Does nothing when another change was committed after it. */
export function undoEdit(undoEntry: UndoEntry): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(
      commitEdit(() => ({
        changeSet: getState().undoEntry === undoEntry ? undoEntry.changeSet : {},
      })),
    );
  };
}
