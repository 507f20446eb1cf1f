import type { Archive } from '../../services/backup/archive';
import type { RestoreChoice, RestoreChoices } from '../../services/backup/restoreChoices';
import type { Project } from '../../services/models/entities';
import { findById, type Records } from '../../services/records/records';
import { sortByName } from '../../services/text/naturalOrder';
import { AppButton } from '../ui/AppButton';
import { ListCard } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { ExistingProjectRow, NewProjectRow } from './RestoreProjectRow';

interface RestoreProjectListProps {
  archive: Archive;
  phoneRecords: Records;
  choices: RestoreChoices;
  onChange: (choices: RestoreChoices) => void;
  disabled: boolean;
}

export function RestoreProjectList({
  archive,
  phoneRecords,
  choices,
  onChange,
  disabled,
}: RestoreProjectListProps) {
  const projects = sortByName(archive.records.projects);
  const isOnPhone = (project: Project) => !!findById(phoneRecords.projects, project.id);
  const sections = [
    {
      title: 'Not on this phone',
      Row: NewProjectRow,
      members: projects.filter((project) => !isOnPhone(project)),
    },
    {
      title: 'Already on this phone',
      Row: ExistingProjectRow,
      members: projects.filter(isOnPhone),
    },
  ];
  const setChoice = (members: Project[], choice: RestoreChoice) =>
    onChange({ ...choices, ...Object.fromEntries(members.map(({ id }) => [id, choice])) });

  return sections
    .filter(({ members }) => members.length > 0)
    .flatMap(({ title, Row, members }) => [
      <SectionHeader
        key={title}
        title={title}
        action={
          members.length > 1 && (
            <AppButton
              variant="text"
              label="Skip all"
              disabled={disabled || members.every(({ id }) => choices[id] === 'skip')}
              onPress={() => setChoice(members, 'skip')}
            />
          )
        }
      />,
      <ListCard key={`${title} list`}>
        {members.map((project) => (
          <Row
            key={project.id}
            archive={archive}
            project={project}
            choice={choices[project.id]}
            onChange={(choice) => setChoice([project], choice)}
            disabled={disabled}
          />
        ))}
      </ListCard>,
    ]);
}
