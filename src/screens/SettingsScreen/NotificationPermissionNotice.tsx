import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { styles } from './styles';

interface NotificationPermissionNoticeProps {
  isRequestable: boolean;
  onGranted(): void;
}

export function NotificationPermissionNotice({ isRequestable, onGranted }: NotificationPermissionNoticeProps) {
  const { t } = useTranslation(['settings', 'common']);
  const { permissions } = useDependencies().device;
  const { showError } = useSnackbar();
  // Android reports a permanent denial as requestable, so only a request reveals it.
  const [isRequestDenied, setIsRequestDenied] = useState(false);
  const canRequest = isRequestable && !isRequestDenied;

  async function enableNotifications() {
    if (!canRequest) await permissions.openSettings();
    else if ((await permissions.request('notifications')) === 'granted') onGranted();
    else setIsRequestDenied(true);
  }

  return (
    <View style={styles.permissionNotice}>
      <Notice icon="bell-off-outline" tone="warning" message={t('notifications.denied')} />
      <Button
        label={canRequest ? t('notifications.allow') : t('common:actions.openSettings')}
        variant="secondary"
        isCompact
        onPress={() => enableNotifications().catch(showError)}
      />
    </View>
  );
}
