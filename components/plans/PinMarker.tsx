import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import type { PinStatus } from '../../services/media/pins';
import { PLAN_COLORS } from '../gallery/planColors';
import type { IconName } from '../ui/Icon';

const MARKERS: Record<PinStatus, { icon: IconName; color: string }> = {
  notStarted: { icon: 'circle-outline', color: PLAN_COLORS.onSurfaceVariant },
  inProgress: { icon: 'circle-half-full', color: PLAN_COLORS.primary },
  complete: { icon: 'check-bold', color: PLAN_COLORS.success },
  attention: { icon: 'flag', color: PLAN_COLORS.attention },
};

/** Decorative. Each status has its own symbol and color, and attention also a square outline. */
export function PinMarker({ status, size }: { status: PinStatus; size: number }) {
  const { icon, color } = MARKERS[status];
  const borderRadius = status === 'attention' ? size / 4 : size / 2;
  return (
    <View
      aria-hidden
      style={[styles.marker, { width: size, height: size, borderRadius, backgroundColor: color }]}
    >
      <MaterialCommunityIcons name={icon} size={size * 0.58} color={PLAN_COLORS.onPrimary} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: PLAN_COLORS.surface,
  },
});
