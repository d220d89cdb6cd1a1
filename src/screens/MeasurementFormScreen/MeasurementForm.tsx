import { yupResolver } from '@hookform/resolvers/yup';
import { getCalendarDate, mapMeasurementFields, type Measurement } from '@sorrel/domain';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { usePractice } from '../../auth/PracticeContext';
import { AppText } from '../../components/AppText';
import { DateTimeField } from '../../components/DateTimeField';
import { MeasurementFields } from '../../components/clinical/MeasurementFields';
import { ScreenContent } from '../../components/ScreenContent';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useToday } from '../../hooks/time';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useFormatters } from '../../i18n/useFormatters';
import { buildFormSchema, replaceDate, type MeasurementFormValues } from './formValues';
import { MeasurementFormActions } from './MeasurementFormActions';

interface MeasurementFormProps {
  patientId: string;
  /** Undefined for a new entry. */
  measurement: Measurement | undefined;
}

export function MeasurementForm({ patientId, measurement }: MeasurementFormProps) {
  const { t } = useTranslation('measurements');
  const translateError = useErrorTranslator();
  const { formatDecimal } = useFormatters();
  const { clock } = useDependencies();
  const { timezone } = usePractice().practice;
  const [initialEntry] = useState(() => measurement ?? { id: createUuid(), takenAt: clock.getNow() });

  /** `String` round-trips every number, so that saving an untouched field changes nothing. */
  function formatInput(value: number | null | undefined): string {
    const decimalSeparator = formatDecimal(0.5).includes(',') ? ',' : '.';
    return String(value ?? '').replace('.', decimalSeparator);
  }

  const form = useForm<MeasurementFormValues>({
    resolver: yupResolver(buildFormSchema(useToday())),
    defaultValues: {
      date: getCalendarDate(initialEntry.takenAt, timezone),
      ...mapMeasurementFields((field) => formatInput(measurement?.[field])),
    },
  });
  const date = useWatch({ control: form.control, name: 'date' });
  const entry = {
    patientId,
    measurementId: initialEntry.id,
    takenAt: replaceDate(initialEntry.takenAt, date, timezone),
  };

  return (
    <ScreenContent footer={<MeasurementFormActions form={form} entry={entry} measurement={measurement} />}>
      <AppText variant="secondary">{measurement?.consultationId ? t('form.consultationHint') : t('form.hint')}</AppText>
      <MeasurementFields control={form.control} setFocus={form.setFocus} {...entry} />
      <Controller
        control={form.control}
        name="date"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={t('form.date')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && translateError(fieldState.error.message)}
          />
        )}
      />
    </ScreenContent>
  );
}
