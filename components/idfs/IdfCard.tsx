import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DropSection } from '../../services/drops/breakdown';
import { formatPercent } from '../../services/drops/completion';
import { STAGES } from '../../services/models/entities';
import { STAGE_LABELS } from '../../services/models/labels';
import { formatCount, formatNumber } from '../../services/text/format';
import { useOpenDropList } from '../drops/useOpenDropList';
import { describeAttention } from '../progress/AttentionBanner';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { describeIdfProgress } from './IdfProgressRow';

export function IdfCard({ section, menu }: { section: DropSection; menu: ReactNode }) {
  const styles = useStyles();
  const openDropList = useOpenDropList();
  const { name, stats } = section;
  const { dropCount, cableCount, completeCount, attentionCount, stageCounts } = stats;
  const idfIds = [section.id];
  return (
    <Card>
      <View style={styles.heading}>
        <Touchable
          label={describeIdfProgress(section)}
          onPress={() => openDropList({ idfIds })}
          style={styles.summary}
        >
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {dropCount === 0
              ? 'No drops yet'
              : `${formatCount(dropCount, 'drop')} · ${formatCount(cableCount, 'cable')}`}
          </AppText>
        </Touchable>
        {attentionCount > 0 && (
          <Touchable
            label={`${name}, ${describeAttention(attentionCount)}`}
            onPress={() => openDropList({ idfIds, statuses: ['attention'] })}
            style={styles.figure}
          >
            <Badge tone="attention" icon="flag" label={formatNumber(attentionCount)} />
          </Touchable>
        )}
        {menu}
      </View>
      {dropCount > 0 && (
        <>
          <Touchable
            label={`${name}, ${formatPercent(completeCount, dropCount)} complete`}
            onPress={() => openDropList({ idfIds, statuses: ['complete'] })}
            style={styles.progress}
          >
            <ProgressBar count={completeCount} totalCount={dropCount} style={styles.bar} />
            <AppText
              variant="cardTitle"
              color={completeCount === dropCount ? 'success' : 'onSurface'}
              style={styles.percent}
            >
              {formatPercent(completeCount, dropCount)}
            </AppText>
          </Touchable>
          <View style={styles.stages}>
            {STAGES.map((stage) => (
              <Touchable
                key={stage}
                label={`${name}, ${STAGE_LABELS[stage]}: ${formatNumber(stageCounts[stage])}`}
                accessibilityHint="Lists the drops that still need this stage"
                onPress={() => openDropList({ idfIds, todoStage: stage })}
                style={styles.stage}
              >
                <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
                  {formatNumber(stageCounts[stage])}
                </AppText>
                <AppText
                  variant="label"
                  color="onSurfaceVariant"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {STAGE_LABELS[stage]}
                </AppText>
              </Touchable>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, paddingBottom: 0 },
  summary: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  figure: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  progress: {
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  bar: { flex: 1 },
  percent: { minWidth: 52, textAlign: 'right' },
  stages: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.outlineVariant },
  stage: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm },
}));
