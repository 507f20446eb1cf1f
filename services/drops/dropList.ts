import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Drop, DropType, Idf } from '../models/entities';
import { sortDrops, type DropSort } from './dropOrder';
import { getDropStructure } from './dropStructure';
import { getDuplicateIds } from './duplicates';
import { createFilterPredicates, type DropFilters } from './filters';
import { createSearchPredicate } from './search';
import { collectIds } from './selection';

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

/** The index in `drops` of each of `listedDrops` that still exists. */
const findIndexes = weakMapMemoize((listedDrops: readonly Drop[], drops: readonly Drop[]) => {
  const indexesById = new Map<string, number>();
  drops.forEach((drop, index) => indexesById.set(drop.id, index));
  return listedDrops.map(({ id }) => indexesById.get(id)).filter((index) => index !== undefined);
});

function getCurrentVersions(listedDrops: readonly Drop[], drops: readonly Drop[]): Drop[] {
  return findIndexes(listedDrops, getDropStructure(drops)).map((index) => drops[index]!);
}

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
    const rows = getCurrentVersions(listedDrops, source.drops);
    const matches = filterDrops(source, query);
    if (filterDrops(source, query, rows).length === matches.length) return rows;

    const listedIds = collectIds(listedDrops);
    const newMatches = matches.filter(({ id }) => !listedIds.has(id));
    listedDrops = sortDrops([...listedDrops, ...newMatches], query.sort, source.idfs);
    return getCurrentVersions(listedDrops, source.drops);
  };
}
