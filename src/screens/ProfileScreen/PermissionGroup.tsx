import { hasPermission, PERMISSIONS } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../auth/PracticeContext';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';

/** Lists only the granted permissions, because a feature that the role lacks is mentioned nowhere in the app. */
export function PermissionGroup() {
  const { t } = useTranslation('settings');
  const { membership } = usePractice();
  const grantedPermissions = PERMISSIONS.filter((permission) => hasPermission(membership, permission));

  return (
    <SettingsGroup title={t('profile.permissions')} footnote={t('profile.permissionsNote')}>
      {grantedPermissions.length === 0 && <ListRow icon="lock-outline" title={t('profile.noPermissions')} />}
      {grantedPermissions.map((permission) => (
        <ListRow key={permission} icon="check" title={t(`permissions.${permission}`)} />
      ))}
    </SettingsGroup>
  );
}
