import { SEXES, type PatientFormValues } from '@sorrel/domain';
import { memo } from 'react';
import { useController, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../ChipGroup';
import { ControlledTextField } from '../ControlledTextField';
import { FieldFrame } from '../FieldFrame';
import { BirthDateField } from './BirthDateField';

type PatientFieldsProps = Pick<UseFormReturn<PatientFormValues>, 'control' | 'getValues' | 'setFocus'>;

/** Memoized, so that a change of the form's dirty or saving state renders no input. */
export const PatientFields = memo(function PatientFields({ control, getValues, setFocus }: PatientFieldsProps) {
  const { t } = useTranslation('patients');
  // Autofill would offer the user's own details, not the patient's.
  const fieldProps = { control, autoComplete: 'off', autoCorrect: false } as const;

  return (
    <>
      <ControlledTextField
        {...fieldProps}
        name="firstName"
        label={t('form.firstName')}
        autoCapitalize="words"
        onNext={() => setFocus('lastName')}
      />
      <ControlledTextField
        {...fieldProps}
        name="lastName"
        label={t('form.lastName')}
        autoCapitalize="words"
        onNext={() => setFocus('birthDate')}
      />
      <BirthDateField control={control} getValues={getValues} />
      <SexField control={control} />
      <ControlledTextField
        {...fieldProps}
        name="phone"
        label={t('form.phone')}
        placeholder={t('form.optional')}
        keyboardType="phone-pad"
        onNext={() => setFocus('email')}
      />
      <ControlledTextField
        {...fieldProps}
        name="email"
        label={t('form.email')}
        placeholder={t('form.optional')}
        keyboardType="email-address"
        autoCapitalize="none"
        returnKeyType="done"
      />
    </>
  );
});

function SexField({ control }: { control: Control<PatientFormValues> }) {
  const { t } = useTranslation('patients');
  const { field, fieldState } = useController({ control, name: 'sex' });
  return (
    <FieldFrame label={t('form.sex')} error={fieldState.error && t('form.sexRequired')}>
      <ChipGroup
        options={SEXES.map((value) => ({ value, label: t(`sexes.${value}`) }))}
        value={field.value ?? null}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
