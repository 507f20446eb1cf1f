import type { Drop, MediaItem, Timestamp, Tombstone } from '../models/entities';
import type { ChangeSet } from './changeSet';
import { getTimeAfter, listChangedFields, MEDIA_FIELDS } from './fieldVersions';
import { indexById, type Records } from './records';
import { stampExistence, stampFields } from './stampFields';
import { findStoredItems } from './storedItems';

export type LinkChange = Pick<Drop, 'id' | 'projectId'> & { isLinked: boolean };

function listLinkChanges(previous: MediaItem | undefined, next: MediaItem): LinkChange[] {
  const previousIds = new Set(previous?.dropIds);
  const nextIds = new Set(next.dropIds);
  return [...previousIds, ...nextIds]
    .filter((id) => previousIds.has(id) !== nextIds.has(id))
    .map((id) => ({ id, projectId: next.projectId, isLinked: nextIds.has(id) }));
}

/** A link that goes with its deleted drop is hidden and keeps its time, so that it can return. */
function stampLinks(
  previous: MediaItem | undefined,
  changes: readonly LinkChange[],
  removedDrops: ReadonlyMap<string, Drop>,
  now: Timestamp,
): Pick<MediaItem, 'linkUpdatedAt' | 'hiddenDropIds'> {
  const linkUpdatedAt = { ...previous?.linkUpdatedAt };
  const hiddenIds = new Set(previous?.hiddenDropIds);
  for (const { id } of changes) {
    if (removedDrops.has(id)) {
      hiddenIds.add(id);
    } else {
      hiddenIds.delete(id);
      linkUpdatedAt[id] = getTimeAfter(linkUpdatedAt[id] ?? '', now);
    }
  }
  return { linkUpdatedAt, hiddenDropIds: hiddenIds.size > 0 ? [...hiddenIds] : undefined };
}

/** Returns the changed items of `changeSet` with their times, and the links that they change. */
export function stampMediaItems(
  records: Records,
  changeSet: ChangeSet,
  tombstones: ReadonlyMap<string, Tombstone>,
  now: Timestamp,
): { mediaItems: MediaItem[]; linkChanges: LinkChange[] } {
  const put = changeSet.mediaItems?.put ?? [];
  const storedItems = findStoredItems(records, 'mediaItems', put);
  const removedDrops = indexById(changeSet.drops?.remove ?? []);
  const linkChanges: LinkChange[] = [];
  const mediaItems = put.flatMap((next) => {
    const previous = storedItems.get(next.id);
    const changes = listLinkChanges(previous, next);
    const changedFields = previous ? listChangedFields(MEDIA_FIELDS, previous, next) : [];
    if (previous && changes.length === 0 && changedFields.length === 0) return [];

    changes.forEach((change) => linkChanges.push(change));
    const item = {
      ...(previous ? stampFields(previous, next, changedFields, now) : next),
      ...stampLinks(previous, changes, removedDrops, now),
    };
    const tombstone = tombstones.get(next.id);
    const isNewlyLinked = previous && changes.some(({ isLinked }) => isLinked);
    return tombstone || isNewlyLinked ? stampExistence(item, now, tombstone?.deletedAt) : item;
  });
  return { mediaItems, linkChanges };
}
