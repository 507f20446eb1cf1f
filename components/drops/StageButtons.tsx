import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { STAGES, type Stage } from '../../services/models/entities';
import { STAGE_LABELS } from '../../services/models/labels';
import { AppText } from '../ui/AppText';
import { TONES } from '../ui/colors';
import { Icon } from '../ui/Icon';
import { createThemedStyles, FONTS, RADIUS, TOUCH_TARGET_SIZE, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { STAGE_ICONS } from './stageIcons';

interface StageButtonsProps {
  /** `mixed` is for a selection in which only some drops have the stage. */
  values: Record<Stage, boolean | 'mixed'>;
  onToggle: (stage: Stage) => void;
  /** Follows the stage in each label, to tell rows apart: "Tested, C-001". */
  subject?: string;
  /** Shows the stages that are on in green. */
  isComplete?: boolean;
  disabled?: boolean;
}

export function StageButtons({
  values,
  onToggle,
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
            <Icon name={value ? markIcon : STAGE_ICONS[stage]} size={18} color={color} />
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
  checkedLabel: { fontFamily: FONTS.semiBold },
}));
