import type { Instant } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';

interface ResendButtonProps {
  /** The button is disabled and counts down until this time. */
  resendAt: Instant;
  /** True ends the countdown. */
  isCodeExpired: boolean;
  onPress(): Promise<void>;
}

export function ResendButton({ resendAt, isCodeExpired, onPress }: ResendButtonProps) {
  const { t } = useTranslation('signIn');
  const secondCount = useRemainingSeconds(resendAt);
  const isWaiting = secondCount > 0 && !isCodeExpired;

  return (
    <Button
      label={isWaiting ? t('code.resendCountdown', { secondCount }) : t('code.resend')}
      variant="secondary"
      isDisabled={isWaiting}
      onPress={onPress}
    />
  );
}
