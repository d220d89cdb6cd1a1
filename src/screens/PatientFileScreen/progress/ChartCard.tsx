import type { MeasurementField, MeasurementPoint } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useMeasurementFormatters } from '../../../hooks/formatters/useMeasurementFormatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { LineChart } from './LineChart';
import { styles } from './styles';

export const MIN_POINT_COUNT = 2;

interface ChartCardProps {
  field: MeasurementField;
  /** Sorted oldest first. */
  series: MeasurementPoint[];
}

export function ChartCard({ field, series }: ChartCardProps) {
  const { t } = useTranslation('measurements');
  const { formatDate, formatDateTime } = useFormatters();
  const { formatValue, formatDifference } = useMeasurementFormatters();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const title = t(`fields.${field}`);
  const firstPoint = series[0];
  const lastPoint = series[series.length - 1];

  if (!firstPoint || !lastPoint || series.length < MIN_POINT_COUNT) {
    return (
      <Card style={styles.placeholder}>
        <Icon name="chart-line" size={26} color="textSecondary" />
        <View style={styles.placeholderText}>
          <ChartHeader
            title={title}
            value={lastPoint && formatValue(field, lastPoint.value)}
            detail={lastPoint ? t('progress.needsOneMore') : t('progress.needsTwo')}
          />
        </View>
      </Card>
    );
  }

  function describePoint({ value, takenAt }: MeasurementPoint) {
    return t('progress.point', { value: formatValue(field, value), date: formatDate(takenAt) });
  }

  const selectedPoint = selectedIndex === undefined ? undefined : series[selectedIndex];
  const values = series.map(({ value }) => value);
  const totalChange = t('changeSince', {
    change: formatDifference(field, lastPoint.value - firstPoint.value),
    date: formatDate(firstPoint.takenAt),
  });

  return (
    <Card style={styles.chartCard}>
      <ChartHeader
        title={title}
        value={formatValue(field, (selectedPoint ?? lastPoint).value)}
        detail={selectedPoint ? formatDateTime(selectedPoint.takenAt) : totalChange}
        isSelection={selectedPoint !== undefined}
      />
      <LineChart
        series={series}
        selectedIndex={selectedPoint && selectedIndex}
        onSelect={setSelectedIndex}
        pointDescription={describePoint(selectedPoint ?? lastPoint)}
        description={t('progress.chartDescription', {
          field: title,
          pointCount: series.length,
          first: describePoint(firstPoint),
          last: describePoint(lastPoint),
          lowest: formatValue(field, Math.min(...values)),
          highest: formatValue(field, Math.max(...values)),
        })}
      />
    </Card>
  );
}

interface ChartHeaderProps {
  title: string;
  value: string | undefined;
  detail: string;
  /** True when `value` and `detail` describe the selected point. */
  isSelection?: boolean;
}

function ChartHeader({ title, value, detail, isSelection }: ChartHeaderProps) {
  const color = isSelection ? 'primary' : undefined;
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        {value !== undefined && (
          <AppText variant="heading" color={color}>
            {value}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color={color} style={isSelection && styles.selectionDetail}>
        {detail}
      </AppText>
    </View>
  );
}
