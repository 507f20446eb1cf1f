import { router } from 'expo-router';
import { useState } from 'react';

import { deleteGroup, renameGroup } from '../../contexts/store/groupThunks';
import { useAppDispatch } from '../../contexts/store/hooks';
import type { ProjectGroup } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';
import { navigateBack } from '../ui/navigation';
import { TextEntrySheet } from '../ui/TextEntrySheet';

export function GroupMenu({ group, projectCount }: { group: ProjectGroup; projectCount: number }) {
  const dispatch = useAppDispatch();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);

  async function confirmDeletion() {
    await dispatch(deleteGroup(group.id));
    closeOverlay();
    navigateBack();
  }

  return (
    <>
      <IconButton
        icon="tray-arrow-up"
        label="Export group workbook"
        onPress={() => router.navigate(`/groups/${group.id}/export`)}
      />
      <IconButton icon="dots-vertical" label="Group menu" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <MenuSheet
          title={group.name}
          onDismiss={closeOverlay}
          items={[
            { icon: 'pencil-outline', title: 'Rename group', onPress: () => setOverlay('rename') },
            {
              icon: 'trash-can-outline',
              title: 'Delete group',
              destructive: true,
              onPress: () => setOverlay('delete'),
            },
          ]}
        />
      )}
      {overlay === 'rename' && (
        <TextEntrySheet
          title="Rename group"
          label="Group name"
          initialValue={group.name}
          submitLabel="Save"
          onSubmit={(name) => dispatch(renameGroup(group.id, name))}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          destructive
          title={`Delete “${group.name}”?`}
          message={
            projectCount === 0
              ? 'This group has no projects.'
              : `Its ${formatCount(projectCount, 'project')} will stay on Home, without a group.`
          }
          confirmLabel="Delete group"
          onConfirm={confirmDeletion}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}
