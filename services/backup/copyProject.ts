import type { Project } from '../models/entities';
import { MAX_PROJECT_NAME_LENGTH } from '../models/limits';
import { getMediaDirectoryPath } from '../records/mediaPaths';
import type { ProjectContents } from '../records/records';
import { findByName } from '../text/names';
import { truncateText } from '../text/truncateText';

export interface ProjectWithContents {
  project: Project;
  contents: ProjectContents;
}

/** Gives `Depot (copy)`, then `Depot (copy 2)`, shortening the name to fit. */
function buildCopyName(name: string, projects: readonly Project[]): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' (copy)' : ` (copy ${copyNumber})`;
    const copyName = truncateText(name, MAX_PROJECT_NAME_LENGTH - suffix.length).trimEnd() + suffix;
    if (!findByName(projects, copyName)) return copyName;
  }
}

export function moveMediaPath(path: string, projectId: string): string {
  return getMediaDirectoryPath(projectId) + path.slice(path.lastIndexOf('/') + 1);
}

/**
 * Gives every record a new ID, and the project a name that none of `otherProjects` has. The copy
 * has no tombstones or hidden merge state, since it never merges with the files of the original.
 */
export function copyProject(
  { project, contents: { drops, idfs, mediaItems } }: ProjectWithContents,
  otherProjects: readonly Project[],
  generateId: () => string,
): ProjectWithContents {
  const projectId = generateId();
  const newIds = new Map([...drops, ...idfs, ...mediaItems].map(({ id }) => [id, generateId()]));
  const mapId = (id: string) => newIds.get(id) ?? id;
  return {
    project: { ...project, id: projectId, name: buildCopyName(project.name, otherProjects) },
    contents: {
      idfs: idfs.map((idf) => ({
        ...idf,
        id: mapId(idf.id),
        projectId,
        aliases: undefined,
        deletedAt: undefined,
      })),
      drops: drops.map((drop) => ({
        ...drop,
        id: mapId(drop.id),
        projectId,
        idfId: drop.idfId && mapId(drop.idfId),
        pin: drop.pin && { ...drop.pin, mediaId: mapId(drop.pin.mediaId) },
        aliasIdfId: undefined,
        hiddenPin: undefined,
      })),
      mediaItems: mediaItems.map((item) => ({
        ...item,
        id: mapId(item.id),
        projectId,
        filePath: moveMediaPath(item.filePath, projectId),
        displayPath: moveMediaPath(item.displayPath, projectId),
        thumbnailPath: moveMediaPath(item.thumbnailPath, projectId),
        dropIds: item.dropIds.map(mapId),
        hiddenDropIds: undefined,
        linkUpdatedAt: Object.fromEntries(
          Object.entries(item.linkUpdatedAt)
            .filter(([dropId]) => newIds.has(dropId))
            .map(([dropId, time]) => [mapId(dropId), time]),
        ),
      })),
      tombstones: [],
    },
  };
}
