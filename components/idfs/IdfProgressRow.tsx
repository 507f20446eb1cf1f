import { StyleSheet, useWindowDimensions } from 'react-native';

import type { DropSection } from '../../services/drops/breakdown';
import { formatCount, formatNumber } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** A longer name gets a line of its own above the bar. */
const MAX_INLINE_NAME_LENGTH = 8;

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
  const isNameInline =
    section.name.length * useWindowDimensions().fontScale <= MAX_INLINE_NAME_LENGTH;
  return (
    <Touchable label={describeIdfProgress(section)} onPress={onPress} style={styles.row}>
      <AppText variant="bodyStrong" style={isNameInline ? styles.inlineName : styles.fullWidthName}>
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
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  inlineName: { minWidth: '25%' },
  fullWidthName: { width: '100%' },
  bar: { flex: 1 },
  count: { minWidth: 76, textAlign: 'right' },
});
