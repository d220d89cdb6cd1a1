import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { useShortDateFormatter } from '../../../hooks/formatters/useShortDateFormatter';
import { NewRecordRows } from './NewRecordRows';
import { styles } from './styles';
import { SummaryRow } from './SummaryRow';
import { UnavailableRow } from './UnavailableRow';
import type { SummaryPartProps } from './useSummaryQueries';

export function LastConsultationCard({ patientId, queries }: SummaryPartProps) {
  const { t } = useTranslation('visitSummary');
  const navigation = useNavigation();
  const formatShortDate = useShortDateFormatter();
  const consultation = queries.consultations.data?.[0];

  if (!consultation) {
    // Without the consultation's date, it is also unknown which tests and forms are new.
    const caption = [t('parts.consultation'), t('parts.tests'), t('parts.forms')].join(' · ');
    return (
      <Card style={styles.rowGroup}>
        <UnavailableRow caption={caption} query={queries.consultations} />
      </Card>
    );
  }

  const { id: consultationId, signedAt, assessment } = consultation;
  return (
    <Card style={styles.rowGroup}>
      <SummaryRow
        caption={[t('parts.consultation'), signedAt && formatShortDate(signedAt)].filter(Boolean).join(' · ')}
        text={assessment}
        placeholder={t('noAssessment')}
        onPress={() => navigation.navigate('Consultation', { consultationId, patientId })}
      />
      <NewRecordRows patientId={patientId} queries={queries} since={signedAt ?? 0} />
    </Card>
  );
}
