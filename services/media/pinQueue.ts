import { getCableSortKey } from '../drops/cableIds';
import type { Drop, DropType } from '../models/entities';
import { compareKeys } from '../text/naturalOrder';
import { filterDrops, type PickerQuery } from './pickerQuery';
import { listPinnedDrops } from './pins';

type QueuePosition = Pick<Drop, 'id' | 'cableIds'>;

/** The unpinned drops that match `query`, in natural order from `start`, then those before it. */
export interface PinQueue {
  query: PickerQuery;
  start?: QueuePosition;
}

function compareDrops(left: QueuePosition, right: QueuePosition): number {
  const order = compareKeys(getCableSortKey(left.cableIds), getCableSortKey(right.cableIds));
  return order || compareKeys(left.id, right.id);
}

/** One pass instead of a sort, because it runs after each tap on up to 20,000 drops. */
function findFirstDrop(drops: readonly Drop[], start?: QueuePosition): Drop | undefined {
  const laterDrops = start ? drops.filter((drop) => compareDrops(drop, start) >= 0) : drops;
  let firstDrop: Drop | undefined;
  for (const drop of laterDrops.length > 0 ? laterDrops : drops) {
    if (!firstDrop || compareDrops(drop, firstDrop) < 0) firstDrop = drop;
  }
  return firstDrop;
}

export function listUnpinnedDrops(drops: readonly Drop[]): Drop[] {
  return drops.filter((drop) => drop.pin === null);
}

export function peekPinQueue(
  drops: readonly Drop[],
  dropTypes: readonly DropType[],
  { query, start }: PinQueue,
): { nextDrop: Drop | undefined; remainingCount: number } {
  const queuedDrops = filterDrops(listUnpinnedDrops(drops), dropTypes, query);
  return { nextDrop: findFirstDrop(queuedDrops, start), remainingCount: queuedDrops.length };
}

/** Moves `skippedDrop`, which is the next in `queue`, to its end. */
export function skipDrop(
  drops: readonly Drop[],
  dropTypes: readonly DropType[],
  queue: PinQueue,
  skippedDrop: Drop,
): PinQueue {
  const otherDrops = drops.filter((drop) => drop.id !== skippedDrop.id);
  return { ...queue, start: peekPinQueue(otherDrops, dropTypes, queue).nextDrop };
}

/** A plan whose pins all belong to one IDF continues with that IDF, if it has an unpinned drop. */
export function createPinQueue(drops: readonly Drop[], mediaId: string): PinQueue {
  const idfIds = new Set(listPinnedDrops(drops, mediaId).map((drop) => drop.idfId));
  const nextDrop =
    idfIds.size === 1 ? drops.find((drop) => !drop.pin && idfIds.has(drop.idfId)) : undefined;
  return { query: { idfId: nextDrop?.idfId, searchText: '' } };
}
