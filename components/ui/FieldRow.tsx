import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { SPACING, TEXT_STYLES } from './theme';

/** IBM Plex Mono advances 0.6 em for each character. */
const CHARACTER_WIDTH = TEXT_STYLES.cableId.fontSize * 0.6;
const FIELD_PADDING = 2 * SPACING.md + 2;

/** Puts fields side by side, and wraps those that do not fit. Size them with `useFieldStyle`. */
export function FieldRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

/** Returns the style of a field that needs room for `characterCount` monospace characters. */
export function useFieldStyle(): (characterCount: number) => ViewStyle {
  const { fontScale } = useWindowDimensions();
  return (characterCount) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: characterCount * CHARACTER_WIDTH * fontScale + FIELD_PADDING,
    minWidth: 0,
  });
}

/** Two such fields fit a 320 dp screen, and three fit no phone. */
export const HALF_ROW_CHARACTER_COUNT = 10;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
