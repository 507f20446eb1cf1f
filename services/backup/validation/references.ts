import type { Project } from '../../models/entities';
import { MAX_DROPS_PER_PROJECT } from '../../models/limits';
import { listMediaPaths } from '../../records/mediaPaths';
import { getProjectContents, type ProjectContents, type Records } from '../../records/records';
import { formatNumber } from '../../text/format';
import { normalizeName } from '../../text/names';
import { DamagedFileError } from '../errors';

function listIds(items: readonly { id: string }[]): string[] {
  return items.map((item) => item.id);
}

/** Returns `values` as a set. `problem` completes "This file is damaged: …". */
function requireUnique(values: readonly string[], problem: string): Set<string> {
  const uniqueValues = new Set(values);
  if (uniqueValues.size < values.length) throw new DamagedFileError(problem);
  return uniqueValues;
}

function assertKnown(id: string | null, ids: Set<string>, source: string, target: string): void {
  if (id !== null && !ids.has(id)) {
    throw new DamagedFileError(`${source} refers to ${target} that is not in the file`);
  }
}

function assertProjectReferences(
  project: Project,
  { drops, idfs, mediaItems, tombstones }: ProjectContents,
  dropTypeIds: Set<string>,
): void {
  const scope = `in “${project.name}”`;
  if (drops.length > MAX_DROPS_PER_PROJECT) {
    throw new DamagedFileError(
      `there are ${formatNumber(drops.length)} drops ${scope}, and a project holds at most ` +
        formatNumber(MAX_DROPS_PER_PROJECT),
    );
  }
  requireUnique(
    listIds([...drops, ...idfs, ...mediaItems, ...tombstones]),
    `a record ${scope} is there twice`,
  );
  requireUnique(
    idfs.map((idf) => normalizeName(idf.name)),
    `two IDFs ${scope} have the same name`,
  );
  requireUnique(mediaItems.flatMap(listMediaPaths), `two photos or plans ${scope} share one image`);

  const idfIds = new Set(listIds(idfs));
  const mediaIds = new Set(listIds(mediaItems));
  const dropSource = `a drop ${scope}`;
  for (const drop of drops) {
    assertKnown(drop.idfId, idfIds, dropSource, 'an IDF');
    assertKnown(drop.dropTypeId, dropTypeIds, dropSource, 'a drop type');
    assertKnown(drop.pin?.mediaId ?? null, mediaIds, dropSource, 'a plan');
  }
  const dropIds = new Set(listIds(drops));
  for (const item of mediaItems) {
    requireUnique(item.dropIds, `a photo ${scope} is linked to one drop twice`);
    for (const dropId of item.dropIds) assertKnown(dropId, dropIds, `a photo ${scope}`, 'a drop');
  }
}

/**
 * Throws a `DamagedFileError` for a repeated ID or a dangling reference. The record inside a
 * tombstone is exempt: what it referred to may have been deleted since.
 */
export function assertValidReferences(records: Records): void {
  const groupIds = requireUnique(listIds(records.groups), 'a group is there twice');
  const projectIds = requireUnique(listIds(records.projects), 'a project is there twice');
  const dropTypeIds = requireUnique(listIds(records.dropTypes), 'a drop type is there twice');
  requireUnique(listIds(records.templates), 'a template is there twice');
  for (const template of records.templates) {
    assertKnown(template.dropTypeId, dropTypeIds, `the template “${template.name}”`, 'a drop type');
  }
  for (const projectId of Object.keys(records.contents)) {
    assertKnown(projectId, projectIds, 'a record', 'a project');
  }
  for (const project of records.projects) {
    assertKnown(project.groupId, groupIds, `“${project.name}”`, 'a group');
    assertProjectReferences(project, getProjectContents(records, project.id), dropTypeIds);
  }
}
