import { View } from 'react-native';

import { formatNumber } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { SummaryCard } from '../ui/Card';
import { createThemedStyles, SPACING } from '../ui/theme';

export interface SummaryFigure {
  count: number;
  singular: string;
  /** Defaults to `singular`, for a label such as "failed". */
  plural?: string;
}

interface ImportSummaryProps {
  headline: SummaryFigure;
  figures: readonly SummaryFigure[];
}

function getLabel({ count, singular, plural = singular }: SummaryFigure): string {
  return count === 1 ? singular : plural;
}

const getSpokenText = (figure: SummaryFigure) =>
  `${formatNumber(figure.count)} ${getLabel(figure)}`;

export function ImportSummary({ headline, figures }: ImportSummaryProps) {
  const styles = useStyles();
  return (
    <SummaryCard>
      <AppText role="heading" color="onSummarySurfaceVariant">
        <AppText variant="largeNumber" color="onSummarySurface">
          {formatNumber(headline.count)}
        </AppText>{' '}
        {getLabel(headline)}
      </AppText>
      {/* Focusable, so that a keyboard can scroll a preview that has no control. */}
      <View tabIndex={0} style={styles.figures}>
        {figures.map((figure) => (
          <View
            key={figure.singular}
            accessible
            role="group"
            aria-label={getSpokenText(figure)}
            style={styles.figure}
          >
            <AppText variant="title" color="onSummarySurface">
              {formatNumber(figure.count)}
            </AppText>
            <AppText variant="secondary" color="onSummarySurfaceVariant">
              {getLabel(figure)}
            </AppText>
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: { minWidth: '25%' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.summaryOutline,
  },
}));
