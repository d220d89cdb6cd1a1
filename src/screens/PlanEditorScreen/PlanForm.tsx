import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import { getPlanRevision, getPlanTexts, planFormSchema, type Patient, type Plan, type PlanTexts } from '@sorrel/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { SaveFooter } from '../../components/SaveFooter';
import { ScreenContent } from '../../components/ScreenContent';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useSavedPlanCaching } from '../../hooks/patientFile';
import { useRevisionedSave } from '../../hooks/useRevisionedSave';
import { PlanConflictSheet } from './PlanConflictSheet';
import { PlanFields } from './PlanFields';

interface PlanFormProps {
  patient: Patient;
  /** Supplies the id and the initial values. */
  plan: Plan;
  /** True when `plan` is not stored yet. */
  isNew?: boolean;
}

export function PlanForm({ patient, plan, isNew }: PlanFormProps) {
  const navigation = useNavigation();
  const cacheSavedPlan = useSavedPlanCaching();
  const [baseTexts] = useState(() => getPlanTexts(plan));
  const form = useForm<PlanTexts>({ resolver: yupResolver(planFormSchema), defaultValues: baseTexts });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const save = useRevisionedSave('savePlan', isNew ? 0 : getPlanRevision(plan));
  const ids = { patientId: patient.id, planId: plan.id };

  function showSavedPlan(texts: PlanTexts) {
    void cacheSavedPlan({ ...plan, ...texts });
    allowLeaving();
    if (isNew) navigation.dispatch(StackActions.replace('Plan', ids));
    else navigation.goBack();
  }

  const submitForm = form.handleSubmit((texts) =>
    save.sendRequest(
      (baseRevision) => ({ ...texts, ...ids, baseRevision }),
      () => showSavedPlan(texts),
    ),
  );

  function saveChosenTexts(texts: PlanTexts) {
    save.resolveConflict();
    form.reset(texts, { keepDefaultValues: true });
    void submitForm();
  }

  return (
    <>
      <ScreenContent footer={<SaveFooter error={save.error} isSaving={save.isSaving} onSave={submitForm} />}>
        <PlanFields
          patient={patient}
          control={form.control}
          getValues={form.getValues}
          setValue={form.setValue}
          setFocus={form.setFocus}
          isReadOnly={save.isSaving}
        />
      </ScreenContent>
      {save.storedTexts && (
        <PlanConflictSheet
          baseTexts={baseTexts}
          localTexts={form.getValues()}
          storedTexts={{ ...plan, ...save.storedTexts }}
          onResolve={saveChosenTexts}
          onClose={save.dismissConflict}
        />
      )}
    </>
  );
}
