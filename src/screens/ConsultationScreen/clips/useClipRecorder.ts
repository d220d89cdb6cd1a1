import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { LIMITS } from '@sorrel/domain';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useSession } from '../../../auth/SessionProvider';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { buildUploadName, buildUserDirectory } from '../../../constants/localFileNames';
import { useDependencies } from '../../../dependencies/DependenciesContext';
import type { DraftEditor } from '../../../offline/drafts/DraftEditor';
import { Observable } from '../../../offline/Observable';
import type { ClipTarget } from '../../../platform/ClipRecorder';
import type { MicrophoneError } from '../dictation/MicrophoneNotice';

interface ClipRecorderOptions {
  editor: DraftEditor;
  /** The recorder and dictation cannot share the microphone. */
  stopDictation(): Promise<void>;
  /** Receives null when a new attempt starts. */
  onError(error: MicrophoneError | null): void;
}

export type ClipRecording = ReturnType<typeof useClipRecorder>;

/**
 * Records clips. Whatever ends a recording, including leaving the screen, its clip is added to `editor`. If the app is
 * terminated, the clip is added when the draft is next opened.
 */
export function useClipRecorder({ editor, stopDictation, onError }: ClipRecorderOptions) {
  const { t } = useTranslation('consultation');
  const { permissions, recorder } = useDependencies().device;
  const { userId } = useSession();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showSnackbar } = useSnackbar();
  const [isRecording, setIsRecording] = useState(false);
  const [elapsedSeconds] = useState(() => new Observable(0));

  // The recorder reports the outcome through `onFinish` or `onError`; a rejection concerns only its later cleanup.
  const stopRecording = useCallback(() => recorder.stop().catch(console.warn), [recorder]);
  useFocusEffect(useCallback(() => () => void stopRecording(), [stopRecording]));

  function handleFailure() {
    setIsRecording(false);
    onError('recording_failed');
  }

  function createClipTarget(): Omit<ClipTarget, 'onError'> {
    const key = createUuid();
    return {
      name: buildUploadName(userId, key),
      segmentDirectoryName: `${buildUserDirectory(userId)}/recordings/${editor.identity.consultationId}`,
      onFinish(clip) {
        setIsRecording(false);
        // The automatic stop takes effect a fraction of a second after the limit, which the server enforces.
        const durationSeconds = Math.min(clip.durationSeconds, LIMITS.clipDurationSeconds);
        void editor.addClip({ key, localName: clip.name, sizeBytes: clip.sizeBytes, durationSeconds });
        showSnackbar(t(`recording.${clip.stopReason}`, { minuteCount: LIMITS.clipDurationSeconds / 60 }));
      },
    };
  }

  const recoverClip = useEffectEvent(() => {
    const reportFailure = () => onError('recovery_failed');
    recorder.recoverClip({ ...createClipTarget(), onError: reportFailure }).catch(reportFailure);
  });
  useEffect(() => recoverClip(), []);

  async function startRecording() {
    const hasConsent = await requestConfirmation({
      title: t('consent.title'),
      message: t('consent.message', { minuteCount: LIMITS.clipDurationSeconds / 60 }),
      confirmLabel: t('consent.confirm'),
    });
    if (!hasConsent) return;
    onError(null);
    if ((await permissions.request('microphone')) === 'denied') return onError('microphone_denied');
    await stopDictation();
    if (!navigation.isFocused()) return;

    // If the app is terminated, the agenda lists this draft, and opening it recovers the clip.
    editor.ensureDraftExists();
    elapsedSeconds.set(0);
    setIsRecording(true);
    await recorder.start({
      ...createClipTarget(),
      maxDurationSeconds: LIMITS.clipDurationSeconds,
      notification: t('recording.notification', { returnObjects: true }),
      onProgress: (seconds) => elapsedSeconds.set(seconds),
      onError: handleFailure,
    });
  }

  return { isRecording, elapsedSeconds, startRecording: () => startRecording().catch(handleFailure), stopRecording };
}
