import { useEffect, useState, type PropsWithChildren } from 'react';
import { Animated, Easing, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay, useOverlayBounds } from './Overlay';
import { createThemedStyles, MAX_CONTENT_WIDTH, RADIUS, SPACING } from './theme';

interface BottomSheetProps {
  title: string;
  onDismiss: () => void;
  /** `rows` and `form` scroll, and `form` pads its children. `fill` is full height, for a list. */
  layout?: 'rows' | 'form' | 'fill';
}

const TOP_MARGIN = 48;
const ENTRY_DISTANCE = 160;
const ENTRY_DURATION_MS = 180;

/**
 * Open while it is mounted. The state of a text field in it must live in a child component,
 * because a portal delivers props late and a controlled input would repeat characters.
 */
export function BottomSheet(props: PropsWithChildren<BottomSheetProps>) {
  return (
    <Overlay>
      <SheetModal {...props} />
    </Overlay>
  );
}

function SheetModal({
  title,
  onDismiss,
  layout = 'rows',
  children,
}: PropsWithChildren<BottomSheetProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bounds = useOverlayBounds();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const [translateY] = useState(() => new Animated.Value(ENTRY_DISTANCE));

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      easing,
      useNativeDriver: true,
    }).start();
  }, [translateY]);

  const isFullHeight = layout === 'fill';
  // Rows have no text field, and must not move when the screen's keyboard finishes closing.
  const paddingBottom = Math.max(layout === 'rows' ? 0 : keyboardHeight, insets.bottom);
  const maxHeight = bounds.height + insets.bottom - TOP_MARGIN;
  return (
    <Modal
      visible
      onDismiss={onDismiss}
      overlayAccessibilityLabel="Dismiss"
      style={styles.modal}
      contentContainerStyle={[
        styles.container,
        { width: Math.min(bounds.width, MAX_CONTENT_WIDTH) },
      ]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.sheet,
          isFullHeight ? { height: maxHeight } : { maxHeight },
          { paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={`Close ${title}`}
            color="onSurfaceVariant"
            onPress={onDismiss}
          />
        </View>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout === 'form' ? styles.form : styles.rows}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { alignSelf: 'center', shadowOpacity: 0 },
  sheet: {
    borderTopLeftRadius: RADIUS.summary,
    borderTopRightRadius: RADIUS.summary,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
  rows: { paddingBottom: SPACING.md },
  form: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
}));
