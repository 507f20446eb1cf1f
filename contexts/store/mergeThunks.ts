import type { Archive } from '../../services/backup/archive';
import { saveSafetySnapshot } from '../../services/backup/snapshots';
import { mergeProject } from '../../services/merge/mergeProject';
import type { MergeSummary } from '../../services/merge/mergeSummary';
import { assertNotArchived } from '../../services/records/commitRules';
import { requireById } from '../../services/records/records';
import { CancelledError, type TaskObserver } from '../../services/tasks/progress';
import type { AppThunk } from './createStore';
import { cleanUpMediaItem } from './mediaThunks';
import { commitWithMedia } from './restoreThunks';

interface MergeOptions {
  /** The drops whose note on this phone is kept beside the file's. */
  combinedNoteIds?: ReadonlySet<string>;
  observer?: TaskObserver;
}

/** A snapshot, then one commit. When it rejects, the records and media files are as they were. */
export function mergeArchive(
  archive: Archive,
  projectId: string,
  { combinedNoteIds, observer }: MergeOptions = {},
): AppThunk<MergeSummary> {
  return async (dispatch, _getState, { services }) => {
    const { changeSet, summary } = await dispatch(
      commitWithMedia(
        archive,
        async (records, context) => {
          assertNotArchived(requireById(records.projects, projectId, 'project'));
          const plan = mergeProject(records, archive, projectId, context, combinedNoteIds);
          // Few snapshots are kept, and a file with nothing new must not push one out.
          if (plan.summary.changeCount > 0) await saveSafetySnapshot(services, records, 'merge');
          if (observer?.signal?.aborted) throw new CancelledError();
          return plan;
        },
        observer,
      ),
    );
    for (const item of changeSet.mediaItems?.remove ?? []) await dispatch(cleanUpMediaItem(item));
    return summary;
  };
}
