import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

/** Links a user who has no display name, and therefore cannot post, to their profile. */
export function AuthorNameNotice() {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <Notice
      icon="account-edit-outline"
      tone="warning"
      message={t('composer.nameRequired')}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
