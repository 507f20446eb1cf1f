import { hasMediaFiles, type Archive } from '../backup/archive';
import type { MediaCopy } from '../backup/extractMedia';
import { extractProjectRecords } from '../backup/projectRecords';
import { assertValidReferences } from '../backup/validation/references';
import type { MediaItem, Project } from '../models/entities';
import { UserError } from '../models/errors';
import type { EditContext } from '../models/factories';
import { applyChangeSet, isEmptyChangeSet, type ChangeSet } from '../records/changeSet';
import { assertDropLimit } from '../records/commitRules';
import { listMediaPaths } from '../records/mediaPaths';
import {
  findById,
  getProjectContents,
  indexById,
  requireById,
  type Records,
} from '../records/records';
import { formatCount } from '../text/format';
import { findByName } from '../text/names';
import { diffRecords } from './diffRecords';
import { joinReplicas } from './joinReplicas';
import { summarizeMerge, type MergeSummary } from './mergeSummary';
import { keepNotes } from './replacedNotes';
import { readReplica } from './replica';
import { resolveReplica } from './resolveReplica';

export interface MergePlan {
  /** It can hold changes that `summary` lacks, such as a newer time for the same value. */
  changeSet: ChangeSet;
  mediaCopies: MediaCopy[];
  summary: MergeSummary;
}

function describeMissingProject({ projects }: Records, { name }: Project): string {
  if (findByName(projects, name)) {
    return (
      `The “${name}” in this file was created separately or added as a copy, so it cannot be ` +
      'merged with this one. Share the project from one phone, and restore that file on the others.'
    );
  }
  const contents =
    projects.length === 1 ? `“${projects[0]!.name}”` : formatCount(projects.length, 'project');
  return `This file holds ${contents}, not “${name}”. Choose a file shared from this project.`;
}

function buildChangeSet(
  records: Records,
  archive: Archive,
  projectId: string,
  { now, generateId }: EditContext,
  combinedNoteIds: ReadonlySet<string>,
): ChangeSet {
  const project = requireById(records.projects, projectId, 'project');
  const fileProject = findById(archive.records.projects, projectId);
  if (!fileProject) throw new UserError(describeMissingProject(archive.records, project));

  const contents = getProjectContents(records, projectId);
  const phoneItems = indexById(contents.mediaItems);
  const hasFiles = (item: MediaItem) =>
    phoneItems.has(item.id) || hasMediaFiles(archive.mediaFiles, item);
  const replica = joinReplicas(
    readReplica(records, project),
    readReplica(archive.records, fileProject),
  );
  const merged = resolveReplica(replica, { dropTypes: records.dropTypes, hasFiles, generateId });
  return {
    projects: diffRecords([project], [replica.project]),
    dropTypes: { put: diffRecords(records.dropTypes, merged.dropTypes).put },
    drops: diffRecords(
      contents.drops,
      keepNotes(contents.drops, merged.drops, combinedNoteIds, now),
    ),
    idfs: diffRecords(contents.idfs, merged.idfs),
    mediaItems: diffRecords(contents.mediaItems, merged.mediaItems),
    tombstones: diffRecords(contents.tombstones, merged.tombstones),
  };
}

/**
 * Plans merging the project `projectId` of `archive` into `records`, and changes neither. The
 * drops in `combinedNoteIds` keep this phone's note beside the file's. Throws a `UserError` when the
 * archive lacks the project or the result would pass the drop limit.
 */
export function mergeProject(
  records: Records,
  archive: Archive,
  projectId: string,
  context: EditContext,
  combinedNoteIds: ReadonlySet<string> = new Set(),
): MergePlan {
  const changeSet = buildChangeSet(records, archive, projectId, context, combinedNoteIds);
  const mergedRecords = applyChangeSet(records, changeSet);
  const dropCount = getProjectContents(records, projectId).drops.length;
  const { drops, mediaItems } = getProjectContents(mergedRecords, projectId);
  assertDropLimit(dropCount, drops.length - dropCount);
  // A file that is valid by itself can still reuse an ID or an image path of this phone.
  assertValidReferences(extractProjectRecords(mergedRecords, projectId));

  const mediaCopies = mediaItems
    .filter((item) => hasMediaFiles(archive.mediaFiles, item))
    .flatMap(listMediaPaths)
    .map((path) => ({ sourcePath: path, targetPath: path }));
  return { changeSet, mediaCopies, summary: summarizeMerge(records, mergedRecords, projectId) };
}

/** Whether merging would store anything. `archive` must hold the project. */
export function hasMergeChanges(records: Records, archive: Archive, projectId: string): boolean {
  const context = { now: archive.createdAt, generateId: () => '' };
  return !isEmptyChangeSet(buildChangeSet(records, archive, projectId, context, new Set()));
}
