import { useNavigation } from '@react-navigation/native';
import { getErrorReason, parseMeasurementInputs, type DraftFields, type Instant } from '@sorrel/domain';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useWeightConfirmation } from '../../../components/clinical/useWeightConfirmation';
import { useDraftActions } from '../../../hooks/drafts';
import type { DraftEditor } from '../../../offline/drafts/DraftEditor';
import type { ClipRecording } from '../clips/useClipRecorder';

interface DraftCompletionOptions {
  editor: DraftEditor;
  form: UseFormReturn<DraftFields>;
  takenAt: Instant | undefined;
  recording: ClipRecording;
  stopDictation(): Promise<void>;
  onSigned(): void;
}

/** Returns the two ways to end a draft. Each asks first, and a recording continues until the user confirms. */
export function useDraftCompletion({
  editor,
  form,
  takenAt,
  recording,
  stopDictation,
  onSigned,
}: DraftCompletionOptions) {
  const { t } = useTranslation('consultation');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const confirmWeight = useWeightConfirmation(editor.identity.patientId);
  const { showError, showSnackbar } = useSnackbar();
  const { signDraft, discardDraft } = useDraftActions(editor);
  const [pendingAction, setPendingAction] = useState<'sign' | 'discard' | null>(null);

  /** Resolves to whether the user confirmed `action` and `sendRequest` succeeded. */
  async function runConfirmedAction(action: 'sign' | 'discard', sendRequest: () => Promise<void>): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: action === 'discard',
    });
    if (!isConfirmed) return false;

    const hadConflict = editor.conflict.get() !== null;
    setPendingAction(action);
    try {
      await recording.stopRecording();
      await sendRequest();
      return true;
    } catch (error) {
      // A new conflict opens the conflict sheet.
      if (hadConflict || getErrorReason(error) !== 'revision_conflict') showError(error);
      return false;
    } finally {
      setPendingAction(null);
    }
  }

  async function signValidDraft(fields: DraftFields) {
    if (editor.isEmpty() && !recording.isRecording) return showError('consultation_empty');
    if (!(await confirmWeight({ ...parseMeasurementInputs(fields).values, takenAt }))) return;
    if (await runConfirmedAction('sign', signDraft)) onSigned();
  }

  return {
    pendingAction,

    async requestSignOff() {
      await stopDictation();
      await form.handleSubmit(signValidDraft)();
    },

    async requestDiscard() {
      await stopDictation();
      if (!(await runConfirmedAction('discard', discardDraft))) return;
      showSnackbar(t('discard.done'));
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
