import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { useThemeName } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import {
  createThemedStyles,
  FONTS,
  RADIUS,
  SPACING,
  TEXT_STYLES,
  TOUCH_TARGET_SIZE,
  useColors,
} from './theme';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={themeName}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="onSurfaceVariant"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
