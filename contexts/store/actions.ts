import { createAction } from '@reduxjs/toolkit';

import type { ChangeSet } from '../../services/records/changeSet';
import type { Records } from '../../services/records/records';
import type { PreferenceValues } from '../../services/storage/preferences';

/** `reset` is storage without any record key on a phone that has a snapshot. */
export type LoadStatus = 'loading' | 'ready' | 'unreadable' | 'newer' | 'reset';

export interface UndoEntry {
  /** What changed, in the user's words: "24 drops marked Rough pull". */
  message: string;
  changeSet: ChangeSet;
  /** `Clock` time in milliseconds. */
  expiresAt: number;
}

export const storageLoaded = createAction<{
  status: LoadStatus;
  records: Records;
  preferences: PreferenceValues;
}>('storage/loaded');

/** Dispatched after the records are stored. It is the only action that changes loaded records. */
export const recordsCommitted = createAction<{ records: Records; undoEntry: UndoEntry | null }>(
  'records/committed',
);

export const undoExpired = createAction('undo/expired');

export const preferenceChanged = createAction<{ key: string; value: unknown }>(
  'preferences/changed',
);
