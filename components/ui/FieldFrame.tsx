import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Shown under the field. */
  error?: string;
  /** Marks the field when its message is shown elsewhere. */
  invalid?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const FIELD_HEIGHT = 56;

/** The border and the error text that `TextField` and `SelectField` share. */
export function FieldFrame({
  error,
  invalid,
  disabled,
  isFocused,
  style,
  children,
}: PropsWithChildren<Omit<FieldProps, 'label'> & { isFocused?: boolean }>) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={style}>
      <View style={[styles.surface, disabled && styles.disabledSurface]}>
        {children}
        <View
          style={[
            styles.border,
            disabled && styles.disabledBorder,
            isFocused && styles.focusedBorder,
            (invalid || !!error) && styles.invalidBorder,
          ]}
        />
      </View>
      {!!error && (
        <AppText role="alert" variant="caption" color="error" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { borderRadius: RADIUS.control, backgroundColor: colors.surface, overflow: 'hidden' },
  disabledSurface: { backgroundColor: colors.surfaceVariant },
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  disabledBorder: { borderColor: colors.outlineVariant },
  focusedBorder: { borderWidth: 2, borderColor: colors.primary },
  invalidBorder: { borderWidth: 2, borderColor: colors.error },
  error: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs },
}));
