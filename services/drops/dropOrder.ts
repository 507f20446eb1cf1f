import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Drop, Idf } from '../models/entities';
import { getNaturalSortKey, sortByKey } from '../text/naturalOrder';
import { sortIdfs } from './breakdown';
import { getCableSortKey } from './cableIds';
import { getDropStructure } from './dropStructure';

export type DropSort = 'cableId' | 'location' | 'idf' | 'updated';

const LAST_KEY = '\uffff';

function createPrimaryKeyGetter(sort: DropSort, idfs: readonly Idf[]): (drop: Drop) => string {
  switch (sort) {
    case 'cableId':
      return () => '';
    case 'location':
      return ({ location }) => (location === '' ? LAST_KEY : getNaturalSortKey(location));
    case 'idf': {
      const keysById = new Map<string | null, string>(
        sortIdfs(idfs).map(({ id }, index) => [id, getNaturalSortKey(String(index))]),
      );
      return ({ idfId }) => keysById.get(idfId) ?? LAST_KEY;
    }
    case 'updated':
      return ({ updatedAt }) => String(Number.MAX_SAFE_INTEGER - Date.parse(updatedAt));
  }
}

/** The indexes of `drops` in the order of `sort`, then by cable ID. */
function sortIndexes(drops: readonly Drop[], sort: DropSort, idfs: readonly Idf[]): number[] {
  const getPrimaryKey = createPrimaryKeyGetter(sort, idfs);
  const keys = drops.map((drop) => `${getPrimaryKey(drop)}\u0000${getCableSortKey(drop.cableIds)}`);
  return sortByKey([...drops.keys()], (index) => keys[index]!);
}

const getSortedIndexes = weakMapMemoize(sortIndexes);

export function pickDrops(drops: readonly Drop[], indexes: readonly number[]): Drop[] {
  // On Hermes this loop is faster than `map`, and it runs on every stage tap.
  const pickedDrops = new Array<Drop>(indexes.length);
  for (let position = 0; position < indexes.length; position++) {
    pickedDrops[position] = drops[indexes[position]!]!;
  }
  return pickedDrops;
}

/** Drops without a location or an IDF come last, and the last updated drop comes first. */
export function sortDrops(drops: readonly Drop[], sort: DropSort, idfs: readonly Idf[]): Drop[] {
  const cacheKey = sort === 'updated' ? drops : getDropStructure(drops);
  return pickDrops(drops, getSortedIndexes(cacheKey, sort, idfs));
}
