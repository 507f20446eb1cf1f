import type { Archive } from '../../services/backup/archive';
import { extractMedia, type Rollback } from '../../services/backup/extractMedia';
import { planRestore, type RestorePlan } from '../../services/backup/planRestore';
import { setAsideRawData } from '../../services/backup/rawData';
import { SaveError } from '../../services/models/errors';
import { applyChangeSet } from '../../services/records/changeSet';
import { EMPTY_RECORDS } from '../../services/records/records';
import type { TaskObserver } from '../../services/tasks/progress';
import { recordsCommitted } from './actions';
import { recordChange } from './backupThunks';
import { commitVerbatim, type Planner } from './commit';
import type { AppThunk } from './createStore';

type Committer = <Plan extends RestorePlan>(planEdit: Planner<Plan>) => AppThunk<Plan>;

/** The write path from the recovery screen: the plan replaces whatever storage holds. */
function commitRecovery<Plan extends Pick<RestorePlan, 'changeSet'>>(
  planEdit: Planner<Plan>,
): AppThunk<Plan> {
  return (dispatch, getState, { services, repository, commitLock }) =>
    commitLock.runExclusive(async () => {
      const { loadStatus } = getState();
      if (loadStatus !== 'unreadable' && loadStatus !== 'reset') {
        throw new Error(`Stored records must not be replaced while loadStatus is ${loadStatus}`);
      }
      const now = services.clock.now().toISOString();
      const plan = await planEdit(EMPTY_RECORDS, { now, generateId: services.generateId });
      const records = applyChangeSet(EMPTY_RECORDS, plan.changeSet);
      await setAsideRawData(services);
      try {
        await repository.replaceUnreadableRecords(records);
      } catch (error) {
        throw new SaveError(error);
      }
      dispatch(recordsCommitted({ records, undoEntry: null }));
      await dispatch(recordChange(EMPTY_RECORDS));
      return plan;
    });
}

/**
 * Like `commitVerbatim`, and extracts the plan's `mediaCopies` from `archive` before the commit.
 * When it rejects, the records and the media directory are as they were.
 */
export function commitWithMedia<Plan extends RestorePlan>(
  archive: Archive,
  planEdit: Planner<Plan>,
  observer: TaskObserver = {},
): AppThunk<Plan> {
  return async (dispatch, getState, { services }) => {
    const commitRecords: Committer =
      getState().loadStatus === 'ready' ? commitVerbatim : commitRecovery;
    let rollback: Rollback | undefined;
    try {
      return await dispatch(
        commitRecords(async (records, context) => {
          const plan = await planEdit(records, context);
          rollback = await extractMedia(services.fileSystem, archive, plan.mediaCopies, observer);
          return plan;
        }),
      );
    } catch (error) {
      await rollback?.();
      throw error;
    }
  };
}

export function restoreArchive(
  archive: Archive,
  projectIds: ReadonlySet<string>,
  observer?: TaskObserver,
): AppThunk<RestorePlan> {
  return commitWithMedia(
    archive,
    (records, { generateId }) => planRestore(records, archive, projectIds, generateId),
    observer,
  );
}

/** Leaves the recovery screen without a restore. Snapshots and media files stay on the phone. */
export function startWithEmptyStorage(): AppThunk<unknown> {
  return commitRecovery(() => ({ changeSet: {} }));
}
