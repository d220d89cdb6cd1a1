import { getBirthDateError, parseBirthDateInput, type BirthDateInput, type PatientFormValues } from '@sorrel/domain';
import { createRef, useCallback, useImperativeHandle, useMemo, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useToday } from '../../hooks/time';
import { isMonthFirst } from '../../i18n/dateConventions';
import { useLocale } from '../../i18n/LocaleProvider';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useFormatters } from '../../i18n/useFormatters';
import { FieldFrame } from '../FieldFrame';
import { useDemographicsFormatter } from '../../hooks/formatters/useDemographicsFormatter';
import { DatePartInput, type DatePart } from './DatePartInput';

const DIGIT_COUNTS: Record<DatePart, number> = { day: 2, month: 2, year: 4 };

type BirthDateFieldProps = Pick<UseFormReturn<PatientFormValues>, 'control' | 'getValues'>;

/** Puts the month first in the regions that write it first. */
function listDateParts(languageTag: string): [DatePart, DatePart, DatePart] {
  return isMonthFirst(languageTag) ? ['month', 'day', 'year'] : ['day', 'month', 'year'];
}

/** Three number inputs. The focus advances as each one fills, and a valid date is repeated below with the age. */
export function BirthDateField({ control, getValues }: BirthDateFieldProps) {
  const { t } = useTranslation('patients');
  const translateError = useErrorTranslator();
  const { languageTag } = useLocale();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const hint = useBirthDateHint(field.value);
  const parts = useMemo(() => listDateParts(languageTag), [languageTag]);
  const [inputRefs] = useState(() => ({
    day: createRef<TextInput>(),
    month: createRef<TextInput>(),
    year: createRef<TextInput>(),
  }));
  useImperativeHandle(field.ref, () => inputRefs[parts[0]].current, [inputRefs, parts]);

  const { onChange } = field;
  const changePart = useCallback(
    (part: DatePart, text: string) => {
      onChange({ ...getValues('birthDate'), [part]: text });
      const nextPart = parts[parts.indexOf(part) + 1];
      if (nextPart && text.length === DIGIT_COUNTS[part]) inputRefs[nextPart].current?.focus();
    },
    [onChange, getValues, parts, inputRefs],
  );

  const error = fieldState.error && translateError(fieldState.error.message);
  return (
    <FieldFrame label={t('form.birthDate')} error={error} hint={hint}>
      <View style={styles.row}>
        {parts.map((part) => (
          <DatePartInput
            key={part}
            ref={inputRefs[part]}
            part={part}
            value={field.value[part]}
            error={error}
            onChange={changePart}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

function useBirthDateHint(input: BirthDateInput): string | undefined {
  const { formatDate } = useFormatters();
  const formatDemographics = useDemographicsFormatter();
  if (getBirthDateError(input, useToday())) return undefined;

  const birthDate = parseBirthDateInput(input);
  return `${formatDate(birthDate)} · ${formatDemographics({ birthDate, sex: null })}`;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 10 } });
