import type { ChangeSet, CollectionChange } from './changeSet';
import { indexById, type Records } from './records';
import { findStoredItems } from './storedItems';

function invertChange<Item extends { id: string }>(
  { put = [], remove = [] }: CollectionChange<Item> = {},
  storedItems: Map<string, Item>,
): CollectionChange<Item> {
  return {
    put: [...put.flatMap((item) => storedItems.get(item.id) ?? []), ...remove],
    remove: put.filter((item) => !storedItems.has(item.id)),
  };
}

/** Returns the edit that undoes `changeSet`, given the `records` from before it was applied. */
export function invertChangeSet(records: Records, changeSet: ChangeSet): ChangeSet {
  const { dropTypes, drops, idfs, mediaItems } = changeSet;
  return {
    dropTypes: invertChange(dropTypes, indexById(records.dropTypes)),
    drops: invertChange(drops, findStoredItems(records, 'drops', drops?.put ?? [])),
    idfs: invertChange(idfs, findStoredItems(records, 'idfs', idfs?.put ?? [])),
    mediaItems: invertChange(
      mediaItems,
      findStoredItems(records, 'mediaItems', mediaItems?.put ?? []),
    ),
  };
}
