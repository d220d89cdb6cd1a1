import { getPatientName } from '@sorrel/domain';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission } from '../../auth/PracticeContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { Divider } from '../../components/Divider';
import { ErrorNotice } from '../../components/ErrorNotice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import { TestFileRow } from '../../components/clinical/TestFileRow';
import { TestQueueStatus } from '../../components/clinical/TestQueueStatus';
import { usePatient } from '../../hooks/patientFile';
import { useQueuedTest, useTestResult, useTestResultDeletion } from '../../hooks/testResults';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { styles } from './styles';
import { TestValueRow } from './TestValueRow';

export function TestResultScreen({ navigation, route }: ScreenProps<'TestResult'>) {
  const { patientId, testId } = route.params;
  const { t } = useTranslation(['tests', 'common']);
  const { formatDate } = useFormatters();
  const requestConfirmation = useConfirmation();
  const { showSnackbar } = useSnackbar();
  const canEdit = usePermission('clinical.edit');
  const patient = usePatient(patientId).data;
  const query = useTestResult(patientId, testId);
  const queuedTest = useQueuedTest(testId);
  const deletion = useTestResultDeletion(patientId);
  // A test that this screen deletes stays visible until the screen has closed.
  const testResult = query.data?.voided && !deletion.isPending && !deletion.isSuccess ? null : query.data;

  async function deleteTest() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ testId }, { onSuccess: handleDeleted });
  }

  function handleDeleted() {
    showSnackbar(t('deletion.done'));
    navigation.goBack();
  }

  const footer = canEdit && (
    <>
      <ErrorNotice error={deletion.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('common:actions.edit')}
          isDisabled={deletion.isPending}
          onPress={() => navigation.navigate('TestResultForm', { patientId, testId })}
        />
        {!queuedTest && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('common:actions.delete')}
            isBusy={deletion.isPending}
            onPress={() => void deleteTest()}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={patient ? getPatientName(patient) : undefined} />
      {testResult ? (
        <ScreenContent footer={footer}>
          <View style={styles.heading}>
            <AppText role="heading" variant="title" maxFontSizeMultiplier={1.6}>
              {testResult.name || t('title')}
            </AppText>
            <AppText variant="secondary">{formatDate(testResult.takenOn)}</AppText>
          </View>
          {queuedTest && <TestQueueStatus item={queuedTest} onDiscard={navigation.goBack} />}
          {testResult.fileKey !== null && (
            <TestFileRow fileKey={testResult.fileKey} contentType={testResult.fileContentType} name={testResult.name} />
          )}
          {testResult.values.length > 0 && (
            <Card style={styles.valueList}>
              {testResult.values.map((testValue, index) => (
                <Fragment key={index}>
                  {index > 0 && <Divider />}
                  <TestValueRow testValue={testValue} />
                </Fragment>
              ))}
            </Card>
          )}
        </ScreenContent>
      ) : (
        <QueryFallback query={{ ...query, data: testResult }} />
      )}
    </Screen>
  );
}
