import { memo, useDeferredValue, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { formatCableIds } from '../../services/drops/cableIds';
import { getPinStatus, PIN_STATUS_LABELS, type PinnedDrop } from '../../services/media/pins';
import type { Zoom } from '../viewer/useZoom';
import { PinMarker } from './PinMarker';

const PIN_SIZE = 28;
const SELECTED_PIN_SIZE = 42;
const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface PinLayerProps {
  drops: readonly PinnedDrop[];
  selectedId: string | undefined;
  zoom: Zoom;
  /** For screen readers. It must keep its identity. Touches go to the canvas instead. */
  onActivate: (dropId: string) => void;
}

/** The pins move with the image as one layer. Only a change of scale updates each of them. */
export function PinLayer({ drops, selectedId, zoom, onActivate }: PinLayerProps) {
  const { scale } = zoom.sharedState;
  const { maxScale } = zoom.layout;
  const inverseScaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / Math.min(scale.get(), maxScale) }],
  }));
  // Hundreds of pins take long to mount. The plan and its panel do not wait for them.
  const shownDrops = useDeferredValue(drops, []);
  return shownDrops.map((drop) => (
    <PlanPin
      key={drop.id}
      drop={drop}
      isSelected={drop.id === selectedId}
      inverseScaleStyle={inverseScaleStyle}
      onActivate={onActivate}
    />
  ));
}

interface PlanPinProps extends Pick<PinLayerProps, 'onActivate'> {
  drop: PinnedDrop;
  isSelected: boolean;
  inverseScaleStyle: ComponentProps<typeof Animated.View>['style'];
}

const PlanPin = memo(function PlanPin({
  drop,
  isSelected,
  inverseScaleStyle,
  onActivate,
}: PlanPinProps) {
  const status = getPinStatus(drop);
  const size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  return (
    <Animated.View
      accessible
      role="button"
      aria-label={`Pin ${formatCableIds(drop.cableIds)}, ${PIN_STATUS_LABELS[status]}`}
      accessibilityActions={ACTIVATE_ACTIONS}
      onAccessibilityAction={() => onActivate(drop.id)}
      style={[
        styles.pin,
        status === 'attention' && styles.attentionPin,
        isSelected && styles.selectedPin,
        {
          left: `${drop.pin.x * 100}%`,
          top: `${drop.pin.y * 100}%`,
          width: size,
          height: size,
          margin: -size / 2,
        },
        inverseScaleStyle,
      ]}
    >
      <PinMarker status={status} size={size} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  pin: { position: 'absolute', pointerEvents: 'none' },
  attentionPin: { zIndex: 1 },
  selectedPin: { zIndex: 2 },
});
