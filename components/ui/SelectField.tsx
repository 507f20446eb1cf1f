import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FIELD_HEIGHT, FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { SPACING } from './theme';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string;
  /** Opens the picker. */
  onPress: () => void;
}

export function SelectField({ label, value, onPress, ...frameProps }: SelectFieldProps) {
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        label={`${label}: ${value}`}
        onPress={onPress}
        disabled={frameProps.disabled}
        style={styles.field}
      >
        <View style={styles.text}>
          <AppText variant="label" color="onSurfaceVariant">
            {label}
          </AppText>
          <AppText>{value}</AppText>
        </View>
        <Icon name="chevron-down" size={22} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
