import { createContext, useContext, type PropsWithChildren } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from './colors';
import { MAX_COMPACT_FONT_SCALE, TEXT_STYLES, useColors } from './theme';

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Limits the system's text size for `children`, in an area that has no room to grow. */
export function CompactTextScale({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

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
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  const isFitted = textProps.adjustsFontSizeToFit;
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  // With a lineHeight, iOS shrinks fitted text to 4 points whenever its frame is rounded down.
  const textStyle = isFitted ? { fontFamily, fontSize } : TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={isFitted ? MAX_COMPACT_FONT_SCALE : inheritedMaxScale}
      {...textProps}
      style={[textStyle, { color: colors[color] }, style]}
    />
  );
}
