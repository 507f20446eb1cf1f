import {
  getProjectContents,
  indexById,
  PROJECT_COLLECTIONS,
  type CollectionTypes,
  type ProjectCollection,
  type ProjectContents,
  type Records,
} from './records';

export interface CollectionChange<Item> {
  /** Each record replaces the one with its ID, or is appended. */
  put?: readonly Item[];
  remove?: readonly Item[];
}

/** One user action as data. Removing a project also removes its contents. */
export type ChangeSet = {
  [Name in keyof CollectionTypes]?: CollectionChange<CollectionTypes[Name]>;
};

function listChangedItems<Item>(change: CollectionChange<Item> | undefined): Item[] {
  return [...(change?.put ?? []), ...(change?.remove ?? [])];
}

export function isEmptyChangeSet(changeSet: ChangeSet): boolean {
  return Object.values(changeSet).every(
    (change) => !change?.put?.length && !change?.remove?.length,
  );
}

/** The IDs of the projects whose contents `changeSet` changes. */
export function getChangedProjectIds(changeSet: ChangeSet): Set<string> {
  const projectIds = new Set<string>();
  for (const name of PROJECT_COLLECTIONS) {
    for (const item of listChangedItems<{ projectId: string }>(changeSet[name])) {
      projectIds.add(item.projectId);
    }
  }
  return projectIds;
}

function applyChange<Item extends { id: string }>(
  items: readonly Item[],
  { put = [], remove = [] }: CollectionChange<Item> = {},
): readonly Item[] {
  if (put.length === 0 && remove.length === 0) return items;
  const pendingItems = indexById(put);
  const nextItems = items.slice();
  for (let index = 0; index < items.length && pendingItems.size > 0; index++) {
    const replacement = pendingItems.get(items[index]!.id);
    if (!replacement) continue;
    nextItems[index] = replacement;
    pendingItems.delete(replacement.id);
  }
  pendingItems.forEach((item) => nextItems.push(item));
  if (remove.length === 0) return nextItems;
  const removedItems = indexById(remove);
  return nextItems.filter((item) => !removedItems.has(item.id));
}

function applyToContents(
  records: Records,
  projectId: string,
  changeSet: ChangeSet,
): ProjectContents {
  const isInProject = (item: { projectId: string }) => item.projectId === projectId;
  const applyToCollection = <Name extends ProjectCollection>(name: Name) =>
    applyChange<CollectionTypes[Name]>(getProjectContents(records, projectId)[name], {
      put: changeSet[name]?.put?.filter(isInProject),
      remove: changeSet[name]?.remove?.filter(isInProject),
    });
  return {
    drops: applyToCollection('drops'),
    idfs: applyToCollection('idfs'),
    mediaItems: applyToCollection('mediaItems'),
    tombstones: applyToCollection('tombstones'),
  };
}

/** The pure reducer of the write path. Unchanged collections and records keep their identity. */
export function applyChangeSet(records: Records, changeSet: ChangeSet): Records {
  const contents = { ...records.contents };
  for (const projectId of getChangedProjectIds(changeSet)) {
    contents[projectId] = applyToContents(records, projectId, changeSet);
  }
  for (const project of changeSet.projects?.remove ?? []) delete contents[project.id];
  return {
    groups: applyChange(records.groups, changeSet.groups),
    projects: applyChange(records.projects, changeSet.projects),
    dropTypes: applyChange(records.dropTypes, changeSet.dropTypes),
    templates: applyChange(records.templates, changeSet.templates),
    contents,
  };
}
