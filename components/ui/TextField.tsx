import { useState, type Ref } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';

import { useThemeName } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { FIELD_HEIGHT, FieldFrame, type FieldProps } from './FieldFrame';
import { SPACING, TEXT_STYLES, useColors } from './theme';

type InputProps = Pick<
  TextInputProps,
  | 'placeholder'
  | 'multiline'
  | 'numberOfLines'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'keyboardType'
  | 'returnKeyType'
  | 'submitBehavior'
  | 'selectTextOnFocus'
  | 'onSubmitEditing'
>;

interface TextFieldProps extends FieldProps, InputProps {
  value: string;
  onChangeText: (value: string) => void;
  /** For cable IDs: the monospace font, with autocorrect off. */
  monospace?: boolean;
  ref?: Ref<NativeTextInput>;
}

const MULTILINE_HEIGHT = 88;
/** A longer cable ID takes the smaller font, in which 30 characters fit a 320 dp screen. */
const MAX_FULL_SIZE_ID_LENGTH = 24;

/** It has no `maxLength`, which would cut pasted text silently. The schema reports the limit. */
export function TextField({
  label,
  error,
  invalid,
  disabled,
  style,
  monospace,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const labelHeight = TEXT_STYLES.label.lineHeight * useWindowDimensions().fontScale;
  const textStyle = TEXT_STYLES[monospace ? 'cableId' : 'body'];
  const isLongId = monospace && inputProps.value.length > MAX_FULL_SIZE_ID_LENGTH;
  const { fontSize } = isLongId ? TEXT_STYLES.secondary : textStyle;
  return (
    <FieldFrame
      error={error}
      invalid={invalid}
      disabled={disabled}
      isFocused={isFocused}
      style={style}
    >
      <TextInput
        autoCorrect={!monospace}
        spellCheck={!monospace}
        autoComplete="off"
        {...inputProps}
        dense
        aria-label={label}
        editable={!disabled}
        keyboardAppearance={themeName}
        placeholderTextColor={colors.onSurfaceVariant}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={0}
        underlineStyle={styles.underline}
        style={styles.container}
        contentStyle={[
          styles.input,
          { fontFamily: textStyle.fontFamily, fontSize, paddingTop: SPACING.sm + labelHeight },
          inputProps.multiline && styles.multilineInput,
        ]}
      />
      <View style={styles.label} aria-hidden>
        <AppText variant="label" color="onSurfaceVariant" numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: 'transparent', paddingHorizontal: 0 },
  underline: { display: 'none' },
  input: {
    minHeight: FIELD_HEIGHT,
    height: 'auto',
    minWidth: 0,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
  },
  multilineInput: { minHeight: MULTILINE_HEIGHT },
  label: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.md,
    right: SPACING.xs,
    pointerEvents: 'none',
  },
});
