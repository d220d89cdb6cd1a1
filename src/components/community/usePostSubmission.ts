import { detectContactDetails } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePostPublisher, type PostContent } from '../../hooks/community';
import { useConfirmation } from '../ConfirmationProvider';

/** Publishes a composer's content, after a confirmation if it appears to contain an email address or a phone number. */
export function usePostSubmission(composerId: string, onPublished: () => void) {
  const { t } = useTranslation(['community', 'common']);
  const requestConfirmation = useConfirmation();
  const { publishPost, hasAuthorName } = usePostPublisher(composerId);
  const { mutateAsync, isPending, error } = useMutation({ mutationFn: publishPost, onSuccess: onPublished });

  async function confirmContactDetails(text: string): Promise<boolean> {
    const [firstKind, secondKind] = detectContactDetails(text);
    if (!firstKind) return true;
    return requestConfirmation({
      title: t(`contactWarning.${secondKind ? 'both' : firstKind}`),
      message: t('contactWarning.message'),
      confirmLabel: t('contactWarning.confirm'),
      cancelLabel: t('common:unsavedChanges.keepEditing'),
      isDestructive: true,
    });
  }

  /** Never rejects: a failure is returned by the hook as `error`. */
  async function submitPost(content: PostContent): Promise<void> {
    const text = 'title' in content ? `${content.title}\n${content.body}` : content.body;
    if (await confirmContactDetails(text)) await mutateAsync(content).catch(() => {});
  }

  return { submitPost, hasAuthorName, isPending, error };
}
