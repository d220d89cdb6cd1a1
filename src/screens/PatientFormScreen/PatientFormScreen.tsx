import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePatient } from '../../hooks/patientFile';
import type { ScreenProps } from '../../navigation/routes';
import { EditPatientForm } from './EditPatientForm';
import { NewPatientForm } from './NewPatientForm';

export function PatientFormScreen({ route }: ScreenProps<'PatientForm'>) {
  const { t } = useTranslation('patients');
  const { patientId } = route.params;
  return (
    <Screen>
      <ScreenHeader title={t(patientId ? 'edit' : 'add')} />
      {patientId ? <StoredPatientForm patientId={patientId} /> : <NewPatientForm />}
    </Screen>
  );
}

function StoredPatientForm({ patientId }: { patientId: string }) {
  const query = usePatient(patientId);
  return query.data ? <EditPatientForm patient={query.data} /> : <QueryFallback query={query} />;
}
