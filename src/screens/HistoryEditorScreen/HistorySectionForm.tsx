import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { calculateTextRevision, clinicalTextField, type HistorySection } from '@sorrel/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { ConflictSheet } from '../../components/ConflictSheet';
import { ControlledTextField } from '../../components/ControlledTextField';
import { SaveFooter } from '../../components/SaveFooter';
import { ScreenContent } from '../../components/ScreenContent';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useHistorySectionCaching } from '../../hooks/patientFile';
import { useRevisionedSave } from '../../hooks/useRevisionedSave';
import { styles } from './styles';

const formSchema = object({ text: clinicalTextField });

interface HistorySectionFormProps {
  patientId: string;
  section: HistorySection;
  initialText: string;
}

export function HistorySectionForm({ patientId, section, initialText }: HistorySectionFormProps) {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const form = useForm({ resolver: yupResolver(formSchema), defaultValues: { text: initialText } });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const save = useRevisionedSave('updateHistorySection', calculateTextRevision(initialText));
  const cacheHistorySection = useHistorySectionCaching(patientId, section);
  const label = t(`sections.${section}`);

  function showSavedText(text: string) {
    void cacheHistorySection(text);
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(({ text }) =>
    save.sendRequest(
      (baseRevision) => ({ patientId, edit: { section, text, baseRevision } }),
      () => showSavedText(text),
    ),
  );

  function saveChosenText({ text }: { text: string }) {
    save.resolveConflict();
    form.setValue('text', text, { shouldDirty: true });
    void submitForm();
  }

  return (
    <>
      <ScreenContent footer={<SaveFooter error={save.error} isSaving={save.isSaving} onSave={submitForm} />}>
        <ControlledTextField
          control={form.control}
          name="text"
          label={label}
          placeholder={t(`placeholders.${section}`)}
          multiline
          autoFocus
          readOnly={save.isSaving}
          style={styles.input}
        />
      </ScreenContent>
      {save.storedTexts && (
        <ConflictSheet
          fields={[
            { name: 'text', label, localText: form.getValues('text'), storedText: save.storedTexts[section] ?? '' },
          ]}
          onResolve={saveChosenText}
          onClose={save.dismissConflict}
        />
      )}
    </>
  );
}
