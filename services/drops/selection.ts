import type { Drop, DropFlag } from '../models/entities';

export interface Selection {
  dropIds: ReadonlySet<string>;
  /** The drop that was selected last. A range starts there. */
  anchorId: string | null;
}

export type SelectionAction =
  { type: 'toggle' | 'extend'; dropId: string } | { type: 'selectAll' | 'selectNone' | 'exit' };

const EMPTY_SELECTION: Selection = { dropIds: new Set(), anchorId: null };

export function collectIds(drops: readonly Drop[]): Set<string> {
  return new Set(drops.map(({ id }) => id));
}

function toggleDrop(selection: Selection, dropId: string): Selection {
  const dropIds = new Set(selection.dropIds);
  if (!dropIds.delete(dropId)) return { dropIds: dropIds.add(dropId), anchorId: dropId };
  return { dropIds, anchorId: selection.anchorId === dropId ? null : selection.anchorId };
}

function extendToDrop(selection: Selection, dropId: string, rows: readonly Drop[]): Selection {
  const indexes = [selection.anchorId, dropId]
    .map((id) => rows.findIndex((row) => row.id === id))
    .filter((index) => index !== -1);
  const rangeIds = rows.slice(Math.min(...indexes), Math.max(...indexes) + 1).map(({ id }) => id);
  return { dropIds: new Set([...selection.dropIds, ...rangeIds]), anchorId: dropId };
}

/** A null selection is the list outside selection mode. Every action but `exit` enters it. */
export function reduceSelection(
  selection: Selection | null,
  action: SelectionAction,
  rows: readonly Drop[],
): Selection | null {
  switch (action.type) {
    case 'toggle':
      return toggleDrop(selection ?? EMPTY_SELECTION, action.dropId);
    case 'extend':
      return extendToDrop(selection ?? EMPTY_SELECTION, action.dropId, rows);
    case 'selectAll':
      return { dropIds: collectIds(rows), anchorId: null };
    case 'selectNone':
      return EMPTY_SELECTION;
    case 'exit':
      return null;
  }
}

/** True when all of `drops` have `flag`, false when none has, and otherwise `mixed`. */
export function summarizeFlag(drops: readonly Drop[], flag: DropFlag): boolean | 'mixed' {
  if (!drops.some((drop) => drop[flag])) return false;
  return drops.every((drop) => drop[flag]) || 'mixed';
}
