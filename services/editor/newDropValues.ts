import type { Drop, DropValues, Template } from '../models/entities';
import { DEFAULT_DROP_VALUES } from '../models/factories';
import type { ProjectContents } from '../records/records';
import { collectIdfCableIds, suggestCableIds } from './cableSuggestions';

/** Not simply the last element: an undone deletion appends an old drop. */
function findNewestDrop(drops: readonly Drop[]): Drop | undefined {
  let newestDrop = drops[0];
  for (const drop of drops) {
    if (!newestDrop || drop.createdAt >= newestDrop.createdAt) newestDrop = drop;
  }
  return newestDrop;
}

/** What a template sets. An absent field takes the last used value. */
export type DropPreset = Partial<Pick<Template, 'size' | 'dropTypeId' | 'defaultFlags'>>;

/** The IDF, type and size of the newest drop, and the next free cable IDs after its own. */
export function getNewDropValues(
  { drops, idfs }: ProjectContents,
  preset: DropPreset = {},
): DropValues {
  const newestDrop = findNewestDrop(drops);
  const onlyIdf = idfs.length === 1 ? idfs[0] : undefined;
  const idfId = newestDrop ? newestDrop.idfId : (onlyIdf?.id ?? null);
  const { size = newestDrop?.size ?? 1, dropTypeId = newestDrop?.dropTypeId ?? null } = preset;
  return {
    ...DEFAULT_DROP_VALUES,
    ...preset.defaultFlags,
    idfId,
    dropTypeId,
    cableIds: suggestCableIds(newestDrop?.cableIds ?? [], size, collectIdfCableIds(drops, idfId)),
  };
}
