import { sumBy } from '../collections';
import { groupDropsByIdf, groupDropsByType, type DropSection } from '../drops/breakdown';
import { sortByCableId } from '../drops/cableIds';
import { calculateStats, type DropStats } from '../drops/stats';
import type { Drop, Project, ProjectGroup } from '../models/entities';
import { UserError } from '../models/errors';
import { getProjectContents, indexById, requireById, type Records } from '../records/records';
import { formatNumber } from '../text/format';
import { sortByName } from '../text/naturalOrder';

/** exceljs builds a workbook in memory, about 24 MB for each 1,000 drops on Hermes. */
const MAX_GROUP_WORKBOOK_DROP_COUNT = 30_000;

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

function assertGroupDropLimit(records: Records, projects: readonly Project[]): void {
  const dropCount = sumBy(projects, ({ id }) => getProjectContents(records, id).drops.length);
  if (dropCount <= MAX_GROUP_WORKBOOK_DROP_COUNT) return;
  const advice = projects.some(({ archived }) => archived)
    ? 'Turn off Include archived, or export the projects one at a time.'
    : 'Split the group, or export the projects one at a time.';
  throw new UserError(
    `These projects have ${formatNumber(dropCount)} drops, and a group workbook holds at most ` +
      `${formatNumber(MAX_GROUP_WORKBOOK_DROP_COUNT)}. ${advice}`,
  );
}

/** Throws a `UserError` when the projects have more drops than one workbook can hold. */
export function getGroupReport(
  records: Records,
  groupId: string,
  includeArchived: boolean,
): GroupReport {
  const group = requireById(records.groups, groupId, 'group');
  const projects = listExportedProjects(records.projects, groupId, includeArchived);
  assertGroupDropLimit(records, projects);
  return { group, projectReports: projects.map(({ id }) => getProjectReport(records, id)) };
}
