import { StyleSheet, View } from 'react-native';

import type { Archive } from '../../services/backup/archive';
import { getRestorableContents } from '../../services/backup/planRestore';
import type { RestoreChoice } from '../../services/backup/restoreChoices';
import { countMedia, listMediaPhrases } from '../../services/backup/summary';
import type { Project } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SPACING } from '../ui/theme';

const SNAPSHOT_OPTIONS: { value: RestoreChoice; label: string }[] = [
  { value: 'add', label: 'Add as a copy' },
  { value: 'skip', label: 'Skip' },
];
const FILE_OPTIONS: typeof SNAPSHOT_OPTIONS = [
  { value: 'merge', label: 'Merge' },
  ...SNAPSHOT_OPTIONS,
];

interface RestoreProjectRowProps {
  archive: Archive;
  project: Project;
  choice: RestoreChoice | undefined;
  onChange: (choice: RestoreChoice) => void;
  disabled: boolean;
}

function describeProject(archive: Archive, project: Project): string {
  const { drops, mediaItems } = getRestorableContents(archive, project.id);
  return [
    formatCount(drops.length, 'drop'),
    ...listMediaPhrases(countMedia(mediaItems)),
    ...(project.archived ? ['Archived'] : []),
  ].join(' · ');
}

export function NewProjectRow({
  archive,
  project,
  choice,
  onChange,
  disabled,
}: RestoreProjectRowProps) {
  return (
    <ChoiceRow
      role="checkbox"
      title={project.name}
      description={describeProject(archive, project)}
      checked={choice === 'add'}
      onPress={() => onChange(choice === 'add' ? 'skip' : 'add')}
      disabled={disabled}
    />
  );
}

export function ExistingProjectRow({
  archive,
  project,
  choice = 'skip',
  onChange,
  disabled,
}: RestoreProjectRowProps) {
  return (
    <View>
      <ListRow title={project.name} description={describeProject(archive, project)} />
      <View style={styles.control}>
        <SegmentedControl
          label={project.name}
          options={archive.source === 'file' ? FILE_OPTIONS : SNAPSHOT_OPTIONS}
          value={choice}
          onChange={onChange}
          disabled={disabled}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
