import { StyleSheet } from 'react-native';

import type { DropSection } from '../../services/drops/breakdown';
import { formatCount, formatNumber } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export function describeIdfProgress({ name, stats }: DropSection): string {
  return `${name}, ${formatNumber(stats.completeCount)} of ${formatCount(stats.dropCount, 'drop')} complete`;
}

export function IdfProgressRow({
  section,
  onPress,
}: {
  section: DropSection;
  onPress: () => void;
}) {
  const { completeCount, dropCount } = section.stats;
  return (
    <Touchable label={describeIdfProgress(section)} onPress={onPress} style={styles.row}>
      <AppText variant="bodyStrong" style={styles.name}>
        {section.name}
      </AppText>
      <ProgressBar count={completeCount} totalCount={dropCount} style={styles.bar} />
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.count}>
        {formatNumber(completeCount)} / {formatNumber(dropCount)}
      </AppText>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  name: { width: '27%' },
  bar: { flex: 1 },
  count: { minWidth: 76, textAlign: 'right' },
});
