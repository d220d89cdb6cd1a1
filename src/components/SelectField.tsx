import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldFrameProps {
  /** Undefined while nothing is selected. */
  valueLabel: string | undefined;
  icon?: IconName;
  onPress(): void;
}

/** A form field whose value is chosen in a sheet, a dialog or another screen. */
export function SelectField({ valueLabel, icon = 'chevron-down', onPress, ...frameProps }: SelectFieldProps) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const text = valueLabel ?? t('select');

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${text}`}
        onPress={onPress}
        style={[fieldStyles.box, frameProps.error !== undefined && fieldStyles.invalidBox, styles.box]}
      >
        <AppText color={valueLabel === undefined ? 'textSecondary' : 'text'} style={styles.value}>
          {text}
        </AppText>
        <Icon name={icon} size={20} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: 8, paddingHorizontal: 14, paddingVertical: 8 },
  value: { flex: 1 },
});
