import { useEffect, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';

import { useProject } from '../../contexts/ProjectContext';
import { useServices } from '../../contexts/ServicesContext';
import { undoExpired } from '../../contexts/store/actions';
import { undoEdit } from '../../contexts/store/commit';
import { selectUndoEntry } from '../../contexts/store/dropSelectors';
import { useAppDispatch, useAppSelector } from '../../contexts/store/hooks';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../ui/theme';
import { showErrorToast } from '../ui/toast';
import { Touchable } from '../ui/Touchable';

function useUndoEntry() {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { id: projectId } = useProject();
  const undoEntry = useAppSelector((state) => {
    const entry = selectUndoEntry(state, projectId);
    return entry && entry.expiresAt > clock.now().getTime() ? entry : null;
  });

  useEffect(() => {
    if (!undoEntry) return;
    AccessibilityInfo.announceForAccessibility(undoEntry.message);
    const remainingMs = undoEntry.expiresAt - clock.now().getTime();
    const timer = setTimeout(() => dispatch(undoExpired()), remainingMs);
    return () => clearTimeout(timer);
  }, [undoEntry, clock, dispatch]);

  return undoEntry;
}

/**
 * Shows the current project's last change with Undo until it expires, and otherwise `children`.
 * Its height is fixed, so that nothing below it moves.
 */
export function UndoLine({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const undoEntry = useUndoEntry();
  if (!undoEntry) return <View style={[styles.line, style]}>{children}</View>;
  return (
    <View style={[styles.line, style]}>
      <AppText
        variant="captionStrong"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {undoEntry.message}
      </AppText>
      <Touchable
        label="Undo"
        onPress={() => void dispatch(undoEdit(undoEntry)).catch(showErrorToast)}
        style={styles.button}
      >
        <Icon name="undo" size={20} color="primary" />
        <AppText
          variant="bodyStrong"
          color="primary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          Undo
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  line: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  message: { flex: 1 },
  button: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    marginRight: -SPACING.md,
    borderRadius: RADIUS.control,
  },
}));
