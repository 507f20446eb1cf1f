import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { mergeArchive } from '../../contexts/store/mergeThunks';
import { setProjectArchived } from '../../contexts/store/projectThunks';
import { selectProject } from '../../contexts/store/selectors';
import type { Archive } from '../../services/backup/archive';
import type { MergeSummary } from '../../services/merge/mergeSummary';
import { waitForRender } from '../../services/tasks/waitForRender';
import { formatDayAndTime } from '../../services/text/dates';
import { formatCount } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CountSummary } from '../ui/SummaryCard';
import { TaskFooter } from '../ui/TaskFooter';
import { useTask } from '../ui/useTask';
import { ChangeLists } from './ChangeLists';
import { MergeNotices } from './MergeNotices';
import { ReplacedNoteList } from './ReplacedNoteList';

interface MergeReviewScreenProps {
  archive: Archive;
  projectId: string;
  summary: MergeSummary;
  onMerged: (summary: MergeSummary) => void;
  onCancel: () => void;
}

export function MergeReviewScreen({
  archive,
  projectId,
  summary,
  onMerged,
  onCancel,
}: MergeReviewScreenProps) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const project = useAppSelector((state) => selectProject(state, projectId));
  const task = useTask();
  const [combinedNoteIds, setCombinedNoteIds] = useState<ReadonlySet<string>>(new Set());
  const fileTime = formatDayAndTime(archive.createdAt, clock.now());

  const startMerge = () =>
    task.runTask(async (observer) => {
      await waitForRender();
      onMerged(await dispatch(mergeArchive(archive, projectId, { combinedNoteIds, observer })));
    });
  const unarchiveProject = () => task.runTask(() => dispatch(setProjectArchived(projectId, false)));

  return (
    <Screen
      header={
        <ScreenHeader
          navigation="close"
          title="Review the merge"
          subtitle={project?.name}
          onNavigate={onCancel}
        />
      }
      footer={
        <TaskFooter task={task} progressLabel={project?.archived ? 'Unarchiving…' : 'Merging…'}>
          {project?.archived ? (
            <>
              <Notice tone="neutral" icon="archive-outline">
                This project is archived. Unarchive it to merge.
              </Notice>
              <AppButton label="Unarchive" onPress={unarchiveProject} />
            </>
          ) : (
            <AppButton
              icon="call-merge"
              label={`Merge ${formatCount(summary.changeCount, 'change')}`}
              onPress={startMerge}
            />
          )}
        </TaskFooter>
      }
    >
      <CountSummary
        headline={{
          count: summary.changeCount,
          singular: `change · ${fileTime}`,
          plural: `changes · ${fileTime}`,
        }}
        figures={summary.figures}
      />
      <MergeNotices summary={summary} />
      <ReplacedNoteList
        notes={summary.replacedNotes}
        combinedNoteIds={combinedNoteIds}
        onChange={setCombinedNoteIds}
        disabled={task.isPending}
      />
      <ChangeLists summary={summary} />
    </Screen>
  );
}
