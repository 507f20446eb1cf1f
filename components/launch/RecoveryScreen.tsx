import { useState, type ComponentProps } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { LoadStatus } from '../../contexts/store/actions';
import { useAppDispatch } from '../../contexts/store/hooks';
import { startWithEmptyStorage } from '../../contexts/store/restoreThunks';
import { writeRawData } from '../../services/backup/rawData';
import { shareRawData } from '../../services/backup/shareArchive';
import { RestorePreviewScreen } from '../backup/RestorePreviewScreen';
import { SnapshotList } from '../backup/SnapshotList';
import { useArchiveSource } from '../backup/useArchiveSource';
import { useSnapshotList } from '../backup/useSnapshotList';
import { AppButton } from '../ui/AppButton';
import { ListCard } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { LinkRow, ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { TaskFooter } from '../ui/TaskFooter';

type RecoveryStatus = Exclude<LoadStatus, 'loading' | 'ready'>;

const EXPLANATIONS: Record<RecoveryStatus, ComponentProps<typeof EmptyState>> = {
  newer: {
    icon: 'update',
    title: 'Update the app',
    message:
      'Your projects were saved by a newer version. Nothing has been changed. Install the update, then open the app again.',
  },
  unreadable: {
    icon: 'database-alert-outline',
    title: 'Your projects could not be read',
    message:
      'Nothing has been changed. Close the app fully and open it again. If this screen comes back, restore a copy.',
  },
  reset: {
    icon: 'history',
    title: 'Bring your projects back',
    message:
      'The phone has cleared the app’s storage, but a snapshot of your projects is still here.',
  },
};

export function RecoveryScreen({ status }: { status: RecoveryStatus }) {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { archive, task, pickArchive, selectSnapshot, closeArchive } = useArchiveSource();
  const { snapshots } = useSnapshotList();
  const [isConfirmingStart, setIsConfirmingStart] = useState(false);
  if (archive) return <RestorePreviewScreen archive={archive} onCancel={closeArchive} />;

  const canRestore = status !== 'newer';
  const readableSnapshots = canRestore ? snapshots.filter(({ manifest }) => manifest) : [];
  const [latestSnapshot] = readableSnapshots;
  const shareStoredData = () =>
    task.runTask(() => shareRawData(services, (uri) => writeRawData(services, uri)));
  return (
    <Screen
      footerVariant={latestSnapshot ? 'raised' : 'plain'}
      footer={
        <TaskFooter task={task} progressLabel="Reading…">
          {latestSnapshot && (
            <AppButton
              label="Restore the latest snapshot"
              onPress={() => selectSnapshot(latestSnapshot.name)}
            />
          )}
        </TaskFooter>
      }
    >
      <EmptyState tone="attention" {...EXPLANATIONS[status]} />
      {latestSnapshot && (
        <>
          <SectionHeader title="Snapshots on this phone" />
          <SnapshotList
            snapshots={readableSnapshots}
            disabled={task.isPending}
            onSelect={selectSnapshot}
          />
        </>
      )}
      <ListCard>
        {canRestore && (
          <LinkRow
            icon="backup-restore"
            title="Restore a backup file"
            disabled={task.isPending}
            onPress={pickArchive}
          />
        )}
        {status !== 'reset' && (
          <ListRow
            icon="tray-arrow-up"
            title="Share the stored data"
            description="An exact copy, for safekeeping or repair"
            disabled={task.isPending}
            onPress={shareStoredData}
          />
        )}
        {canRestore && (
          <ListRow
            icon="file-outline"
            title="Start with no projects"
            disabled={task.isPending}
            onPress={() => setIsConfirmingStart(true)}
          />
        )}
      </ListCard>
      {isConfirmingStart && (
        <ConfirmDialog
          destructive
          title="Start with no projects?"
          message={
            status === 'reset'
              ? 'The snapshots stay in Settings until newer ones replace them.'
              : 'The data that could not be read is set aside in a file. You will find it in Settings, under Snapshots.'
          }
          confirmLabel="Start empty"
          onConfirm={() => dispatch(startWithEmptyStorage())}
          onDismiss={() => setIsConfirmingStart(false)}
        />
      )}
    </Screen>
  );
}
