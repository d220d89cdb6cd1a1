import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useStyles } from './styles';

export function PermissionPrompt() {
  const { t } = useTranslation(['notifications', 'common']);
  const styles = useStyles();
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
        style={styles.permissionButton}
      />
    </Notice>
  );
}
