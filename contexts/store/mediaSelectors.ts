import { weakMapMemoize } from '@reduxjs/toolkit';

import { listGalleryItems } from '../../services/media/galleryOrder';
import type { MediaKind } from '../../services/models/entities';
import type { RootState } from './reducers';
import { selectMediaItems } from './selectors';

const getGalleryItems = weakMapMemoize(listGalleryItems);

/** The items of `kind`, or all items for null, in the order of the gallery. */
export const selectGalleryItems = (state: RootState, projectId: string, kind: MediaKind | null) =>
  getGalleryItems(selectMediaItems(state, projectId), kind);
