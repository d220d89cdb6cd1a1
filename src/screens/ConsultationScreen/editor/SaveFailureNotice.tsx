import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useLeaveGuard } from '../../../components/useLeaveGuard';
import { useDraftActions, useDraftItem } from '../../../hooks/drafts';
import { useErrorTranslator } from '../../../i18n/useErrorTranslator';
import type { DraftEditor } from '../../../offline/drafts/DraftEditor';
import { useObservable } from '../useObservable';

/** Reports a save that this phone could not store or that the server refused. Pressing it tries again. */
export function SaveFailureNotice({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation('consultation');
  const translateError = useErrorTranslator();
  const { showError } = useSnackbar();
  const { sendDraft } = useDraftActions(editor);
  const storeError = useObservable(editor.storeError);
  const refusalReason = useDraftItem(editor.identity.consultationId, (item) => item.refusal?.reason);
  const failure = storeError ?? (refusalReason === 'revision_conflict' ? undefined : refusalReason);
  const message = failure && translateError(failure);
  useAnnouncement(message);
  useLeaveGuard(storeError !== null);

  if (!failure) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={t(storeError ? 'status.unsaved' : 'status.refused')}
      message={message}
      trailingIcon="refresh"
      onPress={() => (storeError ? editor.startSend() : sendDraft().catch(showError))}
    />
  );
}
