import type { Plan } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { PLAN_STATE_STYLES, PlanStatus } from '../../../components/clinical/PlanStatus';

export const PlanRow = memo(function PlanRow({ plan, onPress }: { plan: Plan; onPress(plan: Plan): void }) {
  const { t } = useTranslation('plans');
  return (
    <Card stripeTone={PLAN_STATE_STYLES[plan.state].tone} onPress={() => onPress(plan)}>
      <AppText variant="bodyStrong">{plan.title || t('title')}</AppText>
      {plan.goals !== '' && (
        <AppText variant="secondary" numberOfLines={2}>
          {plan.goals}
        </AppText>
      )}
      <PlanStatus plan={plan} />
    </Card>
  );
});
