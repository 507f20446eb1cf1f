import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { DISABLED_OPACITY, SPACING } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  /** Also the label. The description is the hint. */
  title: string;
  description?: string;
  icon?: IconName;
  /** Not a control: the whole row is one. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  trailing,
  destructive,
  disabled,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? 'error' : 'onSurfaceVariant'} />}
      <View style={styles.text}>
        <AppText color={destructive ? 'error' : 'onSurface'}>{title}</AppText>
        {!!description && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...accessibilityProps}
      label={title}
      accessibilityHint={description}
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

/** A row that opens another screen. */
export function LinkRow(props: Omit<ListRowProps, 'trailing'>) {
  return <ListRow {...props} trailing={<Icon name="chevron-right" size={20} />} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
});
