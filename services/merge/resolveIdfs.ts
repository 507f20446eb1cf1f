import { groupBy } from '../collections';
import type { Idf, Tombstone } from '../models/entities';
import { normalizeName } from '../text/names';
import { sortByKey } from '../text/naturalOrder';
import { isDeleted, type Entry } from './replica';

interface ResolvedIdfs {
  idfs: Idf[];
  tombstones: Tombstone[];
  /** By the ID of an IDF or alias: the ID under which it is shown. */
  shownIds: Map<string | null, string>;
}

/** Keeps a deleted IDF whose ID is in `usedIds`, and shows IDFs of one name as the oldest of them. */
export function resolveIdfs(
  entries: readonly Entry<Idf>[],
  usedIds: ReadonlySet<string | null>,
): ResolvedIdfs {
  const resolved: ResolvedIdfs = { idfs: [], tombstones: [], shownIds: new Map() };
  const retainedIdfs: Idf[] = [];
  for (const entry of entries) {
    const { record, deletedAt } = entry;
    const { id, projectId } = record;
    if (deletedAt === null || !isDeleted(entry)) retainedIdfs.push(record);
    else if (usedIds.has(id)) retainedIdfs.push({ ...record, deletedAt });
    else resolved.tombstones.push({ id, projectId, collection: 'idfs', record, deletedAt });
  }

  const oldestFirst = sortByKey(retainedIdfs, ({ createdAt, id }) => createdAt + id);
  groupBy(oldestFirst, ({ name }) => normalizeName(name)).forEach((members) => {
    const idf = members[0]!;
    resolved.idfs.push(members.length > 1 ? { ...idf, aliases: members.slice(1) } : idf);
    for (const { id } of members) resolved.shownIds.set(id, idf.id);
  });
  return resolved;
}
