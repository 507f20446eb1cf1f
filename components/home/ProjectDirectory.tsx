import { useAppSelector } from '../../contexts/store/hooks';
import { selectGroups, selectProjects } from '../../contexts/store/selectors';
import { usePreference } from '../../contexts/usePreference';
import type { Preference } from '../../services/storage/preferences';
import { GroupCard } from '../groups/GroupCard';
import { ProjectCard } from '../projects/ProjectCard';
import { AppButton } from '../ui/AppButton';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';

const SHOW_ARCHIVED_PREFERENCE: Preference<boolean> = { key: 'showArchived', defaultValue: false };

/** The groups, the active projects outside a group and, on request, the archived projects. */
export function ProjectDirectory() {
  const groups = useAppSelector(selectGroups);
  const projects = useAppSelector(selectProjects);
  const [showsArchived, setShowsArchived] = usePreference(SHOW_ARCHIVED_PREFERENCE);
  const ungroupedProjects = projects.filter(
    (project) => !project.archived && project.groupId === null,
  );
  const archivedProjects = projects.filter((project) => project.archived);
  const hidesEveryProject =
    !showsArchived && projects.length > 0 && archivedProjects.length === projects.length;

  const sections = [
    { title: 'Groups', cards: groups.map((group) => <GroupCard key={group.id} group={group} />) },
    {
      title: 'Projects',
      cards: ungroupedProjects.map((project) => <ProjectCard key={project.id} project={project} />),
    },
    {
      title: 'Archived',
      cards: showsArchived
        ? archivedProjects.map((project) => <ProjectCard key={project.id} project={project} />)
        : [],
    },
  ].filter(({ cards }) => cards.length > 0);

  const archiveToggle = archivedProjects.length > 0 && !hidesEveryProject && (
    <Chip
      icon="archive-outline"
      label="Show archived"
      selected={showsArchived}
      onPress={() => setShowsArchived(!showsArchived)}
    />
  );

  return (
    <>
      {sections.flatMap(({ title, cards }, index) => [
        <SectionHeader key={title} title={title} action={index === 0 && archiveToggle} />,
        ...cards,
      ])}
      {hidesEveryProject && (
        <EmptyState
          icon="archive-outline"
          title="All projects are archived"
          message="Start a new project, or open a finished one."
        >
          <AppButton
            variant="outlined"
            label="Show archived"
            onPress={() => setShowsArchived(true)}
          />
        </EmptyState>
      )}
    </>
  );
}
