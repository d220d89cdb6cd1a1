import { PAYMENT_STATES, type CurrencyTotals, type PaymentState } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PAYMENT_APPEARANCES } from '../../components/payments/PaymentStateBadge';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme';
import { useStyles } from './styles';

export function listNonZeroStates({ byState }: CurrencyTotals): PaymentState[] {
  return PAYMENT_STATES.filter((state) => byState[state].amount !== 0);
}

/** A stacked bar of each state's share of one currency, with a legend of the amounts. */
export function ShareBar({ totals }: { totals: CurrencyTotals }) {
  const { t } = useTranslation('payments');
  const { formatDecimal, formatMoney } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const segments = listNonZeroStates(totals).map((state) => ({
    ...PAYMENT_APPEARANCES[state],
    label: t(`states.${state}`),
    amount: formatMoney(totals.byState[state].amount, totals.currency),
    share: Math.max(totals.byState[state].share, 0),
  }));
  const textAlternative = segments
    .map(({ label, amount, share }) => t('totals.share', { state: label, amount, percent: formatDecimal(share * 100) }))
    .join('; ');

  return (
    <View accessible role="img" aria-label={textAlternative} style={styles.shares}>
      <View style={styles.bar}>
        {segments.map(({ label, tone, share }) => (
          <View key={label} style={[styles.barSegment, { flexGrow: share * 100, backgroundColor: colors[tone] }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, icon, tone, amount }) => (
          <View key={label} style={styles.legendItem}>
            <Icon name={icon} size={14} color={tone} />
            <AppText variant="caption" color={tone}>
              {label}
            </AppText>
            <AppText variant="captionStrong">{amount}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
