import { View } from 'react-native';

import { formatCount } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { createThemedStyles, RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export function describeAttention(count: number): string {
  return formatCount(count, 'drop needs attention', 'drops need attention');
}

/** Renders nothing when `count` is 0. */
export function AttentionBanner({ count, onPress }: { count: number; onPress?: () => void }) {
  const styles = useStyles();
  if (count === 0) return null;
  const label = describeAttention(count);
  const content = (
    <>
      <Icon name="flag" size={22} color="attention" />
      <AppText variant="bodyStrong" color="attention" style={styles.label}>
        {label}
      </AppText>
    </>
  );
  if (!onPress) return <View style={styles.banner}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={styles.banner}>
      {content}
      <Icon name="chevron-right" size={20} color="attention" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.attentionContainer,
  },
  label: { flex: 1 },
}));
