import type { DropType, ProjectGroup, Template } from '../models/entities';
import { findById, indexById, type Records } from '../records/records';
import { findByName, normalizeName } from '../text/names';

export interface Matches<Item> {
  addedItems: Item[];
  /** Gives the ID on this phone for an ID in the file. */
  mapId: (id: string | null) => string | null;
}

function describeMatches<Item>(addedItems: Item[], phoneIds: Map<string, string>): Matches<Item> {
  return { addedItems, mapId: (id) => id && (phoneIds.get(id) ?? id) };
}

/**
 * Matches by name. A type that this phone has renamed since is added again, under a new ID, only
 * when `usedIds` has it.
 */
export function matchDropTypes(
  phoneTypes: readonly DropType[],
  fileTypes: readonly DropType[],
  usedIds: ReadonlySet<string | null>,
  generateId: () => string,
): Matches<DropType> {
  const phoneTypesById = indexById(phoneTypes);
  const idsByName = new Map(phoneTypes.map(({ id, name }) => [normalizeName(name), id]));
  const phoneIds = new Map<string, string>();
  const addedTypes: DropType[] = [];
  for (const fileType of fileTypes) {
    const { id, name } = fileType;
    const isRenamed = phoneTypesById.has(id);
    let phoneId = idsByName.get(normalizeName(name));
    if (!phoneId && (!isRenamed || usedIds.has(id))) {
      phoneId = isRenamed ? generateId() : id;
      idsByName.set(normalizeName(name), phoneId);
      addedTypes.push({ ...fileType, id: phoneId });
    }
    phoneIds.set(id, phoneId ?? id);
  }
  return describeMatches(addedTypes, phoneIds);
}

/** Matches by ID, then by name. A group whose projects are all skipped is not added. */
export function matchGroups(
  phoneGroups: readonly ProjectGroup[],
  fileRecords: Records,
  usedIds: ReadonlySet<string | null>,
): Matches<ProjectGroup> {
  const populatedIds = new Set(fileRecords.projects.map((project) => project.groupId));
  const phoneIds = new Map<string, string>();
  const addedGroups: ProjectGroup[] = [];
  for (const group of fileRecords.groups) {
    const phoneGroup = findById(phoneGroups, group.id) ?? findByName(phoneGroups, group.name);
    if (phoneGroup) phoneIds.set(group.id, phoneGroup.id);
    else if (usedIds.has(group.id) || !populatedIds.has(group.id)) addedGroups.push(group);
  }
  return describeMatches(addedGroups, phoneIds);
}

/** The templates whose ID and name are both new to this phone. */
export function listNewTemplates(
  phoneTemplates: readonly Template[],
  fileTemplates: readonly Template[],
): Template[] {
  const phoneTemplatesById = indexById(phoneTemplates);
  const names = new Set(phoneTemplates.map(({ name }) => normalizeName(name)));
  return fileTemplates.filter(({ id, name }) => {
    if (phoneTemplatesById.has(id) || names.has(normalizeName(name))) return false;
    names.add(normalizeName(name));
    return true;
  });
}
