import { getConflictKey } from '../drops/duplicates';
import type { Drop, StageFlags } from '../models/entities';
import { generateCableIdGroups, type BulkRange } from './bulkRange';

export interface BulkInput extends BulkRange {
  idfId: string | null;
  dropTypeId: string | null;
  stageFlags: StageFlags;
}

export interface BulkConflict {
  /** All cable IDs of the drop that would conflict. */
  cableIds: string[];
  takenIds: string[];
}

export interface BulkBatch {
  /** The cable IDs of every drop in the range. Only the last drop can be short. */
  groups: string[][];
  /** Those of `groups` that have no conflict. */
  freeGroups: string[][];
  conflicts: BulkConflict[];
}

/** `scopeDrops` is the result of `indexScopeDrops` for `input`. Throws for an invalid range. */
export function buildBulkBatch(input: BulkInput, scopeDrops: ReadonlyMap<string, Drop>): BulkBatch {
  const batch: BulkBatch = { groups: generateCableIdGroups(input), freeGroups: [], conflicts: [] };
  for (const cableIds of batch.groups) {
    const takenIds = cableIds.filter((cableId) => scopeDrops.has(getConflictKey(input, cableId)));
    if (takenIds.length > 0) batch.conflicts.push({ cableIds, takenIds });
    else batch.freeGroups.push(cableIds);
  }
  return batch;
}
