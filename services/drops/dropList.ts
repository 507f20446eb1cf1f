import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Drop, DropType, Idf } from '../models/entities';
import { pickDrops, sortDrops, type DropSort } from './dropOrder';
import { getDropStructure } from './dropStructure';
import { getDuplicateIds } from './duplicates';
import { createFilterPredicates, type DropFilters } from './filters';
import { createSearchPredicate } from './search';

export interface DropQuery {
  searchText: string;
  filters: DropFilters;
  sort: DropSort;
}

export interface DropSource {
  drops: readonly Drop[];
  idfs: readonly Idf[];
  dropTypes: readonly DropType[];
}

/** Those of `candidates` that match the search and the filters, in their input order. */
export function filterDrops(
  { drops, dropTypes }: DropSource,
  { searchText, filters }: DropQuery,
  candidates = drops,
): readonly Drop[] {
  const predicates = createFilterPredicates(filters, getDuplicateIds(drops));
  const searchPredicate = createSearchPredicate(searchText, dropTypes);
  if (searchPredicate) predicates.push(searchPredicate);
  return predicates.reduce((matches, predicate) => matches.filter(predicate), candidates);
}

export function queryDrops(source: DropSource, query: DropQuery): readonly Drop[] {
  return filterDrops(source, query, sortDrops(source.drops, query.sort, source.idfs));
}

/** The indexes in `drops` of `listedDrops`, without the deleted ones, and of all other drops. */
const partitionIndexes = weakMapMemoize((listedDrops: readonly Drop[], drops: readonly Drop[]) => {
  const indexesById = new Map<string, number>();
  drops.forEach((drop, index) => indexesById.set(drop.id, index));
  const listedIndexes: number[] = [];
  for (const { id } of listedDrops) {
    const index = indexesById.get(id);
    if (index !== undefined) listedIndexes.push(index);
    indexesById.delete(id);
  }
  return { listedIndexes, otherIndexes: [...indexesById.values()] };
});

/**
 * Returns `queryDrops` with a memory. A drop that it has listed keeps its position until it is
 * deleted, even when it no longer matches `query`, so that the next tap lands on the intended row.
 */
export function createStableQuery(query: DropQuery): (source: DropSource) => readonly Drop[] {
  // Each drop in the version that was first listed, which determines its position.
  let listedDrops: readonly Drop[] | undefined;

  return (source) => {
    if (!listedDrops) {
      listedDrops = queryDrops(source, query);
      return listedDrops;
    }
    const { drops, idfs } = source;
    const structure = getDropStructure(drops);
    const { otherIndexes } = partitionIndexes(listedDrops, structure);
    const newMatches = filterDrops(source, query, pickDrops(drops, otherIndexes));
    if (newMatches.length > 0) {
      listedDrops = sortDrops([...listedDrops, ...newMatches], query.sort, idfs);
    }
    return pickDrops(drops, partitionIndexes(listedDrops, structure).listedIndexes);
  };
}
