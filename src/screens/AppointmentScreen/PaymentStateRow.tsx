import type { Appointment } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PaymentStateBadge } from '../../components/payments/PaymentStateBadge';
import { Touchable } from '../../components/Touchable';
import { useAppointmentPayments, usePaymentOpener } from '../../hooks/payments';
import { useFormatters } from '../../i18n/useFormatters';
import { MIN_TARGET_SIZE } from '../../theme';

/** Renders one row per payment of `appointment`, and nothing without `payments.view`. */
export function PaymentStateRow({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const openPayment = usePaymentOpener();

  return useAppointmentPayments(appointment.id).map((payment) => {
    const title = t('appointmentPayment', { amount: formatMoney(payment.amount, payment.currency) });
    return (
      <Touchable
        key={payment.id}
        aria-label={`${title}, ${t(`states.${payment.state}`)}`}
        onPress={() => openPayment(payment)}
        style={styles.row}
      >
        <Icon name="credit-card-outline" color="textSecondary" />
        <View style={styles.summary}>
          <AppText>{title}</AppText>
          <PaymentStateBadge state={payment.state} />
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TARGET_SIZE },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
});
