import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission } from '../../../auth/PracticeContext';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { NewRecordRows } from './NewRecordRows';
import { styles } from './styles';
import { SummaryRow } from './SummaryRow';
import type { SummaryPartProps } from './useSummaryQueries';

const INTAKE_SECTIONS = ['allergies', 'conditions', 'medications'] as const;

/** Shown when the patient has no signed consultation: what they sent in advance, and what the file still lacks. */
export function FirstVisitCard({ patientId, queries }: SummaryPartProps) {
  const { t } = useTranslation('visitSummary');
  const navigation = useNavigation();
  const canEdit = usePermission('clinical.edit');
  const history = queries.history.data;
  const lacksHistory = history !== undefined && INTAKE_SECTIONS.some((section) => !history?.sections[section].trim());

  return (
    <Card style={styles.rowGroup}>
      <View style={styles.firstVisitHeader}>
        <AppText role="heading" variant="bodyStrong">
          {t('firstVisit.title')}
        </AppText>
        <AppText variant="secondary">{t('firstVisit.message')}</AppText>
      </View>
      <NewRecordRows patientId={patientId} queries={queries} since={0} />
      {canEdit && lacksHistory && (
        <SummaryRow
          icon="comment-question-outline"
          text={t('firstVisit.history')}
          onPress={() => navigation.navigate('PatientFile', { patientId, segment: 'history' })}
        />
      )}
      {canEdit && queries.measurements.data?.length === 0 && (
        <SummaryRow
          icon="scale-bathroom"
          text={t('firstVisit.measurements')}
          onPress={() => navigation.navigate('MeasurementForm', { patientId })}
        />
      )}
    </Card>
  );
}
