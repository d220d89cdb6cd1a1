import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmationProvider';
import type { SheetOption } from '../../components/OptionSheet';
import { useSnackbar } from '../../components/SnackbarProvider';
import { usePostActions, type Post } from '../../hooks/community';

/** Offers Delete for the user's own post, and Report for another user's post that they have not reported. */
export function usePostMenu(post: Post, onDeleted?: () => void) {
  const { t } = useTranslation(['community', 'common']);
  const { showSnackbar, showError } = useSnackbar();
  const requestConfirmation = useConfirmation();
  const { isOwn, isReported, deletePost, reportPost } = usePostActions(post);
  const postKind = 'threadId' in post ? 'reply' : 'thread';
  const report = useMutation({ mutationFn: reportPost, onError: showError });
  const deletion = useMutation({
    mutationFn: deletePost,
    onError: showError,
    onSuccess() {
      showSnackbar(t(`deletion.${postKind}.done`));
      onDeleted?.();
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t(`deletion.${postKind}.title`),
      message: t(`deletion.${postKind}.message`),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  async function confirmReport() {
    const isConfirmed = await requestConfirmation({
      title: t('report.title'),
      message: t('report.message'),
      confirmLabel: t('report.action'),
    });
    if (isConfirmed) report.mutate();
  }

  const option: SheetOption = isOwn
    ? { icon: 'trash-can-outline', color: 'danger', title: t(`deletion.${postKind}.action`), onPress: confirmDeletion }
    : { icon: 'flag-outline', title: t('report.action'), onPress: confirmReport };
  return { options: isReported ? [] : [option], isReported, isPending: report.isPending || deletion.isPending };
}
