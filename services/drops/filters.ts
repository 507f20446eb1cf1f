import type { Drop, DropType, Idf, Stage } from '../models/entities';
import { findById } from '../records/records';
import { isComplete } from './completion';

/** In the order of the list's chips. */
export const DROP_STATUSES = [
  'attention',
  'incomplete',
  'complete',
  'roughOnly',
  'terminated',
  'patched',
  'notes',
  'duplicates',
] as const;
export type DropStatus = (typeof DROP_STATUSES)[number];

/** IDFs combine with OR, and so do types; everything else combines with AND. */
export interface DropFilters {
  /** Null is "No IDF". Empty is every IDF. */
  idfIds: readonly (string | null)[];
  /** Null is "No type". Empty is every type. */
  dropTypeIds: readonly (string | null)[];
  statuses: readonly DropStatus[];
  /** Matches the incomplete drops that have this stage off. */
  todoStage: Stage | null;
}

export const NO_FILTERS: DropFilters = {
  idfIds: [],
  dropTypeIds: [],
  statuses: [],
  todoStage: null,
};

export type DropPredicate = (drop: Drop) => boolean;

const OPPOSITE_STATUSES: Partial<Record<DropStatus, DropStatus>> = {
  complete: 'incomplete',
  incomplete: 'complete',
};

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function toggleStatus(filters: DropFilters, status: DropStatus): DropFilters {
  const statuses = toggleItem(filters.statuses, status);
  return { ...filters, statuses: statuses.filter((other) => other !== OPPOSITE_STATUSES[status]) };
}

/** Returns `filters` itself when every IDF and type in it exists. */
export function removeDeletedIds(
  filters: DropFilters,
  idfs: readonly Idf[],
  dropTypes: readonly DropType[],
): DropFilters {
  const idfIds = filters.idfIds.filter((id) => id === null || findById(idfs, id));
  const dropTypeIds = filters.dropTypeIds.filter((id) => id === null || findById(dropTypes, id));
  const isUnchanged =
    idfIds.length === filters.idfIds.length && dropTypeIds.length === filters.dropTypeIds.length;
  return isUnchanged ? filters : { ...filters, idfIds, dropTypeIds };
}

export function needsStage(drop: Drop, stage: Stage): boolean {
  return !drop[stage] && !isComplete(drop);
}

/** One predicate for each active filter. A drop is listed when it satisfies all of them. */
export function createFilterPredicates(
  { idfIds, dropTypeIds, statuses, todoStage }: DropFilters,
  duplicateIds: ReadonlySet<string>,
): DropPredicate[] {
  const statusPredicates: Record<DropStatus, DropPredicate> = {
    attention: (drop) => drop.attention,
    incomplete: (drop) => !isComplete(drop),
    complete: isComplete,
    roughOnly: (drop) => drop.roughPulled && !drop.terminated,
    terminated: (drop) => drop.terminated,
    patched: (drop) => drop.patched,
    notes: (drop) => drop.notes.trim() !== '',
    duplicates: (drop) => duplicateIds.has(drop.id),
  };
  const predicates: DropPredicate[] = [];
  if (idfIds.length > 0) predicates.push((drop) => idfIds.includes(drop.idfId));
  if (dropTypeIds.length > 0) predicates.push((drop) => dropTypeIds.includes(drop.dropTypeId));
  if (todoStage) predicates.push((drop) => needsStage(drop, todoStage));
  return [...predicates, ...statuses.map((status) => statusPredicates[status])];
}
