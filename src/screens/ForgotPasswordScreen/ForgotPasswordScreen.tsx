import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenIntro } from '../../components/ScreenIntro';
import { TitleBar } from '../../components/TitleBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { SignInScreenProps } from '../../navigation/routes/signInRoutes';
import { ResetRequestForm } from './ResetRequestForm';

export function ForgotPasswordScreen({ navigation, route }: SignInScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('signIn');
  const [recipientEmail, setRecipientEmail] = useState<string>();
  const sentMessage = recipientEmail && t('reset.sentMessage', { email: recipientEmail });
  useAnnouncement(sentMessage);

  return (
    <Screen>
      <TitleBar title={t('reset.title')} />
      <ScreenContent>
        {sentMessage ? (
          <>
            <ScreenIntro icon="email-check-outline" title={t('reset.sentHeading')} message={sentMessage} />
            <Button label={t('reset.backToSignIn')} onPress={navigation.goBack} />
          </>
        ) : (
          <ResetRequestForm initialEmail={route.params.email} onSent={setRecipientEmail} />
        )}
      </ScreenContent>
    </Screen>
  );
}
