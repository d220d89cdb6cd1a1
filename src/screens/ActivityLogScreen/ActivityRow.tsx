import type { AuditEvent } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { useAuditPatientName } from '../../hooks/activity';
import { useFormatters } from '../../i18n/useFormatters';
import { ACTION_ICONS } from './actionIcons';
import { styles } from './styles';

const LOADING_NAME = '…';

interface ActivityRowProps {
  event: AuditEvent;
  actorName: string;
  /** Set on the first row of each day. */
  dateHeading: string | undefined;
  onOpenPatient(patientId: string): void;
}

export const ActivityRow = memo(function ActivityRow({
  event,
  actorName,
  dateHeading,
  onOpenPatient,
}: ActivityRowProps) {
  const { t } = useTranslation('activity');
  const { formatTime } = useFormatters();
  const patientName = useAuditPatientName(event.patientId);
  const patientLabel = patientName === null ? t('unknownPatient') : (patientName ?? LOADING_NAME);

  return (
    <View>
      {dateHeading !== undefined && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.dateHeading}>
          {dateHeading}
        </AppText>
      )}
      <Card onPress={patientName ? () => onOpenPatient(event.patientId) : undefined} style={styles.card}>
        <Avatar icon={ACTION_ICONS[event.action]} />
        <View style={styles.cardText}>
          <AppText>{t(`actions.${event.action}`, { actor: actorName, patient: patientLabel })}</AppText>
          <AppText variant="secondary">{formatTime(event.createdAt)}</AppText>
        </View>
      </Card>
    </View>
  );
});
