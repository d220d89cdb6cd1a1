import { getPatientName } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMedicalHistory, usePatient } from '../../hooks/patientFile';
import type { ScreenProps } from '../../navigation/routes';
import { HistorySectionForm } from './HistorySectionForm';

export function HistoryEditorScreen({ route }: ScreenProps<'HistoryEditor'>) {
  const { t } = useTranslation('history');
  const { patientId, section } = route.params;
  const patient = usePatient(patientId).data;
  const query = useMedicalHistory(patientId);

  return (
    <Screen>
      <ScreenHeader title={t(`edit.${section}`)} subtitle={patient ? getPatientName(patient) : undefined} />
      {query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <HistorySectionForm patientId={patientId} section={section} initialText={query.data?.sections[section] ?? ''} />
      )}
    </Screen>
  );
}
