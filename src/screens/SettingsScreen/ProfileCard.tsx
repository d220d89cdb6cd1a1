import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useDisplayName } from '../../hooks/profile';
import { styles } from './styles';

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { email } = useSession();
  const displayName = useDisplayName();

  return (
    <Card
      accessibilityLabel={[t('profile.title'), displayName, email].join(', ')}
      onPress={() => navigation.navigate('Profile')}
      style={styles.profileCard}
    >
      <Avatar name={displayName} size={52} />
      <View style={styles.profileText}>
        <AppText variant="heading">{displayName || t('profile.title')}</AppText>
        <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}
