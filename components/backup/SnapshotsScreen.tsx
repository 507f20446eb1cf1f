import { router } from 'expo-router';

import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TaskFooter } from '../ui/TaskFooter';
import { RestorePreviewScreen } from './RestorePreviewScreen';
import { SetAsideSection } from './SetAsideSection';
import { SnapshotList } from './SnapshotList';
import { useArchiveSource } from './useArchiveSource';
import { useSnapshotList } from './useSnapshotList';

export function SnapshotsScreen() {
  const { status, snapshots, setAsideFiles } = useSnapshotList();
  const { archive, task, selectSnapshot, closeArchive } = useArchiveSource();
  if (archive) {
    return (
      <RestorePreviewScreen
        archive={archive}
        onCancel={closeArchive}
        onDone={() => router.dismissTo('/')}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title="Snapshots" />}
      footer={
        (task.isPending || task.errorMessage) && (
          <TaskFooter task={task} progressLabel="Reading the snapshot…" />
        )
      }
    >
      {status === 'failed' && (
        <ErrorNotice message="The snapshots could not be listed. Go back and try again." />
      )}
      {status === 'loaded' && snapshots.length === 0 && (
        <EmptyState
          icon="history"
          title="No snapshots yet"
          message="The app takes one when you leave it after a change, and before you delete a project, import or merge."
        >
          <AppButton label="Back up everything" onPress={() => router.navigate('/backup')} />
        </EmptyState>
      )}
      {snapshots.length > 0 && (
        <>
          <AppText variant="secondary" color="onSurfaceVariant">
            Bring back a deleted project or an earlier state of one. Snapshots stay on this phone,
            so they do not replace a backup.
          </AppText>
          <SnapshotList snapshots={snapshots} disabled={task.isPending} onSelect={selectSnapshot} />
        </>
      )}
      <SetAsideSection files={setAsideFiles} />
    </Screen>
  );
}
