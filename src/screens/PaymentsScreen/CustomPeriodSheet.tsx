import { getCalendarDate, type PaymentPeriod, type TimeRange } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePractice } from '../../auth/PracticeContext';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/DateTimeField';
import { Sheet } from '../../components/Sheet';

interface CustomPeriodSheetProps {
  initialRange: TimeRange;
  onApply(period: PaymentPeriod): void;
  onClose(): void;
}

export function CustomPeriodSheet({ initialRange, onApply, onClose }: CustomPeriodSheetProps) {
  const { t } = useTranslation('payments');
  const { timezone } = usePractice().practice;
  const [firstDate, setFirstDate] = useState(getCalendarDate(initialRange.start, timezone));
  // `initialRange.end` is exclusive.
  const [lastDate, setLastDate] = useState(getCalendarDate(initialRange.end - 1, timezone));
  const isReversed = lastDate < firstDate;

  function applyPeriod() {
    onClose();
    onApply({ kind: 'custom', firstDate, lastDate });
  }

  return (
    <Sheet
      title={t('customPeriod')}
      onClose={onClose}
      footer={<Button label={t('apply')} isDisabled={isReversed} onPress={applyPeriod} />}
    >
      <DateTimeField mode="date" label={t('firstDate')} value={firstDate} onChange={setFirstDate} />
      <DateTimeField
        mode="date"
        label={t('lastDate')}
        value={lastDate}
        onChange={setLastDate}
        error={isReversed ? t('endBeforeStart') : undefined}
      />
    </Sheet>
  );
}
