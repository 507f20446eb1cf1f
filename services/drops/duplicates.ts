import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Drop, DropValues } from '../models/entities';
import { normalizeName } from '../text/names';
import { getDropStructure } from './dropStructure';

/** The fields that the duplicate rule reads. */
export type DropIdentity = Pick<DropValues, 'cableIds' | 'idfId' | 'dropTypeId'>;

/** Two cables conflict when their keys are equal. No IDF and no type are values of their own. */
export function getConflictKey(
  { idfId, dropTypeId }: Omit<DropIdentity, 'cableIds'>,
  cableId: string,
): string {
  return `${idfId ?? ''}/${dropTypeId ?? ''}/${normalizeName(cableId)}`;
}

/** Maps each conflict key in use to the first drop that has it. */
export function indexByConflictKey(drops: readonly Drop[]): Map<string, Drop> {
  const dropsByKey = new Map<string, Drop>();
  for (const drop of drops) {
    for (const cableId of drop.cableIds) {
      const key = getConflictKey(drop, cableId);
      if (!dropsByKey.has(key)) dropsByKey.set(key, drop);
    }
  }
  return dropsByKey;
}

/** The IDs of the drops that conflict with another drop or repeat one of their own cable IDs. */
export function findDuplicateDropIds(drops: readonly Drop[]): Set<string> {
  const dropIdsByKey = new Map<string, string>();
  const duplicateIds = new Set<string>();
  for (const drop of drops) {
    for (const cableId of drop.cableIds) {
      const key = getConflictKey(drop, cableId);
      const otherDropId = dropIdsByKey.get(key);
      if (otherDropId === undefined) dropIdsByKey.set(key, drop.id);
      else duplicateIds.add(otherDropId).add(drop.id);
    }
  }
  return duplicateIds;
}

const findCachedDuplicateIds = weakMapMemoize(findDuplicateDropIds);

/** `findDuplicateDropIds`, cached across changes that cannot affect the result. */
export function getDuplicateIds(drops: readonly Drop[]): ReadonlySet<string> {
  return findCachedDuplicateIds(getDropStructure(drops));
}

/** The IDF or the type that drops move to. */
export type MoveTarget = Pick<Drop, 'idfId'> | Pick<Drop, 'dropTypeId'>;

export function isAtTarget(drop: Drop, target: MoveTarget): boolean {
  return 'idfId' in target ? drop.idfId === target.idfId : drop.dropTypeId === target.dropTypeId;
}

/**
 * Returns those of `movedDrops` that would newly conflict at `target`, with a drop that is already
 * there or with an earlier one of `movedDrops`. Moving only the others creates no conflict.
 */
export function findMoveConflicts(
  projectDrops: readonly Drop[],
  movedDrops: readonly Drop[],
  target: MoveTarget,
): Drop[] {
  const usedKeys = new Set(indexByConflictKey(projectDrops).keys());
  return movedDrops.filter((drop) => {
    if (isAtTarget(drop, target)) return false;
    const movedDrop = { ...drop, ...target };
    const keys = drop.cableIds.map((cableId) => getConflictKey(movedDrop, cableId));
    if (keys.some((key) => usedKeys.has(key))) return true;
    for (const key of keys) usedKeys.add(key);
    return false;
  });
}
