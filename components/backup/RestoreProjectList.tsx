import type { Archive } from '../../services/backup/archive';
import type { RestoreChoice, RestoreChoices } from '../../services/backup/restoreChoices';
import type { Project } from '../../services/models/entities';
import { sortByName } from '../../services/text/naturalOrder';
import { AppButton } from '../ui/AppButton';
import { ListCard } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { ExistingProjectRow, NewProjectRow } from './RestoreProjectRow';

interface RestoreProjectListProps {
  archive: Archive;
  /** Either all of them are on this phone, or none is. */
  projects: readonly Project[];
  areOnPhone: boolean;
  choices: RestoreChoices;
  onChange: (choices: RestoreChoices) => void;
  disabled: boolean;
}

export function RestoreProjectList({
  archive,
  projects,
  areOnPhone,
  choices,
  onChange,
  disabled,
}: RestoreProjectListProps) {
  if (projects.length === 0) return null;
  const Row = areOnPhone ? ExistingProjectRow : NewProjectRow;
  const setAllChoices = (choice: RestoreChoice) =>
    onChange({ ...choices, ...Object.fromEntries(projects.map(({ id }) => [id, choice])) });
  const areAllSkipped = projects.every(({ id }) => choices[id] === 'skip');
  const offersAddAll = areAllSkipped && !areOnPhone;
  return (
    <>
      <SectionHeader
        title={areOnPhone ? 'Already on this phone' : 'Projects to add'}
        action={
          projects.length > 1 && (
            <AppButton
              variant="text"
              label={offersAddAll ? 'Add all' : 'Skip all'}
              disabled={disabled || (areAllSkipped && areOnPhone)}
              onPress={() => setAllChoices(offersAddAll ? 'add' : 'skip')}
            />
          )
        }
      />
      <ListCard>
        {sortByName(projects).map((project) => (
          <Row
            key={project.id}
            archive={archive}
            project={project}
            choice={choices[project.id]}
            onChange={(choice) => onChange({ ...choices, [project.id]: choice })}
            disabled={disabled}
          />
        ))}
      </ListCard>
    </>
  );
}
