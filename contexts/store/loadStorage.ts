import { clearStagedMedia } from '../../services/backup/extractMedia';
import { recordLoadResult } from '../../services/backup/loadFailures';
import { listSnapshotFiles } from '../../services/backup/snapshotFiles';
import { EMPTY_RECORDS, type Records } from '../../services/records/records';
import { loadPreferences } from '../../services/storage/preferences';
import { NewerFormatError } from '../../services/storage/RecordRepository';
import { storageLoaded, type LoadStatus } from './actions';
import type { AppThunk, ThunkExtra } from './createStore';

async function loadRecords({
  services,
  repository,
}: ThunkExtra): Promise<{ status: LoadStatus; records?: Records }> {
  try {
    const records = await repository.loadRecords();
    if (records) return { status: 'ready', records };
  } catch (error) {
    return { status: error instanceof NewerFormatError ? 'newer' : 'unreadable' };
  }
  // Storage stays empty until the user decides, so that the next launch makes the same offer.
  const snapshots = await listSnapshotFiles(services.fileSystem).catch(() => []);
  if (snapshots.length > 0) return { status: 'reset' };
  // If this write is rejected, the repository repeats it before the first commit.
  await repository.saveRecords(EMPTY_RECORDS).catch(() => undefined);
  return { status: 'ready' };
}

/** Reads the records and preferences once per launch. */
export function loadStorage(): AppThunk {
  return (dispatch, _getState, extra) =>
    extra.commitLock.runExclusive(async () => {
      const preferences = await loadPreferences(extra.services.storage);
      const { status, records = EMPTY_RECORDS } = await loadRecords(extra);
      dispatch(storageLoaded({ status, records, preferences }));
      const { fileSystem } = extra.services;
      await recordLoadResult(fileSystem, status === 'unreadable').catch(() => undefined);
      await clearStagedMedia(fileSystem);
    });
}
