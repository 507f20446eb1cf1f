import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { createStableQuery, type DropQuery, type DropSource } from '../../services/drops/dropList';
import { getDuplicateIds } from '../../services/drops/duplicates';
import type { Drop, MediaItem } from '../../services/models/entities';
import { NO_IDF_LABEL, NO_TYPE_LABEL } from '../../services/models/labels';
import { getChangedProjectIds } from '../../services/records/changeSet';
import { findById } from '../../services/records/records';
import type { RootState } from './reducers';
import { selectDrops, selectDropTypes, selectIdfs, selectMediaItems } from './selectors';

const getUndoProjectIds = weakMapMemoize(getChangedProjectIds);
const getLinkedDropIds = weakMapMemoize(
  (mediaItems: readonly MediaItem[]) => new Set(mediaItems.flatMap((item) => item.dropIds)),
);

export const selectDropSource = createSelector(
  [selectDrops, selectIdfs, selectDropTypes],
  (drops, idfs, dropTypes): DropSource => ({ drops, idfs, dropTypes }),
);

/** A drop that the selector has returned keeps its position when it changes. */
export function createDropRowsSelector(projectId: string, query: DropQuery) {
  const getRows = lruMemoize(createStableQuery(query));
  return (state: RootState) => getRows(selectDropSource(state, projectId));
}

export const selectDuplicateIds = (state: RootState, projectId: string) =>
  getDuplicateIds(selectDrops(state, projectId));

export const selectIsDuplicate = (state: RootState, drop: Drop) =>
  selectDuplicateIds(state, drop.projectId).has(drop.id);

export const selectHasPhoto = (state: RootState, drop: Drop) =>
  getLinkedDropIds(selectMediaItems(state, drop.projectId)).has(drop.id);

/** Gives `Data · IDF-2 · Room 204`. */
export const selectDropDescription = (state: RootState, drop: Drop) =>
  [
    findById(state.records.dropTypes, drop.dropTypeId)?.name ?? NO_TYPE_LABEL,
    findById(selectIdfs(state, drop.projectId), drop.idfId)?.name ?? NO_IDF_LABEL,
    drop.location,
  ]
    .filter(Boolean)
    .join(' · ');

/** Null when the last change was made in another project. */
export const selectUndoEntry = ({ undoEntry }: RootState, projectId: string) =>
  undoEntry && getUndoProjectIds(undoEntry.changeSet).has(projectId) ? undoEntry : null;
