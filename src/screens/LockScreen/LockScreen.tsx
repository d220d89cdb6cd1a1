import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { CenteredScreen } from '../../components/CenteredScreen';
import { Notice } from '../../components/Notice';
import { ScreenIntro } from '../../components/ScreenIntro';
import { SignOutButton } from '../../components/account/SignOutButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useDependencies } from '../../dependencies/DependenciesContext';
import type { AuthenticationResult } from '../../platform/DeviceLock';

export function LockScreen({ onUnlock }: { onUnlock(): void }) {
  const { t } = useTranslation('appLock');
  const { lock } = useDependencies().device;
  const [promptState, setPromptState] = useState<'open' | AuthenticationResult>('open');
  const failureMessage = promptState === 'failed' ? t('failed') : undefined;
  useAnnouncement(failureMessage);

  async function authenticateUser() {
    setPromptState('open');
    const result = await lock.authenticate(t('unlockPrompt'));
    setPromptState(result);
    if (result === 'success') onUnlock();
  }

  // Runs on mount only: the prompt changes the lifecycle state, so prompting on each `active` event would loop.
  const showInitialPrompt = useEffectEvent(authenticateUser);
  useEffect(() => void showInitialPrompt(), []);

  // A field under this screen can take the focus at any time, for example when a notification opens its screen.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  // The newest handler runs first, and at launch the navigator adds its own later, so this one is re-added per prompt.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [promptState]);

  return (
    <CenteredScreen
      footer={
        <>
          <Button
            label={t('unlock')}
            icon="lock-open-outline"
            isBusy={promptState === 'open'}
            onPress={authenticateUser}
          />
          <SignOutButton />
        </>
      }
    >
      <ScreenIntro title={t('heading')} message={t('message')} />
      {failureMessage !== undefined && <Notice icon="alert-circle-outline" tone="danger" message={failureMessage} />}
    </CenteredScreen>
  );
}
