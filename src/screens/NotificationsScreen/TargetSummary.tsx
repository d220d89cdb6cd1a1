import { getPatientName, type Membership, type NotificationEvent } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useConversationTitles } from '../../hooks/chat';
import { useTargetAppointment, useTargetConversation, useTargetForm, useTargetPatient } from '../../hooks/eventTargets';
import { useFormatters } from '../../i18n/useFormatters';
import type { QueryState } from '../../offline/cache/useCachedQuery';
import { useStyles } from './styles';

export interface TargetProps {
  event: NotificationEvent;
  /** The membership that permits reading the target of `event`. */
  membership: Membership;
}

/** Loads the target of `event` and shows whom it concerns. */
export function TargetSummary(props: TargetProps) {
  if (props.event.targetType === 'appointment') return <AppointmentSummary {...props} />;
  if (props.event.targetType === 'conversation') return <ConversationSummary {...props} />;
  return <FormSummary {...props} />;
}

function AppointmentSummary({ event, membership }: TargetProps) {
  const { formatDateTime } = useFormatters();
  const query = useTargetAppointment(membership, event.targetId);
  if (!query.data) return <SummaryFallback query={query} />;
  return <SummaryText name={query.data.patientName} detail={formatDateTime(query.data.start, 'weekdayDate')} />;
}

function ConversationSummary({ event, membership }: TargetProps) {
  const getTitle = useConversationTitles();
  const query = useTargetConversation(membership, event.targetId);
  return query.data ? <SummaryText name={getTitle(query.data)} /> : <SummaryFallback query={query} />;
}

function FormSummary({ event, membership }: TargetProps) {
  const query = useTargetForm(membership, event.targetId);
  if (!query.data) return <SummaryFallback query={query} />;
  return <PatientSummary membership={membership} patientId={query.data.patientId} detail={query.data.formTitle} />;
}

function PatientSummary({
  membership,
  patientId,
  detail,
}: {
  membership: Membership;
  patientId: string;
  detail: string;
}) {
  const query = useTargetPatient(membership, patientId);
  if (!query.data) return <SummaryFallback query={query} />;
  return <SummaryText name={getPatientName(query.data)} detail={detail} />;
}

function SummaryText({ name, detail }: { name: string; detail?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {name || t('patient')}
      </AppText>
      {Boolean(detail) && <AppText variant="secondary">{detail}</AppText>}
    </>
  );
}

function SummaryFallback({ query: { data, error } }: { query: QueryState<unknown> }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  if (data === null || error?.reason === 'not_allowed') return <UnavailableTarget />;
  return error ? <AppText color="textSecondary">{t('targetNotLoaded')}</AppText> : <View style={styles.loadingBar} />;
}

export function UnavailableTarget() {
  const { t } = useTranslation('notifications');
  return <AppText color="textSecondary">{t('targetUnavailable')}</AppText>;
}
