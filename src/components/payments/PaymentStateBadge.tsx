import type { PaymentState } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '../Badge';

export const PAYMENT_APPEARANCES: Record<PaymentState, Omit<BadgeProps, 'label'>> = {
  approved: { icon: 'check', tone: 'primary' },
  pending: { icon: 'clock-outline', tone: 'warning' },
  rejected: { icon: 'close', tone: 'danger' },
  refunded: { icon: 'arrow-u-left-top', tone: 'info' },
};

export function PaymentStateBadge({ state }: { state: PaymentState }) {
  const { t } = useTranslation('payments');
  return <Badge label={t(`states.${state}`)} {...PAYMENT_APPEARANCES[state]} />;
}
