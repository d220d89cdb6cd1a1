import { calculateAge, type Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../time';

/** Returns a function that gives "41 years · Female", followed by `detail`. Missing parts are omitted. */
export function useDemographicsFormatter() {
  const { t } = useTranslation('patients');
  const today = useToday();

  function formatAge(age: number): string {
    return age < 1 ? t('infantAge') : t('age', { count: age });
  }

  return function formatDemographics({ birthDate, sex }: Pick<Patient, 'birthDate' | 'sex'>, detail?: string | null) {
    const parts = [birthDate && formatAge(calculateAge(birthDate, today)), sex && t(`sexes.${sex}`), detail];
    return parts.filter(Boolean).join(' · ');
  };
}
