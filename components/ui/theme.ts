import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { useThemeName } from '../../contexts/ThemeContext';
import { COLORS, type Colors } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { badge: 8, control: 12, card: 16, summary: 20 };
export const TOUCH_TARGET_SIZE = 48;
export const DISABLED_OPACITY = 0.45;
export const FLOATING_SHADOW = '0 4px 12px rgba(10, 15, 24, 0.3)';

/** Labels that share a row with others, such as tabs and stage buttons, grow by at most this. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const MAX_CONTENT_WIDTH = 720;

/** Centers content on a tablet. */
export const CONTENT_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};

export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semiBold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
  mono: 'IBMPlexMono_600SemiBold',
};

export const TEXT_STYLES = {
  homeTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.4 },
  largeNumber: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 23, lineHeight: 30 },
  title: { fontFamily: FONTS.semiBold, fontSize: 19, lineHeight: 24 },
  cardTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  cableId: { fontFamily: FONTS.mono, fontSize: 18, lineHeight: 24 },
  smallCableId: { fontFamily: FONTS.mono, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return COLORS[useThemeName()];
}

/** Builds the styles of both themes once, and returns the hook that selects the current ones. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}
