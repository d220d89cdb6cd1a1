import { getPatientName, type Patient, type Plan } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePatient, usePlan } from '../../hooks/patientFile';
import { useToday } from '../../hooks/time';
import type { ScreenProps } from '../../navigation/routes';
import { PlanForm } from './PlanForm';

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>) {
  const { t } = useTranslation('plans');
  const { patientId, planId, isDuplicate = false } = route.params;
  const patientQuery = usePatient(patientId);
  const patient = patientQuery.data;

  return (
    <Screen>
      <ScreenHeader
        title={t(planId && !isDuplicate ? 'edit' : 'add')}
        subtitle={patient ? getPatientName(patient) : undefined}
      />
      {!patient && <QueryFallback query={patientQuery} />}
      {patient && planId === undefined && <NewPlanForm patient={patient} />}
      {patient && planId !== undefined && (
        <StoredPlanForm patient={patient} planId={planId} isDuplicate={isDuplicate} />
      )}
    </Screen>
  );
}

function StoredPlanForm({ patient, planId, isDuplicate }: { patient: Patient; planId: string; isDuplicate: boolean }) {
  const query = usePlan(patient.id, planId);
  if (!query.data) return <QueryFallback query={query} />;
  if (isDuplicate) return <NewPlanForm patient={patient} sourcePlan={query.data} />;
  return <PlanForm patient={patient} plan={query.data} />;
}

/** A duplicate takes the texts of `sourcePlan` and, like any new plan, is active and starts today. */
function NewPlanForm({ patient, sourcePlan }: { patient: Patient; sourcePlan?: Plan }) {
  const { t } = useTranslation('plans');
  const today = useToday();
  const [planId] = useState(() => createUuid());
  const plan: Plan = {
    id: planId,
    patientId: patient.id,
    title: sourcePlan ? t('copyTitle', { title: sourcePlan.title }) : '',
    goals: sourcePlan?.goals ?? '',
    content: sourcePlan?.content ?? '',
    startDate: today,
    state: 'active',
  };
  return <PlanForm patient={patient} plan={plan} isNew />;
}
