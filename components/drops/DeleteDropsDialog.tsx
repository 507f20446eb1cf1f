import { useProject } from '../../contexts/ProjectContext';
import { deleteDrops } from '../../contexts/store/dropThunks';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectMediaItems } from '../../contexts/store/selectors';
import { describeDrops } from '../../services/drops/cableIds';
import { collectIds } from '../../services/drops/selection';
import { calculateStats } from '../../services/drops/stats';
import type { Drop, MediaItem } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { ConfirmDialog } from '../ui/ConfirmDialog';

function describeDeletion(drops: readonly Drop[], mediaItems: readonly MediaItem[]): string {
  const dropIds = collectIds(drops);
  const cables = formatCount(calculateStats(drops).cableCount, 'cable');
  const pinCount = drops.filter((drop) => drop.pin).length;
  const photoCount = mediaItems.filter((item) => item.dropIds.some((id) => dropIds.has(id))).length;
  const pins = pinCount > 0 ? `, and ${formatCount(pinCount, 'pin')}` : '';
  const photos = formatCount(photoCount, 'linked photo stays', 'linked photos stay');
  const removal = `This removes ${cables} with all stages and notes${pins}.`;
  return photoCount > 0 ? `${removal} ${photos} in the gallery.` : removal;
}

interface DeleteDropsDialogProps {
  drops: readonly Drop[];
  onDeleted: () => void;
  /** Also called before `onDeleted`. */
  onDismiss: () => void;
}

export function DeleteDropsDialog({ drops, onDeleted, onDismiss }: DeleteDropsDialogProps) {
  const dispatch = useAppDispatch();
  const { id: projectId } = useProject();
  const mediaItems = useAppSelector((state) => selectMediaItems(state, projectId));

  async function confirmDeletion() {
    await dispatch(deleteDrops(projectId, collectIds(drops)));
    onDismiss();
    onDeleted();
  }

  return (
    <ConfirmDialog
      destructive
      title={`Delete ${describeDrops(drops)}?`}
      message={describeDeletion(drops, mediaItems)}
      confirmLabel={`Delete ${formatCount(drops.length, 'drop')}`}
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
