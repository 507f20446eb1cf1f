import type { Drop, Project } from '../models/entities';
import { getProjectContents, type Records } from '../records/records';
import { normalizeName } from '../text/names';
import { sortByName } from '../text/naturalOrder';
import { sortByCableId } from './cableIds';
import { findDropsByIdOrLocation } from './search';

const MAX_LISTED_DROPS = 20;

export interface ProjectMatches {
  project: Project;
  /** At most 20, with exact cable ID matches first. */
  drops: Drop[];
  matchCount: number;
}

export interface GlobalSearchResult {
  projects: Project[];
  dropMatches: ProjectMatches[];
}

function limitMatches(drops: readonly Drop[], normalizedText: string): Drop[] {
  const exactDrops = drops.filter((drop) =>
    drop.cableIds.some(
      (id) => id.length === normalizedText.length && id.toLowerCase() === normalizedText,
    ),
  );
  const firstDrops = sortByCableId(drops.slice(0, MAX_LISTED_DROPS));
  return [...new Set([...exactDrops, ...firstDrops])].slice(0, MAX_LISTED_DROPS);
}

/** Finds projects by name or client, and drops by cable ID or location. Archived projects come last. */
export function searchAllProjects(records: Records, text: string): GlobalSearchResult {
  const normalizedText = normalizeName(text);
  const projects = sortByName(records.projects).sort(
    (left, right) => Number(left.archived) - Number(right.archived),
  );
  return {
    projects: projects.filter(({ name, client }) =>
      [name, client].some((value) => value?.toLowerCase().includes(normalizedText)),
    ),
    dropMatches: projects.flatMap((project) => {
      const drops = findDropsByIdOrLocation(getProjectContents(records, project.id).drops, text);
      return drops.length > 0
        ? [{ project, drops: limitMatches(drops, normalizedText), matchCount: drops.length }]
        : [];
    }),
  };
}
