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

  if (status === 'requestable') {
    return (
      <Notice
        icon="bell-ring-outline"
        tone="textSecondary"
        title={t('permission.title')}
        message={t('permission.message')}
      >
        <Button
          isCompact
          label={t('permission.request')}
          onPress={() => requestPermission().catch(showError)}
          style={styles.permissionButton}
        />
      </Notice>
    );
  }
  if (status !== 'denied') return null;
  return (
    <Notice
      icon="bell-off-outline"
      tone="textSecondary"
      title={t('permission.deniedTitle')}
      message={t('permission.deniedMessage')}
    >
      <Button
        isCompact
        variant="secondary"
        label={t('common:actions.openSettings')}
        onPress={() => openSettings().catch(showError)}
        style={styles.permissionButton}
      />
    </Notice>
  );
}
