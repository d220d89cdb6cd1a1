import { patientSchema } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePatient } from '../../hooks/patientFile';
import type { ScreenProps } from '../../navigation/routes';
import { PatientActions } from './PatientActions';
import { PatientHeader } from './PatientHeader';
import { PatientSegments } from './PatientSegments';
import { styles } from './styles';

export function PatientFileScreen({ route }: ScreenProps<'PatientFile'>) {
  const { t } = useTranslation('patientFile');
  const { patientId, segment } = route.params;
  const practiceId = usePractice().practice.id;
  const query = usePatient(patientId);
  const isLoading = query.data === undefined && !query.error;
  // While the patient loads, the file mounts hidden with a blank record, so its queries share the round trip.
  const patient = isLoading ? patientSchema.cast({ id: patientId, practiceId }) : query.data;

  return (
    <Screen>
      {!query.data && (
        <>
          <ScreenHeader title={t('title')} />
          <QueryFallback query={query} />
        </>
      )}
      {patient && (
        <View style={isLoading ? styles.hidden : styles.file}>
          <PatientHeader patient={patient} />
          <PatientActions patient={patient} />
          <PatientSegments patient={patient} initialSegmentName={segment} />
        </View>
      )}
    </Screen>
  );
}
