import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/SnackbarProvider';
import { usePatientUpdate } from '../../hooks/patientFile';
import { styles } from './styles';

interface ArchivedPatientNoticeProps {
  patientId: string;
  onRestored(): void;
}

/** Restores a returning patient without leaving the form. `schedule.edit` permits both booking and restoring. */
export function ArchivedPatientNotice({ patientId, onRestored }: ArchivedPatientNoticeProps) {
  const { t } = useTranslation(['booking', 'patientFile']);
  const { showSnackbar, showError } = useSnackbar();
  const restoration = usePatientUpdate();

  async function restorePatient() {
    await restoration.mutateAsync({ patientId, archived: false });
    showSnackbar(t('patientFile:restore.done'));
    onRestored();
  }

  return (
    <Notice icon="archive-outline" tone="warning" message={t('patientArchived')}>
      <Button
        isCompact
        variant="secondary"
        label={t('patientFile:restore.action')}
        icon="archive-arrow-up-outline"
        onPress={() => restorePatient().catch(showError)}
        style={styles.restoreButton}
      />
    </Notice>
  );
}
