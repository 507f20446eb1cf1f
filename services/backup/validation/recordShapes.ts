import {
  MEDIA_KINDS,
  STAGES,
  type Drop,
  type DropType,
  type Idf,
  type MediaItem,
  type Pin,
  type Project,
  type ProjectGroup,
  type StageFlags,
  type Template,
  type Tombstone,
} from '../../models/entities';
import * as limits from '../../models/limits';
import { DROP_FIELDS, IDF_FIELDS, MEDIA_FIELDS, PROJECT_FIELDS } from '../../records/fieldVersions';
import { getMediaDirectoryPath, listMediaPaths } from '../../records/mediaPaths';
import type { CollectionTypes } from '../../records/records';
import {
  allowNull,
  allowUndefined,
  createInvalidFieldFinder,
  isBoolean,
  isId,
  isObject,
  isTimestamp,
  matchArray,
  matchInteger,
  matchName,
  matchNumber,
  matchOneOf,
  matchShape,
  matchText,
  matchTimestampMap,
  type InvalidFieldFinder,
  type Shape,
} from './checks';

const MEDIA_FILE_NAME_PATTERN = /^[A-Za-z0-9][\w.-]{0,127}$/;
const MAX_PATH_LENGTH = 255;

const isReference = allowNull(isId);
const isDropSize = matchInteger(1, limits.MAX_DROP_SIZE);
const isPath = matchText(MAX_PATH_LENGTH);
const stageFlagsShape: Shape<StageFlags> = {
  roughPulled: isBoolean,
  terminated: isBoolean,
  tested: isBoolean,
  patched: isBoolean,
};
const datedShape = { id: isId, createdAt: isTimestamp, updatedAt: isTimestamp };

function createVersionedShape(fields: readonly string[]) {
  return { ...datedShape, fieldUpdatedAt: matchTimestampMap(matchOneOf([...fields, 'exists'])) };
}

const isPin = matchShape<Pin>({ mediaId: isId, x: matchNumber(0, 1), y: matchNumber(0, 1) });
const dropTypeShape: Shape<DropType> = {
  id: isId,
  name: matchName(limits.MAX_DROP_TYPE_NAME_LENGTH),
  renamedAt: allowUndefined(isTimestamp),
};
const aliasIdfShape: Shape<Omit<Idf, 'aliases'>> = {
  ...createVersionedShape(IDF_FIELDS),
  projectId: isId,
  name: matchName(limits.MAX_IDF_NAME_LENGTH),
  sortOrder: matchInteger(Number.MIN_SAFE_INTEGER),
  deletedAt: allowUndefined(isTimestamp),
};

/** `findInconsistentField` compares fields, and runs only on an item whose fields are each valid. */
function defineRecord<Item>(
  shape: Shape<Item>,
  findInconsistentField?: (item: Item) => keyof Item | undefined,
): InvalidFieldFinder {
  const findInvalidField = createInvalidFieldFinder<Item>(shape);
  return (item) =>
    findInvalidField(item) ?? (findInconsistentField?.(item as Item) as string | undefined);
}

function hasOwnMediaPaths(item: MediaItem): boolean {
  const directoryPath = getMediaDirectoryPath(item.projectId);
  return listMediaPaths(item).every(
    (path) =>
      path.startsWith(directoryPath) &&
      MEDIA_FILE_NAME_PATTERN.test(path.slice(directoryPath.length)),
  );
}

function findInconsistentTombstoneField({ id, projectId, collection, record }: Tombstone) {
  const isValid =
    isObject(record) &&
    record.id === id &&
    record.projectId === projectId &&
    INVALID_FIELD_FINDERS[collection](record) === undefined;
  return isValid ? undefined : 'record';
}

export const INVALID_FIELD_FINDERS: Record<keyof CollectionTypes, InvalidFieldFinder> = {
  groups: defineRecord<ProjectGroup>({
    ...datedShape,
    name: matchName(limits.MAX_GROUP_NAME_LENGTH),
  }),
  projects: defineRecord<Project>({
    ...createVersionedShape(PROJECT_FIELDS),
    groupId: isReference,
    name: matchName(limits.MAX_PROJECT_NAME_LENGTH),
    client: allowNull(matchText(limits.MAX_CLIENT_LENGTH)),
    archived: isBoolean,
  }),
  dropTypes: defineRecord<DropType>(dropTypeShape),
  templates: defineRecord<Template>({
    id: isId,
    name: matchName(limits.MAX_TEMPLATE_NAME_LENGTH),
    size: isDropSize,
    dropTypeId: isReference,
    defaultFlags: matchShape<StageFlags>(stageFlagsShape),
  }),
  idfs: defineRecord<Idf>(
    { ...aliasIdfShape, aliases: allowUndefined(matchArray(matchShape(aliasIdfShape))) },
    (idf) =>
      idf.aliases?.some((alias) => alias.projectId !== idf.projectId) ? 'aliases' : undefined,
  ),
  drops: defineRecord<Drop>(
    {
      ...createVersionedShape(DROP_FIELDS),
      ...stageFlagsShape,
      projectId: isId,
      idfId: isReference,
      dropTypeId: isReference,
      size: isDropSize,
      cableIds: matchArray(matchName(limits.MAX_CABLE_ID_LENGTH)),
      location: matchText(limits.MAX_LOCATION_LENGTH),
      completeOverride: isBoolean,
      attention: isBoolean,
      notes: matchText(limits.MAX_NOTES_LENGTH),
      stageCompletedAt: matchTimestampMap(matchOneOf(STAGES)),
      pin: allowNull(isPin),
      aliasIdfId: allowUndefined(isId),
      hiddenPin: allowUndefined(isPin),
      hiddenDropType: allowUndefined(matchShape(dropTypeShape)),
    },
    (drop) => (drop.size === drop.cableIds.length ? undefined : 'size'),
  ),
  mediaItems: defineRecord<MediaItem>(
    {
      ...createVersionedShape(MEDIA_FIELDS),
      projectId: isId,
      kind: matchOneOf(MEDIA_KINDS),
      filePath: isPath,
      displayPath: isPath,
      thumbnailPath: isPath,
      width: matchInteger(1),
      height: matchInteger(1),
      caption: matchText(limits.MAX_CAPTION_LENGTH),
      dropIds: matchArray(isId),
      hiddenDropIds: allowUndefined(matchArray(isId)),
      linkUpdatedAt: matchTimestampMap(isId),
    },
    (item) => (hasOwnMediaPaths(item) ? undefined : 'filePath'),
  ),
  tombstones: defineRecord<Tombstone>(
    {
      id: isId,
      projectId: isId,
      collection: matchOneOf(['drops', 'idfs', 'mediaItems']),
      record: isObject,
      deletedAt: allowNull(isTimestamp),
    },
    findInconsistentTombstoneField,
  ),
};
