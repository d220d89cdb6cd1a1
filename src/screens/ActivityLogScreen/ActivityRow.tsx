import { useNavigation } from '@react-navigation/native';
import type { AuditEvent } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { useAuditPatientName } from '../../hooks/activity';
import { useFormatters } from '../../i18n/useFormatters';
import { ACTION_DISPLAYS } from './actionDisplays';
import { styles } from './styles';

const LOADING_NAME = '…';

interface ActivityRowProps {
  event: AuditEvent;
  actorName: string;
  /** Set on the first row of each day. */
  dateHeading: string | undefined;
}

export const ActivityRow = memo(function ActivityRow({ event, actorName, dateHeading }: ActivityRowProps) {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const patientName = useAuditPatientName(event.patientId);
  const patientLabel = patientName === null ? t('unknownPatient') : (patientName ?? LOADING_NAME);
  const { icon, segment } = ACTION_DISPLAYS[event.action];
  const openPatientFile = () => navigation.navigate('PatientFile', { patientId: event.patientId, segment });

  return (
    <View>
      {dateHeading !== undefined && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.dateHeading}>
          {dateHeading}
        </AppText>
      )}
      <Card onPress={patientName ? openPatientFile : undefined} style={styles.card}>
        <Avatar icon={icon} />
        <View style={styles.cardText}>
          <AppText>{t(`actions.${event.action}`, { actor: actorName, patient: patientLabel })}</AppText>
          <AppText variant="secondary">{formatTime(event.createdAt)}</AppText>
        </View>
      </Card>
    </View>
  );
});
