import type { SpeechErrorEvent } from '@react-native-voice/voice';

import type { DictationError } from '../Dictation';

type SpeechErrorKind = DictationError | 'no_speech';

/** Keyed by the value of Android's `SpeechRecognizer.ERROR_*` constants. */
const ANDROID_ERROR_KINDS: Record<string, SpeechErrorKind> = {
  1: 'network', // NETWORK_TIMEOUT
  2: 'network', // NETWORK
  6: 'no_speech', // SPEECH_TIMEOUT
  7: 'no_speech', // NO_MATCH
  9: 'permission_denied', // INSUFFICIENT_PERMISSIONS
  12: 'unavailable', // LANGUAGE_NOT_SUPPORTED
  13: 'unavailable', // LANGUAGE_UNAVAILABLE
};

/** An iOS message is either `{NSError code}/{localized description}` or the library's own English text. */
const IOS_ERROR_PATTERNS: { pattern: RegExp; kind: SpeechErrorKind }[] = [
  { pattern: /^1110\//, kind: 'no_speech' },
  { pattern: /^1700\/|denied access|not yet authorized/, kind: 'permission_denied' },
  { pattern: /^201\/|restricted|not available/, kind: 'unavailable' },
];

export function classifySpeechError({ error: { code = '', message = '' } = {} }: SpeechErrorEvent): SpeechErrorKind {
  return ANDROID_ERROR_KINDS[code] ?? IOS_ERROR_PATTERNS.find(({ pattern }) => pattern.test(message))?.kind ?? 'failed';
}
