import { useState } from 'react';

import { useAppDispatch, useAppStore } from '../../contexts/store/hooks';
import { restoreArchive } from '../../contexts/store/restoreThunks';
import type { Archive } from '../../services/backup/archive';
import {
  getDefaultChoices,
  hasNewGlobalRecords,
  listChosenIds,
} from '../../services/backup/restoreChoices';
import { indexById } from '../../services/records/records';
import { formatCount } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { showToast } from '../ui/toast';
import { ArchiveOverview } from './ArchiveOverview';
import { RestoreProjectList } from './RestoreProjectList';
import { TaskFooter } from './TaskFooter';
import { useTask } from './useTask';

interface RestorePreviewScreenProps {
  archive: Archive;
  onCancel: () => void;
  onRestored?: () => void;
}

/** It does not navigate, so that the recovery screen can show it outside the navigator. */
export function RestorePreviewScreen({ archive, onCancel, onRestored }: RestorePreviewScreenProps) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const task = useTask();
  // Read once, so that the restored projects do not turn into "Already on this phone" at the end.
  const [{ records, loadStatus }] = useState(() => store.getState());
  const [choices, setChoices] = useState(() => getDefaultChoices(records, archive));
  const phoneProjects = indexById(records.projects);
  const addedIds = listChosenIds(choices, 'add');
  const hasChanges = addedIds.length > 0 || hasNewGlobalRecords(records, archive);
  const subject =
    addedIds.length > 0 ? formatCount(addedIds.length, 'project') : 'types, templates and groups';

  const startRestore = () =>
    task.runTask(async (observer) => {
      await dispatch(restoreArchive(archive, new Set(addedIds), observer));
      onRestored?.();
      showToast(`Restored ${subject}`);
    });

  return (
    <Screen
      header={
        <ScreenHeader
          navigation="close"
          title={archive.source === 'snapshot' ? 'Restore a snapshot' : 'Restore from a file'}
          subtitle={loadStatus === 'ready' ? 'Nothing on this phone is overwritten' : undefined}
          onNavigate={onCancel}
        />
      }
      footer={
        <TaskFooter task={task} progressLabel="Restoring…">
          <AppButton
            label={hasChanges ? `Restore ${subject}` : 'Nothing chosen to restore'}
            disabled={!hasChanges}
            onPress={startRestore}
          />
        </TaskFooter>
      }
    >
      <ArchiveOverview archive={archive} />
      {loadStatus === 'unreadable' && (
        <Notice tone="neutral">
          The data that could not be read is set aside first. You will find it in Settings, under
          Snapshots.
        </Notice>
      )}
      {[false, true].map((areOnPhone) => (
        <RestoreProjectList
          key={String(areOnPhone)}
          archive={archive}
          projects={archive.records.projects.filter(
            ({ id }) => phoneProjects.has(id) === areOnPhone,
          )}
          areOnPhone={areOnPhone}
          choices={choices}
          onChange={setChoices}
          disabled={task.isPending}
        />
      ))}
    </Screen>
  );
}
