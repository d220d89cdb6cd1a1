import { useNavigation } from '@react-navigation/native';
import type { Plan } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmationProvider';
import type { SheetOption } from '../../components/OptionSheet';
import { OverflowMenu } from '../../components/OverflowMenu';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useSavedPlanCaching } from '../../hooks/patientFile';
import { useCallable } from '../../hooks/useCallable';

export function PlanMenu({ plan }: { plan: Plan }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showSnackbar, showError } = useSnackbar();
  const cacheSavedPlan = useSavedPlanCaching();
  const archival = useCallable('archivePlan', {
    async onSuccess() {
      await cacheSavedPlan({ ...plan, state: 'archived' });
      showSnackbar(t('archive.done'));
    },
    onError: showError,
  });

  function duplicatePlan() {
    navigation.navigate('PlanEditor', { patientId: plan.patientId, planId: plan.id, isDuplicate: true });
  }

  async function archivePlan() {
    const isConfirmed = await requestConfirmation({
      title: t('archive.title'),
      message: t('archive.message'),
      confirmLabel: t('archive.confirm'),
    });
    if (isConfirmed) archival.mutate({ planId: plan.id });
  }

  const options: SheetOption[] = [{ title: t('duplicate'), icon: 'content-copy', onPress: duplicatePlan }];
  if (plan.state === 'active') {
    options.push({ title: t('archive.action'), icon: 'archive-outline', onPress: archivePlan });
  }
  return <OverflowMenu title={plan.title || t('title')} options={options} />;
}
