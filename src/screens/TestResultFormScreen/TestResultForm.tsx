import { useNavigation } from '@react-navigation/native';
import type { TestResult, TestValue } from '@sorrel/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FileSourceSheet } from '../../components/files/FileSourceSheet';
import { ScreenContent } from '../../components/ScreenContent';
import { TestFileRow } from '../../components/clinical/TestFileRow';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useTestResultSaver } from '../../hooks/testResults';
import { useStyles } from './styles';
import { TestResultFields } from './TestResultFields';
import { useTestFile } from './useTestFile';
import { useTestResultForm } from './useTestResultForm';

interface TestResultFormProps {
  patientId: string;
  patientName: string;
  /** Null for a new test. */
  initialTest: TestResult | null;
}

function hasText(testValue: TestValue): boolean {
  return Object.values(testValue).some((text) => text.trim() !== '');
}

export function TestResultForm({ patientId, patientName, initialTest }: TestResultFormProps) {
  const { t } = useTranslation(['tests', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { clock } = useDependencies();
  const saveTestResult = useTestResultSaver();
  const [newTestId] = useState(() => createUuid());
  const [saveError, setSaveError] = useState<unknown>();
  const [isPickingFile, setIsPickingFile] = useState(false);
  const { control, setFocus, getValues, setValue, handleSubmit, formState } = useTestResultForm(initialTest);
  const { fileKey, fileContentType, fileName, isFileChanged, setPickedFile, transferFile } = useTestFile(initialTest);
  const hasValues = useWatch({ control, name: 'values', compute: (values) => values.some(hasText) });
  const allowLeaving = useLeaveGuard(formState.isDirty || isFileChanged);

  const { errors, isSubmitted } = formState;
  const isEmpty = !hasValues && fileKey === null;
  const contentError = isSubmitted && isEmpty ? 'test_empty' : (errors.values?.root ?? errors.values)?.message;

  async function enqueueTest(fields: Pick<TestResult, 'name' | 'takenOn' | 'values'>) {
    if (fields.values.length === 0 && fileKey === null) return;
    const { id, createdAt } = initialTest ?? { id: newTestId, createdAt: clock.getNow() };
    const testResult = { ...fields, id, patientId, fileKey, fileContentType, createdAt, voided: false };
    await transferFile((file) => saveTestResult({ testResult, file }, patientName));
    allowLeaving();
    navigation.goBack();
  }

  function submitForm() {
    const values = getValues('values');
    if (!values.every(hasText)) setValue('values', values.filter(hasText), { shouldDirty: true });
    return handleSubmit(enqueueTest)().catch(setSaveError);
  }

  return (
    <ScreenContent
      footer={
        <>
          <ErrorNotice error={contentError ?? saveError} />
          <Button label={t('common:actions.save')} onPress={submitForm} />
        </>
      }
    >
      <TestResultFields control={control} setFocus={setFocus} />
      <View style={styles.section}>
        <AppText role="heading" variant="label">
          {t('form.file')}
        </AppText>
        {fileKey === null ? (
          <Button
            variant="secondary"
            icon="paperclip"
            label={t('form.attachFile')}
            onPress={() => setIsPickingFile(true)}
          />
        ) : (
          <TestFileRow
            fileKey={fileKey}
            contentType={fileContentType}
            name={fileName}
            onRemove={() => setPickedFile(null)}
          />
        )}
      </View>
      {isPickingFile && (
        <FileSourceSheet parentType="test" onPick={setPickedFile} onClose={() => setIsPickingFile(false)} />
      )}
    </ScreenContent>
  );
}
