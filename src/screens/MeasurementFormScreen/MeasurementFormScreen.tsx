import { getPatientName } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePatient } from '../../hooks/patientFile';
import { useMeasurements } from '../../hooks/useMeasurements';
import type { ScreenProps } from '../../navigation/routes';
import { MeasurementForm } from './MeasurementForm';

export function MeasurementFormScreen({ route }: ScreenProps<'MeasurementForm'>) {
  const { patientId, measurementId } = route.params;
  const { t } = useTranslation('measurements');
  const patient = usePatient(patientId).data;
  const measurementsQuery = useMeasurements(patientId);
  const measurement = measurementsQuery.data?.find(({ id }) => id === measurementId);
  const isMissing = measurementsQuery.data !== undefined && measurementId !== undefined && !measurement;

  return (
    <Screen>
      <ScreenHeader
        title={measurementId ? t('form.correct') : t('add')}
        subtitle={patient ? getPatientName(patient) : undefined}
      />
      {measurementsQuery.data && !isMissing ? (
        <MeasurementForm patientId={patientId} measurement={measurement} />
      ) : (
        <QueryFallback query={{ ...measurementsQuery, data: isMissing ? null : undefined }} />
      )}
    </Screen>
  );
}
