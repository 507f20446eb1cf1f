import { saveSafetySnapshot } from '../../services/backup/snapshots';
import { getMediaUri } from '../../services/media/mediaFiles';
import type { Project } from '../../services/models/entities';
import { buildProject } from '../../services/models/factories';
import { projectInputSchema, validateInput } from '../../services/models/schemas';
import { getMediaDirectoryPath } from '../../services/records/mediaPaths';
import { requireById, type Records } from '../../services/records/records';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';
import { removeProjectPreferences } from './preferences';

export type ProjectInput = Pick<Project, 'name' | 'client' | 'groupId'>;

function validateProjectInput(records: Records, input: ProjectInput): ProjectInput {
  const { name, client, groupId } = validateInput(projectInputSchema, input);
  if (groupId !== null) requireById(records.groups, groupId, 'group');
  return { name, client: client || null, groupId };
}

export function createProject(input: ProjectInput): AppThunk<Edit & { project: Project }> {
  return commitEdit((records, context) => {
    const project = buildProject(validateProjectInput(records, input), context);
    return { changeSet: { projects: { put: [project] } }, project };
  });
}

function changeProject(
  projectId: string,
  getValues: (records: Records) => Partial<Project>,
): AppThunk<Edit> {
  return commitEdit((records) => {
    const project = requireById(records.projects, projectId, 'project');
    return { changeSet: { projects: { put: [{ ...project, ...getValues(records) }] } } };
  });
}

export function updateProject(projectId: string, input: ProjectInput): AppThunk<Edit> {
  return changeProject(projectId, (records) => validateProjectInput(records, input));
}

export function setProjectArchived(projectId: string, archived: boolean): AppThunk<Edit> {
  return changeProject(projectId, () => ({ archived }));
}

export function setProjectGroup(projectId: string, groupId: string | null): AppThunk<Edit> {
  return changeProject(projectId, (records) => {
    if (groupId !== null) requireById(records.groups, groupId, 'group');
    return { groupId };
  });
}

export function deleteProject(projectId: string): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await dispatch(
      commitEdit(async (records) => {
        const project = requireById(records.projects, projectId, 'project');
        await saveSafetySnapshot(services, records, 'delete');
        return { changeSet: { projects: { remove: [project] } } };
      }),
    );
    const { fileSystem } = services;
    // The project is deleted whether or not its files can be removed now.
    await fileSystem
      .removeDirectory(getMediaUri(fileSystem, getMediaDirectoryPath(projectId)))
      .catch(() => undefined);
    await dispatch(removeProjectPreferences(projectId));
  };
}
