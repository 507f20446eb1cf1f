import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectProjectGain } from '../../contexts/store/progressSelectors';
import { selectIdfSections, selectProjectStats } from '../../contexts/store/selectors';
import { useOpenDropList } from '../drops/useOpenDropList';
import { IdfProgressRow } from '../idfs/IdfProgressRow';
import { AttentionBanner } from '../progress/AttentionBanner';
import { ProgressSummary } from '../progress/ProgressSummary';
import { StageTiles } from '../progress/StageTiles';
import { useWeekStart } from '../progress/useWeekStart';
import { ListCard } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { FirstDropsCard } from './FirstDropsCard';

export function ProjectProgress() {
  const { id, archived } = useProject();
  const openDropList = useOpenDropList();
  const weekStart = useWeekStart();
  const stats = useAppSelector((state) => selectProjectStats(state, id));
  const weeklyGain = useAppSelector((state) => selectProjectGain(state, id, weekStart));
  const sections = useAppSelector((state) => selectIdfSections(state, id));
  return (
    <>
      <ProgressSummary
        stats={stats}
        onPressFigure={(figure) => openDropList({ statuses: figure === 'all' ? [] : [figure] })}
      />
      <AttentionBanner
        count={stats.attentionCount}
        onPress={() => openDropList({ statuses: ['attention'] })}
      />
      {stats.dropCount === 0 && !archived ? (
        <FirstDropsCard />
      ) : (
        <StageTiles
          stats={stats}
          weeklyGain={weeklyGain}
          onPressStage={(todoStage) => openDropList({ todoStage })}
        />
      )}
      {sections.length > 0 && (
        <>
          <SectionHeader title="By IDF" />
          <ListCard>
            {sections.map((section) => (
              <IdfProgressRow
                key={section.id}
                section={section}
                onPress={() => openDropList({ idfIds: [section.id] })}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
