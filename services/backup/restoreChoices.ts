import type { Project } from '../models/entities';
import { isEmptyChangeSet } from '../records/changeSet';
import { findById, getProjectContents, type Records } from '../records/records';
import type { Archive } from './archive';
import { planRestore } from './planRestore';
import { listUsedDropTypeIds } from './projectRecords';

/** `add` makes a copy of a project that the phone already has. */
export type RestoreChoice = 'merge' | 'add' | 'skip';

/** By project ID, for every project of an archive. */
export type RestoreChoices = Readonly<Record<string, RestoreChoice>>;

/** A project that the phone lacks is added. One that it has is merged, or copied from a snapshot. */
export function getDefaultChoices(records: Records, archive: Archive): RestoreChoices {
  const isNew = (project: Project) => !findById(records.projects, project.id);
  const { projects } = archive.records;
  const existingChoice = archive.source === 'file' ? 'merge' : 'add';
  return Object.fromEntries(
    projects.map((project) => [project.id, isNew(project) ? 'add' : existingChoice]),
  );
}

export function listChosenIds(choices: RestoreChoices, choice: RestoreChoice): string[] {
  return Object.keys(choices).filter((projectId) => choices[projectId] === choice);
}

/**
 * Whether the archive has a drop type, template or empty group to add when no project is added.
 * The types of `mergedProjectIds` do not count, since each merge adds those that it needs.
 */
export function hasNewGlobalRecords(
  records: Records,
  archive: Archive,
  mergedProjectIds: readonly string[] = [],
): boolean {
  const mergedTypeIds = new Set(
    mergedProjectIds.flatMap((id) => listUsedDropTypeIds(getProjectContents(archive.records, id))),
  );
  const { changeSet } = planRestore(records, archive, new Set(), () => '');
  const put = changeSet.dropTypes?.put?.filter(({ id }) => !mergedTypeIds.has(id));
  return !isEmptyChangeSet({ ...changeSet, dropTypes: { put } });
}
