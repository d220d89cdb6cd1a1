import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ACCOUNT_EMAIL_INPUT_PROPS } from '../../components/account/accountEmailInputProps';
import { Button } from '../../components/Button';
import { CenteredScreen } from '../../components/CenteredScreen';
import { ControlledTextField } from '../../components/ControlledTextField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useSignInRequests } from '../../hooks/signIn';
import type { SignInScreenProps } from '../../navigation/routes/signInRoutes';
import { PasswordField } from './PasswordField';
import { validateSignInForm, type SignInValues } from './signInForm';
import { styles } from './styles';

export function SignInScreen({ navigation, route }: SignInScreenProps<'SignIn'>) {
  const { expiredEmail } = route.params;
  const { t } = useTranslation('signIn');
  const { signInWithPassword, ensureCodeSent } = useSignInRequests();
  const [requestError, setRequestError] = useState<unknown>(null);
  const { control, formState, getValues, handleSubmit, setFocus, setValue } = useForm<SignInValues>({
    resolver: validateSignInForm,
    defaultValues: { method: 'password', email: expiredEmail ?? '', password: '' },
  });
  const selectedMethod = useWatch({ control, name: 'method' });
  const pendingMethod = formState.isSubmitting ? selectedMethod : null;

  async function sendRequest({ method, email, password }: SignInValues) {
    // The keyboard would cover the request's error on a small screen.
    Keyboard.dismiss();
    if (method === 'password') await signInWithPassword(email, password);
    else navigation.navigate('CodeEntry', { email, resendAt: await ensureCodeSent(email) });
  }

  function submitForm(method: SignInValues['method']) {
    if (pendingMethod) return;
    setValue('method', method);
    setRequestError(null);
    handleSubmit(sendRequest)().catch(setRequestError);
  }

  return (
    <CenteredScreen>
      <ScreenIntro title={t('appName')} message={t('introduction')} />
      {expiredEmail !== null && <Notice icon="clock-alert-outline" tone="warning" message={t('sessionExpired')} />}
      <ControlledTextField
        {...ACCOUNT_EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('email')}
        onNext={() => setFocus('password')}
      />
      <PasswordField control={control} onSubmit={() => submitForm('password')} />
      <Button
        label={t('forgotPassword')}
        variant="link"
        isCompact
        onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        style={styles.forgotPasswordButton}
      />
      <ErrorNotice error={requestError} />
      <Button label={t('submit')} isBusy={pendingMethod === 'password'} onPress={() => submitForm('password')} />
      <Button
        label={t('requestCode')}
        icon="email-outline"
        variant="secondary"
        isBusy={pendingMethod === 'code'}
        onPress={() => submitForm('code')}
      />
    </CenteredScreen>
  );
}
