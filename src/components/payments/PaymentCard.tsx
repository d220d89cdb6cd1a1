import type { Payment } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePaymentOpener } from '../../hooks/payments';
import { usePaymentMethodName } from '../../hooks/formatters/usePaymentMethodName';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { PAYMENT_APPEARANCES, PaymentStateBadge } from './PaymentStateBadge';

/** The width, at normal text size, below which the amount moves to the next line. */
const MIN_TEXT_WIDTH = 110;

interface PaymentCardProps {
  payment: Payment;
  /** False uses the date as the title. */
  showsPatient: boolean;
}

export const PaymentCard = memo(function PaymentCard({ payment, showsPatient }: PaymentCardProps) {
  const { t } = useTranslation(['payments', 'common']);
  const { formatDate, formatMoney } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const openPayment = usePaymentOpener();
  const methodName = usePaymentMethodName(payment.method);
  const amount = formatMoney(payment.amount, payment.currency);
  const patientName = showsPatient ? payment.patientName || t('common:patient') : '';
  const date = payment.effectiveAt === null ? '' : formatDate(payment.effectiveAt);
  const [title, ...details] = [patientName, date, methodName].filter(Boolean);

  return (
    <Card
      stripeTone={PAYMENT_APPEARANCES[payment.state].tone}
      accessibilityLabel={[title, amount, t(`states.${payment.state}`), ...details].join(', ')}
      onPress={() => openPayment(payment)}
      style={styles.card}
    >
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary">{details.join(' · ')}</AppText>
      </View>
      <View style={styles.amount}>
        <AppText variant="bodyStrong">{amount}</AppText>
        <View>
          <PaymentStateBadge state={payment.state} />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, gap: 5 },
  amount: { alignItems: 'flex-end', gap: 4, maxWidth: '100%', marginLeft: 'auto' },
});
