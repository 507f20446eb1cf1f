import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import type { Drop } from '../models/entities';

function haveSameStructure(leftDrops: readonly Drop[], rightDrops: readonly Drop[]): boolean {
  if (leftDrops.length !== rightDrops.length) return false;
  for (let index = 0; index < leftDrops.length; index++) {
    const left = leftDrops[index]!;
    const right = rightDrops[index]!;
    const isSame =
      left === right ||
      (left.id === right.id &&
        left.cableIds === right.cableIds &&
        left.idfId === right.idfId &&
        left.dropTypeId === right.dropTypeId &&
        left.location === right.location);
    if (!isSame) return false;
  }
  return true;
}

/**
 * Returns an earlier version of `drops` when it has the same IDs, cable IDs, IDFs, types and
 * locations at the same indexes. A cache that reads only those fields uses it as its key, and so
 * survives a change of stages, flags or notes.
 */
export const getDropStructure = weakMapMemoize(
  lruMemoize((drops: readonly Drop[]) => drops, haveSameStructure),
);
