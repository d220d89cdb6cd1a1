import { useNavigation } from '@react-navigation/native';
import type { Instant, TestResult } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../../auth/PracticeContext';
import { useFormResponseOpener } from '../../../hooks/formResponses';
import { useTestResultCaching } from '../../../hooks/testResults';
import { listNewTests } from './listNewTests';
import { SummaryRow } from './SummaryRow';
import { UnavailableRow } from './UnavailableRow';
import type { SummaryPartProps } from './useSummaryQueries';

const MAX_ROW_COUNT = 3;

/** The tests and forms that arrived after `since`. */
export function NewRecordRows({ patientId, queries: { tests, forms }, since }: SummaryPartProps & { since: Instant }) {
  const { t } = useTranslation('visitSummary');
  const navigation = useNavigation();
  const { timezone } = usePractice().practice;
  const preloadTestResult = useTestResultCaching();
  const openFormResponse = useFormResponseOpener();
  const newTests = listNewTests(tests.data ?? [], since, timezone);
  const newForms = forms.data?.filter(({ submittedAt }) => submittedAt > since) ?? [];

  function openTestResult(testResult: TestResult) {
    preloadTestResult(testResult);
    navigation.navigate('TestResult', { patientId, testId: testResult.id });
  }

  function openSegment(segment: 'tests' | 'forms') {
    navigation.navigate('PatientFile', { patientId, segment });
  }

  return (
    <>
      {!tests.data && <UnavailableRow caption={t('parts.tests')} query={tests} />}
      {newTests.slice(0, MAX_ROW_COUNT).map((testResult) => (
        <SummaryRow
          key={testResult.id}
          icon="flask-outline"
          text={t('newTest', { name: testResult.name })}
          onPress={() => openTestResult(testResult)}
        />
      ))}
      {newTests.length > MAX_ROW_COUNT && (
        <SummaryRow icon="dots-horizontal" text={t('moreTests')} onPress={() => openSegment('tests')} />
      )}
      {!forms.data && <UnavailableRow caption={t('parts.forms')} query={forms} />}
      {newForms.slice(0, MAX_ROW_COUNT).map((response) => (
        <SummaryRow
          key={response.id}
          icon="clipboard-text-outline"
          text={t('newForm', { name: response.formTitle })}
          onPress={() => openFormResponse(response)}
        />
      ))}
      {newForms.length > MAX_ROW_COUNT && (
        <SummaryRow icon="dots-horizontal" text={t('moreForms')} onPress={() => openSegment('forms')} />
      )}
    </>
  );
}
