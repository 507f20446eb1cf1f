import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectPinCount } from '../../contexts/store/mediaSelectors';
import { deleteMediaItem } from '../../contexts/store/mediaThunks';
import { getKindNoun } from '../../services/media/mediaKinds';
import type { MediaItem } from '../../services/models/entities';
import { formatCount, formatList } from '../../services/text/format';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { navigateBack } from '../ui/navigation';
import { showToast } from '../ui/toast';

export function DeleteMediaDialog({ item, onDismiss }: { item: MediaItem; onDismiss: () => void }) {
  const dispatch = useAppDispatch();
  const pinCount = useAppSelector((state) => selectPinCount(state, item));
  const linkCount = item.dropIds.length;
  const noun = getKindNoun(item.kind);
  const removedParts = ['the file'];
  if (pinCount > 0) removedParts.push(formatCount(pinCount, 'pin'));
  if (linkCount > 0) removedParts.push(`its link to ${formatCount(linkCount, 'drop')}`);
  const dropNote = removedParts.length > 1 ? ' No drop is deleted.' : '';

  async function deleteItem() {
    await dispatch(deleteMediaItem(item));
    onDismiss();
    navigateBack();
    showToast(`Deleted the ${noun}`);
  }

  return (
    <ConfirmDialog
      destructive
      title={item.caption ? `Delete “${item.caption}”?` : `Delete this ${noun}?`}
      message={`This removes ${formatList(removedParts)}, and cannot be undone.${dropNote}`}
      confirmLabel={`Delete ${noun}`}
      onConfirm={deleteItem}
      onDismiss={onDismiss}
    />
  );
}
