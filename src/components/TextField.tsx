import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { TEXT_VARIANTS, useTheme } from '../theme';
import { AppText } from './AppText';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  ref?: Ref<TextInput>;
  /** A unit shown after the value. */
  suffix?: string;
  /** A control inside the box, at its trailing edge. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  labelAccessory,
  suffix,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const fieldStyles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} error={error} hint={hint} labelAccessory={labelAccessory}>
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focusedBox, error !== undefined && fieldStyles.invalidBox]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, { color: colors.text }, style]}
        />
        {suffix !== undefined && (
          <AppText variant="secondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 12,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
  suffix: { paddingRight: 14 },
});
