import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, createThemedStyles, SPACING } from './theme';

interface ScreenProps {
  header?: ReactNode;
  /** Docked at the bottom, above the keyboard and the safe area. */
  footer?: ReactNode;
  /** `plain` omits the footer's surface and rule, for a screen whose content rarely scrolls. */
  footerVariant?: 'raised' | 'plain';
  /**
   * `scroll` pads, spaces and scrolls the children. `fill` gives them the whole area, for a list
   * or a viewer; without a footer they then add `useBottomInset()` themselves.
   */
  layout?: 'scroll' | 'fill';
  /** Ends a `fill` layout above the keyboard, for a list under a search field. */
  avoidsKeyboard?: boolean;
}

/** The height of the system area below the screen. A tab bar takes it over. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Owns the safe areas, the keyboard, scrolling and the tablet column of a screen. */
export function Screen({
  header,
  footer,
  footerVariant = 'raised',
  layout = 'scroll',
  avoidsKeyboard = false,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={CONTENT_COLUMN}>{header}</View>
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[
            footerVariant === 'raised' ? styles.raisedFooter : styles.plainFooter,
            { paddingBottom: bottomInset },
          ]}
        >
          <View
            style={styles.footerContent}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { ...CONTENT_COLUMN, flex: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  raisedFooter: {
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  plainFooter: { backgroundColor: colors.background },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
