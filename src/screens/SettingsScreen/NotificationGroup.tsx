import { NOTIFICATION_KINDS } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useProfile } from '../../hooks/profile';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { NotificationSwitch } from './NotificationSwitch';
import { styles } from './styles';

export function NotificationGroup() {
  const { t } = useTranslation(['settings', 'common']);
  const { showError } = useSnackbar();
  const { status, requestPermission, openSettings } = useNotificationPermission();
  const profile = useProfile();
  const isDenied = status === 'denied';

  return (
    <SettingsGroup title={t('notifications.title')} footnote={t('notifications.note')}>
      {(isDenied || status === 'requestable') && (
        <View style={styles.permissionNotice}>
          <Notice icon="bell-off-outline" tone="warning" message={t('notifications.denied')} />
          <Button
            label={t(isDenied ? 'common:actions.openSettings' : 'notifications.allow')}
            variant="secondary"
            isCompact
            onPress={() => (isDenied ? openSettings() : requestPermission()).catch(showError)}
          />
        </View>
      )}
      {profile.data === undefined ? (
        <QueryFallback query={profile} />
      ) : (
        NOTIFICATION_KINDS.map((kind) => (
          <NotificationSwitch key={kind} kind={kind} savedValue={profile.data?.notificationSettings[kind] ?? true} />
        ))
      )}
    </SettingsGroup>
  );
}
