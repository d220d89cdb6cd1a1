import {
  ACTIVITY_FACTORS,
  ACTIVITY_LEVELS,
  calculateDailyEnergy,
  type ActivityLevel,
  type Patient,
} from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FieldFrame } from '../../components/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useIndicators } from '../../hooks/measurements';
import { useFormatters } from '../../i18n/useFormatters';
import { styles } from './styles';

/** Resting energy times a chosen activity level. Renders nothing when the formula does not apply to `patient`. */
export function EnergyEstimate({ patient, onInsert }: { patient: Patient; onInsert(goal: string): void }) {
  const { t } = useTranslation('plans');
  const { formatDate, formatDecimal } = useFormatters();
  const restingEnergy = useIndicators(patient)?.restingEnergy;
  const [activityLevel, setActivityLevel] = useState<ActivityLevel>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!restingEnergy) return null;

  const { kcalPerDay, weight, height, age } = restingEnergy;
  const formatFactor = (level: ActivityLevel) => formatDecimal(ACTIVITY_FACTORS[level], { maximumFractionDigits: 3 });
  const formatLevel = (level: ActivityLevel) => `${t(`energy.levels.${level}`)} × ${formatFactor(level)}`;

  function insertEstimate(level: ActivityLevel) {
    const kcal = formatDecimal(calculateDailyEnergy(kcalPerDay, level));
    onInsert(t('energy.goal', { kcal, factor: formatFactor(level) }));
  }

  return (
    <FieldFrame label={t('energy.title')}>
      <Card>
        <EnergyRow label={t('energy.resting')} kcalPerDay={kcalPerDay} />
        <AppText variant="caption">
          {t('energy.inputs', {
            weight: formatDecimal(weight.value),
            weightDate: formatDate(weight.takenAt),
            height: formatDecimal(height.value),
            heightDate: formatDate(height.takenAt),
            age,
          })}
        </AppText>
        <Divider />
        <ListRow
          icon="run"
          title={t('energy.activityLevel')}
          description={activityLevel ? formatLevel(activityLevel) : t('energy.chooseLevel')}
          onPress={() => setIsSheetOpen(true)}
        />
        {activityLevel && (
          <>
            <Divider />
            <EnergyRow label={t('energy.daily')} kcalPerDay={calculateDailyEnergy(kcalPerDay, activityLevel)} />
            <Button
              label={t('energy.insert')}
              icon="arrow-down"
              variant="secondary"
              isCompact
              onPress={() => insertEstimate(activityLevel)}
            />
          </>
        )}
      </Card>
      {isSheetOpen && (
        <OptionSheet
          title={t('energy.activityLevel')}
          options={ACTIVITY_LEVELS.map((level) => ({
            title: formatLevel(level),
            isSelected: level === activityLevel,
            onPress: () => setActivityLevel(level),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

function EnergyRow({ label, kcalPerDay }: { label: string; kcalPerDay: number }) {
  const { t } = useTranslation('plans');
  const { formatDecimal } = useFormatters();
  return (
    <View style={styles.energyRow}>
      <AppText>{label}</AppText>
      <AppText variant="bodyStrong">{t('energy.kcalPerDay', { kcal: formatDecimal(kcalPerDay) })}</AppText>
    </View>
  );
}
