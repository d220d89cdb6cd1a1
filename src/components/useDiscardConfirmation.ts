import { useTranslation } from 'react-i18next';
import { useConfirmation } from './ConfirmationProvider';

/** Returns a function that asks whether to discard unsaved input, and resolves to true when the user agrees. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return function confirmDiscard() {
    return requestConfirmation({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
  };
}
