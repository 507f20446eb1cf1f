import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from './colors';
import { useColors } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it has the label. */
export function Icon({ name, size = 24, color = 'onSurfaceVariant' }: IconProps) {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
