import { getPatientName } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePatient } from '../../hooks/patientFile';
import { useTestResult } from '../../hooks/testResults';
import type { ScreenProps } from '../../navigation/routes';
import { TestResultForm } from './TestResultForm';

function ExistingTestForm({ testId, ...formProps }: { testId: string; patientId: string; patientName: string }) {
  const query = useTestResult(formProps.patientId, testId);
  // The first result is kept, so that a later change to the query cannot unmount the form and its text.
  const [initialTest, setInitialTest] = useState(query.data);
  if (!initialTest && query.data) setInitialTest(query.data);

  return initialTest ? <TestResultForm {...formProps} initialTest={initialTest} /> : <QueryFallback query={query} />;
}

export function TestResultFormScreen({ route }: ScreenProps<'TestResultForm'>) {
  const { patientId, testId } = route.params;
  const { t } = useTranslation(['tests', 'common']);
  const patient = usePatient(patientId).data;
  const patientName = patient ? getPatientName(patient) : t('common:patient');

  return (
    <Screen>
      <ScreenHeader title={t(testId ? 'edit' : 'add')} subtitle={patientName} />
      {testId ? (
        <ExistingTestForm patientId={patientId} patientName={patientName} testId={testId} />
      ) : (
        <TestResultForm patientId={patientId} patientName={patientName} initialTest={null} />
      )}
    </Screen>
  );
}
