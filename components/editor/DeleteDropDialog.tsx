import { deleteDrops } from '../../contexts/store/dropThunks';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectMediaItems } from '../../contexts/store/selectors';
import { formatCableIds } from '../../services/drops/cableIds';
import type { Drop } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { ConfirmDialog } from '../ui/ConfirmDialog';

function describeDeletion(drop: Drop, photoCount: number): string {
  const removal = `This removes the drop, its ${formatCount(drop.size, 'cable')}${
    drop.pin ? ', its pin on the plan' : ''
  } and its progress.`;
  if (photoCount === 0) return removal;
  const photos = photoCount === 1 ? 'photo stays' : `${formatCount(photoCount, 'photo')} stay`;
  return `${removal} Its ${photos} in the gallery.`;
}

interface DeleteDropDialogProps {
  drop: Drop;
  onDeleted: () => void;
  /** Also called before `onDeleted`. */
  onDismiss: () => void;
}

export function DeleteDropDialog({ drop, onDeleted, onDismiss }: DeleteDropDialogProps) {
  const dispatch = useAppDispatch();
  const mediaItems = useAppSelector((state) => selectMediaItems(state, drop.projectId));
  const photoCount = mediaItems.filter((item) => item.dropIds.includes(drop.id)).length;
  return (
    <ConfirmDialog
      destructive
      title={`Delete ${formatCableIds(drop.cableIds)}?`}
      message={describeDeletion(drop, photoCount)}
      confirmLabel="Delete"
      onConfirm={async () => {
        await dispatch(deleteDrops(drop.projectId, new Set([drop.id])));
        onDismiss();
        onDeleted();
      }}
      onDismiss={onDismiss}
    />
  );
}
