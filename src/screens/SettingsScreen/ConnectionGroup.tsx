import { useTranslation } from 'react-i18next';
import { usePermission, usePractice } from '../../auth/PracticeContext';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';

function ConnectionRow({ icon, title, isConnected }: { icon: IconName; title: string; isConnected: boolean }) {
  const { t } = useTranslation('settings');
  return (
    <ListRow
      icon={icon}
      title={title}
      description={t(isConnected ? 'connections.connected' : 'connections.notConnected')}
      accessory={isConnected && <Icon name="check-circle" color="primary" />}
    />
  );
}

export function ConnectionGroup() {
  const { t } = useTranslation('settings');
  const { calendarConnected, paymentsConnected } = usePractice().practice;
  const canViewPayments = usePermission('payments.view');

  return (
    <SettingsGroup title={t('connections.title')} footnote={t('connections.note')}>
      <ConnectionRow icon="calendar-sync-outline" title={t('connections.calendar')} isConnected={calendarConnected} />
      {canViewPayments && (
        <ConnectionRow icon="credit-card-outline" title={t('connections.payments')} isConnected={paymentsConnected} />
      )}
    </SettingsGroup>
  );
}
