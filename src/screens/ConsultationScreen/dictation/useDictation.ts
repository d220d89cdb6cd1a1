import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useDependencies } from '../../../dependencies/DependenciesContext';
import { useLocale } from '../../../i18n/LocaleProvider';
import { Observable } from '../../../offline/Observable';
import type { DictationError } from '../../../platform/Dictation';

interface DictationTarget<Field> {
  onPartial?(field: Field, text: string): void;
  onSegment(field: Field, text: string): void;
  /** Receives null when a new attempt starts. */
  onError(error: DictationError | null): void;
}

export interface FieldDictation<Field> {
  activeField: Field | null;
  /** The unfinished segment. It is an observable so that each recognized word renders only its own text. */
  partialText: Observable<string>;
  startDictation(field: Field): Promise<void>;
  stopDictation(): Promise<void>;
}

/** Dictates into one field at a time, until the screen loses the focus or the app enters the background. */
export function useDictation<Field>(target: DictationTarget<Field>): FieldDictation<Field> {
  const { dictation, lifecycle, permissions, player } = useDependencies().device;
  const { languageTag } = useLocale();
  const [activeField, setActiveField] = useState<Field | null>(null);
  const [partialText] = useState(() => new Observable(''));
  const stopCountRef = useRef(0);
  const targetRef = useRef(target);
  useLayoutEffect(() => {
    targetRef.current = target;
  });

  const stopDictation = useCallback(() => {
    stopCountRef.current += 1;
    setActiveField(null);
    return dictation.stop();
  }, [dictation]);

  useFocusEffect(useCallback(() => () => void stopDictation(), [stopDictation]));
  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state !== 'background') return;
        void stopDictation();
        // A call or the screen lock can end dictation without the user noticing.
        if (activeField !== null) targetRef.current.onError('failed');
      }),
    [activeField, lifecycle, stopDictation],
  );

  return useMemo(() => {
    function handleError(error: DictationError) {
      setActiveField(null);
      targetRef.current.onError(error);
    }

    async function startDictation(field: Field) {
      targetRef.current.onError(null);
      const pendingStop = stopDictation();
      const stopCount = stopCountRef.current;
      const [answer] = await Promise.all([permissions.request('dictation'), pendingStop, player.stop()]);
      // The user left, or chose another field, while the permission dialog was open.
      if (stopCount !== stopCountRef.current) return;
      if (answer === 'denied') return handleError('permission_denied');

      setActiveField(field);
      await dictation.start(languageTag, {
        onPartial(text) {
          partialText.set(text);
          targetRef.current.onPartial?.(field, text);
        },
        onSegment(text) {
          partialText.set('');
          targetRef.current.onSegment(field, text);
        },
        onError: handleError,
      });
    }

    return {
      activeField,
      partialText,
      startDictation: (field) => startDictation(field).catch(() => handleError('failed')),
      stopDictation,
    };
  }, [activeField, dictation, languageTag, partialText, permissions, player, stopDictation]);
}
