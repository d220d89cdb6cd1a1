import { useNavigation } from '@react-navigation/native';
import type { Patient, TestResult } from '@sorrel/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../auth/PracticeContext';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { QueryList } from '../../../components/QueryList';
import { useTestResultCaching, useTestResultRows } from '../../../hooks/testResults';
import { TestResultRow } from './TestResultRow';

export function TestsSegment({ patient }: { patient: Patient }) {
  const { t } = useTranslation('tests');
  const navigation = useNavigation();
  const canEdit = usePermission('clinical.edit');
  const query = useTestResultRows(patient.id);
  const preloadTestResult = useTestResultCaching();

  const openTest = useCallback(
    (testResult: TestResult) => {
      preloadTestResult(testResult);
      navigation.navigate('TestResult', { patientId: testResult.patientId, testId: testResult.id });
    },
    [navigation, preloadTestResult],
  );
  const addAction = {
    label: t('add'),
    onPress: () => navigation.navigate('TestResultForm', { patientId: patient.id }),
  };
  const hasActionButton = canEdit && query.data?.length !== 0;

  return (
    <>
      <QueryList
        query={query}
        hasActionButton={hasActionButton}
        renderItem={({ item }) => <TestResultRow testResult={item} onPress={openTest} />}
        ListHeaderComponent={
          query.isPartial ? <Notice icon="cloud-off-outline" tone="textSecondary" message={t('partialList')} /> : null
        }
        emptyState={
          <EmptyState
            icon="flask-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={canEdit ? addAction : undefined}
          />
        }
      />
      {hasActionButton && <ActionButton {...addAction} />}
    </>
  );
}
