import { weakMapMemoize } from '@reduxjs/toolkit';

import { getCableSortKey } from '../drops/cableIds';
import type { Drop, DropType } from '../models/entities';
import { filterPickerDrops, type PickerQuery } from './pickerQuery';
import { listPinnedDrops } from './pins';

type QueuePosition = Pick<Drop, 'id' | 'cableIds'>;

/** The unpinned drops that match `query`, in natural order from `start`, then those before it. */
export interface PinQueue {
  query: PickerQuery;
  start?: QueuePosition;
}

/** The ID orders drops that have the same cable IDs. */
function getPositionKey({ cableIds, id }: QueuePosition): string {
  return `${getCableSortKey(cableIds)}\u0000\u0000${id}`;
}

/** One pass instead of a sort, because it runs after each tap on up to 20,000 drops. */
function findFirstDrop(drops: readonly Drop[], startKey = ''): Drop | undefined {
  let first: { drop: Drop; key: string } | undefined;
  for (const drop of drops) {
    const key = getPositionKey(drop);
    if (key >= startKey && (!first || key < first.key)) first = { drop, key };
  }
  return first?.drop;
}

export function listUnpinnedDrops(drops: readonly Drop[]): Drop[] {
  return drops.filter((drop) => drop.pin === null);
}

/** Cached, so that a tap reuses the result that the screen shows. */
export const peekPinQueue = weakMapMemoize(
  (drops: readonly Drop[], dropTypes: readonly DropType[], { query, start }: PinQueue) => {
    const queuedDrops = filterPickerDrops(listUnpinnedDrops(drops), dropTypes, query);
    const nextDrop =
      (start && findFirstDrop(queuedDrops, getPositionKey(start))) ?? findFirstDrop(queuedDrops);
    return { nextDrop, remainingCount: queuedDrops.length };
  },
);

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
