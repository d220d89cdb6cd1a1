import type { CurrencyTotals } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { StatCard, StatCardRow } from '../../components/StatCard';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useFormatters } from '../../i18n/useFormatters';
import type { QueryState } from '../../offline/cache/useCachedQuery';
import { useTheme } from '../../theme';
import { listNonZeroStates, ShareBar } from './ShareBar';
import { useStyles } from './styles';

export function PeriodTotals({ query: { data, error, refetch } }: { query: QueryState<CurrencyTotals[]> }) {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const translateError = useErrorTranslator();
  const { colors } = useTheme();
  const styles = useStyles();

  const errorNotice = error && (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      title={t(data ? 'totals.outdated' : 'totals.unavailable')}
      message={translateError(error)}
      trailingIcon="refresh"
      onPress={() => void refetch()}
    />
  );

  if (!data) {
    return (
      errorNotice ?? (
        <Card style={styles.totalsPlaceholder}>
          <ActivityIndicator aria-label={t('totals.loading')} color={colors.textSecondary} />
        </Card>
      )
    );
  }

  const nonZeroTotals = data.filter((totals) => listNonZeroStates(totals).length > 0);
  return (
    <>
      {error?.reason !== 'offline' && errorNotice}
      <StatCardRow>
        {data.map(({ currency, received }) => (
          <StatCard
            key={currency}
            icon="cash-check"
            label={data.length > 1 ? t('totals.receivedIn', { currency }) : t('totals.received')}
            value={formatMoney(received, currency)}
            minWidth={130}
          />
        ))}
      </StatCardRow>
      {nonZeroTotals.length > 0 && (
        <Card style={styles.sharesCard}>
          {nonZeroTotals.map((totals) => (
            <ShareBar key={totals.currency} totals={totals} />
          ))}
        </Card>
      )}
    </>
  );
}
