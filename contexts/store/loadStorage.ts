import { EMPTY_RECORDS } from '../../services/records/records';
import { loadPreferences } from '../../services/storage/preferences';
import { NewerFormatError } from '../../services/storage/RecordRepository';
import { storageLoaded } from './actions';
import type { AppThunk } from './createStore';

/** Reads the records and preferences once per launch. */
export function loadStorage(): AppThunk {
  return (dispatch, _getState, { services, repository, commitLock }) =>
    commitLock.runExclusive(async () => {
      const preferences = await loadPreferences(services.storage);
      try {
        const records = await repository.loadRecords();
        // If this write is rejected, the repository repeats it before the first commit.
        if (!records) await repository.saveRecords(EMPTY_RECORDS).catch(() => undefined);
        dispatch(
          storageLoaded({ status: 'ready', records: records ?? EMPTY_RECORDS, preferences }),
        );
      } catch (error) {
        const status = error instanceof NewerFormatError ? 'newer' : 'unreadable';
        dispatch(storageLoaded({ status, records: EMPTY_RECORDS, preferences }));
      }
    });
}
