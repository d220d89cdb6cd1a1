import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useLocale } from '../i18n/LocaleProvider';
import { useFormatters } from '../i18n/useFormatters';
import { useTheme } from '../theme';
import { Button } from './Button';
import type { FieldFrameProps } from './FieldFrame';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

interface DateTimeFieldProps extends FieldFrameProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in `date` mode, `HH:mm` in `time` mode. */
  value: string;
  onChange(value: string): void;
}

export function DateTimeField({ mode, value, onChange, ...frameProps }: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker, dateTimePickerPresentation } = useDependencies().device.views;
  const { languageTag, is24Hour } = useLocale();
  const { formatDate, formatWallClockTime } = useFormatters();
  const { colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const isDialog = dateTimePickerPresentation === 'dialog';
  const closePicker = () => setIsOpen(false);

  function handleChange(nextValue: string) {
    if (isDialog) closePicker();
    onChange(nextValue);
  }

  const picker = (
    <DateTimePicker
      mode={mode}
      value={value}
      accessibilityLabel={frameProps.label}
      locale={languageTag}
      is24Hour={is24Hour}
      colorScheme={colorScheme}
      onChange={handleChange}
      onDismiss={closePicker}
    />
  );

  return (
    <>
      <SelectField
        {...frameProps}
        valueLabel={mode === 'date' ? formatDate(value, 'weekdayDate') : formatWallClockTime(value)}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isDialog && picker}
      {isOpen && !isDialog && (
        <Sheet
          title={frameProps.label}
          onClose={closePicker}
          footer={<Button label={t('actions.done')} onPress={closePicker} />}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}
