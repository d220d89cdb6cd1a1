import type { Indicators, MeasurementPoint } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { WeightLossLine } from '../../../components/clinical/WeightLossLine';
import { useMeasurementFormatters } from '../../../hooks/formatters/useMeasurementFormatters';
import { useShortDateFormatter } from '../../../hooks/formatters/useShortDateFormatter';
import { useFormatters } from '../../../i18n/useFormatters';
import { IndicatorRow } from './IndicatorRow';
import { styles } from './styles';

const RATIO_FORMAT = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

/** Renders nothing when no indicator applies. */
export function IndicatorsCard({ indicators }: { indicators: Indicators }) {
  const { t } = useTranslation('indicators');
  const { formatDecimal } = useFormatters();
  const { formatValue } = useMeasurementFormatters();
  const formatShortDate = useShortDateFormatter();
  const { bmi, waistToHeight, restingEnergy, bodyComposition, weightLoss } = indicators;

  function describeInputDates(input: 'weight' | 'waist', point: MeasurementPoint, height: MeasurementPoint) {
    const dates = { date: formatShortDate(point.takenAt), heightDate: formatShortDate(height.takenAt) };
    return t(`inputDates.${input}`, dates);
  }

  if (Object.values(indicators).every((indicator) => indicator === null)) return null;
  return (
    <Card>
      <View style={styles.spreadRow}>
        <AppText role="heading" variant="bodyStrong">
          {t('title')}
        </AppText>
        <AppText variant="caption">{t('disclaimer')}</AppText>
      </View>
      {bmi && (
        <IndicatorRow
          results={[
            {
              label: t('bmi.label'),
              value: formatValue('bmi', bmi.value),
              classification: bmi.classification && t(`bmi.classes.${bmi.classification}`),
            },
          ]}
          formula={bmi.classification ? t('bmi.adultFormula') : t('bmi.formula')}
          inputDates={describeInputDates('weight', bmi.weight, bmi.height)}
        />
      )}
      {waistToHeight && (
        <IndicatorRow
          results={[
            {
              label: t('waistToHeight.label'),
              value: formatDecimal(waistToHeight.value, RATIO_FORMAT),
              classification:
                waistToHeight.classification && t(`waistToHeight.classes.${waistToHeight.classification}`),
            },
          ]}
          formula={t('waistToHeight.formula')}
          inputDates={describeInputDates('waist', waistToHeight.waist, waistToHeight.height)}
        />
      )}
      {restingEnergy && (
        <IndicatorRow
          results={[
            {
              label: t('restingEnergy.label'),
              value: t('restingEnergy.value', { value: formatDecimal(restingEnergy.kcalPerDay) }),
            },
          ]}
          formula={t('restingEnergy.formula')}
          inputDates={describeInputDates('weight', restingEnergy.weight, restingEnergy.height)}
        />
      )}
      {bodyComposition && (
        <IndicatorRow
          results={[
            { label: t('bodyComposition.fatMass'), value: formatValue('weightKg', bodyComposition.fatMassKg) },
            { label: t('bodyComposition.fatFreeMass'), value: formatValue('weightKg', bodyComposition.fatFreeMassKg) },
          ]}
          formula={t('bodyComposition.formula')}
          inputDates={formatShortDate(bodyComposition.weight.takenAt)}
        />
      )}
      {weightLoss && (
        <>
          <Divider />
          <WeightLossLine weightLoss={weightLoss} />
        </>
      )}
    </Card>
  );
}
