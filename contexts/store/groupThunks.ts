import type { ProjectGroup } from '../../services/models/entities';
import { groupInputSchema, validateInput } from '../../services/models/schemas';
import { requireById } from '../../services/records/records';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';

export function createGroup(name: string): AppThunk<Edit & { group: ProjectGroup }> {
  return commitEdit((_records, { now, generateId }) => {
    const group = {
      id: generateId(),
      ...validateInput(groupInputSchema, { name }),
      createdAt: now,
      updatedAt: now,
    };
    return { changeSet: { groups: { put: [group] } }, group };
  });
}

export function renameGroup(groupId: string, name: string): AppThunk<Edit> {
  return commitEdit((records, { now }) => {
    const group = requireById(records.groups, groupId, 'group');
    const input = validateInput(groupInputSchema, { name });
    if (input.name === group.name) return { changeSet: {} };
    return { changeSet: { groups: { put: [{ ...group, ...input, updatedAt: now }] } } };
  });
}

/** Its projects become ungrouped. */
export function deleteGroup(groupId: string): AppThunk<Edit> {
  return commitEdit((records) => {
    const members = records.projects.filter((project) => project.groupId === groupId);
    return {
      changeSet: {
        groups: { remove: [requireById(records.groups, groupId, 'group')] },
        projects: { put: members.map((project) => ({ ...project, groupId: null })) },
      },
    };
  });
}
