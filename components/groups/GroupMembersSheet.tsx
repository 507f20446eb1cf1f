import { router } from 'expo-router';

import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { setProjectGroup } from '../../contexts/store/projectThunks';
import { selectGroups, selectProjects } from '../../contexts/store/selectors';
import type { Project } from '../../services/models/entities';
import { findById } from '../../services/records/records';
import { BottomSheet } from '../ui/BottomSheet';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { showErrorToast, showToast } from '../ui/toast';

/** Each tap adds or removes one project, and saves at once. */
export function GroupMembersSheet({
  groupId,
  onDismiss,
}: {
  groupId: string;
  onDismiss: () => void;
}) {
  const dispatch = useAppDispatch();
  const projects = useAppSelector(selectProjects);
  const groups = useAppSelector(selectGroups);
  const findOtherGroup = (project: Project) =>
    project.groupId === groupId ? undefined : findById(groups, project.groupId);

  async function toggleMember(project: Project) {
    const otherGroup = findOtherGroup(project);
    await dispatch(setProjectGroup(project.id, project.groupId === groupId ? null : groupId));
    if (otherGroup) showToast(`Moved “${project.name}” from “${otherGroup.name}”`);
  }

  function describeProject(project: Project) {
    const otherGroup = findOtherGroup(project);
    const parts = [
      project.archived && 'Archived',
      otherGroup ? `Moves here from “${otherGroup.name}”` : project.client,
    ];
    return parts.filter(Boolean).join(' · ');
  }

  function openNewProject() {
    onDismiss();
    router.navigate(`/new-project?groupId=${groupId}`);
  }

  return (
    <BottomSheet title="Projects in this group" onDismiss={onDismiss}>
      <ListRow icon="plus" title="New project" onPress={openNewProject} />
      {projects.map((project) => (
        <ChoiceRow
          key={project.id}
          role="checkbox"
          title={project.name}
          description={describeProject(project)}
          checked={project.groupId === groupId}
          onPress={() => void toggleMember(project).catch(showErrorToast)}
        />
      ))}
    </BottomSheet>
  );
}
