import { NOTIFICATION_KINDS } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useDependencies } from '../../dependencies/DependenciesContext';
import { useProfile } from '../../hooks/profile';
import { useDeviceSetting } from '../../hooks/useDeviceSetting';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { NotificationSwitch } from './NotificationSwitch';

export function NotificationGroup() {
  const { t } = useTranslation('settings');
  const { permissions } = useDependencies().device;
  const permission = useDeviceSetting('notificationPermission', () => permissions.check('notifications'));
  const profile = useProfile();

  return (
    <SettingsGroup title={t('notifications.title')} footnote={t('notifications.note')}>
      {permission.data !== undefined && permission.data !== 'granted' && (
        <NotificationPermissionNotice
          isRequestable={permission.data === 'requestable'}
          onGranted={permission.refetch}
        />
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
