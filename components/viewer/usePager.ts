import { router } from 'expo-router';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectGalleryItems, selectLinkedPhotos } from '../../contexts/store/mediaSelectors';
import type { MediaItem } from '../../services/models/entities';

/** The route parameters that say where the viewer was opened from. */
export interface ViewerScope {
  dropId?: string;
  kind?: string;
}

export type Pager = ReturnType<typeof usePager>;

/** Pages through the photos of `dropId`, the items of `kind`, or else the whole gallery. */
export function usePager(item: MediaItem, { dropId, kind }: ViewerScope) {
  const isDropPhoto =
    item.kind === 'photo' && dropId !== undefined && item.dropIds.includes(dropId);
  const items = useAppSelector((state) =>
    isDropPhoto
      ? selectLinkedPhotos(state, item.projectId, dropId)
      : selectGalleryItems(state, item.projectId, kind === item.kind ? item.kind : null),
  );
  const index = items.findIndex(({ id }) => id === item.id);

  function showItemAtOffset(step: number) {
    const nextItem = items[index + step];
    if (!nextItem) return;
    router.setParams({ mediaId: nextItem.id, dropId: isDropPhoto ? dropId : undefined });
  }

  return { index, count: items.length, showItemAtOffset };
}
