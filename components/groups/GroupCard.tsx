import { router } from 'expo-router';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectGroupProjects, selectGroupStats } from '../../contexts/store/progressSelectors';
import type { Project, ProjectGroup } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { ProgressCard } from '../progress/ProgressCard';

/** Gives `3 projects` or `3 projects · includes 1 archived`. */
export function describeMembers(projects: readonly Project[]): string {
  const archivedCount = projects.filter((project) => project.archived).length;
  const countText = formatCount(projects.length, 'project');
  return archivedCount > 0 ? `${countText} · includes ${archivedCount} archived` : countText;
}

export function GroupCard({ group }: { group: ProjectGroup }) {
  const projects = useAppSelector((state) => selectGroupProjects(state, group.id));
  const stats = useAppSelector((state) => selectGroupStats(state, group.id));
  return (
    <ProgressCard
      icon="folder-multiple-outline"
      title={group.name}
      subtitle={describeMembers(projects)}
      stats={stats}
      onPress={() => router.navigate(`/groups/${group.id}`)}
    />
  );
}
