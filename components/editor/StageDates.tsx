import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { STAGES, type Drop, type StageFlags } from '../../services/models/entities';
import { STAGE_LABELS } from '../../services/models/labels';
import { formatDay } from '../../services/text/dates';
import { AppText } from '../ui/AppText';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../ui/theme';

interface StageDatesProps {
  drop: Drop;
  /** A stage that is off in the draft shows no date. */
  values: StageFlags;
}

/** The date of each finished stage, under its button. */
export function StageDates({ drop, values }: StageDatesProps) {
  const now = useServices().clock.now();
  if (!STAGES.some((stage) => drop.stageCompletedAt[stage])) return null;
  return (
    <View style={styles.row}>
      {STAGES.map((stage) => {
        const completedAt = values[stage] && drop.stageCompletedAt[stage];
        const day = completedAt && formatDay(completedAt, now);
        return (
          <View key={stage} style={styles.column}>
            {!!day && (
              <AppText
                variant="label"
                color="onSurfaceVariant"
                aria-label={`${STAGE_LABELS[stage]} ${day}`}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.date}
              >
                {day}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, minHeight: SPACING.lg, marginTop: SPACING.xs },
  column: { flex: 1 },
  date: { textAlign: 'center', textTransform: 'capitalize' },
});
