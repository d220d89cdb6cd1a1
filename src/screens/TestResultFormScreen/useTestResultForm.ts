import { yupResolver } from '@hookform/resolvers/yup';
import { calendarDateField, testResultFormSchema, toMessage, type TestResult } from '@sorrel/domain';
import { useForm } from 'react-hook-form';
import { useToday } from '../../hooks/time';

export function useTestResultForm(initialTest: TestResult | null) {
  const today = useToday();
  const takenOn = calendarDateField.test('not-in-future', toMessage('date_in_future'), (date) => date <= today);
  return useForm({
    resolver: yupResolver(testResultFormSchema.shape({ takenOn })),
    defaultValues: {
      name: initialTest?.name ?? '',
      takenOn: initialTest?.takenOn ?? today,
      values: initialTest?.values ?? [],
    },
  });
}

export type TestResultFormHandle = ReturnType<typeof useTestResultForm>;
