import { BACKUP_STATUS_PREFERENCE, type BackupStatus } from '../../services/backup/backupStatus';
import { extractProjectRecords } from '../../services/backup/projectRecords';
import { shareArchive, type SharedArchive } from '../../services/backup/shareArchive';
import { saveAutomaticSnapshot } from '../../services/backup/snapshots';
import { listMediaItems } from '../../services/backup/summary';
import { getSharedPath } from '../../services/media/mediaKinds';
import { APP_NAME } from '../../services/models/labels';
import { requireById, type Records } from '../../services/records/records';
import type { TaskObserver } from '../../services/tasks/progress';
import type { AppThunk } from './createStore';
import { selectPreference, setPreference } from './preferences';
import type { RootState } from './reducers';

export interface ShareOptions {
  includesPhotos: boolean;
  includesPlans: boolean;
}

export const selectBackupStatus = (state: RootState) =>
  selectPreference(state, BACKUP_STATUS_PREFERENCE);

function updateBackupStatus(values: Partial<BackupStatus>): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      setPreference(BACKUP_STATUS_PREFERENCE, { ...selectBackupStatus(getState()), ...values }),
    );
}

export function postponeBackupReminder(): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(updateBackupStatus({ reminderPostponedAt: services.clock.now().toISOString() }));
}

/** Notes that the records differ from `previousRecords`. Only the first of many changes writes. */
export function recordChange(previousRecords: Records): AppThunk {
  return async (dispatch, getState) => {
    const { isBackupCurrent, isSnapshotCurrent } = selectBackupStatus(getState());
    if (isBackupCurrent || isSnapshotCurrent) {
      await dispatch(updateBackupStatus({ isBackupCurrent: false, isSnapshotCurrent: false }));
    }
    if (previousRecords.projects.length === 0 && getState().records.projects.length > 0) {
      await dispatch(postponeBackupReminder());
    }
  };
}

/** It never rejects: after a failure the change stays pending for the next attempt. */
export function snapshotPendingChanges(): AppThunk {
  return (dispatch, getState, { services, commitLock }) =>
    commitLock.runExclusive(async () => {
      const state = getState();
      if (selectBackupStatus(state).isSnapshotCurrent) return;
      const isSaved = await saveAutomaticSnapshot(services, state.records).catch(() => false);
      if (isSaved) await dispatch(updateBackupStatus({ isSnapshotCurrent: true }));
    });
}

export function createBackup(observer?: TaskObserver): AppThunk<SharedArchive> {
  return async (dispatch, getState, { services }) => {
    const { records } = getState();
    const lastBackupAt = services.clock.now().toISOString();
    const archive = await shareArchive(
      services,
      { name: APP_NAME, description: 'backup' },
      { records, mediaItems: listMediaItems(records) },
      observer,
    );
    const isBackupCurrent = getState().records === records;
    await dispatch(updateBackupStatus({ lastBackupAt, isBackupCurrent }));
    return archive;
  };
}

export function shareProject(
  projectId: string,
  { includesPhotos, includesPlans }: ShareOptions,
  observer?: TaskObserver,
): AppThunk<SharedArchive> {
  return async (_dispatch, getState, { services }) => {
    const records = extractProjectRecords(getState().records, projectId);
    const { name } = requireById(records.projects, projectId, 'project');
    const mediaItems = listMediaItems(records).filter((item) =>
      item.kind === 'photo' ? includesPhotos : includesPlans,
    );
    const substitutePaths = new Map(mediaItems.map((item) => [item.filePath, getSharedPath(item)]));
    return shareArchive(services, { name }, { records, mediaItems, substitutePaths }, observer);
  };
}
