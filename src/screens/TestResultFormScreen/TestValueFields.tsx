import { getReferenceRangeStatus, type TestValue } from '@sorrel/domain';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ControlledTextField } from '../../components/ControlledTextField';
import { IconButton } from '../../components/IconButton';
import { ReferenceRangeBadge } from '../../components/clinical/ReferenceRangeBadge';
import { useStyles } from './styles';
import type { TestResultFormHandle } from './useTestResultForm';

interface TestValueFieldsProps extends Pick<TestResultFormHandle, 'control' | 'setFocus'> {
  index: number;
  onRemove(index: number): void;
}

function WatchedRangeBadge({ control, index }: Pick<TestValueFieldsProps, 'control' | 'index'>) {
  const [value = '', referenceRange = ''] = useWatch({
    control,
    name: [`values.${index}.value`, `values.${index}.referenceRange`],
  });
  return <ReferenceRangeBadge status={getReferenceRangeStatus({ value, referenceRange })} />;
}

export const TestValueFields = memo(function TestValueFields({
  control,
  setFocus,
  index,
  onRemove,
}: TestValueFieldsProps) {
  const { t } = useTranslation('tests');
  const styles = useStyles();
  const number = index + 1;

  function getFieldProps(field: keyof TestValue, nextField?: keyof TestValue) {
    const label = t(`form.valueFields.${field}`);
    return {
      control,
      name: `values.${index}.${field}` as const,
      label,
      'aria-label': t('form.fieldOfValue', { field: label, number }),
      autoCorrect: false,
      autoCapitalize: field === 'name' ? ('sentences' as const) : ('none' as const),
      onNext: nextField && (() => setFocus(`values.${index}.${nextField}`)),
    };
  }

  // A result or a range can contain a comparison sign or a word, which a decimal keypad lacks.
  return (
    <View style={styles.valueGroup}>
      <View style={styles.valueHeader}>
        <AppText variant="secondary" style={styles.valueTitle}>
          {t('form.valueNumber', { number })}
        </AppText>
        <View>
          <WatchedRangeBadge control={control} index={index} />
        </View>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('form.removeValue', { number })}
          onPress={() => onRemove(index)}
        />
      </View>
      <ControlledTextField {...getFieldProps('name', 'value')} />
      <View style={styles.fieldRow}>
        <View style={styles.fieldCell}>
          <ControlledTextField {...getFieldProps('value', 'unit')} keyboardType="numbers-and-punctuation" />
        </View>
        <View style={styles.fieldCell}>
          <ControlledTextField {...getFieldProps('unit', 'referenceRange')} />
        </View>
      </View>
      <ControlledTextField
        {...getFieldProps('referenceRange')}
        keyboardType="numbers-and-punctuation"
        placeholder={t('form.rangePlaceholder')}
      />
    </View>
  );
});
