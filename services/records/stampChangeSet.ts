import type {
  DropType,
  Idf,
  Project,
  Timestamp,
  Tombstone,
  VersionedRecord,
} from '../models/entities';
import type { ChangeSet } from './changeSet';
import {
  getLatestTime,
  getTimeAfter,
  IDF_FIELDS,
  listChangedFields,
  listIdfMembers,
  PROJECT_FIELDS,
} from './fieldVersions';
import { findById, type Records } from './records';
import { stampDrops } from './stampDrops';
import { stampExistence, stampFields } from './stampFields';
import { stampMediaItems } from './stampMediaItems';
import { findStoredItems } from './storedItems';

function stampProject(previous: Project | undefined, next: Project, now: Timestamp): Project[] {
  if (!previous) return [next];
  const changedFields = listChangedFields(PROJECT_FIELDS, previous, next);
  const isUnchanged =
    changedFields.length === 0 &&
    previous.archived === next.archived &&
    previous.groupId === next.groupId;
  return isUnchanged ? [] : [stampFields(previous, next, changedFields, now)];
}

function stampDropType(previous: DropType | undefined, next: DropType, now: Timestamp): DropType[] {
  if (!previous) return [next];
  if (previous.name === next.name) return [];
  return [{ ...next, renamedAt: getTimeAfter(previous.renamedAt ?? '', now) }];
}

/** A new name also goes to the aliases, which would otherwise separate at the next merge. */
function stampIdf(
  previous: Idf | undefined,
  next: Idf,
  tombstone: Tombstone | undefined,
  now: Timestamp,
): Idf[] {
  if (!previous) return [tombstone ? stampExistence(next, now, tombstone.deletedAt) : next];
  const changedFields = listChangedFields(IDF_FIELDS, previous, next);
  if (changedFields.length === 0) return [];

  const idf = stampFields(previous, next, changedFields, now);
  if (previous.aliases && changedFields.includes('name')) {
    idf.aliases = previous.aliases.map((alias) =>
      stampFields(alias, { ...alias, name: next.name }, ['name'], now),
    );
  }
  return [previous.deletedAt ? stampExistence(idf, now, previous.deletedAt) : idf];
}

function buildTombstones({ drops, idfs, mediaItems }: ChangeSet, now: Timestamp): Tombstone[] {
  const describeDeletion = <Item extends VersionedRecord<string> & { projectId: string }>(
    record: Item,
    earlierDeletedAt = '',
  ) => ({
    id: record.id,
    projectId: record.projectId,
    record,
    deletedAt: getTimeAfter(getLatestTime(record), getTimeAfter(earlierDeletedAt, now)),
  });
  return [
    ...(drops?.remove ?? []).map((drop) => ({
      ...describeDeletion(drop),
      collection: 'drops' as const,
    })),
    ...(idfs?.remove ?? []).flatMap(listIdfMembers).map(({ deletedAt, ...idf }) => ({
      ...describeDeletion(idf, deletedAt),
      collection: 'idfs' as const,
    })),
    ...(mediaItems?.remove ?? []).map((item) => ({
      ...describeDeletion(item),
      collection: 'mediaItems' as const,
    })),
  ];
}

/**
 * The only function that sets `updatedAt`, `fieldUpdatedAt` and `linkUpdatedAt` and that writes
 * tombstones. It omits records that did not change, and updates a drop whose photo links changed.
 */
export function stampChangeSet(records: Records, changeSet: ChangeSet, now: Timestamp): ChangeSet {
  const { projects, dropTypes, drops, idfs, mediaItems } = changeSet;
  const tombstones = findStoredItems(records, 'tombstones', [
    ...(drops?.put ?? []),
    ...(idfs?.put ?? []),
    ...(mediaItems?.put ?? []),
  ]);
  const storedIdfs = findStoredItems(records, 'idfs', idfs?.put ?? []);
  const stampedMedia = stampMediaItems(records, changeSet, tombstones, now);
  return {
    ...changeSet,
    projects: {
      ...projects,
      put: projects?.put?.flatMap((project) =>
        stampProject(findById(records.projects, project.id), project, now),
      ),
    },
    dropTypes: {
      ...dropTypes,
      put: dropTypes?.put?.flatMap((dropType) =>
        stampDropType(findById(records.dropTypes, dropType.id), dropType, now),
      ),
    },
    drops: {
      ...drops,
      put: stampDrops(records, changeSet, tombstones, stampedMedia.linkChanges, now),
    },
    idfs: {
      ...idfs,
      put: idfs?.put?.flatMap((idf) =>
        stampIdf(storedIdfs.get(idf.id), idf, tombstones.get(idf.id), now),
      ),
    },
    mediaItems: { ...mediaItems, put: stampedMedia.mediaItems },
    tombstones: { put: buildTombstones(changeSet, now), remove: [...tombstones.values()] },
  };
}
