import { groupBy } from '../collections';
import type { Drop, DropType, Idf } from '../models/entities';
import { NO_IDF_LABEL, NO_TYPE_LABEL } from '../models/labels';
import { compareKeys, sortByName } from '../text/naturalOrder';
import { calculateStats, type DropStats } from './stats';

/** The drops of one IDF or one type, in input order. `id` is null for "No IDF" and "No type". */
export interface DropSection {
  id: string | null;
  name: string;
  drops: Drop[];
  stats: DropStats;
}

export function sortIdfs(idfs: readonly Idf[]): Idf[] {
  return [...idfs].sort(
    (left, right) => left.sortOrder - right.sortOrder || compareKeys(left.id, right.id),
  );
}

/** The `sortOrder` that puts a new IDF after all of `idfs`. */
export function getNextSortOrder(idfs: readonly Idf[]): number {
  return idfs.reduce((sortOrder, idf) => Math.max(sortOrder, idf.sortOrder + 1), 0);
}

function buildSections(
  headings: readonly { id: string | null; name: string }[],
  dropsByHeadingId: Map<string | null, Drop[]>,
): DropSection[] {
  return headings.map(({ id, name }) => {
    const drops = dropsByHeadingId.get(id) ?? [];
    return { id, name, drops, stats: calculateStats(drops) };
  });
}

/** One section per IDF in the IDFs' own order, then "No IDF" if a drop has none. */
export function groupDropsByIdf(drops: readonly Drop[], idfs: readonly Idf[]): DropSection[] {
  const headings = [...sortIdfs(idfs), { id: null, name: NO_IDF_LABEL }];
  const sections = buildSections(
    headings,
    groupBy(drops, (drop) => drop.idfId),
  );
  return sections.filter((section) => section.id !== null || section.drops.length > 0);
}

/** One section per type that is in use, by name, then "No type" if a drop has none. */
export function groupDropsByType(
  drops: readonly Drop[],
  dropTypes: readonly DropType[],
): DropSection[] {
  const headings = [...sortByName(dropTypes), { id: null, name: NO_TYPE_LABEL }];
  const sections = buildSections(
    headings,
    groupBy(drops, (drop) => drop.dropTypeId),
  );
  return sections.filter((section) => section.drops.length > 0);
}
