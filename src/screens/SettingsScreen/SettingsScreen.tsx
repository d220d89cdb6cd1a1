import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SignOutButton } from '../../components/account/SignOutButton';
import { useDependencies } from '../../dependencies/DependenciesContext';
import type { ScreenProps } from '../../navigation/routes';
import { ConnectionGroup } from './ConnectionGroup';
import { DeviceGroup } from './DeviceGroup';
import { NotificationGroup } from './NotificationGroup';
import { PracticeGroup } from './PracticeGroup';
import { PreferenceGroup } from './PreferenceGroup';
import { ProfileCard } from './ProfileCard';
import { styles } from './styles';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = useDependencies();
  // Without a permitted tab this is the first screen, so there is nothing to go back to.
  const hasTabs = navigation.getState().routeNames.includes('Tabs');

  return (
    <Screen>
      {hasTabs ? (
        <ScreenHeader title={t('common:settings')} />
      ) : (
        <>
          <AppText role="heading" variant="title" style={styles.rootTitle}>
            {t('common:settings')}
          </AppText>
          <ConnectionBanner />
        </>
      )}
      <ScreenContent>
        {!hasTabs && (
          <Notice icon="lock-outline" tone="warning" title={t('noAccess.title')} message={t('noAccess.message')} />
        )}
        <ProfileCard />
        <PracticeGroup />
        <NotificationGroup />
        <PreferenceGroup />
        <DeviceGroup />
        <ConnectionGroup />
        <SignOutButton variant="danger" />
        <AppText variant="caption" style={styles.version}>
          {t('version', { version: appVersion })}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}
