import { useState } from 'react';

import { createBackup } from '../../contexts/store/backupThunks';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectRecords } from '../../contexts/store/selectors';
import type { SharedArchive } from '../../services/backup/shareArchive';
import { countContents } from '../../services/backup/summary';
import { GLOBAL_COLLECTIONS } from '../../services/records/records';
import { AppButton } from '../ui/AppButton';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { navigateBack } from '../ui/navigation';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TaskFooter } from '../ui/TaskFooter';
import { useTask } from '../ui/useTask';
import { ContentsSummary } from './ContentsSummary';
import { SharedArchiveScreen } from './SharedArchiveScreen';
import { useLastBackupText } from './useLastBackupText';

export function BackupScreen() {
  const dispatch = useAppDispatch();
  const records = useAppSelector(selectRecords);
  const lastBackupText = useLastBackupText();
  const task = useTask();
  const [archive, setArchive] = useState<SharedArchive | null>(null);
  const header = <ScreenHeader title="Back up everything" />;

  if (archive) {
    return (
      <SharedArchiveScreen
        archive={archive}
        title="Backup created"
        message="It protects your work once it is off this phone. If you closed the share sheet without saving it, share it again."
      />
    );
  }
  if (GLOBAL_COLLECTIONS.every((name) => records[name].length === 0)) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="shield-outline"
          title="Nothing to back up yet"
          message="Come back when you have a project."
        >
          <AppButton label="Go back" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }
  const startBackup = () =>
    task.runTask(async (observer) => setArchive(await dispatch(createBackup(observer))));
  return (
    <Screen
      header={header}
      footer={
        <TaskFooter task={task} progressLabel="Creating the backup…">
          <AppButton icon="tray-arrow-up" label="Create and share" onPress={startBackup} />
        </TaskFooter>
      }
    >
      <ContentsSummary
        title="On this phone"
        caption={lastBackupText}
        counts={countContents(records)}
      />
      <ListCard>
        <ListRow
          icon="folder-zip-outline"
          title="One file holds it all"
          description="Every project, archived ones too, with your groups, drop types and templates."
        />
        <ListRow
          icon="cloud-upload-outline"
          title="Keep it off this phone"
          description="Save it to a cloud drive or a computer, or send it to yourself."
        />
      </ListCard>
    </Screen>
  );
}
