import type { CalendarDate } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { capitalizeText } from '../../i18n/capitalizeText';
import { useFormatters } from '../../i18n/useFormatters';
import { MonthPickerSheet } from './MonthPickerSheet';
import { MAX_CALENDAR_FONT_SCALE, useStyles } from './styles';
import type { AgendaPeriod } from './useAgendaSelection';

const PERIODS: AgendaPeriod[] = ['day', 'week'];
/** The month is abbreviated below this window width, at the normal text size, and above this title length. */
const FULL_MONTH_NAME_LIMITS = { minWindowWidth: 370, maxTitleLength: 14 };

interface AgendaToolbarProps {
  date: CalendarDate;
  /** Null while the pending filter replaces the day or week. */
  period: AgendaPeriod | null;
  onSelectDate(date: CalendarDate): void;
  onSelectPeriod(period: AgendaPeriod): void;
  onChangeWeek(weekOffset: number): void;
}

export function AgendaToolbar({ date, period, onSelectDate, onSelectPeriod, onChangeWeek }: AgendaToolbarProps) {
  const { t } = useTranslation('agenda');
  const { formatDate } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fullTitle = formatDate(date, 'monthYear');
  const { minWindowWidth, maxTitleLength } = FULL_MONTH_NAME_LIMITS;
  const isAbbreviated = width / fontScale < minWindowWidth || fullTitle.length > maxTitleLength;

  return (
    <View style={styles.toolbar}>
      <View style={styles.weekNavigation}>
        <IconButton icon="chevron-left" label={t('previousWeek')} onPress={() => onChangeWeek(-1)} />
        <Touchable
          aria-label={`${fullTitle}, ${t('chooseDate')}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.monthButton}
        >
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE} style={styles.monthButtonText}>
            {capitalizeText(isAbbreviated ? `${formatDate(date, 'month')} ${date.slice(0, 4)}` : fullTitle)}
          </AppText>
        </Touchable>
        <IconButton icon="chevron-right" label={t('nextWeek')} onPress={() => onChangeWeek(1)} />
      </View>
      <SegmentedControl
        options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period}
        onChange={onSelectPeriod}
      />
      {isPickerOpen && (
        <MonthPickerSheet selectedDate={date} onSelectDate={onSelectDate} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}
