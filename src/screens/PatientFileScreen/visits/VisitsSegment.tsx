import { useNavigation } from '@react-navigation/native';
import type { Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../auth/PracticeContext';
import { AppointmentCard } from '../../../components/appointments/AppointmentCard';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { useMemberNames } from '../../../hooks/practices';
import { useVisitRows, type VisitRow } from './useVisitRows';

export function VisitsSegment({ patient }: { patient: Patient }) {
  const { t } = useTranslation('appointment');
  const navigation = useNavigation();
  const getMemberName = useMemberNames();
  const canBook = usePermission('schedule.edit') && !patient.archived;
  const query = useVisitRows(patient.id);
  const bookAction = {
    label: t('visits.book'),
    onPress: () => navigation.navigate('Booking', { patientId: patient.id }),
  };

  function renderRow({ item: row }: { item: VisitRow }) {
    return 'period' in row ? (
      <AppText role="heading" variant="label" color="textSecondary">
        {t(`visits.${row.period}`)}
      </AppText>
    ) : (
      <AppointmentCard appointment={row} providerName={getMemberName(row.providerUserId)} isInPatientFile />
    );
  }

  return (
    <QueryList
      query={query}
      renderItem={renderRow}
      emptyState={
        <EmptyState icon="calendar-blank-outline" title={t('visits.empty')} action={canBook ? bookAction : undefined} />
      }
    />
  );
}
