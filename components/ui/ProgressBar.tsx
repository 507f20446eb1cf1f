import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from './theme';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  count: number;
  totalCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the numbers are always shown beside it. It is green when full. */
export function ProgressBar({ count, totalCount, style }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      {count > 0 && (
        <View
          style={[
            styles.fill,
            count >= totalCount && styles.fullFill,
            { width: `${(100 * count) / totalCount}%` },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  fill: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.primary,
  },
  fullFill: { backgroundColor: colors.success },
}));
