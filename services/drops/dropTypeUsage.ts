import type { Drop, Project, Template } from '../models/entities';
import { getProjectContents, type Records } from '../records/records';
import { formatCount, formatList } from '../text/format';
import { findMoveConflicts } from './duplicates';

export interface DropTypeUsage {
  drops: Drop[];
  templates: Template[];
  archivedProjects: Project[];
}

function listDropsOfType(records: Records, projectId: string, dropTypeId: string): Drop[] {
  return getProjectContents(records, projectId).drops.filter(
    (drop) => drop.dropTypeId === dropTypeId,
  );
}

export function getDropTypeUsage(records: Records, dropTypeId: string): DropTypeUsage {
  return {
    drops: records.projects.flatMap((project) => listDropsOfType(records, project.id, dropTypeId)),
    templates: records.templates.filter((template) => template.dropTypeId === dropTypeId),
    archivedProjects: records.projects.filter(
      (project) => project.archived && listDropsOfType(records, project.id, dropTypeId).length > 0,
    ),
  };
}

/** The drops of the type, in any project, that would conflict under `targetDropTypeId`. */
export function findDropTypeConflicts(
  records: Records,
  dropTypeId: string,
  targetDropTypeId: string | null,
): Drop[] {
  return records.projects.flatMap(({ id }) =>
    findMoveConflicts(
      getProjectContents(records, id).drops,
      listDropsOfType(records, id, dropTypeId),
      { dropTypeId: targetDropTypeId },
    ),
  );
}

export function describeArchivedUsage(archivedProjects: readonly Project[]): string {
  const names = formatList(archivedProjects.map((project) => `“${project.name}”`));
  return archivedProjects.length === 1
    ? `The archived project ${names} uses this type. Unarchive it first.`
    : `The archived projects ${names} use this type. Unarchive them first.`;
}

/** Gives `12 drops and 1 template`, or null for a type that is not in use. */
export function describeUsage({ drops, templates }: DropTypeUsage): string | null {
  const counts = [];
  if (drops.length > 0) counts.push(formatCount(drops.length, 'drop'));
  if (templates.length > 0) counts.push(formatCount(templates.length, 'template'));
  return counts.length > 0 ? formatList(counts) : null;
}
