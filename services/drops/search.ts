import type { Drop, DropType } from '../models/entities';
import { normalizeName } from '../text/names';
import type { DropPredicate } from './filters';

function cacheLowerCaseText(getText: (drop: Drop) => string): (drop: Drop) => string {
  const texts = new WeakMap<Drop, string>();
  return (drop) => {
    let text = texts.get(drop);
    if (text === undefined) {
      text = getText(drop).toLowerCase();
      texts.set(drop, text);
    }
    return text;
  };
}

// The line breaks keep a match from spanning two fields.
const getLabelText = cacheLowerCaseText((drop) => `${drop.cableIds.join('\n')}\n${drop.location}`);
const getNotesText = cacheLowerCaseText((drop) => drop.notes);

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
