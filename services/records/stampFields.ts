import type { Timestamp, Tombstone, VersionedRecord } from '../models/entities';
import { getFieldTime, getLatestTime, getTimeAfter } from './fieldVersions';

/** Dates each of `changedFields` after the value that it replaces in `previous`. */
export function stampFields<Field extends string, Item extends VersionedRecord<Field>>(
  previous: Item,
  next: Item,
  changedFields: readonly Field[],
  now: Timestamp,
): Item {
  const fieldUpdatedAt: VersionedRecord<Field>['fieldUpdatedAt'] = { ...previous.fieldUpdatedAt };
  for (const field of changedFields) {
    fieldUpdatedAt[field] = getTimeAfter(getFieldTime(previous, field), now);
  }
  return { ...next, updatedAt: now, fieldUpdatedAt };
}

/** Dates `item` after all its changes and after `deletedAt`, so that it outlasts that deletion. */
export function stampExistence<Item extends VersionedRecord<string>>(
  item: Item,
  now: Timestamp,
  deletedAt?: Tombstone['deletedAt'],
): Item {
  const exists = getTimeAfter(getLatestTime(item), getTimeAfter(deletedAt ?? '', now));
  return { ...item, updatedAt: now, fieldUpdatedAt: { ...item.fieldUpdatedAt, exists } };
}
