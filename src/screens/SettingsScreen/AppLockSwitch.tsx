import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCK_TIMEOUT_MINUTES } from '../../auth/lockTimeout';
import { useSnackbar } from '../../components/SnackbarProvider';
import { SwitchRow } from '../../components/SwitchRow';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useAppLockSetting } from '../../hooks/appLock';

export function AppLockSwitch() {
  const { t } = useTranslation('appLock');
  const { lock } = useDependencies().device;
  const { showSnackbar, showError } = useSnackbar();
  const { isAvailable, isEnabled, setEnabled } = useAppLockSetting();
  const [isAuthenticating, setIsAuthenticating] = useState(false);

  async function disableLock() {
    setIsAuthenticating(true);
    const result = await lock.authenticate(t('disablePrompt'));
    setIsAuthenticating(false);
    if (result === 'success') await setEnabled(false);
    if (result === 'failed') showSnackbar(t('failed'));
  }

  return (
    <SwitchRow
      icon="lock-outline"
      title={t('setting')}
      description={isAvailable === false ? t('unavailable') : t('description', { minuteCount: LOCK_TIMEOUT_MINUTES })}
      value={isEnabled}
      isDisabled={!isAvailable || isAuthenticating}
      onChange={(value) => (value ? setEnabled(true) : disableLock()).catch(showError)}
    />
  );
}
