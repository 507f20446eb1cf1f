import type { Drop, DropType } from '../models/entities';
import { normalizeName } from '../text/names';
import type { DropPredicate } from './filters';
import { memoizeByIdentity } from './memoizeByIdentity';

// The line breaks keep a match from spanning two fields.
const getLabelText = memoizeByIdentity((drop: Drop) =>
  `${drop.cableIds.join('\n')}\n${drop.location}`.toLowerCase(),
);
const getNotesText = memoizeByIdentity((drop: Drop) => drop.notes.toLowerCase());

/** Keeps the order of `drops`. A blank `searchText` finds none. */
export function findDropsByIdOrLocation(drops: readonly Drop[], searchText: string): Drop[] {
  const term = normalizeName(searchText);
  return term === '' ? [] : drops.filter((drop) => getLabelText(drop).includes(term));
}

/** Matches cable IDs, location, type name and notes. Null for a blank `searchText`. */
export function createSearchPredicate(
  searchText: string,
  dropTypes: readonly DropType[],
): DropPredicate | null {
  const term = normalizeName(searchText);
  if (term === '') return null;
  const matchingTypeIds = new Set<string | null>(
    dropTypes.filter(({ name }) => name.toLowerCase().includes(term)).map(({ id }) => id),
  );
  return (drop) =>
    getLabelText(drop).includes(term) ||
    matchingTypeIds.has(drop.dropTypeId) ||
    (drop.notes !== '' && getNotesText(drop).includes(term));
}
