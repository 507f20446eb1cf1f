import { createSearchPredicate } from '../drops/search';
import type { Drop, DropType } from '../models/entities';

/** The filter of the drop picker. */
export interface PickerQuery {
  /** Null is "No IDF". Without it, every IDF matches. */
  idfId?: string | null;
  searchText: string;
}

export function filterPickerDrops(
  drops: readonly Drop[],
  dropTypes: readonly DropType[],
  { idfId, searchText }: PickerQuery,
): Drop[] {
  const matchesSearch = createSearchPredicate(searchText, dropTypes);
  return drops.filter(
    (drop) => (idfId === undefined || drop.idfId === idfId) && (matchesSearch?.(drop) ?? true),
  );
}
