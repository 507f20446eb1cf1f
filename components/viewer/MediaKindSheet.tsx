import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { selectPinCount } from '../../contexts/store/mediaSelectors';
import { setMediaKind } from '../../contexts/store/mediaThunks';
import { isPlanKind, MEDIA_KIND_LABELS, MEDIA_KIND_ORDER } from '../../services/media/mediaKinds';
import type { MediaItem, MediaKind } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { KIND_ICONS } from '../gallery/kindIcons';
import { BottomSheet } from '../ui/BottomSheet';
import { ChoiceRow } from '../ui/ChoiceRow';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { showErrorToast } from '../ui/toast';

/** Asks first when the change would remove pins. */
export function MediaKindSheet({ item, onDismiss }: { item: MediaItem; onDismiss: () => void }) {
  const dispatch = useAppDispatch();
  const pinCount = useAppSelector((state) => selectPinCount(state, item));
  const [isConfirming, setIsConfirming] = useState(false);
  const changeKind = (kind: MediaKind) => dispatch(setMediaKind(item, kind)).then(onDismiss);

  function selectKind(kind: MediaKind) {
    if (pinCount > 0 && !isPlanKind(kind)) setIsConfirming(true);
    else void changeKind(kind).catch(showErrorToast);
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        destructive
        title="Change this plan to a photo?"
        message={`A photo cannot hold pins, so this removes ${formatCount(pinCount, 'pin')}. No drop is deleted.`}
        confirmLabel="Remove pins and change"
        onConfirm={() => changeKind('photo')}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <BottomSheet title="Change kind" onDismiss={onDismiss}>
      {MEDIA_KIND_ORDER.map((kind) => (
        <ChoiceRow
          key={kind}
          role="radio"
          icon={KIND_ICONS[kind]}
          title={MEDIA_KIND_LABELS[kind]}
          checked={kind === item.kind}
          onPress={() => selectKind(kind)}
        />
      ))}
    </BottomSheet>
  );
}
