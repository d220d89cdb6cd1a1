import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadEventCount } from '../../hooks/notifications';
import { IconButton } from '../IconButton';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadEventCount();

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? t('bellWithUnread', { unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
