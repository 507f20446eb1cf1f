import { Text, type TextProps } from 'react-native';

import type { ColorName } from './colors';
import { TEXT_STYLES, useColors } from './theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return <Text {...textProps} style={[TEXT_STYLES[variant], { color: colors[color] }, style]} />;
}
