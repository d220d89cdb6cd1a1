import { MEASUREMENT_FIELDS, type MeasurementRow } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useMeasurementFormatters } from '../../../hooks/formatters/useMeasurementFormatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { styles } from './styles';

interface MeasurementCardProps {
  row: MeasurementRow;
  /** Undefined when the user may not edit. */
  onEdit?(measurementId: string): void;
}

export const MeasurementCard = memo(function MeasurementCard({ row, onEdit }: MeasurementCardProps) {
  const { t } = useTranslation('measurements');
  const { formatDate, formatTime } = useFormatters();
  const { formatValue, formatDifference, describeBorrowedHeight } = useMeasurementFormatters();
  const borrowedHeight = describeBorrowedHeight(row);

  return (
    <Card onPress={onEdit && (() => onEdit(row.id))}>
      <View style={styles.cardHeader}>
        <View style={[styles.wrappingRow, styles.cardTitle]}>
          <AppText variant="bodyStrong">{formatDate(row.takenAt)}</AppText>
          <AppText variant="caption">{formatTime(row.takenAt)}</AppText>
        </View>
        {onEdit && <Icon name="pencil-outline" size={18} color="textSecondary" />}
      </View>
      <View style={styles.values}>
        {MEASUREMENT_FIELDS.map((field) => {
          const value = row[field];
          const change = row.changes[field];
          if (value === null) return null;
          return (
            <View key={field} style={styles.value}>
              <AppText variant="caption">{t(`fields.${field}`)}</AppText>
              <AppText variant="bodyStrong">{formatValue(field, value)}</AppText>
              {change && <AppText variant="caption">{formatDifference(field, change.difference)}</AppText>}
            </View>
          );
        })}
      </View>
      {row.bmi !== null && (
        <View style={styles.wrappingRow}>
          <AppText variant="label">{t('bmiValue', { value: formatValue('bmi', row.bmi) })}</AppText>
          {borrowedHeight !== undefined && <AppText variant="caption">{borrowedHeight}</AppText>}
        </View>
      )}
    </Card>
  );
});
