import type { PaymentPeriod, TimeRange } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { useFormatters } from '../../i18n/useFormatters';
import { CustomPeriodSheet } from './CustomPeriodSheet';
import { useStyles } from './styles';

const PERIOD_KINDS: PaymentPeriod['kind'][] = ['today', 'this_week', 'this_month', 'last_month', 'custom'];

interface PeriodFilterProps {
  period: PaymentPeriod;
  /** The instants that `period` covers. */
  range: TimeRange;
  onChange(period: PaymentPeriod): void;
}

export function PeriodFilter({ period, range, onChange }: PeriodFilterProps) {
  const { t } = useTranslation('payments');
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.periodFilter}>
      <ChipGroup
        isScrollable
        options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`periods.${kind}`) }))}
        value={period.kind}
        onChange={(kind) => (kind === 'custom' ? setIsSheetOpen(true) : onChange({ kind }))}
      />
      {period.kind === 'custom' && (
        <Button
          isCompact
          variant="link"
          icon="calendar-edit"
          label={`${formatDate(period.firstDate)} – ${formatDate(period.lastDate)}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <CustomPeriodSheet initialRange={range} onApply={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}
