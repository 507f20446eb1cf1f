import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { STAGES, type Stage, type StageFlags } from '../../services/models/entities';
import { STAGE_LABELS } from '../../services/models/labels';
import { AppText } from '../ui/AppText';
import { TONES } from '../ui/colors';
import { Icon } from '../ui/Icon';
import { createThemedStyles, FONTS, RADIUS, TOUCH_TARGET_SIZE, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { STAGE_ICONS } from './stageIcons';

const ICON_SIZE = 18;
const BAR_HEIGHT = 6;
const BAR_MARGIN = 3;

interface StageButtonsProps {
  /** `mixed` is for a selection in which only some drops have the stage. */
  values: Record<Stage, boolean | 'mixed'>;
  onToggle: (stage: Stage) => void;
  /** Replaces the toggle when a button is held. */
  onLongPress?: () => void;
  /** Follows the stage in each label, to tell rows apart: "Tested, C-001". */
  subject?: string;
  /** Shows the stages that are on in green. */
  isComplete?: boolean;
  disabled?: boolean;
}

export function StageButtons({
  values,
  onToggle,
  onLongPress,
  subject,
  isComplete,
  disabled,
}: StageButtonsProps) {
  const styles = useStyles();
  const colors = useColors();
  const { haptics } = useServices();
  const tone = TONES[isComplete ? 'success' : 'primary'];
  return (
    <View style={[styles.row, disabled && styles.disabled]}>
      {STAGES.map((stage) => {
        const value = values[stage];
        const color = value ? tone.foreground : 'onSurfaceVariant';
        const markIcon = value === 'mixed' ? 'minus-thick' : 'check-bold';
        return (
          <Touchable
            key={stage}
            role="checkbox"
            label={subject ? `${STAGE_LABELS[stage]}, ${subject}` : STAGE_LABELS[stage]}
            aria-checked={value}
            disabled={disabled}
            onLongPress={onLongPress}
            onPress={() => {
              haptics.playTap();
              onToggle(stage);
            }}
            style={[
              styles.button,
              value === 'mixed' && styles.mixedButton,
              value === true && {
                backgroundColor: colors[tone.background],
                borderColor: colors[tone.background],
              },
            ]}
          >
            <Icon name={value ? markIcon : STAGE_ICONS[stage]} size={ICON_SIZE} color={color} />
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={value === true && styles.checkedLabel}
            >
              {STAGE_LABELS[stage]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The stages as bars that cannot be pressed. It is as high as `StageButtons` at any text size. */
export function StageBars({ values, isComplete }: { values: StageFlags; isComplete: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {STAGES.map((stage) => (
        <View key={stage} style={[styles.button, styles.barColumn]}>
          <View
            style={[
              styles.bar,
              values[stage] && (isComplete ? styles.completeBar : styles.filledBar),
            ]}
          />
          <AppText
            variant="label"
            color={values[stage] ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {STAGE_LABELS[stage]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  disabled: { opacity: 0.65 },
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: 4,
    borderRadius: RADIUS.control - 2,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  mixedButton: { borderColor: colors.primary, borderStyle: 'dashed' },
  bars: { flexDirection: 'row', marginRight: -BAR_MARGIN },
  barColumn: { borderColor: 'transparent', borderLeftWidth: 0, borderRightWidth: 0 },
  bar: {
    alignSelf: 'stretch',
    height: BAR_HEIGHT,
    marginHorizontal: BAR_MARGIN,
    marginVertical: (ICON_SIZE - BAR_HEIGHT) / 2,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.outlineVariant,
  },
  filledBar: { backgroundColor: colors.primary },
  completeBar: { backgroundColor: colors.success },
  checkedLabel: { fontFamily: FONTS.semiBold },
}));
