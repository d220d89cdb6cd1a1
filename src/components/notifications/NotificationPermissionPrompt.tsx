import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useSnackbar } from '../SnackbarProvider';

/** Renders nothing once the permission is granted. */
export function NotificationPermissionPrompt() {
  const { t } = useTranslation(['notifications', 'common']);
  const { showError } = useSnackbar();
  const { status, requestPermission, openSettings } = useNotificationPermission();
  if (status === undefined || status === 'granted') return null;

  const isDenied = status === 'denied';
  const enableAlerts = isDenied ? openSettings : requestPermission;
  return (
    <Notice
      icon={isDenied ? 'bell-off-outline' : 'bell-ring-outline'}
      tone="textSecondary"
      title={t(isDenied ? 'permission.deniedTitle' : 'permission.title')}
      message={t(isDenied ? 'permission.deniedMessage' : 'permission.message')}
    >
      <Button
        isCompact
        variant={isDenied ? 'secondary' : 'primary'}
        label={t(isDenied ? 'common:actions.openSettings' : 'permission.request')}
        onPress={() => enableAlerts().catch(showError)}
        style={styles.button}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: 4, paddingHorizontal: 16 },
});
