import type { Project } from '../models/entities';
import type { ChangeSet } from '../records/changeSet';
import { listMediaPaths } from '../records/mediaPaths';
import {
  findById,
  getProjectContents,
  indexById,
  type ProjectContents,
  type Records,
} from '../records/records';
import { hasMediaFiles, type Archive } from './archive';
import { copyProject, moveMediaPath, type ProjectWithContents } from './copyProject';
import type { MediaCopy } from './extractMedia';
import { listNewTemplates, matchDropTypes, matchGroups } from './matchGlobalRecords';
import { listUsedDropTypeIds } from './projectRecords';

export interface RestorePlan {
  changeSet: ChangeSet;
  mediaCopies: MediaCopy[];
}

/** Leaves out the media items whose files the archive lacks, and hides the pins on them. */
export function getRestorableContents(archive: Archive, projectId: string): ProjectContents {
  const contents = getProjectContents(archive.records, projectId);
  const mediaItems = contents.mediaItems.filter((item) => hasMediaFiles(archive.mediaFiles, item));
  if (mediaItems.length === contents.mediaItems.length) return contents;
  const itemsById = indexById(mediaItems);
  const drops = contents.drops.map((drop) =>
    drop.pin && !itemsById.has(drop.pin.mediaId)
      ? { ...drop, pin: null, hiddenPin: drop.pin }
      : drop,
  );
  return { ...contents, drops, mediaItems };
}

/**
 * Plans adding the archive's projects that `projectIds` names, with the groups, drop types and
 * templates that the phone lacks. A project keeps its IDs unless the phone already has it, in which
 * case it is added as a copy. The plan replaces and removes nothing.
 */
export function planRestore(
  records: Records,
  archive: Archive,
  projectIds: ReadonlySet<string>,
  generateId: () => string,
): RestorePlan {
  const chosenProjects = archive.records.projects.filter(({ id }) => projectIds.has(id));
  const namedProjects: Project[] = [...records.projects, ...chosenProjects];
  const mediaCopies: MediaCopy[] = [];
  const additions = chosenProjects.map((project): ProjectWithContents => {
    const original = { project, contents: getRestorableContents(archive, project.id) };
    const addition = findById(records.projects, project.id)
      ? copyProject(original, namedProjects, generateId)
      : original;
    namedProjects.push(addition.project);
    for (const sourcePath of original.contents.mediaItems.flatMap(listMediaPaths)) {
      mediaCopies.push({ sourcePath, targetPath: moveMediaPath(sourcePath, addition.project.id) });
    }
    return addition;
  });
  const allContents = additions.map(({ contents }) => contents);

  const templates = listNewTemplates(records.templates, archive.records.templates);
  const usedTypeIds = new Set([
    ...allContents.flatMap(listUsedDropTypeIds),
    ...templates.map((template) => template.dropTypeId),
  ]);
  const types = matchDropTypes(
    records.dropTypes,
    archive.records.dropTypes,
    usedTypeIds,
    generateId,
  );
  const usedGroupIds = new Set(chosenProjects.map((project) => project.groupId));
  const groups = matchGroups(records.groups, archive.records, usedGroupIds);
  const mapType = <Item extends { dropTypeId: string | null }>(item: Item): Item => {
    const dropTypeId = types.mapId(item.dropTypeId);
    return dropTypeId === item.dropTypeId ? item : { ...item, dropTypeId };
  };

  const changeSet: ChangeSet = {
    groups: { put: groups.addedItems },
    projects: {
      put: additions.map(({ project }) => ({ ...project, groupId: groups.mapId(project.groupId) })),
    },
    dropTypes: { put: types.addedItems },
    templates: { put: templates.map(mapType) },
    idfs: { put: allContents.flatMap(({ idfs }) => idfs) },
    drops: { put: allContents.flatMap(({ drops }) => drops).map(mapType) },
    mediaItems: { put: allContents.flatMap(({ mediaItems }) => mediaItems) },
    tombstones: {
      put: allContents
        .flatMap(({ tombstones }) => tombstones)
        .map((item) =>
          item.collection === 'drops' ? { ...item, record: mapType(item.record) } : item,
        ),
    },
  };
  return { changeSet, mediaCopies };
}
