import type { Instant } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { styles } from './styles';

interface ResendButtonProps {
  /** A countdown replaces the button until this time. */
  resendAt: Instant;
  /** True ends the countdown. */
  isCodeExpired: boolean;
  onPress(): Promise<void>;
}

export function ResendButton({ resendAt, isCodeExpired, onPress }: ResendButtonProps) {
  const { t } = useTranslation('signIn');
  const secondCount = useRemainingSeconds(resendAt);

  if (secondCount === 0 || isCodeExpired)
    return <Button label={t('code.resend')} variant="secondary" onPress={onPress} />;
  return (
    <AppText color="textSecondary" style={styles.countdown}>
      {t('code.resendCountdown', { secondCount })}
    </AppText>
  );
}
