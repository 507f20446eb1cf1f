import { useState } from 'react';

import { useProject } from '../../contexts/ProjectContext';
import { shareProject } from '../../contexts/store/backupThunks';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectDrops, selectMediaItems } from '../../contexts/store/selectors';
import type { SharedArchive } from '../../services/backup/shareArchive';
import { countMedia } from '../../services/backup/summary';
import { APP_NAME } from '../../services/models/labels';
import { formatCount } from '../../services/text/format';
import { AppButton } from '../ui/AppButton';
import { ListCard } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SwitchRow } from '../ui/SwitchRow';
import { TaskFooter } from '../ui/TaskFooter';
import { useTask } from '../ui/useTask';
import { ContentsSummary } from './ContentsSummary';
import { SharedArchiveScreen } from './SharedArchiveScreen';

export function ShareProjectScreen() {
  const dispatch = useAppDispatch();
  const project = useProject();
  const dropCount = useAppSelector((state) => selectDrops(state, project.id).length);
  const mediaItems = useAppSelector((state) => selectMediaItems(state, project.id));
  const { photoCount, planCount } = countMedia(mediaItems);
  const task = useTask();
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [includesPlans, setIncludesPlans] = useState(true);
  const [archive, setArchive] = useState<SharedArchive | null>(null);

  if (archive) {
    return (
      <SharedArchiveScreen
        archive={archive}
        title="Project file created"
        message="On the other phone, save the file, then open it from Settings with Restore."
      />
    );
  }
  const startSharing = () =>
    task.runTask(async (observer) => {
      const options = { includesPhotos, includesPlans };
      setArchive(await dispatch(shareProject(project.id, options, observer)));
    });
  return (
    <Screen
      header={<ScreenHeader title="Share project" subtitle={project.name} />}
      footer={
        <TaskFooter task={task} progressLabel="Creating the project file…">
          <AppButton icon="tray-arrow-up" label="Create and share" onPress={startSharing} />
        </TaskFooter>
      }
    >
      <ContentsSummary
        title="In the file"
        caption="Every drop with its IDF, stages and notes"
        counts={{
          dropCount,
          photoCount: includesPhotos ? photoCount : 0,
          planCount: includesPlans ? planCount : 0,
        }}
      />
      {mediaItems.length > 0 && (
        <ListCard>
          {photoCount > 0 && (
            <SwitchRow
              icon="camera-outline"
              title="Include photos"
              description={formatCount(photoCount, 'photo')}
              value={includesPhotos}
              onChange={setIncludesPhotos}
              disabled={task.isPending}
            />
          )}
          {planCount > 0 && (
            <SwitchRow
              icon="floor-plan"
              title="Include plans"
              description={`${formatCount(planCount, 'plan')} and the pins`}
              value={includesPlans}
              onChange={setIncludesPlans}
              disabled={task.isPending}
            />
          )}
        </ListCard>
      )}
      <Notice tone="neutral">
        This file is for another phone with {APP_NAME}. For a client, use the Export tab.
      </Notice>
    </Screen>
  );
}
