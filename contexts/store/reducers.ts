import { combineReducers, type Action } from '@reduxjs/toolkit';

import { EMPTY_RECORDS, type Records } from '../../services/records/records';
import type { PreferenceValues } from '../../services/storage/preferences';
import {
  preferenceChanged,
  recordsCommitted,
  storageLoaded,
  undoExpired,
  type LoadStatus,
  type UndoEntry,
} from './actions';

// These are plain reducers, not slices: Immer would traverse and freeze every loaded record.

function reduceLoadStatus(status: LoadStatus = 'loading', action: Action): LoadStatus {
  if (storageLoaded.match(action)) return action.payload.status;
  return recordsCommitted.match(action) ? 'ready' : status;
}

function reduceRecords(records: Records = EMPTY_RECORDS, action: Action): Records {
  return storageLoaded.match(action) || recordsCommitted.match(action)
    ? action.payload.records
    : records;
}

function reduceUndoEntry(undoEntry: UndoEntry | null = null, action: Action): UndoEntry | null {
  if (recordsCommitted.match(action)) return action.payload.undoEntry;
  return undoExpired.match(action) ? null : undoEntry;
}

function reducePreferences(values: PreferenceValues = {}, action: Action): PreferenceValues {
  if (storageLoaded.match(action)) return action.payload.preferences;
  if (preferenceChanged.match(action))
    return { ...values, [action.payload.key]: action.payload.value };
  return values;
}

export const rootReducer = combineReducers({
  loadStatus: reduceLoadStatus,
  records: reduceRecords,
  undoEntry: reduceUndoEntry,
  preferences: reducePreferences,
});

export type RootState = ReturnType<typeof rootReducer>;
