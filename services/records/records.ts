import type {
  Drop,
  DropType,
  Idf,
  MediaItem,
  Project,
  ProjectGroup,
  Template,
  Tombstone,
} from '../models/entities';
import { UserError } from '../models/errors';

/** The record type of each collection. */
export interface CollectionTypes {
  groups: ProjectGroup;
  projects: Project;
  dropTypes: DropType;
  templates: Template;
  drops: Drop;
  idfs: Idf;
  mediaItems: MediaItem;
  tombstones: Tombstone;
}

export const GLOBAL_COLLECTIONS = ['groups', 'projects', 'dropTypes', 'templates'] as const;
export const PROJECT_COLLECTIONS = ['drops', 'idfs', 'mediaItems', 'tombstones'] as const;
export type GlobalCollection = (typeof GLOBAL_COLLECTIONS)[number];
export type ProjectCollection = (typeof PROJECT_COLLECTIONS)[number];

/** The records that belong to one project, each collection in insertion order. */
export type ProjectContents = {
  readonly [Name in ProjectCollection]: readonly CollectionTypes[Name][];
};

/** Everything that is stored. Immutable: a change copies only the objects on its path. */
export type Records = { readonly [Name in GlobalCollection]: readonly CollectionTypes[Name][] } & {
  /** By project ID. Read it with `getProjectContents`: a project without contents has no entry. */
  readonly contents: Readonly<Record<string, ProjectContents>>;
};

export const EMPTY_CONTENTS: ProjectContents = {
  drops: [],
  idfs: [],
  mediaItems: [],
  tombstones: [],
};

export const EMPTY_RECORDS: Records = {
  groups: [],
  projects: [],
  dropTypes: [],
  templates: [],
  contents: {},
};

export function getProjectContents(records: Records, projectId: string): ProjectContents {
  return records.contents[projectId] ?? EMPTY_CONTENTS;
}

export function findById<Item extends { id: string }>(
  items: readonly Item[],
  id: string | null,
): Item | undefined {
  return items.find((item) => item.id === id);
}

/** Throws a `UserError` that names `noun`, such as "drop", when no item has `id`. */
export function requireById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  noun: string,
): Item {
  const item = findById(items, id);
  if (!item) throw new UserError(`This ${noun} no longer exists.`);
  return item;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}
