import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { createStableQuery, type DropQuery, type DropSource } from '../../services/drops/dropList';
import { formatDropDetails } from '../../services/drops/dropNames';
import { getDuplicateIds } from '../../services/drops/duplicates';
import type { Drop, MediaItem } from '../../services/models/entities';
import { getChangedProjectIds } from '../../services/records/changeSet';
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

export const selectDropDescription = (state: RootState, drop: Drop) =>
  formatDropDetails(state.records, drop);

/** Null when the last change was made in another project. */
export const selectUndoEntry = ({ undoEntry }: RootState, projectId: string) =>
  undoEntry && getUndoProjectIds(undoEntry.changeSet).has(projectId) ? undoEntry : null;
