import { router } from 'expo-router';
import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch, useAppStore } from '../../contexts/store/hooks';
import { setProjectArchived, setProjectGroup } from '../../contexts/store/projectThunks';
import { selectGroups } from '../../contexts/store/selectors';
import { findById } from '../../services/records/records';
import { GroupPickerSheet } from '../groups/GroupPickerSheet';
import { IconButton } from '../ui/IconButton';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { navigateBack } from '../ui/navigation';
import { showErrorToast, showToast } from '../ui/toast';
import { DeleteProjectDialog } from './DeleteProjectDialog';

export function ProjectMenu() {
  const dispatch = useAppDispatch();
  const { id, name, groupId, archived } = useProject();
  const store = useAppStore();
  const [overlay, setOverlay] = useState<'menu' | 'group' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);

  async function toggleArchived() {
    await dispatch(setProjectArchived(id, !archived));
    if (archived) return;
    navigateBack();
    showToast(`Archived “${name}”`);
  }

  async function moveToGroup(nextGroupId: string | null) {
    if (nextGroupId === groupId) return;
    await dispatch(setProjectGroup(id, nextGroupId));
    const group = findById(selectGroups(store.getState()), nextGroupId);
    showToast(group ? `Moved to “${group.name}”` : 'Removed from its group');
  }

  const items: MenuItem[] = [
    {
      icon: 'pencil-outline',
      title: 'Edit project',
      disabled: archived,
      onPress: () => router.navigate(`/projects/${id}/edit`),
    },
    { icon: 'folder-move-outline', title: 'Move to a group', onPress: () => setOverlay('group') },
    {
      icon: 'share-variant-outline',
      title: 'Share project',
      description: 'One file for a teammate or as a backup',
      onPress: () => router.navigate(`/projects/${id}/share`),
    },
    {
      icon: 'call-merge',
      title: 'Merge from a file',
      description: 'Bring in a teammate’s progress',
      onPress: () => router.navigate(`/projects/${id}/merge`),
    },
    {
      icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
      title: archived ? 'Unarchive project' : 'Archive project',
      onPress: () => void toggleArchived().catch(showErrorToast),
    },
    {
      icon: 'trash-can-outline',
      title: 'Delete project',
      destructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton icon="dots-vertical" label="Project menu" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && <MenuSheet title={name} items={items} onDismiss={closeOverlay} />}
      {overlay === 'group' && (
        <GroupPickerSheet
          value={groupId}
          onChange={(nextGroupId) => void moveToGroup(nextGroupId).catch(showErrorToast)}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'delete' && <DeleteProjectDialog onDismiss={closeOverlay} />}
    </>
  );
}
