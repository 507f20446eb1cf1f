import { useProject } from '../../contexts/ProjectContext';
import { useAppSelector } from '../../contexts/store/hooks';
import { selectPinQueueHead } from '../../contexts/store/mediaSelectors';
import { getMediaTitle, MEDIA_KIND_LABELS } from '../../services/media/mediaKinds';
import type { PinQueue } from '../../services/media/pinQueue';
import type { MediaItem } from '../../services/models/entities';
import { formatCount } from '../../services/text/format';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';
import type { Zoom } from '../viewer/useZoom';

const ZOOM_STEP = 2;

interface PlanHeaderProps {
  plan: MediaItem;
  pinCount: number;
  /** Omitted while the panel has the same action. */
  onPlacePins?: () => void;
  onOpenMenu: () => void;
}

export function PlanHeader({ plan, pinCount, onPlacePins, onOpenMenu }: PlanHeaderProps) {
  const { archived } = useProject();
  return (
    <ScreenHeader
      title={getMediaTitle(plan)}
      subtitle={`${MEDIA_KIND_LABELS[plan.kind]} · ${formatCount(pinCount, 'pin')}`}
    >
      {onPlacePins && (
        <IconButton
          icon="map-marker-plus-outline"
          label="Place pins"
          disabled={archived}
          onPress={onPlacePins}
        />
      )}
      <IconButton icon="dots-vertical" label="Plan menu" onPress={onOpenMenu} />
    </ScreenHeader>
  );
}

interface PlacementHeaderProps {
  plan: MediaItem;
  /** Omitted while one pin is being moved. */
  queue?: PinQueue;
  zoom: Zoom;
  onClose: () => void;
}

/** Its buttons replace the double tap as the one-handed zoom, since each tap places a pin. */
export function PlacementHeader({ plan, queue, zoom, onClose }: PlacementHeaderProps) {
  const head = useAppSelector((state) => queue && selectPinQueueHead(state, plan.projectId, queue));

  function multiplyScale(factor: number) {
    const state = zoom.getState();
    zoom.animateToState({ ...state, scale: state.scale * factor });
  }

  return (
    <ScreenHeader
      title={head ? 'Place pins' : 'Move pin'}
      subtitle={head ? `${formatCount(head.remainingCount, 'drop')} to go` : getMediaTitle(plan)}
      navigation="close"
      onNavigate={onClose}
    >
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        onPress={() => multiplyScale(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        onPress={() => multiplyScale(ZOOM_STEP)}
      />
    </ScreenHeader>
  );
}
