import type { Appointment, Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission } from '../../../auth/PracticeContext';
import { AllergyNotice } from '../../../components/clinical/AllergyNotice';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { QueryFallback } from '../../../components/QueryFallback';
import { WeightLossLine } from '../../../components/clinical/WeightLossLine';
import { useIndicators } from '../../../hooks/measurements';
import { usePatient } from '../../../hooks/patientFile';
import { FirstVisitCard } from './FirstVisitCard';
import { HistoryAndPlanCard } from './HistoryAndPlanCard';
import { LastConsultationCard } from './LastConsultationCard';
import { LatestMeasurements } from './LatestMeasurements';
import { styles } from './styles';
import { SummaryRow } from './SummaryRow';
import { UnavailableRow } from './UnavailableRow';
import { useSummaryQueries } from './useSummaryQueries';

/** Requests nothing without `clinical.view`. */
export function VisitSummary({ appointment }: { appointment: Appointment }) {
  return usePermission('clinical.view') ? <ClinicalSummary appointment={appointment} /> : null;
}

function ClinicalSummary({ appointment: { patientId, state } }: { appointment: Appointment }) {
  const { t } = useTranslation(['visitSummary', 'history']);
  const patientQuery = usePatient(patientId);
  const queries = useSummaryQueries(patientId);
  const { history, measurements, consultations } = queries;
  const partProps = { patientId, queries };
  const isFirstVisit = consultations.data?.length === 0;

  if (patientQuery.data === null || patientQuery.error?.reason === 'not_allowed') return null;
  if (Object.values(queries).every(({ data, error }) => data === undefined && !error)) {
    return <QueryFallback query={history} />;
  }
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="heading">
        {state === 'pending' || state === 'confirmed' ? t('title') : t('closedTitle')}
      </AppText>
      <AllergyNotice patientId={patientId} />
      {history.data?.pregnant && <Badge icon="human-pregnant" tone="info" label={t('history:pregnant.title')} />}
      {!measurements.data && (
        <Card style={styles.rowGroup}>
          <UnavailableRow caption={t('parts.measurements')} query={measurements} />
        </Card>
      )}
      {measurements.data?.length === 0 && !isFirstVisit && (
        <Card style={styles.rowGroup}>
          <SummaryRow icon="scale-bathroom" placeholder={t('noMeasurements')} />
        </Card>
      )}
      {measurements.data && <LatestMeasurements rows={measurements.data} />}
      {patientQuery.data && <PatientWeightLoss patient={patientQuery.data} />}
      {isFirstVisit ? <FirstVisitCard {...partProps} /> : <LastConsultationCard {...partProps} />}
      <HistoryAndPlanCard {...partProps} omitsBlankSections={isFirstVisit} />
    </View>
  );
}

function PatientWeightLoss({ patient }: { patient: Patient }) {
  const weightLoss = useIndicators(patient)?.weightLoss;
  return weightLoss ? <WeightLossLine weightLoss={weightLoss} /> : null;
}
