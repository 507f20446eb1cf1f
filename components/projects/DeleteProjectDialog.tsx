import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { useAppDispatch, useAppStore } from '../../contexts/store/hooks';
import { deleteProject } from '../../contexts/store/projectThunks';
import { getProjectContents, type ProjectContents } from '../../services/records/records';
import { formatCount, formatList } from '../../services/text/format';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { navigateBack } from '../ui/navigation';
import { showToast } from '../ui/toast';

function describeDeletion({ drops, idfs, mediaItems }: ProjectContents): string {
  const counts = [
    formatCount(drops.length, 'drop'),
    formatCount(idfs.length, 'IDF'),
    formatCount(mediaItems.length, 'gallery image'),
  ];
  return `This removes ${formatList(counts)} from this phone.`;
}

export function DeleteProjectDialog({ onDismiss }: { onDismiss: () => void }) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const project = useProject();
  // Read once, so that the counts do not drop to zero while the files are being removed.
  const [message] = useState(() =>
    describeDeletion(getProjectContents(store.getState().records, project.id)),
  );

  async function confirmDeletion() {
    await dispatch(deleteProject(project.id));
    onDismiss();
    navigateBack();
    showToast(`Deleted “${project.name}”`);
  }

  return (
    <ConfirmDialog
      destructive
      title={`Delete “${project.name}”?`}
      message={message}
      confirmLabel="Delete project"
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
