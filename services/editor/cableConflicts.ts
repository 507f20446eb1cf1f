import { groupBy } from '../collections';
import { formatCableIds } from '../drops/cableIds';
import { getConflictKey, indexByConflictKey, type DropIdentity } from '../drops/duplicates';
import type { Drop, DropType, Idf } from '../models/entities';
import { findById } from '../records/records';
import { formatList } from '../text/format';

export interface CableConflict {
  /** The index in `cableIds`. */
  index: number;
  cableId: string;
  /** Null when the ID repeats an earlier cable of the same drop. */
  otherDrop: Drop | null;
  /** False when the stored drop already had this conflict, which then does not block Save. */
  isIntroduced: boolean;
}

/** Indexes the drops that share the IDF and the type of `scope`, except the one being edited. */
export function indexScopeDrops(
  drops: readonly Drop[],
  scope: Omit<DropIdentity, 'cableIds'>,
  editedDropId?: string,
): Map<string, Drop> {
  return indexByConflictKey(
    drops.filter(
      ({ id, idfId, dropTypeId }) =>
        idfId === scope.idfId && dropTypeId === scope.dropTypeId && id !== editedDropId,
    ),
  );
}

function listConflictKeys(identity: DropIdentity): string[] {
  return identity.cableIds.map((cableId) => getConflictKey(identity, cableId));
}

/** `scopeDrops` is the result of `indexScopeDrops` for `identity`. */
export function findCableConflicts(
  scopeDrops: ReadonlyMap<string, Drop>,
  identity: DropIdentity,
  storedDrop?: Drop,
): CableConflict[] {
  const storedKeys = storedDrop ? listConflictKeys(storedDrop) : [];
  const keys = listConflictKeys(identity);
  return keys.flatMap((key, index) => {
    const cableId = identity.cableIds[index]?.trim() ?? '';
    const earlierCount = keys.slice(0, index).filter((otherKey) => otherKey === key).length;
    const otherDrop = earlierCount > 0 ? null : scopeDrops.get(key);
    if (cableId === '' || otherDrop === undefined) return [];
    const storedCount = storedKeys.filter((storedKey) => storedKey === key).length;
    return [{ index, cableId, otherDrop, isIntroduced: earlierCount >= storedCount }];
  });
}

interface DropNames {
  idfs: readonly Idf[];
  dropTypes: readonly DropType[];
}

/** Gives `the Camera drop at Stair B in IDF-2`, with its cable IDs when it has several. */
function describeDrop(drop: Drop, { idfs, dropTypes }: DropNames): string {
  const idf = findById(idfs, drop.idfId);
  return [
    drop.size > 1 || drop.location ? 'the' : 'another',
    findById(dropTypes, drop.dropTypeId)?.name,
    'drop',
    drop.size > 1 && formatCableIds(drop.cableIds),
    drop.location && `at ${drop.location}`,
    idf ? `in ${idf.name}` : 'with no IDF',
  ]
    .filter(Boolean)
    .join(' ');
}

/** One sentence in two parts: `2A-019 is already used` and `by the Camera drop in IDF-2.` */
export interface ConflictMessage {
  subject: string;
  detail: string;
  otherDrop: Drop | null;
}

/** One message for each drop that `conflicts` involve. */
export function describeConflicts(
  conflicts: readonly CableConflict[],
  names: DropNames,
): ConflictMessage[] {
  return Array.from(
    groupBy(conflicts, ({ otherDrop }) => otherDrop),
    ([otherDrop, dropConflicts]) => {
      const cableIds = [...new Set(dropConflicts.map(({ cableId }) => cableId))];
      const verb = cableIds.length === 1 ? 'is' : 'are';
      return {
        subject: `${formatList(cableIds)} ${verb} already used`,
        detail: otherDrop ? `by ${describeDrop(otherDrop, names)}.` : 'in this drop.',
        otherDrop,
      };
    },
  );
}
