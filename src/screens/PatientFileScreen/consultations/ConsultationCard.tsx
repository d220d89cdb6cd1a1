import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge, type BadgeProps } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { useConsultationOpener, type ConsultationSummary } from '../../../hooks/consultations';
import { useFormatters } from '../../../i18n/useFormatters';

const BADGES: Record<ConsultationSummary['state'], Omit<BadgeProps, 'label'>> = {
  unsent: { icon: 'cellphone', tone: 'warning' },
  draft: { icon: 'pencil-outline', tone: 'warning' },
  signed: { icon: 'lock-outline', tone: 'info' },
};

export const ConsultationCard = memo(function ConsultationCard(summary: ConsultationSummary) {
  const { state, date, reason, assessment, authorName } = summary;
  const { t } = useTranslation('consultation');
  const { formatDateTime } = useFormatters();
  const openConsultation = useConsultationOpener();
  const title = reason.trim() || t('title');
  const stateLabel = t(`states.${state}`);
  const dateLabel = date === null ? '' : formatDateTime(date);

  return (
    <Card
      stripeTone={BADGES[state].tone}
      accessibilityLabel={[title, stateLabel, dateLabel].filter(Boolean).join(', ')}
      onPress={() => openConsultation(summary)}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="secondary">{dateLabel}</AppText>
        <Badge {...BADGES[state]} label={stateLabel} />
      </View>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      {assessment.trim() !== '' && (
        <AppText variant="secondary" color="text" numberOfLines={2}>
          {assessment.trim()}
        </AppText>
      )}
      {state === 'signed' && <AppText variant="caption">{authorName}</AppText>}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 4 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
});
