import {
  mapMeasurementFields,
  MEASUREMENT_FIELDS,
  type MeasurementField,
  type MeasurementInputs,
} from '@sorrel/domain';
import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MEASUREMENT_UNITS } from '../../hooks/formatters/useMeasurementFormatters';
import { ControlledTextField } from '../ControlledTextField';
import { MeasurementPreview, type MeasurementEntryProps } from './MeasurementPreview';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface WatchedPreviewProps<Values extends MeasurementInputs, Output> extends MeasurementEntryProps {
  control: Control<Values, unknown, Output>;
}

interface MeasurementFieldsProps<Values extends MeasurementInputs, Output> extends WatchedPreviewProps<Values, Output> {
  /** The form's `setFocus`, for the Next key. */
  setFocus(field: MeasurementField): void;
}

/** The four measurement inputs of a form and their live BMI. A keystroke renders only its input and the BMI line. */
export function MeasurementFields<Values extends MeasurementInputs, Output>({
  control,
  setFocus,
  ...entryProps
}: MeasurementFieldsProps<Values, Output>) {
  const { t } = useTranslation('measurements');
  const hasTwoColumns = useWindowDimensions().fontScale <= MAX_TWO_COLUMN_FONT_SCALE;

  return (
    <View style={styles.container}>
      <View style={styles.grid}>
        {MEASUREMENT_FIELDS.map((field, fieldIndex) => {
          const nextField = MEASUREMENT_FIELDS[fieldIndex + 1];
          return (
            <View key={field} style={hasTwoColumns ? styles.halfWidthCell : styles.fullWidthCell}>
              <ControlledTextField
                control={control}
                // TypeScript cannot resolve `FieldPath` for a type parameter.
                name={field as FieldPath<Values>}
                label={t(`fields.${field}`)}
                suffix={MEASUREMENT_UNITS[field]}
                inputMode="decimal"
                autoComplete="off"
                onNext={nextField && (() => setFocus(nextField))}
                returnKeyType={nextField ? 'next' : 'done'}
              />
            </View>
          );
        })}
      </View>
      <WatchedPreview control={control} {...entryProps} />
    </View>
  );
}

function WatchedPreview<Values extends MeasurementInputs, Output>({
  control,
  ...entryProps
}: WatchedPreviewProps<Values, Output>) {
  const inputs = useWatch({ control, compute: (values: Values) => mapMeasurementFields((field) => values[field]) });
  return <MeasurementPreview inputs={inputs} {...entryProps} />;
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 14 },
  halfWidthCell: { flexGrow: 1, flexBasis: '40%' },
  fullWidthCell: { flexBasis: '100%' },
});
