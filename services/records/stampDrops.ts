import {
  STAGES,
  type Drop,
  type DropField,
  type MediaItem,
  type Timestamp,
  type Tombstone,
} from '../models/entities';
import type { ChangeSet } from './changeSet';
import { DROP_FIELDS, listChangedFields } from './fieldVersions';
import { indexById, type Records } from './records';
import { stampExistence, stampFields } from './stampFields';
import type { LinkChange } from './stampMediaItems';
import { findStoredItems } from './storedItems';

function listChangedDropFields(previous: Drop, next: Drop): DropField[] {
  const redatedStages = STAGES.filter(
    (stage) =>
      previous[stage] === next[stage] &&
      previous.stageCompletedAt[stage] !== next.stageCompletedAt[stage],
  );
  return [...listChangedFields(DROP_FIELDS, previous, next), ...redatedStages];
}

/** Returns no element when `next` equals `previous`. */
function stampChangedDrop(
  previous: Drop,
  next: Drop,
  removedMediaItems: ReadonlyMap<string, MediaItem>,
  now: Timestamp,
): Drop[] {
  const changedFields = listChangedDropFields(previous, next);
  if (changedFields.length === 0) return [];

  // A pin that goes with its plan is no edit: it must not bring back a drop deleted elsewhere.
  if (previous.pin && !next.pin && removedMediaItems.has(previous.pin.mediaId)) {
    const editedFields = changedFields.filter((field) => field !== 'pin');
    return [stampFields(previous, { ...next, hiddenPin: previous.pin }, editedFields, now)];
  }

  // An edit replaces the hidden value that it inherited. An undo brings its own.
  const drop = stampFields(previous, next, changedFields, now);
  if (changedFields.includes('pin') && next.pin) delete drop.hiddenPin;
  if (changedFields.includes('idfId') && next.aliasIdfId === previous.aliasIdfId) {
    delete drop.aliasIdfId;
  }
  return [drop];
}

/** Returns the changed drops of `changeSet` with their times, and the drops of `linkChanges`. */
export function stampDrops(
  records: Records,
  changeSet: ChangeSet,
  tombstones: ReadonlyMap<string, Tombstone>,
  linkChanges: readonly LinkChange[],
  now: Timestamp,
): Drop[] {
  const put = changeSet.drops?.put ?? [];
  const storedDrops = findStoredItems(records, 'drops', put);
  const removedMediaItems = indexById(changeSet.mediaItems?.remove ?? []);
  const drops = put.flatMap((next) => {
    const tombstone = tombstones.get(next.id);
    if (tombstone) return stampExistence(next, now, tombstone.deletedAt);
    const previous = storedDrops.get(next.id);
    return previous ? stampChangedDrop(previous, next, removedMediaItems, now) : next;
  });
  if (linkChanges.length === 0) return drops;

  const changedDrops = indexById([...drops, ...(changeSet.drops?.remove ?? [])]);
  const newLinks = indexById(linkChanges.filter(({ isLinked }) => isLinked));
  findStoredItems(records, 'drops', linkChanges).forEach((drop) => {
    if (changedDrops.has(drop.id)) return;
    drops.push(newLinks.has(drop.id) ? stampExistence(drop, now) : { ...drop, updatedAt: now });
  });
  return drops;
}
