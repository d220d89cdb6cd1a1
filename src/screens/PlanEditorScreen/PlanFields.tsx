import type { Patient, PlanTexts } from '@sorrel/domain';
import { memo, useRef } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AllergyNotice } from '../../components/clinical/AllergyNotice';
import { ControlledTextField } from '../../components/ControlledTextField';
import { DateTimeField } from '../../components/DateTimeField';
import { EnergyEstimate } from './EnergyEstimate';
import { styles } from './styles';

interface PlanFieldsProps extends Pick<UseFormReturn<PlanTexts>, 'control' | 'getValues' | 'setValue' | 'setFocus'> {
  patient: Patient;
  /** True during a save, because text typed then would not be part of it. */
  isReadOnly: boolean;
}

export const PlanFields = memo(function PlanFields({ patient, isReadOnly, ...form }: PlanFieldsProps) {
  const { t } = useTranslation('plans');
  const insertedGoal = useRef<string>(undefined);
  const fieldProps = { control: form.control, readOnly: isReadOnly };

  /** Replaces the previous insertion if the goals still contain it, and otherwise appends a line. */
  function insertGoal(goal: string) {
    const goals = form.getValues('goals');
    const previousGoal = insertedGoal.current;
    const nextGoals =
      previousGoal && goals.includes(previousGoal)
        ? goals.replace(previousGoal, goal)
        : [goals.trimEnd(), goal].filter(Boolean).join('\n');
    insertedGoal.current = goal;
    form.setValue('goals', nextGoals, { shouldDirty: true });
  }

  return (
    <>
      <AllergyNotice patientId={patient.id} isCompact />
      <ControlledTextField
        {...fieldProps}
        name="title"
        label={t('fields.title')}
        onNext={() => form.setFocus('goals')}
      />
      <Controller
        control={form.control}
        name="startDate"
        render={({ field }) => (
          <DateTimeField mode="date" label={t('fields.startDate')} value={field.value} onChange={field.onChange} />
        )}
      />
      <EnergyEstimate patient={patient} onInsert={insertGoal} />
      <ControlledTextField
        {...fieldProps}
        name="goals"
        label={t('fields.goals')}
        placeholder={t('placeholders.goals')}
        multiline
      />
      <ControlledTextField
        {...fieldProps}
        name="content"
        label={t('fields.content')}
        placeholder={t('placeholders.content')}
        multiline
        style={styles.contentInput}
      />
    </>
  );
});
