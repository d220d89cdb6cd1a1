import type { TestValue } from '@sorrel/domain';
import { memo } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { DateTimeField } from '../../components/DateTimeField';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useStyles } from './styles';
import { TestValueFields } from './TestValueFields';
import type { TestResultFormHandle } from './useTestResultForm';

const BLANK_VALUE: TestValue = { name: '', value: '', unit: '', referenceRange: '' };

export const TestResultFields = memo(function TestResultFields({
  control,
  setFocus,
}: Pick<TestResultFormHandle, 'control' | 'setFocus'>) {
  const { t } = useTranslation('tests');
  const styles = useStyles();
  const translateError = useErrorTranslator();
  const { fields, append, remove } = useFieldArray({ control, name: 'values' });

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
      />
      <Controller
        control={control}
        name="takenOn"
        render={({ field, fieldState: { error } }) => (
          <DateTimeField
            mode="date"
            label={t('form.takenOn')}
            value={field.value}
            onChange={field.onChange}
            error={error && translateError(error.message)}
          />
        )}
      />
      <View style={styles.section}>
        <AppText role="heading" variant="label">
          {t('form.values')}
        </AppText>
        {fields.map((field, index) => (
          <TestValueFields key={field.id} control={control} setFocus={setFocus} index={index} onRemove={remove} />
        ))}
        <Button variant="secondary" icon="plus" label={t('form.addValue')} onPress={() => append(BLANK_VALUE)} />
      </View>
    </>
  );
});
