import { groupDropsByIdf, groupDropsByType, type DropSection } from '../drops/breakdown';
import { sortByCableId } from '../drops/cableIds';
import { calculateStats, type DropStats } from '../drops/stats';
import type { Drop, Project, ProjectGroup } from '../models/entities';
import { getProjectContents, indexById, requireById, type Records } from '../records/records';
import { sortByName } from '../text/naturalOrder';

/** What every document says about one project. The drops of each section are in natural order. */
export interface ProjectReport {
  project: Project;
  stats: DropStats;
  idfSections: DropSection[];
  typeSections: DropSection[];
  /** Returns null for a drop without a type. */
  getTypeName: (drop: Drop) => string | null;
}

export interface GroupReport {
  group: ProjectGroup;
  projectReports: ProjectReport[];
}

export function getProjectReport(records: Records, projectId: string): ProjectReport {
  const project = requireById(records.projects, projectId, 'project');
  const contents = getProjectContents(records, projectId);
  const drops = sortByCableId(contents.drops);
  const dropTypesById = indexById(records.dropTypes);
  return {
    project,
    stats: calculateStats(drops),
    idfSections: groupDropsByIdf(drops, contents.idfs),
    typeSections: groupDropsByType(drops, records.dropTypes),
    getTypeName: (drop) => dropTypesById.get(drop.dropTypeId ?? '')?.name ?? null,
  };
}

/** The projects that a group workbook holds, by name. */
export function listExportedProjects(
  projects: readonly Project[],
  groupId: string,
  includeArchived: boolean,
): Project[] {
  return sortByName(
    projects.filter(
      (project) => project.groupId === groupId && (includeArchived || !project.archived),
    ),
  );
}

export function getGroupReport(
  records: Records,
  groupId: string,
  includeArchived: boolean,
): GroupReport {
  return {
    group: requireById(records.groups, groupId, 'group'),
    projectReports: listExportedProjects(records.projects, groupId, includeArchived).map(({ id }) =>
      getProjectReport(records, id),
    ),
  };
}
