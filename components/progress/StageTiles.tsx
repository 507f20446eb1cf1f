import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DropStats, StageCounts } from '../../services/drops/stats';
import { STAGES, type Stage } from '../../services/models/entities';
import { STAGE_LABELS } from '../../services/models/labels';
import { formatNumber } from '../../services/text/format';
import { STAGE_ICONS } from '../drops/stageIcons';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface StageTilesProps {
  stats: DropStats;
  weeklyGain: StageCounts;
  /** Opens the drops that still need the stage. */
  onPressStage?: (stage: Stage) => void;
}

const MIN_TILE_WIDTH = 136;

export function StageTiles({ stats, weeklyGain, onPressStage }: StageTilesProps) {
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View style={styles.grid}>
      {STAGES.map((stage) => {
        const count = stats.stageCounts[stage];
        const gainText =
          weeklyGain[stage] > 0
            ? `+${formatNumber(weeklyGain[stage])} this week`
            : 'None this week';
        const label = `${STAGE_LABELS[stage]}: ${formatNumber(count)}, ${gainText}`;
        const content = (
          <>
            <View style={styles.heading}>
              <Icon name={STAGE_ICONS[stage]} size={18} />
              <AppText variant="secondary" color="onSurfaceVariant" style={styles.name}>
                {STAGE_LABELS[stage]}
              </AppText>
              {onPressStage && <Icon name="chevron-right" size={18} />}
            </View>
            <AppText variant="largeNumber">{formatNumber(count)}</AppText>
            <ProgressBar count={count} totalCount={stats.dropCount} />
            <AppText variant="caption" color="onSurfaceVariant" style={styles.gain}>
              {gainText}
            </AppText>
          </>
        );
        return (
          <View key={stage} style={[styles.cell, { minWidth }]}>
            <Card>
              {onPressStage ? (
                <Touchable
                  label={label}
                  accessibilityHint="Lists the drops that still need this stage"
                  onPress={() => onPressStage(stage)}
                  style={styles.tile}
                >
                  {content}
                </Touchable>
              ) : (
                <View accessible role="group" aria-label={label} style={styles.tile}>
                  {content}
                </View>
              )}
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
  tile: { gap: 2, padding: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flex: 1 },
  gain: { marginTop: SPACING.xs },
});
