import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { LIMITS } from '@sorrel/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { useSession } from '../../../auth/SessionProvider';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { buildUploadName } from '../../../constants/localFileNames';
import { useDependencies } from '../../../dependencies/DependenciesContext';
import { Observable } from '../../../offline/Observable';
import type { LocalClip } from '../../../offline/outbox/handlers/clipHandler';
import type { RecordedClip } from '../../../platform/ClipRecorder';
import type { MicrophoneError } from '../dictation/MicrophoneNotice';

interface ClipRecorderOptions {
  /** The recorder and dictation cannot share the microphone. */
  stopDictation(): Promise<void>;
  /** Also called after the screen has closed, for the clip that closing it finished. */
  onClip(clip: LocalClip): void;
  /** Receives null when a new attempt starts. */
  onError(error: MicrophoneError | null): void;
}

export type ClipRecording = ReturnType<typeof useClipRecorder>;

/** Records clips. Whatever ends a recording, including leaving the screen, its clip is passed to `onClip`. */
export function useClipRecorder({ stopDictation, onClip, onError }: ClipRecorderOptions) {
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

  function handleFinish(key: string, { name, sizeBytes, durationSeconds, stopReason }: RecordedClip) {
    setIsRecording(false);
    // The automatic stop takes effect a fraction of a second after the limit, which the server enforces.
    onClip({ key, localName: name, sizeBytes, durationSeconds: Math.min(durationSeconds, LIMITS.clipDurationSeconds) });
    showSnackbar(t(`recording.${stopReason}`, { minuteCount: LIMITS.clipDurationSeconds / 60 }));
  }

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

    const key = createUuid();
    elapsedSeconds.set(0);
    setIsRecording(true);
    await recorder.start({
      name: buildUploadName(userId, key),
      maxDurationSeconds: LIMITS.clipDurationSeconds,
      notification: t('recording.notification', { returnObjects: true }),
      onProgress: (seconds) => elapsedSeconds.set(seconds),
      onFinish: (clip) => handleFinish(key, clip),
      onError: handleFailure,
    });
  }

  return { isRecording, elapsedSeconds, startRecording: () => startRecording().catch(handleFailure), stopRecording };
}
