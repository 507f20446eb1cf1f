import { weakMapMemoize } from '@reduxjs/toolkit';

import { listGalleryItems } from '../../services/media/galleryOrder';
import { peekPinQueue, type PinQueue } from '../../services/media/pinQueue';
import { countPinsByPlan, listPinnedDrops } from '../../services/media/pins';
import type { ZoomState } from '../../services/media/zoom';
import type { MediaItem, MediaKind } from '../../services/models/entities';
import { findById } from '../../services/records/records';
import { defineProjectPreference } from '../../services/storage/preferences';
import type { RootState } from './reducers';
import { selectDrops, selectMediaItems } from './selectors';

const getGalleryItems = weakMapMemoize(listGalleryItems);
const getPinnedDrops = weakMapMemoize(listPinnedDrops);
const getPinCounts = weakMapMemoize(countPinsByPlan);
const getLinkedPhotos = weakMapMemoize((items: readonly MediaItem[], dropId: string) =>
  items.filter((item) => item.kind === 'photo' && item.dropIds.includes(dropId)),
);

export const selectMediaItem = (state: RootState, projectId: string, mediaId: string) =>
  findById(selectMediaItems(state, projectId), mediaId);

/** The items of `kind`, or all items for null, in the order of the gallery. */
export const selectGalleryItems = (state: RootState, projectId: string, kind: MediaKind | null) =>
  getGalleryItems(selectMediaItems(state, projectId), kind);

export const selectLinkedPhotos = (state: RootState, projectId: string, dropId: string) =>
  getLinkedPhotos(selectMediaItems(state, projectId), dropId);

export const selectPinnedDrops = (state: RootState, { projectId, id }: MediaItem) =>
  getPinnedDrops(selectDrops(state, projectId), id);

export const selectPinCount = (state: RootState, { projectId, id }: MediaItem) =>
  getPinCounts(selectDrops(state, projectId)).get(id) ?? 0;

export const selectPinQueueHead = (state: RootState, projectId: string, queue: PinQueue) =>
  peekPinQueue(selectDrops(state, projectId), state.records.dropTypes, queue);

export function defineZoomPreference({ projectId, id }: MediaItem) {
  return defineProjectPreference<ZoomState | undefined>(projectId, `zoom/${id}`, undefined);
}
