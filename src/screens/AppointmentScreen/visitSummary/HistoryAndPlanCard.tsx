import { useNavigation } from '@react-navigation/native';
import type { Plan } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { usePlanCaching } from '../../../hooks/patientFile';
import { styles } from './styles';
import { SummaryRow } from './SummaryRow';
import { UnavailableRow } from './UnavailableRow';
import type { SummaryPartProps } from './useSummaryQueries';

const SECTIONS = ['conditions', 'medications'] as const;

interface HistoryAndPlanCardProps extends SummaryPartProps {
  omitsBlankSections: boolean;
}

export function HistoryAndPlanCard({
  patientId,
  queries: { history, plans },
  omitsBlankSections,
}: HistoryAndPlanCardProps) {
  const { t } = useTranslation(['visitSummary', 'history']);
  const navigation = useNavigation();
  const cachePlan = usePlanCaching();
  const isHistoryKnown = history.data !== undefined;
  const sections = SECTIONS.filter((section) => !omitsBlankSections || history.data?.sections[section].trim());
  const activePlans = plans.data?.filter(({ state }) => state === 'active');

  function openPlan(plan: Plan) {
    cachePlan(plan);
    navigation.navigate('Plan', { patientId, planId: plan.id });
  }

  if (isHistoryKnown && sections.length === 0 && activePlans?.length === 0) return null;
  return (
    <Card style={styles.rowGroup}>
      {isHistoryKnown ? (
        sections.map((section) => (
          <SummaryRow
            key={section}
            caption={t(`history:sections.${section}`)}
            text={history.data?.sections[section]}
            placeholder={t('history:notRecorded')}
            // A truncated list of medications or conditions can be misread as complete.
            isTruncatable={false}
            onPress={() => navigation.navigate('PatientFile', { patientId, segment: 'history' })}
          />
        ))
      ) : (
        <UnavailableRow caption={t('parts.history')} query={history} />
      )}
      {!activePlans && <UnavailableRow caption={t('parts.plan')} query={plans} />}
      {activePlans?.map((plan) => (
        <SummaryRow
          key={plan.id}
          caption={[t('parts.plan'), plan.title].filter(Boolean).join(' · ')}
          text={plan.goals}
          placeholder={t('noGoals')}
          onPress={() => openPlan(plan)}
        />
      ))}
    </Card>
  );
}
