import { useNavigation } from '@react-navigation/native';
import type { Patient, Plan } from '@sorrel/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../auth/PracticeContext';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { QueryList } from '../../../components/QueryList';
import { usePlanCaching, usePlans } from '../../../hooks/patientFile';
import { PlanRow } from './PlanRow';

export function PlansSegment({ patient }: { patient: Patient }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const canEdit = usePermission('clinical.edit');
  const query = usePlans(patient.id);
  const cachePlan = usePlanCaching();
  const openEditor = () => navigation.navigate('PlanEditor', { patientId: patient.id });
  const openPlan = useCallback(
    (plan: Plan) => {
      cachePlan(plan);
      navigation.navigate('Plan', { patientId: plan.patientId, planId: plan.id });
    },
    [cachePlan, navigation],
  );
  const hasActionButton = canEdit && query.data?.length !== 0;

  return (
    <>
      <QueryList
        query={query}
        hasActionButton={hasActionButton}
        renderItem={({ item }) => <PlanRow plan={item} onPress={openPlan} />}
        emptyState={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={canEdit ? { label: t('empty.action'), onPress: openEditor } : undefined}
          />
        }
      />
      {hasActionButton && <ActionButton label={t('add')} onPress={openEditor} />}
    </>
  );
}
