import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { mergeArchive } from '../../contexts/store/mergeThunks';
import { selectProject } from '../../contexts/store/selectors';
import type { Archive } from '../../services/backup/archive';
import { describeMerge, type MergeSummary } from '../../services/merge/mergeSummary';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { useAsyncAction } from '../ui/useAsyncAction';
import { MergeNotices } from './MergeNotices';
import { MergeResultScreen } from './MergeResultScreen';
import { MergeReviewScreen } from './MergeReviewScreen';
import { useMergePreview } from './useMergePreview';

interface MergePreviewScreenProps {
  archive: Archive;
  projectId: string;
  onDone: () => void;
  onCancel: () => void;
  /** Offers to go straight on to another file. */
  onNextFile?: () => void;
}

/** Previews, commits and reports the merge of one project. It does not navigate. */
export function MergePreviewScreen({
  archive,
  projectId,
  onDone,
  onCancel,
  onNextFile,
}: MergePreviewScreenProps) {
  const dispatch = useAppDispatch();
  const project = useAppSelector((state) => selectProject(state, projectId));
  const preview = useMergePreview(archive, projectId);
  const { runAction, isPending, errorMessage } = useAsyncAction();
  const [result, setResult] = useState<MergeSummary | null>(null);

  if ('errorMessage' in preview) {
    return (
      <MergeResultScreen
        projectName={project?.name}
        onClose={onCancel}
        primaryAction={{
          label: onNextFile ? 'Choose another file' : 'Go back',
          onPress: onNextFile ?? onCancel,
        }}
      >
        <EmptyState
          icon="file-alert-outline"
          tone="error"
          title="This file cannot be merged"
          message={preview.errorMessage}
        />
      </MergeResultScreen>
    );
  }

  if (result) {
    return (
      <MergeResultScreen
        projectName={project?.name}
        onClose={onDone}
        primaryAction={{ label: 'Done', onPress: onDone }}
        onNextFile={onNextFile}
      >
        <EmptyState
          icon="check-bold"
          tone="success"
          title="Merged"
          message={describeMerge(result) || 'Your notes stay as they were.'}
        />
        <MergeNotices summary={result} />
        {result.changeCount > 0 && (
          <Notice tone="neutral" icon="history">
            A snapshot from before the merge is in Settings.
          </Notice>
        )}
      </MergeResultScreen>
    );
  }

  if (preview.summary.changeCount === 0) {
    // The file can still hold newer times for the same values, which decide later merges.
    const storeTimes = (onStored: () => void) =>
      runAction(async () => {
        if (!project?.archived) await dispatch(mergeArchive(archive, projectId));
        onStored();
      });
    return (
      <MergeResultScreen
        projectName={project?.name}
        onClose={onCancel}
        primaryAction={{ label: 'Done', onPress: () => storeTimes(onDone), busy: isPending }}
        onNextFile={onNextFile && (() => storeTimes(onNextFile))}
        errorMessage={errorMessage}
      >
        <EmptyState
          icon="check-all"
          title="Nothing new in this file"
          message="This phone already has all of its work, or newer changes."
        />
        <MergeNotices summary={preview.summary} />
      </MergeResultScreen>
    );
  }

  return (
    <MergeReviewScreen
      archive={archive}
      projectId={projectId}
      summary={preview.summary}
      onMerged={setResult}
      onCancel={onCancel}
    />
  );
}
