import { yupResolver } from '@hookform/resolvers/yup';
import { getErrorReason, SIGN_IN_CODE_LIFETIME_MINUTES, signInCodeFormSchema } from '@sorrel/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useSnackbar } from '../../components/SnackbarProvider';
import { TextField } from '../../components/TextField';
import { TitleBar } from '../../components/TitleBar';
import { useCodeSignIn, useSignInRequests } from '../../hooks/signIn';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import type { SignInScreenProps } from '../../navigation/routes/signInRoutes';
import { ResendButton } from './ResendButton';
import { styles } from './styles';

/** Returns the six digits in `text`, or null while it is not a complete code. */
function parseCode(text: string): string | null {
  const values = { code: text };
  return signInCodeFormSchema.isValidSync(values) ? signInCodeFormSchema.cast(values).code : null;
}

export function CodeEntryScreen({ route }: SignInScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const { t } = useTranslation('signIn');
  const translateError = useErrorTranslator();
  const { showSnackbar } = useSnackbar();
  const { requestCode } = useSignInRequests();
  const signInWithCode = useCodeSignIn(email);
  const [resendAt, setResendAt] = useState(route.params.resendAt);
  const [requestError, setRequestError] = useState<unknown>(null);
  const form = useForm({ resolver: yupResolver(signInCodeFormSchema), defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const error = fieldState.error?.message ?? requestError;
  const completeCode = parseCode(field.value);

  function showRequestError(nextError: unknown) {
    setRequestError(nextError);
    // Every error but a mistyped code is resolved with a button, which the keyboard can cover.
    if (getErrorReason(nextError) !== 'code_invalid') Keyboard.dismiss();
  }

  function changeCode(text: string) {
    setRequestError(null);
    field.onChange(text);
  }

  function submitCode() {
    setRequestError(null);
    form
      .handleSubmit(({ code }) => signInWithCode(code))()
      .catch(showRequestError);
  }

  async function resendCode() {
    form.clearErrors();
    setResendAt(await requestCode(email));
    setRequestError(null);
    form.reset();
    showSnackbar(t('code.resent'));
  }

  const submitCompleteCode = useEffectEvent(submitCode);
  useEffect(() => {
    if (completeCode) submitCompleteCode();
  }, [completeCode]);

  return (
    <Screen>
      <TitleBar title={t('code.title')} />
      <ScreenContent>
        <ScreenIntro
          icon="email-outline"
          title={t('code.heading')}
          message={t('code.message', { email, minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES })}
        />
        <TextField
          ref={field.ref}
          label={t('code.label')}
          value={field.value}
          onChangeText={changeCode}
          error={error ? translateError(error) : undefined}
          autoFocus
          keyboardType="number-pad"
          autoComplete="one-time-code"
          maxFontSizeMultiplier={1.4}
          style={styles.codeInput}
        />
        <Button label={t('submit')} isBusy={form.formState.isSubmitting} onPress={submitCode} />
        <ResendButton
          resendAt={resendAt}
          isCodeExpired={getErrorReason(requestError) === 'code_expired'}
          onPress={() => resendCode().catch(showRequestError)}
        />
      </ScreenContent>
    </Screen>
  );
}
