import { useEffect, useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Drop } from '../../services/models/entities';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, SPACING } from '../ui/theme';

const ACTION_WIDTH = 112;
/** A swipe to the right never starts, so that it remains the back gesture of iOS. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

interface AttentionSwipeProps {
  drop: Drop;
  enabled: boolean;
  onSwipe: () => void;
}

/** A swipe to the left calls `onSwipe`, and the row springs back. */
export function AttentionSwipe({
  drop,
  enabled,
  onSwipe,
  children,
}: PropsWithChildren<AttentionSwipeProps>) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles this row for other drops.
  useEffect(() => swipeableRef.current?.reset(), [drop.id]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={enabled}
      dragOffsetFromLeftEdge={UNREACHABLE_DRAG_OFFSET}
      overshootFriction={4}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onSwipe();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name={drop.attention ? 'flag-off' : 'flag'} color="attention" />
          <AppText
            variant="captionStrong"
            color="attention"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {drop.attention ? 'Clear flag' : 'Flag'}
          </AppText>
        </View>
      )}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { backgroundColor: colors.attentionContainer },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
}));
