import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../auth/SessionProvider';
import { Button } from '../Button';
import { useConfirmation } from '../ConfirmationProvider';

/** Signs out after a confirmation that states how many unsent items will be deleted. */
export function SignOutButton({ variant = 'link' }: { variant?: 'link' | 'danger' }) {
  const { t } = useTranslation('settings');
  const { outbox, signOut } = useSession();
  const { showBoundary } = useErrorBoundary();
  const requestConfirmation = useConfirmation();

  async function confirmSignOut() {
    const { items, unreadableIds } = outbox.store;
    const unsentCount = items.get().length + unreadableIds.get().length;
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsentMessage', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t(unsentCount > 0 ? 'signOut.deleteAndSignOut' : 'signOut.action'),
      isDestructive: true,
    });
    // `signOut` unmounts every screen first, so only the error boundary can show its failure.
    if (isConfirmed) await signOut().catch(showBoundary);
  }

  return <Button label={t('signOut.action')} icon="logout" variant={variant} onPress={() => void confirmSignOut()} />;
}
