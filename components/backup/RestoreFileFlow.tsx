import { router } from 'expo-router';
import { useState } from 'react';

import { useAppStore } from '../../contexts/store/hooks';
import type { Archive } from '../../services/backup/archive';
import { hasMergeChanges } from '../../services/merge/mergeProject';
import { MergePreviewScreen } from '../merge/MergePreviewScreen';
import { showToast } from '../ui/toast';
import { RestorePreviewScreen } from './RestorePreviewScreen';

/** The choices for an opened file, and then a preview for each project that is set to Merge. */
export function RestoreFileFlow({ archive, onCancel }: { archive: Archive; onCancel: () => void }) {
  const store = useAppStore();
  const [pendingProjectIds, setPendingProjectIds] = useState<string[]>([]);
  const [projectId, ...laterProjectIds] = pendingProjectIds;

  function continueMerges(projectIds: string[]): void {
    if (projectIds.length > 0) setPendingProjectIds(projectIds);
    else router.dismissTo('/');
  }

  /** Of several projects, only those with changes get a preview: a backup can hold dozens. */
  function startMerges(projectIds: string[]): void {
    if (projectIds.length < 2) return continueMerges(projectIds);
    const { records } = store.getState();
    const changedIds = projectIds.filter((id) => hasMergeChanges(records, archive, id));
    if (changedIds.length === 0) showToast('Nothing new to merge in this file');
    continueMerges(changedIds);
  }

  return projectId ? (
    <MergePreviewScreen
      key={projectId}
      archive={archive}
      projectId={projectId}
      onDone={() => continueMerges(laterProjectIds)}
      onCancel={() => setPendingProjectIds([])}
    />
  ) : (
    <RestorePreviewScreen archive={archive} onCancel={onCancel} onDone={startMerges} />
  );
}
