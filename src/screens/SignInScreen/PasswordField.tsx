import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '../../components/ControlledTextField';
import { IconButton } from '../../components/IconButton';
import type { SignInValues } from './signInForm';

export function PasswordField({ control, onSubmit }: { control: Control<SignInValues>; onSubmit(): void }) {
  const { t } = useTranslation('signIn');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <ControlledTextField
      control={control}
      name="password"
      label={t('password')}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
