import { canReceiveNotification, NOTIFICATION_KINDS } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../auth/PracticeContext';
import { NotificationPermissionPrompt } from '../../components/notifications/NotificationPermissionPrompt';
import { QueryFallback } from '../../components/QueryFallback';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useProfile } from '../../hooks/profile';
import { NotificationSwitch } from './NotificationSwitch';

export function NotificationGroup() {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  // The settings belong to the account, so every membership counts, not only the active one.
  const { memberships } = usePractice();
  const receivableKinds = NOTIFICATION_KINDS.filter((kind) =>
    memberships.some((membership) => canReceiveNotification(membership, kind)),
  );
  if (receivableKinds.length === 0) return null;

  return (
    <>
      <SettingsGroup title={t('notifications.title')} footnote={t('notifications.note')}>
        {profile.data === undefined ? (
          <QueryFallback query={profile} />
        ) : (
          receivableKinds.map((kind) => (
            <NotificationSwitch key={kind} kind={kind} savedValue={profile.data?.notificationSettings[kind] ?? true} />
          ))
        )}
      </SettingsGroup>
      <NotificationPermissionPrompt />
    </>
  );
}
