import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { SwitchRow } from '../../../components/SwitchRow';
import { usePregnancyUpdate } from '../../../hooks/patientFile';

interface PregnancyCardProps {
  patientId: string;
  isPregnant: boolean;
  canEdit: boolean;
}

export function PregnancyCard({ patientId, isPregnant, canEdit }: PregnancyCardProps) {
  const { t } = useTranslation('history');
  const { showError } = useSnackbar();
  const update = usePregnancyUpdate();
  const pendingValue = update.isPending ? update.variables.pregnant : undefined;

  return (
    <Card>
      <SwitchRow
        title={t('pregnant.title')}
        description={t('pregnant.description')}
        value={pendingValue ?? isPregnant}
        isDisabled={!canEdit || update.isPending}
        onChange={(pregnant) => update.mutate({ patientId, pregnant }, { onError: showError })}
      />
    </Card>
  );
}
