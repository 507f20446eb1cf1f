import { useState } from 'react';

import { useAppDispatch, useAppStore } from '../../contexts/store/hooks';
import { restoreArchive } from '../../contexts/store/restoreThunks';
import type { Archive } from '../../services/backup/archive';
import {
  getDefaultChoices,
  hasNewGlobalRecords,
  listChosenIds,
  type RestoreChoices,
} from '../../services/backup/restoreChoices';
import { indexById, type Records } from '../../services/records/records';
import { formatCount } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { TaskFooter } from '../ui/TaskFooter';
import { showToast } from '../ui/toast';
import { useTask } from '../ui/useTask';
import { ArchiveOverview } from './ArchiveOverview';
import { RestoreProjectList } from './RestoreProjectList';

interface RestorePreviewScreenProps {
  archive: Archive;
  onCancel: () => void;
  /** The projects that are set to Merge are left to the caller. */
  onDone?: (mergedProjectIds: string[]) => void;
}

/** What the restore adds, to complete "Restore …". Null when it has nothing to add. */
function describeRestore(records: Records, archive: Archive, choices: RestoreChoices) {
  const addedCount = listChosenIds(choices, 'add').length;
  if (addedCount > 0) return formatCount(addedCount, 'project');
  const mergedIds = listChosenIds(choices, 'merge');
  return hasNewGlobalRecords(records, archive, mergedIds) ? 'types, templates and groups' : null;
}

function getButtonLabel(restoredSubject: string | null, mergedCount: number): string {
  if (mergedCount === 0) {
    return restoredSubject ? `Restore ${restoredSubject}` : 'Nothing chosen to restore';
  }
  if (restoredSubject) return `Restore ${restoredSubject}, then merge`;
  return mergedCount === 1 ? 'Preview the merge' : 'Preview the merges';
}

/** It does not navigate, so that the recovery screen can show it outside the navigator. */
export function RestorePreviewScreen({ archive, onCancel, onDone }: RestorePreviewScreenProps) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const task = useTask();
  // Read once, so that the restored projects do not turn into "Already on this phone" at the end.
  const [{ records, loadStatus }] = useState(() => store.getState());
  const [choices, setChoices] = useState(() => getDefaultChoices(records, archive));
  const phoneProjects = indexById(records.projects);
  const addedIds = listChosenIds(choices, 'add');
  const mergedIds = listChosenIds(choices, 'merge');
  const restoredSubject = describeRestore(records, archive, choices);

  const startRestore = () =>
    task.runTask(async (observer) => {
      if (restoredSubject) {
        await dispatch(restoreArchive(archive, new Set(addedIds), observer));
        showToast(`Restored ${restoredSubject}`);
      }
      onDone?.(mergedIds);
    });

  return (
    <Screen
      header={
        <ScreenHeader
          navigation="close"
          title={archive.source === 'snapshot' ? 'Restore a snapshot' : 'Restore from a file'}
          subtitle="Nothing changes until you confirm"
          onNavigate={onCancel}
        />
      }
      footer={
        <TaskFooter task={task} progressLabel="Restoring…">
          <AppButton
            label={getButtonLabel(restoredSubject, mergedIds.length)}
            disabled={!restoredSubject && mergedIds.length === 0}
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
