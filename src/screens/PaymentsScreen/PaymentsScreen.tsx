import {
  getPaymentPeriodRange,
  PAYMENT_STATES,
  type Payment,
  type PaymentPeriod,
  type PaymentState,
} from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePractice } from '../../auth/PracticeContext';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { PaymentCard } from '../../components/payments/PaymentCard';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { usePeriodPayments } from '../../hooks/payments';
import { useToday } from '../../hooks/time';
import { PeriodFilter } from './PeriodFilter';
import { PeriodTotals } from './PeriodTotals';
import { useStyles } from './styles';

type StateFilter = PaymentState | 'all';

function renderPayment({ item }: { item: Payment }) {
  return <PaymentCard payment={item} showsPatient />;
}

export function PaymentsScreen() {
  const { t } = useTranslation(['payments', 'common']);
  const styles = useStyles();
  const [period, setPeriod] = useState<PaymentPeriod>({ kind: 'this_month' });
  const [stateFilter, setStateFilter] = useState<StateFilter>('all');
  const range = getPaymentPeriodRange(period, useToday(), usePractice().practice.timezone);
  const { payments, totals } = usePeriodPayments(range, stateFilter === 'all' ? null : stateFilter);

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Payments')} />
      <PeriodFilter period={period} range={range} onChange={setPeriod} />
      <QueryList
        key={`${range.start}-${range.end}`}
        query={payments}
        renderItem={renderPayment}
        ListHeaderComponent={
          <View style={styles.section}>
            {(payments.data || totals.data) && <PeriodTotals query={totals} />}
            <ChipGroup<StateFilter>
              isScrollable
              options={[
                { value: 'all', label: t('allStates') },
                ...PAYMENT_STATES.map((state) => ({ value: state, label: t(`states.${state}`) })),
              ]}
              value={stateFilter}
              onChange={setStateFilter}
            />
          </View>
        }
        emptyState={
          <EmptyState
            icon="credit-card-outline"
            title={t(stateFilter === 'all' ? 'empty.title' : 'empty.filteredTitle')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
