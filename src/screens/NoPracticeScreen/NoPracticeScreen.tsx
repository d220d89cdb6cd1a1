import { useTranslation } from 'react-i18next';
import { useSession } from '../../auth/SessionProvider';
import { CenteredScreen } from '../../components/CenteredScreen';
import { ScreenIntro } from '../../components/ScreenIntro';
import { SignOutButton } from '../../components/account/SignOutButton';

export function NoPracticeScreen() {
  const { t } = useTranslation('signIn');
  const { email } = useSession();
  return (
    <CenteredScreen footer={<SignOutButton />}>
      <ScreenIntro
        icon="account-group-outline"
        title={t('noPractice.heading')}
        message={t('noPractice.message', { email })}
      />
    </CenteredScreen>
  );
}
