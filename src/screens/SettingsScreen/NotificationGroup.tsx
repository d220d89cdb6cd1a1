import { NOTIFICATION_KINDS } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { NotificationPermissionPrompt } from '../../components/notifications/NotificationPermissionPrompt';
import { QueryFallback } from '../../components/QueryFallback';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useProfile } from '../../hooks/profile';
import { NotificationSwitch } from './NotificationSwitch';

export function NotificationGroup() {
  const { t } = useTranslation('settings');
  const profile = useProfile();

  return (
    <>
      <SettingsGroup title={t('notifications.title')} footnote={t('notifications.note')}>
        {profile.data === undefined ? (
          <QueryFallback query={profile} />
        ) : (
          NOTIFICATION_KINDS.map((kind) => (
            <NotificationSwitch key={kind} kind={kind} savedValue={profile.data?.notificationSettings[kind] ?? true} />
          ))
        )}
      </SettingsGroup>
      <NotificationPermissionPrompt />
    </>
  );
}
