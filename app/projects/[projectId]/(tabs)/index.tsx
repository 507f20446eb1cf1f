import { ArchivedBanner } from '../../../../components/projects/ArchivedBanner';
import { ProjectMenu } from '../../../../components/projects/ProjectMenu';
import { ProjectProgress } from '../../../../components/projects/ProjectProgress';
import { Screen } from '../../../../components/ui/Screen';
import { ScreenHeader } from '../../../../components/ui/ScreenHeader';
import { useProject } from '../../../../contexts/ProjectContext';

export default function OverviewRoute() {
  const project = useProject();
  return (
    <Screen
      header={
        <ScreenHeader title={project.name} subtitle={project.client}>
          <ProjectMenu />
        </ScreenHeader>
      }
    >
      <ArchivedBanner />
      <ProjectProgress />
    </Screen>
  );
}
