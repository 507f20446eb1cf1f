import { useProject } from '../../contexts/ProjectContext';
import { deleteDrops } from '../../contexts/store/dropThunks';
import { useAppDispatch } from '../../contexts/store/hooks';
import { describeDrops } from '../../services/drops/cableIds';
import { collectIds } from '../../services/drops/selection';
import { calculateStats } from '../../services/drops/stats';
import type { Drop } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteDropsDialogProps {
  drops: readonly Drop[];
  onDeleted: () => void;
  onDismiss: () => void;
}

export function DeleteDropsDialog({ drops, onDeleted, onDismiss }: DeleteDropsDialogProps) {
  const dispatch = useAppDispatch();
  const { id: projectId } = useProject();
  const cables = formatCount(calculateStats(drops).cableCount, 'cable');
  return (
    <ConfirmDialog
      destructive
      title={`Delete ${describeDrops(drops)}?`}
      message={`This removes ${cables} with all stages, notes and pins. Photos stay in the gallery.`}
      confirmLabel={`Delete ${formatCount(drops.length, 'drop')}`}
      onConfirm={() => dispatch(deleteDrops(projectId, collectIds(drops))).then(onDeleted)}
      onDismiss={onDismiss}
    />
  );
}
