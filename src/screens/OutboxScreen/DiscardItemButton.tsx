import { useTranslation } from 'react-i18next';
import { useSession } from '../../auth/SessionProvider';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { useSnackbar } from '../../components/SnackbarProvider';

export function DiscardItemButton({ itemId }: { itemId: string }) {
  const { t } = useTranslation(['offline', 'common']);
  const { outbox } = useSession();
  const requestConfirmation = useConfirmation();
  const { showError } = useSnackbar();
  const label = t('common:actions.discard');

  async function discardItem() {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discard(itemId).catch(showError);
  }

  return <Button label={label} variant="danger" isCompact onPress={() => void discardItem()} />;
}
