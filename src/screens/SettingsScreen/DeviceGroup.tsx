import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useOutboxSelector } from '../../hooks/outbox';
import { AppLockSwitch } from './AppLockSwitch';

export function DeviceGroup() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const unsentCount = useOutboxSelector((items) => items.length);

  return (
    <SettingsGroup title={t('device')}>
      <AppLockSwitch />
      <ListRow
        icon="cloud-upload-outline"
        title={t('outbox.title')}
        description={unsentCount > 0 ? t('outbox.itemCount', { count: unsentCount }) : t('outbox.empty')}
        color={unsentCount > 0 ? 'warning' : undefined}
        onPress={() => navigation.navigate('Outbox')}
      />
    </SettingsGroup>
  );
}
