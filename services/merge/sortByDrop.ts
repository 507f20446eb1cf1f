import { getCableSortKey } from '../drops/cableIds';
import type { Drop } from '../models/entities';
import { sortByKey } from '../text/naturalOrder';

export function sortByDrop<Item extends { drop: Drop }>(items: readonly Item[]): Item[] {
  return sortByKey(items, ({ drop }) => getCableSortKey(drop.cableIds));
}
