import type { WeightLossIndicator } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShortDateFormatter } from '../../hooks/formatters/useShortDateFormatter';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** Has no warning color, because the loss is often the goal of the treatment. */
export function WeightLossLine({ weightLoss }: { weightLoss: WeightLossIndicator }) {
  const { t } = useTranslation('indicators');
  const { formatDecimal } = useFormatters();
  const formatShortDate = useShortDateFormatter();

  return (
    <View style={styles.line}>
      <Icon name="trending-down" size={16} color="textSecondary" />
      <AppText variant="caption" style={styles.text}>
        {t('weightLoss', {
          percentage: formatDecimal(weightLoss.lossPct),
          highestDate: formatShortDate(weightLoss.highestWeight.takenAt),
          date: formatShortDate(weightLoss.weight.takenAt),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: 8 }, text: { flex: 1 } });
