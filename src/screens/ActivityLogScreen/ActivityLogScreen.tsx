import { canListPatients, getCalendarDate, type AuditEvent, type Patient } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../auth/PracticeContext';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAuditEvents } from '../../hooks/activity';
import { useMemberNames } from '../../hooks/practices';
import { useToday } from '../../hooks/time';
import { useFormatters } from '../../i18n/useFormatters';
import { ActivityRow } from './ActivityRow';
import { PatientFilter } from './PatientFilter';

export function ActivityLogScreen() {
  const { t } = useTranslation('activity');
  const { formatDate } = useFormatters();
  const { practice, membership } = usePractice();
  const today = useToday();
  const getMemberName = useMemberNames();
  const [patient, setPatient] = useState<Patient | null>(null);
  const events = useAuditEvents(patient?.id);

  function getDateHeading(event: AuditEvent, previousEvent: AuditEvent | undefined): string | undefined {
    const date = getCalendarDate(event.createdAt, practice.timezone);
    if (previousEvent && getCalendarDate(previousEvent.createdAt, practice.timezone) === date) return undefined;
    return date === today ? t('today') : formatDate(date, 'weekdayDate');
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {canListPatients(membership) && <PatientFilter patient={patient} onChange={setPatient} />}
      <QueryList
        key={patient?.id}
        aria-label={t('title')}
        query={events}
        renderItem={({ item, index }) => (
          <ActivityRow
            event={item}
            actorName={getMemberName(item.actorId)}
            dateHeading={getDateHeading(item, events.data?.[index - 1])}
          />
        )}
        emptyState={
          <EmptyState
            icon="history"
            title={t(patient ? 'emptyFilterTitle' : 'emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
