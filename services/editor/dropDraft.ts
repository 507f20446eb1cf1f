import type { Drop, DropValues } from '../models/entities';
import { listChangedFields } from '../records/fieldVersions';
import { normalizeName } from '../text/names';
import { collectIdfCableIds, findFreeCableId, getFollowingCableId } from './cableSuggestions';

/**
 * The editor's unsaved state. It holds only what the user changed, so a change that is made to the
 * drop on another screen shows in the editor, and Save does not revert it.
 */
export interface DropDraft {
  changes: Partial<DropValues>;
  /** The IDs that a smaller size hid, in order. A larger size shows them again. */
  hiddenCableIds: string[];
  /** The photos that Save links to a new drop. A saved drop is linked at once. */
  mediaIds: string[];
}

export const EMPTY_DRAFT: DropDraft = { changes: {}, hiddenCableIds: [], mediaIds: [] };

export function isDraftChanged(draft: DropDraft): boolean {
  return Object.keys(draft.changes).length > 0 || draft.mediaIds.length > 0;
}

/** Adds `values` to the draft's changes, and omits each change that equals `baseValues`. */
export function changeDraftValues(
  draft: DropDraft,
  baseValues: DropValues,
  values: Partial<DropValues>,
): DropDraft {
  const changes = { ...draft.changes, ...values };
  const fields = Object.keys(changes) as (keyof DropValues)[];
  const changedFields = listChangedFields(fields, baseValues, { ...baseValues, ...changes });
  return {
    ...draft,
    changes: Object.fromEntries(changedFields.map((field) => [field, changes[field]])),
  };
}

function splitCableIds(draft: DropDraft, baseValues: DropValues, allIds: string[], size: number) {
  return {
    ...changeDraftValues(draft, baseValues, { cableIds: allIds.slice(0, size) }),
    hiddenCableIds: allIds.slice(size),
  };
}

/** A cable that the draft never had gets the next ID that is free in the IDF. */
export function resizeDraft(
  draft: DropDraft,
  baseValues: DropValues,
  size: number,
  drops: readonly Drop[],
): DropDraft {
  const { cableIds, idfId } = { ...baseValues, ...draft.changes };
  const allIds = [...cableIds, ...draft.hiddenCableIds];
  if (allIds.length < size) {
    const usedIds = collectIdfCableIds(drops, idfId);
    for (const cableId of allIds) usedIds.add(normalizeName(cableId));
    while (allIds.length < size) allIds.push(findFreeCableId(allIds.at(-1) ?? '', usedIds));
  }
  return splitCableIds(draft, baseValues, allIds, size);
}

export interface CableIdEdit {
  index: number;
  cableId: string;
  /** Keeps the consecutive IDs after `index` consecutive, so that a quad is typed once. */
  renumbersFollowing: boolean;
}

export function changeDraftCableId(
  draft: DropDraft,
  baseValues: DropValues,
  { index, cableId, renumbersFollowing }: CableIdEdit,
): DropDraft {
  const { cableIds } = { ...baseValues, ...draft.changes };
  const previousIds = [...cableIds, ...draft.hiddenCableIds];
  const allIds = [...previousIds];
  allIds[index] = cableId;
  for (let next = index + 1; renumbersFollowing && next < allIds.length; next++) {
    if (previousIds[next] !== getFollowingCableId(previousIds[next - 1] ?? '')) break;
    allIds[next] = getFollowingCableId(allIds[next - 1] ?? '');
  }
  return splitCableIds(draft, baseValues, allIds, cableIds.length);
}
