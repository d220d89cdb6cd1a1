import { getPatientName } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/PracticeContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { PlanStatus } from '../../components/clinical/PlanStatus';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePatient, usePlan } from '../../hooks/patientFile';
import type { ScreenProps } from '../../navigation/routes';
import { PlanMenu } from './PlanMenu';
import { PlanTextCard } from './PlanTextCard';

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>) {
  const { t } = useTranslation(['plans', 'common']);
  const { patientId, planId } = route.params;
  const canEdit = usePermission('clinical.edit');
  const patient = usePatient(patientId).data;
  const query = usePlan(patientId, planId);
  const plan = query.data;

  const footer = (
    <ButtonRow>
      {canEdit && (
        <Button
          label={t('common:actions.edit')}
          icon="pencil-outline"
          variant="secondary"
          onPress={() => navigation.navigate('PlanEditor', { patientId, planId })}
        />
      )}
      <Button
        label={t('pdf')}
        icon="file-document-outline"
        onPress={() => navigation.navigate('Report', { patientId, planId })}
      />
    </ButtonRow>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={patient ? getPatientName(patient) : undefined}
        accessory={plan && canEdit && <PlanMenu plan={plan} />}
      />
      {plan ? (
        <ScreenContent footer={footer}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.6}>
            {plan.title || t('title')}
          </AppText>
          <PlanStatus plan={plan} />
          <PlanTextCard label={t('fields.goals')} text={plan.goals} />
          <PlanTextCard label={t('fields.content')} text={plan.content} />
        </ScreenContent>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
