import {
  getProjectContents,
  requireById,
  type ProjectContents,
  type Records,
} from '../records/records';

/** The drop types of the project's drops, deleted ones included, which a merge can bring back. */
export function listUsedDropTypeIds({ drops, tombstones }: ProjectContents): (string | null)[] {
  return [
    ...drops.map((drop) => drop.dropTypeId),
    ...tombstones.map((item) => (item.collection === 'drops' ? item.record.dropTypeId : null)),
  ];
}

/** One project with its group and the drop types that it uses, and nothing of another project. */
export function extractProjectRecords(records: Records, projectId: string): Records {
  const project = requireById(records.projects, projectId, 'project');
  const contents = getProjectContents(records, projectId);
  const dropTypeIds = new Set(listUsedDropTypeIds(contents));
  return {
    groups: records.groups.filter((group) => group.id === project.groupId),
    projects: [project],
    dropTypes: records.dropTypes.filter((dropType) => dropTypeIds.has(dropType.id)),
    templates: [],
    contents: { [projectId]: contents },
  };
}
