import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useDependencies } from '../../../dependencies/DependenciesContext';
import type { DictationError } from '../../../platform/Dictation';

/** The notice is in a fixed footer, so with large text it scrolls instead of displacing the fields and buttons. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.35;

export type MicrophoneError = DictationError | 'microphone_denied' | 'recording_failed' | 'recovery_failed';

export function MicrophoneNotice({ error, onClose }: { error: MicrophoneError; onClose(): void }) {
  const { t } = useTranslation(['consultation', 'common']);
  const { permissions } = useDependencies().device;
  const { showError } = useSnackbar();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const message = t(`microphoneErrors.${error}`);
  useAnnouncement(message);

  // On a small phone this notice and the keyboard together would cover every field.
  const closeNotice = useEffectEvent(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => closeNotice());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView style={{ maxHeight }}>
      <Notice icon="microphone-off" tone="warning" message={message}>
        <ButtonRow>
          {(error === 'permission_denied' || error === 'microphone_denied') && (
            <Button
              label={t('common:actions.openSettings')}
              variant="secondary"
              isCompact
              onPress={() => permissions.openSettings().catch(showError)}
            />
          )}
          <Button label={t('common:actions.close')} variant="secondary" isCompact onPress={onClose} />
        </ButtonRow>
      </Notice>
    </ScrollView>
  );
}
