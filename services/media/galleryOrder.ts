import type { MediaItem, MediaKind } from '../models/entities';
import { compareKeys, getNaturalSortKey, sortByKey } from '../text/naturalOrder';
import { isPlanKind } from './mediaKinds';

/** Plans by caption, so that new photos never push them out of view, then photos, newest first. */
export function listGalleryItems(items: readonly MediaItem[], kind: MediaKind | null): MediaItem[] {
  const matchingItems = items.filter((item) => kind === null || item.kind === kind);
  const plans = matchingItems.filter((item) => isPlanKind(item.kind));
  const photos = matchingItems.filter((item) => !isPlanKind(item.kind)).reverse();
  return [
    ...sortByKey(plans, (plan) => getNaturalSortKey(plan.caption)),
    ...photos.sort((left, right) => compareKeys(right.createdAt, left.createdAt)),
  ];
}
