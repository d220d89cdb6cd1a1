import { useTranslation } from 'react-i18next';
import { useSession } from '../../auth/SessionProvider';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { useSnackbar } from '../../components/SnackbarProvider';

/** Returns a function that removes the unsent message `messageId` after the user confirms. */
export function useMessageDiscard(messageId: string): () => Promise<void> {
  const { t } = useTranslation(['chat', 'common']);
  const { outbox } = useSession();
  const { showError } = useSnackbar();
  const requestConfirmation = useConfirmation();

  return async function discardMessage() {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discard(messageId).catch(showError);
  };
}
