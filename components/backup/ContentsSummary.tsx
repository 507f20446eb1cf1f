import { StyleSheet } from 'react-native';

import type { ContentCounts } from '../../services/backup/summary';
import { AppText } from '../ui/AppText';
import { SummaryCard, SummaryFigures } from '../ui/SummaryCard';
import { SPACING } from '../ui/theme';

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
  const figures = FIGURES.flatMap(([field, singular]) => {
    const count = counts[field];
    return count === undefined ? [] : [{ count, singular, plural: `${singular}s` }];
  });
  return (
    <SummaryCard>
      <AppText variant="title" color="onSummarySurface">
        {title}
      </AppText>
      <AppText variant="secondary" color="onSummarySurfaceVariant" style={styles.caption}>
        {caption}
      </AppText>
      <SummaryFigures figures={figures} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: SPACING.xs } });
