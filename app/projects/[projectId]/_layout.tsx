import { Stack, useLocalSearchParams } from 'expo-router';

import { STACK_OPTIONS } from '../../../components/ui/navigation';
import { NotFoundScreen } from '../../../components/ui/NotFoundScreen';
import { useLastDefined } from '../../../components/ui/useLastDefined';
import { ProjectProvider } from '../../../contexts/ProjectContext';
import { useAppSelector } from '../../../contexts/store/hooks';
import { selectProject } from '../../../contexts/store/selectors';

export const unstable_settings = { anchor: '(tabs)' };

export default function ProjectLayout() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useLastDefined(useAppSelector((state) => selectProject(state, projectId)));
  if (!project) return <NotFoundScreen noun="Project" />;

  return (
    <ProjectProvider value={project}>
      <Stack screenOptions={STACK_OPTIONS} />
    </ProjectProvider>
  );
}
