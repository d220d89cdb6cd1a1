import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePractice } from '../auth/PracticeContext';
import { GUTTER, MIN_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { ConnectionBanner } from './ConnectionBanner';
import { NotificationBell } from './notifications/NotificationBell';
import { Touchable } from './Touchable';

export function TabHeader({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { practice, membership } = usePractice();

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {practice.name}
          </AppText>
        </View>
        <NotificationBell />
        <Touchable aria-label={t('settings')} onPress={() => navigation.navigate('Settings')}>
          <Avatar name={membership.displayName} size={MIN_TARGET_SIZE} />
        </Touchable>
      </View>
      <ConnectionBanner />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  titles: { flex: 1 },
});
