import type { Project, ProjectGroup } from '../../services/models/entities';
import { buildIdf, buildProject } from '../../services/models/factories';
import { EMPTY_CONTENTS, type ProjectContents, type Records } from '../../services/records/records';
import { DROP_TYPES, TEMPLATES } from './catalog';
import { generateIdfDrops, type IdfWorkload } from './generateIdfDrops';
import { createTimeline } from './timeline';

export interface ProjectOutline {
  id: string;
  name: string;
  client: string | null;
  groupId?: string;
  archived?: boolean;
  ageInDays: number;
  workloads: readonly IdfWorkload[];
}

export interface GeneratedProject {
  project: Project;
  contents: ProjectContents;
}

/** The IDFs of the project `harbor` have the IDs `harborMdf`, `harborIdf1`, `harborIdf2`, … */
export function getSampleIdfId(projectId: string, level: number): string {
  return level === 0 ? `${projectId}Mdf` : `${projectId}Idf${level}`;
}

export function generateProject(outline: ProjectOutline, now: Date): GeneratedProject {
  const { id, name, client, groupId = null, archived = false, workloads } = outline;
  const getTime = createTimeline(now, outline.ageInDays);
  const createContext = (recordId: string) => ({ now: getTime(0), generateId: () => recordId });
  const idfs = workloads.map(({ level }, sortOrder) =>
    buildIdf(
      { projectId: id, name: level === 0 ? 'MDF' : `IDF-${level}`, sortOrder },
      createContext(getSampleIdfId(id, level)),
    ),
  );
  const drops = idfs.flatMap((idf, index) => generateIdfDrops(idf, workloads[index]!, getTime));
  return {
    project: { ...buildProject({ name, client, groupId }, createContext(id)), archived },
    contents: { ...EMPTY_CONTENTS, idfs, drops },
  };
}

export function buildSampleGroup(id: string, name: string, now: Date): ProjectGroup {
  const createdAt = createTimeline(now, 120)(0);
  return { id, name, createdAt, updatedAt: createdAt };
}

export function combineProjects(
  projects: readonly GeneratedProject[],
  groups: readonly ProjectGroup[],
): Records {
  return {
    groups,
    projects: projects.map(({ project }) => project),
    dropTypes: DROP_TYPES,
    templates: TEMPLATES,
    contents: Object.fromEntries(
      projects
        .filter(({ contents }) => contents.idfs.length > 0)
        .map(({ project, contents }) => [project.id, contents]),
    ),
  };
}
