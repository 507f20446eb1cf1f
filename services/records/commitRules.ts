import type { Project } from '../models/entities';
import { UserError } from '../models/errors';
import { MAX_DROPS_PER_PROJECT } from '../models/limits';
import { formatNumber } from '../text/format';
import { getChangedProjectIds, type ChangeSet } from './changeSet';
import { listChangedFields, PROJECT_FIELDS } from './fieldVersions';
import { findById, getProjectContents, requireById, type Records } from './records';

export function assertNotArchived(project: Project): void {
  if (project.archived) {
    throw new UserError(`“${project.name}” is archived. Unarchive it to make changes.`);
  }
}

export function assertDropLimit(dropCount: number, addedCount: number): void {
  if (addedCount > 0 && dropCount + addedCount > MAX_DROPS_PER_PROJECT) {
    throw new UserError(
      `A project holds at most ${formatNumber(MAX_DROPS_PER_PROJECT)} drops. ` +
        `This one has ${formatNumber(dropCount)}, and ${formatNumber(addedCount)} more would ` +
        `make ${formatNumber(dropCount + addedCount)}.`,
    );
  }
}

/** Checks the rules that hold for every commit: archived projects and the drop limit. */
export function assertCommitAllowed(previous: Records, next: Records, changeSet: ChangeSet): void {
  for (const project of changeSet.projects?.put ?? []) {
    const storedProject = findById(previous.projects, project.id);
    if (storedProject && listChangedFields(PROJECT_FIELDS, storedProject, project).length > 0) {
      assertNotArchived(storedProject);
    }
  }
  for (const projectId of getChangedProjectIds(changeSet)) {
    requireById(next.projects, projectId, 'project');
    const storedProject = findById(previous.projects, projectId);
    if (storedProject) assertNotArchived(storedProject);
    const dropCount = getProjectContents(previous, projectId).drops.length;
    assertDropLimit(dropCount, getProjectContents(next, projectId).drops.length - dropCount);
  }
}
