import Voice, { type SpeechErrorEvent, type SpeechResultsEvent } from '@react-native-voice/voice';
import { MINUTE_MS } from '@sorrel/domain';
import { Platform } from 'react-native';

import type { Dictation, DictationError } from '../Dictation';
import { classifySpeechError } from './classifySpeechError';
import { TaskQueue } from '../TaskQueue';
import { createTranscript, type Transcript } from './createTranscript';
import { acquireScreenWakeLock, releaseScreenWakeLock } from './screenWakeLock';

const BASE_RESTART_DELAY_MS = 100;
const MAX_FAILURE_COUNT = 4;
/** A recognition that ends sooner than this with no text has failed, even if the recognizer reports no speech. */
const MIN_RECOGNITION_DURATION_MS = 1_000;
/** Measured from the last recognized speech, so that an unattended phone still locks. */
const WAKE_LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

/** One dictation, which spans many recognitions: Android ends one at each pause, and iOS after about a minute. */
interface Session {
  languageTag: string;
  transcript: Transcript;
  onError: (error: DictationError) => void;
  /** Null between recognitions, when events from the previous recognition are ignored. */
  recognition: { startedAt: number; hasText: boolean } | null;
  consecutiveFailureCount: number;
  restartTimer?: ReturnType<typeof setTimeout>;
}

// `Voice.destroy` removes the library's listeners when it completes, so it must not overlap the next `Voice.start`.
const nativeCalls = new TaskQueue();
let activeSession: Session | null = null;

async function startRecognition(session: Session): Promise<void> {
  try {
    await nativeCalls.run(async () => {
      if (session !== activeSession) return;
      session.recognition = { startedAt: Date.now(), hasText: false };
      await Voice.start(session.languageTag, { REQUEST_PERMISSIONS_AUTO: false });
    });
  } catch {
    await failSession(session, 'failed');
  }
}

function restartRecognition({ hasError }: { hasError: boolean }): void {
  const session = activeSession;
  if (!session?.recognition) return;

  const { startedAt, hasText } = session.recognition;
  const hasFailed = !hasText && (hasError || Date.now() - startedAt < MIN_RECOGNITION_DURATION_MS);
  session.recognition = null;
  session.consecutiveFailureCount = hasFailed ? session.consecutiveFailureCount + 1 : 0;
  session.transcript.commitPendingText();

  if (session.consecutiveFailureCount === MAX_FAILURE_COUNT) {
    void failSession(session, 'failed');
  } else {
    const delayMs = BASE_RESTART_DELAY_MS * 2 ** session.consecutiveFailureCount;
    session.restartTimer = setTimeout(() => void startRecognition(session), delayMs);
  }
}

async function stopActiveSession(): Promise<void> {
  const session = activeSession;
  if (!session) return;

  activeSession = null;
  releaseScreenWakeLock();
  clearTimeout(session.restartTimer);
  session.transcript.commitPendingText();
  await nativeCalls.run(async () => {
    // If this fails, the next `Voice.start` replaces the recognizer.
    await Voice.destroy().catch(() => undefined);
  });
}

async function failSession(session: Session, error: DictationError): Promise<void> {
  if (session !== activeSession) return;
  const pendingStop = stopActiveSession();
  session.onError(error);
  await pendingStop;
}

function updateTranscript({ value }: SpeechResultsEvent): void {
  const text = value?.[0]?.trim();
  if (!text || !activeSession?.recognition) return;

  const { recognition, transcript } = activeSession;
  recognition.hasText = true;
  acquireScreenWakeLock(WAKE_LOCK_TIMEOUT_MS);
  // After a pause iOS 18 discards its earlier text, and the library emits no event for that.
  if (Platform.OS === 'ios' && transcript.isNewUtterance(text)) transcript.commitPendingText();
  transcript.setPendingText(text);
}

function handleSpeechError(event: SpeechErrorEvent): void {
  if (!activeSession?.recognition) return;

  const kind = classifySpeechError(event);
  if (kind === 'no_speech' || kind === 'failed') restartRecognition({ hasError: kind === 'failed' });
  else void failSession(activeSession, kind);
}

// Android emits partial results, `onSpeechEnd`, then one final result. iOS emits many results, then `onSpeechEnd`.
Voice.onSpeechPartialResults = (event) => {
  if (Platform.OS === 'android') updateTranscript(event);
};
Voice.onSpeechResults = (event) => {
  updateTranscript(event);
  if (Platform.OS === 'android') restartRecognition({ hasError: false });
};
Voice.onSpeechEnd = () => {
  if (Platform.OS === 'ios') restartRecognition({ hasError: false });
};
Voice.onSpeechError = handleSpeechError;

export const nativeDictation: Dictation = {
  async start(languageTag, handlers) {
    void stopActiveSession();
    const session: Session = {
      languageTag,
      transcript: createTranscript(handlers),
      onError: handlers.onError,
      recognition: null,
      consecutiveFailureCount: 0,
    };
    activeSession = session;
    acquireScreenWakeLock(WAKE_LOCK_TIMEOUT_MS);

    // On iOS this reports the speech recognition permission. On Android it reports whether a recognizer is installed.
    const isAvailable = await Voice.isAvailable().catch(() => false);
    if (isAvailable) await startRecognition(session);
    else await failSession(session, Platform.OS === 'ios' ? 'permission_denied' : 'unavailable');
  },
  stop: stopActiveSession,
};
