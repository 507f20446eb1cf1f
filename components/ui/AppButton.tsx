import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText, CompactTextScale } from './AppText';
import type { ColorName } from './colors';
import { Icon, type IconName } from './Icon';
import { DISABLED_OPACITY, RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'danger' | 'outlined' | 'text' | 'dangerText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  danger: { text: 'onError', fill: 'error' },
  outlined: { text: 'primary', border: 'outline' },
  text: { text: 'primary' },
  dangerText: { text: 'error' },
};

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 48 dp high instead of 56. Text variants always are. */
  compact?: boolean;
  /** Shows a spinner in place of the icon, and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
}: AppButtonProps) {
  const colors = useColors();
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        (compact || (!fill && !border)) && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator size={20} color={colors[text]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={22} color={text} />}
      <AppText variant="bodyStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Controls side by side. Their labels grow less than other text, so that no word is split. */
export function ButtonRow({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  return (
    <View style={[styles.row, style]}>
      <CompactTextScale>{children}</CompactTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  compact: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, textAlign: 'center' },
});
