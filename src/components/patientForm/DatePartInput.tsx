import type { BirthDateInput } from '@sorrel/domain';
import { memo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { TEXT_VARIANTS, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { useFieldStyles } from '../FieldFrame';

export type DatePart = keyof BirthDateInput;

interface DatePartInputProps {
  ref: Ref<TextInput>;
  part: DatePart;
  value: string;
  /** The translated error of the whole date. */
  error: string | undefined;
  onChange(part: DatePart, text: string): void;
}

export const DatePartInput = memo(function DatePartInput({ ref, part, value, error, onChange }: DatePartInputProps) {
  const { t } = useTranslation('patients');
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`form.dateParts.${part}`);

  return (
    <View style={[styles.column, part === 'year' && styles.yearColumn]}>
      <AppText aria-hidden variant="caption">
        {label}
      </AppText>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={error ?? t('form.birthDate')}
        placeholder={t(`form.datePlaceholders.${part}`)}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardType="number-pad"
        autoComplete="off"
        selectTextOnFocus
        value={value}
        onChangeText={(text) => onChange(part, text)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
          styles.input,
          { color: colors.text },
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  column: { flex: 2, gap: 4 },
  yearColumn: { flex: 3 },
  input: { paddingHorizontal: 8, paddingVertical: 12, textAlign: 'center', fontSize: TEXT_VARIANTS.body.fontSize },
});
