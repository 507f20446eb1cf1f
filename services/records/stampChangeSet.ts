import type {
  Drop,
  MediaItem,
  Project,
  Timestamp,
  Tombstone,
  VersionedRecord,
} from '../models/entities';
import { listChangedItems, type ChangeSet } from './changeSet';
import {
  DROP_FIELDS,
  getFieldTime,
  getLatestTime,
  getTimeAfter,
  IDF_FIELDS,
  listChangedFields,
  MEDIA_FIELDS,
  PROJECT_FIELDS,
} from './fieldVersions';
import { findById, indexById, type Records } from './records';
import { findStoredItems } from './storedItems';

type Versioned<Field extends string> = VersionedRecord<Field> & Record<Field, unknown>;

function stampFields<Field extends string, Item extends Versioned<Field>>(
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

function stampExistence<Item extends VersionedRecord<string>>(
  item: Item,
  replacedTime: Timestamp,
  now: Timestamp,
): Item {
  const exists = getTimeAfter(replacedTime, now);
  return { ...item, updatedAt: now, fieldUpdatedAt: { ...item.fieldUpdatedAt, exists } };
}

/** Returns the version of `next` to store, or no element when it equals `previous`. */
function stampItem<Field extends string, Item extends Versioned<Field>>(
  fields: readonly Field[],
  previous: Item | undefined,
  next: Item,
  tombstone: Tombstone | undefined,
  now: Timestamp,
): Item[] {
  if (tombstone) return [stampExistence(next, tombstone.deletedAt ?? getLatestTime(next), now)];
  if (!previous) return [next];
  const changedFields = listChangedFields(fields, previous, next);
  return changedFields.length > 0 ? [stampFields(previous, next, changedFields, now)] : [];
}

function stampProject(previous: Project | undefined, next: Project, now: Timestamp): Project[] {
  if (!previous) return [next];
  const changedFields = listChangedFields(PROJECT_FIELDS, previous, next);
  const isUnchanged =
    changedFields.length === 0 &&
    previous.archived === next.archived &&
    previous.groupId === next.groupId;
  return isUnchanged ? [] : [stampFields(previous, next, changedFields, now)];
}

function listChangedLinks(previous: MediaItem | undefined, next: MediaItem): string[] {
  const previousIds = new Set(previous?.dropIds);
  const nextIds = new Set(next.dropIds);
  return [...previousIds, ...nextIds].filter((id) => previousIds.has(id) !== nextIds.has(id));
}

function stampMediaItems(
  records: Records,
  put: readonly MediaItem[],
  tombstones: Map<string, Tombstone>,
  now: Timestamp,
) {
  const storedItems = findStoredItems(records, 'mediaItems', put);
  const relinkedDrops: Pick<Drop, 'id' | 'projectId'>[] = [];
  const mediaItems = put.flatMap((next) => {
    const previous = storedItems.get(next.id);
    const stampedItems = stampItem(MEDIA_FIELDS, previous, next, tombstones.get(next.id), now);
    const linkUpdatedAt = { ...previous?.linkUpdatedAt };
    const changedDropIds = listChangedLinks(previous, next);
    if (changedDropIds.length === 0) return stampedItems;
    for (const dropId of changedDropIds) {
      const replacedTime = linkUpdatedAt[dropId];
      linkUpdatedAt[dropId] = replacedTime ? getTimeAfter(replacedTime, now) : now;
      relinkedDrops.push({ id: dropId, projectId: next.projectId });
    }
    const mediaItem = stampedItems[0] ?? stampFields(previous ?? next, next, [], now);
    return [{ ...mediaItem, linkUpdatedAt }];
  });
  return { mediaItems, relinkedDrops };
}

function buildTombstones({ drops, idfs, mediaItems }: ChangeSet, now: Timestamp): Tombstone[] {
  const describeDeletion = <Item extends VersionedRecord<string> & { projectId: string }>(
    record: Item,
  ) => ({
    id: record.id,
    projectId: record.projectId,
    record,
    deletedAt: getTimeAfter(getLatestTime(record), now),
  });
  return [
    ...(drops?.remove ?? []).map((drop) => ({
      ...describeDeletion(drop),
      collection: 'drops' as const,
    })),
    ...(idfs?.remove ?? []).map((idf) => ({
      ...describeDeletion(idf),
      collection: 'idfs' as const,
    })),
    ...(mediaItems?.remove ?? []).map((item) => ({
      ...describeDeletion(item),
      collection: 'mediaItems' as const,
    })),
  ];
}

/**
 * The one place that sets `updatedAt`, `fieldUpdatedAt` and `linkUpdatedAt` and that writes
 * tombstones. It omits records that did not change, and updates a drop whose photo links changed.
 */
export function stampChangeSet(records: Records, changeSet: ChangeSet, now: Timestamp): ChangeSet {
  const drops = changeSet.drops?.put ?? [];
  const idfs = changeSet.idfs?.put ?? [];
  const putMediaItems = changeSet.mediaItems?.put ?? [];
  const tombstones = findStoredItems(records, 'tombstones', [...drops, ...idfs, ...putMediaItems]);
  const storedDrops = findStoredItems(records, 'drops', drops);
  const storedIdfs = findStoredItems(records, 'idfs', idfs);

  const stampedDrops = drops.flatMap((drop) =>
    stampItem(DROP_FIELDS, storedDrops.get(drop.id), drop, tombstones.get(drop.id), now),
  );
  const { mediaItems, relinkedDrops } = stampMediaItems(records, putMediaItems, tombstones, now);
  const dropChange = { put: stampedDrops, remove: changeSet.drops?.remove };
  if (relinkedDrops.length > 0) {
    const changedDrops = indexById(listChangedItems(dropChange));
    findStoredItems(records, 'drops', relinkedDrops).forEach((drop) => {
      if (!changedDrops.has(drop.id))
        stampedDrops.push(stampExistence(drop, getLatestTime(drop), now));
    });
  }

  return {
    ...changeSet,
    projects: {
      put: changeSet.projects?.put?.flatMap((project) =>
        stampProject(findById(records.projects, project.id), project, now),
      ),
      remove: changeSet.projects?.remove,
    },
    drops: dropChange,
    idfs: {
      put: idfs.flatMap((idf) =>
        stampItem(IDF_FIELDS, storedIdfs.get(idf.id), idf, tombstones.get(idf.id), now),
      ),
      remove: changeSet.idfs?.remove,
    },
    mediaItems: { put: mediaItems, remove: changeSet.mediaItems?.remove },
    tombstones: { put: buildTombstones(changeSet, now), remove: [...tombstones.values()] },
  };
}
