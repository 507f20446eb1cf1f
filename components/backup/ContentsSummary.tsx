import { View } from 'react-native';

import type { ContentCounts } from '../../services/backup/summary';
import { formatNumber } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { SummaryCard } from '../ui/Card';
import { createThemedStyles, SPACING } from '../ui/theme';

const FIGURES: readonly [keyof ContentCounts, string][] = [
  ['projectCount', 'project'],
  ['dropCount', 'drop'],
  ['photoCount', 'photo'],
  ['planCount', 'plan'],
];

interface ContentsSummaryProps {
  title: string;
  caption: string;
  /** Only the counts that are given are shown. */
  counts: Partial<ContentCounts>;
}

export function ContentsSummary({ title, caption, counts }: ContentsSummaryProps) {
  const styles = useStyles();
  return (
    <SummaryCard>
      <AppText variant="title" color="onSummarySurface">
        {title}
      </AppText>
      <AppText variant="secondary" color="onSummarySurfaceVariant" style={styles.caption}>
        {caption}
      </AppText>
      <View style={styles.figures}>
        {FIGURES.map(([field, singular]) => {
          const count = counts[field];
          if (count === undefined) return null;
          const noun = count === 1 ? singular : `${singular}s`;
          const label = `${formatNumber(count)} ${noun}`;
          return (
            <View key={field} accessible role="group" aria-label={label} style={styles.figure}>
              <AppText variant="headline" color="onSummarySurface">
                {formatNumber(count)}
              </AppText>
              <AppText variant="secondary" color="onSummarySurfaceVariant">
                {noun}
              </AppText>
            </View>
          );
        })}
      </View>
    </SummaryCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: { marginTop: SPACING.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.summaryOutline,
  },
  figure: { flexGrow: 1 },
}));
