import { useServices } from '../../contexts/ServicesContext';
import type { SnapshotSummary } from '../../services/backup/openSnapshot';
import type { SnapshotReason } from '../../services/backup/snapshotFiles';
import { formatDayAndTime } from '../../services/text/dates';
import { capitalize, formatCount } from '../../services/text/format';
import { ListCard } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { LinkRow } from '../ui/ListRow';

const REASONS: Record<SnapshotReason, { label: string; icon: IconName }> = {
  automatic: { label: 'Automatic', icon: 'history' },
  delete: { label: 'Before deleting a project', icon: 'trash-can-outline' },
  import: { label: 'Before an import', icon: 'file-import-outline' },
  merge: { label: 'Before a merge', icon: 'call-merge' },
};

interface SnapshotRowProps {
  snapshot: SnapshotSummary;
  disabled: boolean;
  onSelect: (name: string) => void;
}

function SnapshotRow({ snapshot, disabled, onSelect }: SnapshotRowProps) {
  const { clock } = useServices();
  const { manifest } = snapshot;
  const { label, icon } = REASONS[snapshot.reason];
  const time = formatDayAndTime(snapshot.createdAt, clock.now());
  const contents = manifest
    ? `${formatCount(manifest.projectCount, 'project')} · ${formatCount(manifest.dropCount, 'drop')}`
    : 'Cannot be read';
  return (
    <LinkRow
      icon={icon}
      title={capitalize(time)}
      description={`${label}\n${contents}`}
      disabled={disabled}
      onPress={() => onSelect(snapshot.name)}
    />
  );
}

interface SnapshotListProps extends Omit<SnapshotRowProps, 'snapshot'> {
  snapshots: readonly SnapshotSummary[];
}

export function SnapshotList({ snapshots, ...rowProps }: SnapshotListProps) {
  return (
    <ListCard>
      {snapshots.map((snapshot) => (
        <SnapshotRow key={snapshot.name} snapshot={snapshot} {...rowProps} />
      ))}
    </ListCard>
  );
}
