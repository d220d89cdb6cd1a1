import { useNavigation } from '@react-navigation/native';
import { listMeasurementPoints, type Measurement, type Patient } from '@sorrel/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission } from '../../../auth/PracticeContext';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { QueryFallback } from '../../../components/QueryFallback';
import { ScreenContent } from '../../../components/ScreenContent';
import { useMeasurements } from '../../../hooks/useMeasurements';
import { ChartCard, MIN_POINT_COUNT } from './ChartCard';
import { styles } from './styles';

const CHART_FIELDS = ['weightKg', 'bodyFatPct', 'waistCm'] as const;

/** The charts that have enough points come first. */
function listCharts(measurements: Measurement[]) {
  const charts = CHART_FIELDS.map((field) => {
    const series = listMeasurementPoints(measurements, field);
    return { field, series, isDrawable: series.length >= MIN_POINT_COUNT };
  });
  return [...charts.filter(({ isDrawable }) => isDrawable), ...charts.filter(({ isDrawable }) => !isDrawable)];
}

export function ProgressSegment({ patient: { id: patientId } }: { patient: Patient }) {
  const { t } = useTranslation('measurements');
  const navigation = useNavigation();
  const canEdit = usePermission('clinical.edit');
  const measurementsQuery = useMeasurements(patientId);
  const measurements = measurementsQuery.data;
  const charts = useMemo(() => listCharts(measurements ?? []), [measurements]);

  if (!measurements) return <QueryFallback query={measurementsQuery} />;
  return (
    <ScreenContent>
      <View style={styles.charts}>
        {charts.map(({ field, series }) => (
          <ChartCard key={field} field={field} series={series} />
        ))}
        {charts.some(({ isDrawable }) => isDrawable) && (
          <AppText variant="caption" style={styles.hint}>
            {t('progress.touchHint')}
          </AppText>
        )}
      </View>
      <ButtonRow>
        {measurements.some(({ voided }) => !voided) && (
          <Button
            label={t('progress.report')}
            icon="file-chart-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Report', { patientId })}
          />
        )}
        {canEdit && (
          <Button
            label={t('add')}
            icon="plus"
            variant="secondary"
            onPress={() => navigation.navigate('MeasurementForm', { patientId })}
          />
        )}
      </ButtonRow>
    </ScreenContent>
  );
}
