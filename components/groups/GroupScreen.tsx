import { useState } from 'react';

import { useAppSelector } from '../../contexts/store/hooks';
import {
  selectGroupGain,
  selectGroupProjects,
  selectGroupStats,
} from '../../contexts/store/progressSelectors';
import type { ProjectGroup } from '../../services/models/entities';
import { AttentionBanner } from '../progress/AttentionBanner';
import { ProgressSummary } from '../progress/ProgressSummary';
import { StageTiles } from '../progress/StageTiles';
import { useWeekStart } from '../progress/useWeekStart';
import { ProjectCard } from '../projects/ProjectCard';
import { AppButton } from '../ui/AppButton';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { describeMembers } from './GroupCard';
import { GroupMembersSheet } from './GroupMembersSheet';
import { GroupMenu } from './GroupMenu';

export function GroupScreen({ group }: { group: ProjectGroup }) {
  const weekStart = useWeekStart();
  const projects = useAppSelector((state) => selectGroupProjects(state, group.id));
  const stats = useAppSelector((state) => selectGroupStats(state, group.id));
  const weeklyGain = useAppSelector((state) => selectGroupGain(state, group.id, weekStart));
  const [isEditingMembers, setIsEditingMembers] = useState(false);
  const editMembers = () => setIsEditingMembers(true);

  return (
    <Screen
      header={
        <ScreenHeader title={group.name} subtitle={describeMembers(projects)}>
          <GroupMenu group={group} projectCount={projects.length} />
        </ScreenHeader>
      }
    >
      <ProgressSummary stats={stats} />
      {projects.length === 0 ? (
        <EmptyState
          icon="folder-multiple-outline"
          title="No projects in this group"
          message="Add projects to see their progress together."
        >
          <AppButton icon="plus" label="Add projects" onPress={editMembers} />
        </EmptyState>
      ) : (
        <>
          <AttentionBanner count={stats.attentionCount} />
          <StageTiles stats={stats} weeklyGain={weeklyGain} />
          <SectionHeader
            title="Projects"
            action={<Chip icon="playlist-edit" label="Add or remove" onPress={editMembers} />}
          />
          {projects.map((project) => (
            <ProjectCard key={project.id} project={project} />
          ))}
        </>
      )}
      {isEditingMembers && (
        <GroupMembersSheet groupId={group.id} onDismiss={() => setIsEditingMembers(false)} />
      )}
    </Screen>
  );
}
