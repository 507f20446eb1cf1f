import { isPlanKind } from '../media/mediaKinds';
import type { Drop, DropType, MediaItem, Tombstone } from '../models/entities';
import { indexById, type ProjectContents } from '../records/records';
import { normalizeName } from '../text/names';
import { isDeleted, type DropEntry, type Replica } from './replica';
import { resolveDropTypes } from './resolveDropTypes';
import { resolveIdfs } from './resolveIdfs';

interface Phone {
  dropTypes: readonly DropType[];
  /** Whether the item's files are on the phone or can be copied to it. */
  hasFiles: (item: MediaItem) => boolean;
  generateId: () => string;
}

export interface ResolvedReplica extends ProjectContents {
  dropTypes: readonly DropType[];
}

function resolveLinks(item: MediaItem, liveDropIds: ReadonlySet<string>): MediaItem {
  const hiddenDropIds = item.dropIds.filter((id) => !liveDropIds.has(id));
  if (hiddenDropIds.length === 0) return item;
  return { ...item, dropIds: item.dropIds.filter((id) => liveDropIds.has(id)), hiddenDropIds };
}

function resolveIdf(drop: Drop, shownIds: ReadonlyMap<string | null, string>): Drop {
  const idfId = shownIds.get(drop.idfId) ?? null;
  if (idfId === drop.idfId) return drop;
  return idfId && drop.idfId ? { ...drop, idfId, aliasIdfId: drop.idfId } : { ...drop, idfId };
}

function resolvePin(drop: Drop, plans: ReadonlyMap<string, MediaItem>): Drop {
  const { pin } = drop;
  return pin && !plans.has(pin.mediaId) ? { ...drop, pin: null, hiddenPin: pin } : drop;
}

/**
 * Turns `replica` into records to store, with unique IDF names and no dangling reference. What it
 * cannot show it moves into hidden fields, from which `readReplica` gets it back.
 */
export function resolveReplica(replica: Replica, phone: Phone): ResolvedReplica {
  const liveDrops: DropEntry[] = [];
  const deletedDrops: DropEntry[] = [];
  replica.drops.forEach((entry) => (isDeleted(entry) ? deletedDrops : liveDrops).push(entry));

  const usedIdfIds = new Set(liveDrops.map(({ record }) => record.idfId));
  const resolvedIdfs = resolveIdfs([...replica.idfs.values()], usedIdfIds);
  const tombstones: Tombstone[] = [...resolvedIdfs.tombstones];

  const liveDropIds = new Set(liveDrops.map(({ record }) => record.id));
  const mediaItems: MediaItem[] = [];
  replica.mediaItems.forEach((entry, id) => {
    const { record } = entry;
    const deletedAt = isDeleted(entry) ? entry.deletedAt : null;
    if (!deletedAt && phone.hasFiles(record)) {
      mediaItems.push(resolveLinks(record, liveDropIds));
    } else {
      const { projectId } = record;
      tombstones.push({ id, projectId, collection: 'mediaItems', record, deletedAt });
    }
  });

  const usedTypes = new Set(liveDrops.map(({ dropType }) => dropType));
  const typesByName = resolveDropTypes(phone.dropTypes, usedTypes, phone.generateId);
  const resolveType = ({ record, dropType }: DropEntry): Drop => {
    const phoneType = dropType && typesByName.get(normalizeName(dropType.name));
    if (dropType && !phoneType) return { ...record, dropTypeId: null, hiddenDropType: dropType };
    const dropTypeId = phoneType?.id ?? null;
    return dropTypeId === record.dropTypeId ? record : { ...record, dropTypeId };
  };

  const plans = indexById(mediaItems.filter(({ kind }) => isPlanKind(kind)));
  const drops = liveDrops.map((entry) =>
    resolvePin(resolveIdf(resolveType(entry), resolvedIdfs.shownIds), plans),
  );
  for (const entry of deletedDrops) {
    const record = resolveType(entry);
    const { id, projectId } = record;
    tombstones.push({ id, projectId, collection: 'drops', record, deletedAt: entry.deletedAt });
  }

  const dropTypes = [...typesByName.values()];
  return { drops, idfs: resolvedIdfs.idfs, mediaItems, tombstones, dropTypes };
}
