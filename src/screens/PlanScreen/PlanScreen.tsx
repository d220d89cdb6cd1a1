import { getPatientName } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/PracticeContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { PlanStatus } from '../../components/PlanStatus';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePatient, usePlan } from '../../hooks/patientFile';
import type { ScreenProps } from '../../navigation/routes';
import { PlanMenu } from './PlanMenu';

const TEXT_FIELDS = ['goals', 'content'] as const;

export function PlanScreen({ route, navigation }: ScreenProps<'Plan'>) {
  const { t } = useTranslation(['plans', 'history', 'common']);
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
          <AppText role="heading" variant="title">
            {plan.title}
          </AppText>
          <PlanStatus plan={plan} />
          {TEXT_FIELDS.map((field) => (
            <Card key={field}>
              <AppText role="heading" variant="label" color="primary">
                {t(`fields.${field}`)}
              </AppText>
              <AppText selectable color={plan[field] ? 'text' : 'textSecondary'}>
                {plan[field] || t('history:notRecorded')}
              </AppText>
            </Card>
          ))}
        </ScreenContent>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
