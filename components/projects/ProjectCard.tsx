import { router } from 'expo-router';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectProjectStats } from '../../contexts/store/selectors';
import type { Project } from '../../services/models/entities';
import { ProgressCard } from '../progress/ProgressCard';

export function ProjectCard({ project }: { project: Project }) {
  const stats = useAppSelector((state) => selectProjectStats(state, project.id));
  return (
    <ProgressCard
      title={project.name}
      subtitle={project.client}
      stats={stats}
      isArchived={project.archived}
      onPress={() => router.navigate(`/projects/${project.id}`)}
    />
  );
}
