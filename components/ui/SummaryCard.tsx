import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { formatNumber } from '../../services/text/format';
import { AppText } from './AppText';
import { createThemedStyles, RADIUS, SPACING, TEXT_STYLES } from './theme';

/** More figures than this line up in three columns. */
const MAX_ROW_FIGURE_COUNT = 4;

/** The navy card of headline numbers. Text on it uses the `onSummarySurface` colors. */
export function SummaryCard({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const styles = useStyles();
  return <View style={[styles.card, style]}>{children}</View>;
}

export interface CountFigure {
  count: number;
  singular: string;
  /** Defaults to `singular`, for a label such as "failed". */
  plural?: string;
}

function getNoun({ count, singular, plural = singular }: CountFigure): string {
  return count === 1 ? singular : plural;
}

export function describeFigure(figure: CountFigure): string {
  return `${formatNumber(figure.count)} ${getNoun(figure)}`;
}

/** A large number that starts a line of text. */
export function SummaryHeadline({ count, text }: { count: number; text: string }) {
  const styles = useStyles();
  return (
    <AppText
      role="heading"
      aria-live="polite"
      color="onSummarySurfaceVariant"
      style={styles.headline}
    >
      <AppText variant="largeNumber" color="onSummarySurface">
        {formatNumber(count)}
      </AppText>{' '}
      {text}
    </AppText>
  );
}

/** A number above its noun. The view around it has the label. */
export function FigureText({ figure }: { figure: CountFigure }) {
  return (
    <>
      <AppText variant="title" color="onSummarySurface">
        {formatNumber(figure.count)}
      </AppText>
      <AppText variant="secondary" color="onSummarySurfaceVariant">
        {getNoun(figure)}
      </AppText>
    </>
  );
}

/** The figures at the bottom of a card, below a rule. */
export function SummaryFigures({ figures }: { figures: readonly CountFigure[] }) {
  const styles = useStyles();
  const figureStyle = figures.length > MAX_ROW_FIGURE_COUNT ? styles.gridFigure : styles.rowFigure;
  return (
    // Focusable, so that a keyboard can scroll a preview that has no control.
    <View tabIndex={0} style={styles.figures}>
      {figures.map((figure) => (
        <View
          key={figure.singular}
          accessible
          role="group"
          aria-label={describeFigure(figure)}
          style={figureStyle}
        >
          <FigureText figure={figure} />
        </View>
      ))}
    </View>
  );
}

interface CountSummaryProps {
  headline: CountFigure;
  figures: readonly CountFigure[];
}

/** What an import or a merge will change. */
export function CountSummary({ headline, figures }: CountSummaryProps) {
  return (
    <SummaryCard>
      <SummaryHeadline count={headline.count} text={getNoun(headline)} />
      <SummaryFigures figures={figures} />
    </SummaryCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADIUS.summary,
    padding: SPACING.lg,
    backgroundColor: colors.summarySurface,
  },
  // A phone clips nested text to the line height of the text around it.
  headline: { lineHeight: TEXT_STYLES.largeNumber.lineHeight },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.summaryOutline,
  },
  rowFigure: { flexGrow: 1 },
  gridFigure: { width: '30%' },
}));
