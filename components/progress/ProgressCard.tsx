import { StyleSheet, View } from 'react-native';

import { formatPercent } from '../../services/drops/completion';
import type { DropStats } from '../../services/drops/stats';
import { formatCount, formatNumber } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { describeAttention } from './AttentionBanner';

interface ProgressCardProps {
  title: string;
  subtitle: string | null;
  icon?: IconName;
  stats: DropStats;
  isArchived?: boolean;
  onPress: () => void;
}

/** A project or a group with its completion. */
export function ProgressCard({
  title,
  subtitle,
  icon,
  stats,
  isArchived,
  onPress,
}: ProgressCardProps) {
  const { dropCount, completeCount, attentionCount } = stats;
  const isComplete = dropCount > 0 && completeCount === dropCount;
  const percentText = formatPercent(completeCount, dropCount);
  const countText =
    dropCount === 0
      ? 'No drops yet'
      : `${formatNumber(completeCount)} of ${formatCount(dropCount, 'drop')} complete`;
  const label = [
    title,
    subtitle,
    isArchived && 'archived',
    percentText,
    countText,
    attentionCount > 0 && describeAttention(attentionCount),
  ];
  return (
    <Card>
      <Touchable label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.content}>
        <View style={styles.heading}>
          {icon && <IconTile icon={icon} />}
          <View style={styles.titles}>
            <AppText variant="cardTitle">{title}</AppText>
            {!!subtitle && (
              <AppText variant="secondary" color="onSurfaceVariant">
                {subtitle}
              </AppText>
            )}
          </View>
          <AppText
            variant="title"
            color={isComplete ? 'success' : 'onSurface'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {percentText}
          </AppText>
        </View>
        <ProgressBar count={completeCount} totalCount={dropCount} />
        <View style={styles.footer}>
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.count}>
            {countText}
          </AppText>
          {isArchived && <Badge tone="neutral" icon="archive-outline" label="Archived" />}
          {isComplete && !isArchived && <Badge tone="success" icon="check-bold" label="Complete" />}
          {attentionCount > 0 && (
            <Badge tone="attention" icon="flag" label={formatNumber(attentionCount)} />
          )}
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, padding: SPACING.lg },
  heading: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1 },
  footer: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  count: { flexGrow: 1, flexShrink: 1 },
});
