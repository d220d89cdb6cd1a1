import type { Plan } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../AppText';
import { Badge, type BadgeProps } from '../Badge';

export const PLAN_STATE_STYLES: Record<Plan['state'], Omit<BadgeProps, 'label'>> = {
  active: { icon: 'check', tone: 'primary' },
  archived: { icon: 'archive-outline', tone: 'textSecondary' },
};

/** The state badge and start date of `plan`. */
export function PlanStatus({ plan }: { plan: Plan }) {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatters();
  return (
    <View style={styles.row}>
      <Badge label={t(`states.${plan.state}`)} {...PLAN_STATE_STYLES[plan.state]} />
      <AppText variant="caption">{t('fromDate', { date: formatDate(plan.startDate) })}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 } });
