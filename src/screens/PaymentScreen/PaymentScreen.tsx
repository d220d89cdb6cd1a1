import type { Payment } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PaymentStateBadge } from '../../components/payments/PaymentStateBadge';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SettingsGroup } from '../../components/SettingsGroup';
import { usePayment } from '../../hooks/payments';
import { usePaymentMethodName } from '../../hooks/formatters/usePaymentMethodName';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { PaymentLinks } from './PaymentLinks';
import { styles } from './styles';

export function PaymentScreen({ route }: ScreenProps<'Payment'>) {
  const { t } = useTranslation('payments');
  const query = usePayment(route.params.paymentId);
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {query.data ? <PaymentDetails payment={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

function PaymentDetails({ payment }: { payment: Payment }) {
  const { t } = useTranslation(['payments', 'common']);
  const { formatDateTime, formatMoney } = useFormatters();
  const methodName = usePaymentMethodName(payment.method);
  const { paidAt, externalRef } = payment;
  const instant = paidAt ?? payment.effectiveAt;

  return (
    <ScreenContent>
      <Card style={styles.summary}>
        <AppText variant="display" maxFontSizeMultiplier={1.4} style={styles.centeredText}>
          {formatMoney(payment.amount, payment.currency)}
        </AppText>
        <AppText style={styles.centeredText}>{payment.patientName || t('common:patient')}</AppText>
        <View>
          <PaymentStateBadge state={payment.state} />
        </View>
      </Card>
      <SettingsGroup footnote={t('readOnly')}>
        {instant !== null && (
          <ListRow
            icon="clock-outline"
            title={formatDateTime(instant)}
            description={t(paidAt === null ? 'createdAt' : 'paidAt')}
          />
        )}
        {methodName !== '' && <ListRow icon="credit-card-outline" title={methodName} description={t('method')} />}
        {externalRef !== '' && <ListRow icon="receipt-text-outline" title={externalRef} description={t('reference')} />}
      </SettingsGroup>
      <PaymentLinks payment={payment} />
    </ScreenContent>
  );
}
