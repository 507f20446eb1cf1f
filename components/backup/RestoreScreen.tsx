import { router } from 'expo-router';

import { AppButton } from '../ui/AppButton';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TaskFooter } from '../ui/TaskFooter';
import { RestoreFileFlow } from './RestoreFileFlow';
import { useArchiveSource } from './useArchiveSource';

export function RestoreScreen() {
  const { archive, task, pickArchive, closeArchive } = useArchiveSource();
  if (archive) return <RestoreFileFlow archive={archive} onCancel={closeArchive} />;
  return (
    <Screen
      header={<ScreenHeader title="Restore" />}
      footerVariant="plain"
      footer={
        <TaskFooter task={task} progressLabel="Reading the file…">
          <AppButton icon="folder-open-outline" label="Choose a file" onPress={pickArchive} />
          <AppButton
            variant="text"
            label="Use a snapshot instead"
            onPress={() => router.navigate('/snapshots')}
          />
        </TaskFooter>
      }
    >
      <EmptyState
        icon="backup-restore"
        title="Backup or shared project"
        message="Choose the .zip file. You will see what it holds before anything changes."
      />
    </Screen>
  );
}
