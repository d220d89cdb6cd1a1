import { yupResolver } from '@hookform/resolvers/yup';
import { signInEmailFormSchema } from '@sorrel/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ACCOUNT_EMAIL_INPUT_PROPS } from '../../components/account/accountEmailInputProps';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ScreenIntro } from '../../components/ScreenIntro';
import { useSignInRequests } from '../../hooks/signIn';

interface ResetRequestFormProps {
  initialEmail: string;
  onSent(email: string): void;
}

export function ResetRequestForm({ initialEmail, onSent }: ResetRequestFormProps) {
  const { t } = useTranslation('signIn');
  const { sendPasswordReset } = useSignInRequests();
  const [requestError, setRequestError] = useState<unknown>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(signInEmailFormSchema),
    defaultValues: { email: initialEmail },
  });

  async function sendRequest({ email }: { email: string }) {
    Keyboard.dismiss();
    await sendPasswordReset(email);
    onSent(email);
  }

  function submitForm() {
    if (formState.isSubmitting) return;
    setRequestError(null);
    handleSubmit(sendRequest)().catch(setRequestError);
  }

  return (
    <>
      <ScreenIntro icon="lock-reset" title={t('reset.heading')} message={t('reset.message')} />
      <ControlledTextField
        {...ACCOUNT_EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={t('email')}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={requestError} />
      <Button label={t('reset.submit')} isBusy={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
