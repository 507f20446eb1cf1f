import { router } from 'expo-router';

import { deleteGroup, renameGroup } from '../../contexts/store/groupThunks';
import { useAppDispatch } from '../../contexts/store/hooks';
import type { ProjectGroup } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from '../ui/navigation';
import { RecordMenu } from '../ui/RecordMenu';

export function GroupMenu({ group, projectCount }: { group: ProjectGroup; projectCount: number }) {
  const dispatch = useAppDispatch();

  function renderDeleteDialog(onDismiss: () => void) {
    return (
      <ConfirmDialog
        destructive
        title={`Delete “${group.name}”?`}
        message={
          projectCount === 0
            ? 'This group has no projects.'
            : `Its ${formatCount(projectCount, 'project')} will stay on Home, without a group.`
        }
        confirmLabel="Delete group"
        onConfirm={() => dispatch(deleteGroup(group.id)).then(onDismiss).then(navigateBack)}
        onDismiss={onDismiss}
      />
    );
  }

  return (
    <>
      <IconButton
        icon="tray-arrow-up"
        label="Export group workbook"
        onPress={() => router.navigate(`/groups/${group.id}/export`)}
      />
      <RecordMenu
        buttonLabel="Group menu"
        noun="group"
        name={group.name}
        onRename={(name) => dispatch(renameGroup(group.id, name))}
        renderDeleteDialog={renderDeleteDialog}
      />
    </>
  );
}
