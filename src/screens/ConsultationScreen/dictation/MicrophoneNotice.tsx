import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useDependencies } from '../../../dependencies/DependenciesContext';
import type { DictationError } from '../../../platform/Dictation';

export type MicrophoneError = DictationError | 'microphone_denied' | 'recording_failed';

export function MicrophoneNotice({ error, onClose }: { error: MicrophoneError; onClose(): void }) {
  const { t } = useTranslation(['consultation', 'common']);
  const { permissions } = useDependencies().device;
  const { showError } = useSnackbar();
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
  );
}
