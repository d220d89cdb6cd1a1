import type { CalendarDate } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { capitalizeText } from '../../i18n/capitalizeText';
import { useFormatters } from '../../i18n/useFormatters';
import { useStyles } from './styles';

interface DayHeadingProps {
  date: CalendarDate;
  isToday: boolean;
  appointmentCount: number;
}

export const DayHeading = memo(function DayHeading({ date, isToday, appointmentCount }: DayHeadingProps) {
  const { t } = useTranslation('agenda');
  const styles = useStyles();
  const dateText = useFormatters().formatDate(date, 'long');

  return (
    <View style={styles.dayHeading}>
      <AppText role="heading" variant="label" color={isToday ? 'primary' : 'text'}>
        {isToday ? `${t('today')} · ${dateText}` : capitalizeText(dateText)}
      </AppText>
      {appointmentCount > 0 && (
        <AppText variant="caption">{t('appointmentCount', { count: appointmentCount })}</AppText>
      )}
    </View>
  );
});
