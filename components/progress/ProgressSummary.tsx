import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { calculatePercent, formatPercent } from '../../services/drops/completion';
import type { DropStats } from '../../services/drops/stats';
import { formatCount, formatNumber } from '../../services/text/format';
import { AppText } from '../ui/AppText';
import { describeFigure, FigureText, SummaryCard, type CountFigure } from '../ui/SummaryCard';
import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  useColors,
} from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export type SummaryFigure = 'complete' | 'all' | 'incomplete';

interface ProgressSummaryProps {
  stats: DropStats;
  /** Opens the drops behind a number. */
  onPressFigure?: (figure: SummaryFigure) => void;
}

const RING_SIZE = 116;
const NARROW_RING_SIZE = 100;
const NARROW_WINDOW_WIDTH = 360;

export function ProgressSummary({ stats, onPressFigure }: ProgressSummaryProps) {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { completeCount, dropCount, cableCount } = stats;
  const remainingCount = dropCount - completeCount;
  const percentText = formatPercent(completeCount, dropCount);
  const getHandler = (figure: SummaryFigure) => onPressFigure && (() => onPressFigure(figure));
  return (
    <SummaryCard style={styles.card}>
      <Figure label={`${percentText} complete`} onPress={getHandler('complete')}>
        <CircularProgress
          size={isNarrow ? NARROW_RING_SIZE : RING_SIZE}
          width={isNarrow ? 9 : 11}
          rotation={0}
          lineCap="round"
          fill={calculatePercent(completeCount, dropCount)}
          tintColor={colors.summaryProgress}
          backgroundColor={colors.summaryOutline}
        >
          {() => (
            <>
              <AppText
                variant={isNarrow ? 'title' : 'headline'}
                color="onSummarySurface"
                allowFontScaling={false}
              >
                {percentText}
              </AppText>
              <AppText variant="caption" color="onSummarySurfaceVariant" allowFontScaling={false}>
                complete
              </AppText>
            </>
          )}
        </CircularProgress>
      </Figure>
      <View style={styles.figures}>
        <Figure
          label={`${formatNumber(completeCount)} of ${formatCount(dropCount, 'drop')} complete`}
          onPress={getHandler('all')}
          style={styles.mainFigure}
        >
          <AppText
            variant="largeNumber"
            color="onSummarySurface"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {formatNumber(completeCount)}
          </AppText>
          <AppText color="onSummarySurfaceVariant">of {formatCount(dropCount, 'drop')}</AppText>
        </Figure>
        <View style={styles.smallFigures}>
          <SmallFigure
            figure={{ count: cableCount, singular: 'cable', plural: 'cables' }}
            onPress={getHandler('all')}
          />
          <SmallFigure
            figure={{ count: remainingCount, singular: 'drop to go', plural: 'drops to go' }}
            onPress={getHandler('incomplete')}
          />
        </View>
      </View>
    </SummaryCard>
  );
}

interface FigureProps {
  label: string;
  onPress: (() => void) | undefined;
  style?: StyleProp<ViewStyle>;
}

function Figure({ label, onPress, style, children }: PropsWithChildren<FigureProps>) {
  const styles = useStyles();
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={[styles.figure, style]}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={[styles.figure, style]}>
      {children}
    </View>
  );
}

function SmallFigure({ figure, onPress }: Pick<FigureProps, 'onPress'> & { figure: CountFigure }) {
  return (
    <Figure label={describeFigure(figure)} onPress={onPress}>
      <FigureText figure={figure} />
    </Figure>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  figures: { flex: 1 },
  figure: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.badge / 2,
  },
  mainFigure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    columnGap: 6,
    paddingBottom: SPACING.xs,
  },
  smallFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.summaryOutline,
  },
}));
