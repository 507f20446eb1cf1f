import { View } from 'react-native';

import { AppText } from './AppText';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  MAX_COMPACT_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, disabled && styles.disabled]}>
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isChecked}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isChecked && styles.checkedFace]}>
              <AppText
                variant="secondaryStrong"
                color={isChecked ? 'onSurface' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
  disabled: { opacity: DISABLED_OPACITY },
  segment: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: 3, borderRadius: RADIUS.control },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - 2,
  },
  checkedFace: {
    backgroundColor: colors.raisedSurface,
    boxShadow: '0 1px 3px rgba(10, 15, 24, 0.25)',
  },
  label: { textAlign: 'center' },
}));
