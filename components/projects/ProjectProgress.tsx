import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectProjectGain } from '../../contexts/store/progressSelectors';
import { selectProjectStats } from '../../contexts/store/selectors';
import { AttentionBanner } from '../progress/AttentionBanner';
import { ProgressSummary } from '../progress/ProgressSummary';
import { StageTiles } from '../progress/StageTiles';
import { useWeekStart } from '../progress/useWeekStart';

export function ProjectProgress() {
  const { id } = useProject();
  const weekStart = useWeekStart();
  const stats = useAppSelector((state) => selectProjectStats(state, id));
  const weeklyGain = useAppSelector((state) => selectProjectGain(state, id, weekStart));
  return (
    <>
      <ProgressSummary stats={stats} />
      <AttentionBanner count={stats.attentionCount} />
      <StageTiles stats={stats} weeklyGain={weeklyGain} />
    </>
  );
}
