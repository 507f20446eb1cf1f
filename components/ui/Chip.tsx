import { View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { Icon, type IconName } from './Icon';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TEXT_STYLES,
  TOUCH_TARGET_SIZE,
  useColors,
} from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** `chevron-down` for a chip that opens a picker, `close` for one that removes a filter. */
  trailingIcon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  disabled?: boolean;
}

export function Chip({ label, selected = false, icon, trailingIcon, ...chipProps }: ChipProps) {
  const styles = useStyles();
  const colors = useColors();
  const contentColor = selected ? 'surface' : 'onSurface';
  return (
    <View style={styles.container}>
      <PaperChip
        accessibilityLabel={label}
        {...chipProps}
        selected={selected}
        showSelectedCheck={false}
        selectedColor={colors[contentColor]}
        hitSlop={2}
        icon={icon && (() => <Icon name={icon} size={18} color={contentColor} />)}
        style={[styles.chip, selected && styles.selectedChip]}
        textStyle={[
          styles.label,
          icon && styles.labelAfterIcon,
          trailingIcon && styles.labelBeforeIcon,
        ]}
      >
        {label}
      </PaperChip>
      {trailingIcon && (
        <View style={styles.trailingIcon}>
          <Icon name={trailingIcon} size={18} color={contentColor} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.onSurface, backgroundColor: colors.onSurface },
  label: {
    ...TEXT_STYLES.secondaryStrong,
    letterSpacing: 0,
    minWidth: TOUCH_TARGET_SIZE - 2 * SPACING.md,
    textAlign: 'center',
    marginVertical: 12,
    marginLeft: SPACING.md,
    marginRight: SPACING.md,
  },
  labelAfterIcon: { marginLeft: 6 },
  labelBeforeIcon: { marginRight: 32 },
  trailingIcon: { position: 'absolute', right: 10, pointerEvents: 'none' },
}));
