import { useState } from 'react';

import { useAppSelector } from '../../contexts/store/hooks';
import { selectGroupProjects } from '../../contexts/store/progressSelectors';
import { selectProjectStats } from '../../contexts/store/selectors';
import { formatPercent } from '../../services/drops/completion';
import type { Project, ProjectGroup } from '../../services/models/entities';
import { listExportedProjects } from '../../services/reports/reportData';
import { formatCount } from '../../services/text/format';
import { Card, ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';
import { ExportFooter } from './ExportFooter';
import { useExport } from './useExport';

function ProjectSheetRow({ project }: { project: Project }) {
  const stats = useAppSelector((state) => selectProjectStats(state, project.id));
  const details = [
    formatCount(stats.dropCount, 'drop'),
    `${formatPercent(stats.completeCount, stats.dropCount)} complete`,
    ...(project.archived ? ['Archived'] : []),
  ];
  return (
    <ListRow
      icon={project.archived ? 'archive-outline' : 'table'}
      title={project.name}
      description={details.join(' · ')}
    />
  );
}

export function GroupExportScreen({ group }: { group: ProjectGroup }) {
  const members = useAppSelector((state) => selectGroupProjects(state, group.id));
  const [includeArchived, setIncludeArchived] = useState(true);
  const controller = useExport({ format: 'groupWorkbook', groupId: group.id, includeArchived });
  const projects = listExportedProjects(members, group.id, includeArchived);
  const archivedCount = members.filter((project) => project.archived).length;

  return (
    <Screen
      header={<ScreenHeader title="Export workbook" subtitle={group.name} />}
      footer={<ExportFooter controller={controller} />}
    >
      <Card>
        <SwitchRow
          icon="archive-outline"
          title="Include archived"
          description={
            archivedCount === 0
              ? 'No project in this group is archived'
              : formatCount(archivedCount, 'archived project')
          }
          value={includeArchived}
          onChange={setIncludeArchived}
          disabled={controller.isPending}
        />
      </Card>
      <SectionHeader title={`Excel workbook with ${formatCount(projects.length + 1, 'sheet')}`} />
      <ListCard>
        <ListRow
          icon="view-dashboard-outline"
          title="Portfolio"
          description={
            projects.length === 0
              ? 'No projects, so every total is zero'
              : 'A row per project, with totals'
          }
        />
        {projects.map((project) => (
          <ProjectSheetRow key={project.id} project={project} />
        ))}
      </ListCard>
    </Screen>
  );
}
