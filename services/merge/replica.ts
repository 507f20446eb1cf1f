import type {
  Drop,
  DropType,
  Idf,
  MediaItem,
  Project,
  Timestamp,
  VersionedRecord,
} from '../models/entities';
import { getLatestTime, listIdfMembers } from '../records/fieldVersions';
import { getProjectContents, indexById, type Records } from '../records/records';

/** A record, deleted or not, with its latest known deletion. */
export interface Entry<Item> {
  record: Item;
  deletedAt: Timestamp | null;
}

/** Type IDs differ between phones, so `dropType` replaces the record's `dropTypeId`. */
export interface DropEntry extends Entry<Drop> {
  dropType: DropType | null;
}

/**
 * All that one phone knows of a project, by record ID. Unlike stored records, it hides nothing:
 * IDFs may share a name, and a reference may point at a deleted record.
 */
export interface Replica {
  project: Project;
  drops: Map<string, DropEntry>;
  idfs: Map<string, Entry<Idf>>;
  mediaItems: Map<string, Entry<MediaItem>>;
}

/** A deletion holds unless the record was changed after it. */
export function isDeleted({ record, deletedAt }: Entry<VersionedRecord<string>>): boolean {
  return deletedAt !== null && deletedAt >= getLatestTime(record);
}

function revealDrop(drop: Drop): Drop {
  if (!drop.aliasIdfId && !drop.hiddenPin && !drop.hiddenDropType) return drop;
  return {
    ...drop,
    idfId: drop.aliasIdfId ?? drop.idfId,
    pin: drop.pin ?? drop.hiddenPin ?? null,
    aliasIdfId: undefined,
    hiddenPin: undefined,
    hiddenDropType: undefined,
  };
}

function revealMediaItem({ hiddenDropIds = [], ...item }: MediaItem): MediaItem {
  return { ...item, dropIds: [...new Set([...item.dropIds, ...hiddenDropIds])] };
}

export function readReplica(records: Records, project: Project): Replica {
  const replica: Replica = { project, drops: new Map(), idfs: new Map(), mediaItems: new Map() };
  const dropTypes = indexById(records.dropTypes);
  const addDrop = (drop: Drop, deletedAt: Timestamp | null) => {
    const dropType = drop.hiddenDropType ?? dropTypes.get(drop.dropTypeId ?? '') ?? null;
    replica.drops.set(drop.id, { record: revealDrop(drop), deletedAt, dropType });
  };
  const addIdf = (idf: Idf, deletedAt: Timestamp | null) => {
    for (const { deletedAt: pendingDeletedAt = null, ...record } of listIdfMembers(idf)) {
      replica.idfs.set(record.id, { record, deletedAt: deletedAt ?? pendingDeletedAt });
    }
  };
  const addMediaItem = (item: MediaItem, deletedAt: Timestamp | null) =>
    replica.mediaItems.set(item.id, { record: revealMediaItem(item), deletedAt });

  const { drops, idfs, mediaItems, tombstones } = getProjectContents(records, project.id);
  for (const drop of drops) addDrop(drop, null);
  for (const idf of idfs) addIdf(idf, null);
  for (const item of mediaItems) addMediaItem(item, null);
  for (const tombstone of tombstones) {
    if (tombstone.collection === 'drops') addDrop(tombstone.record, tombstone.deletedAt);
    else if (tombstone.collection === 'idfs') addIdf(tombstone.record, tombstone.deletedAt);
    else addMediaItem(tombstone.record, tombstone.deletedAt);
  }
  return replica;
}
