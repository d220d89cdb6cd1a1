import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { createThemedStyles, TEXT_VARIANTS, useTheme } from '../theme';
import { useFieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const DEBOUNCE_DELAY_MS = 250;

interface SearchFieldProps {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  /** Called when typing pauses, and at once when the field is submitted or cleared. */
  onSearch(text: string): void;
}

/** Holds the typed text itself, so that a keystroke renders only this field. */
export function SearchField({ label, placeholder, onSearch }: SearchFieldProps) {
  const { t } = useTranslation('patients');
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_DELAY_MS);

  function changeText(nextText: string) {
    setText(nextText);
    scheduleSearch(nextText);
    if (nextText === '') scheduleSearch.flush();
  }

  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => scheduleSearch.flush()}
        returnKeyType="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label={t('search.clear')}
          color="textSecondary"
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 8,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
}));
