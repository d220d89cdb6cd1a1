import {
  hasMeasurementValue,
  MEASUREMENT_FIELDS,
  type ConsultationTextField,
  type MeasurementValues,
  type NoteTexts,
} from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useMeasurementFormatters } from '../../../hooks/formatters/useMeasurementFormatters';
import { useStyles } from '../styles';

interface NoteSectionsProps {
  texts: NoteTexts;
  measurementValues: MeasurementValues;
}

/** The read-only fields of a consultation, in the editor's order. Blank ones are omitted. */
export const NoteSections = memo(function NoteSections({ texts, measurementValues }: NoteSectionsProps) {
  const { t } = useTranslation(['consultation', 'measurements']);
  const styles = useStyles();
  const { formatValue } = useMeasurementFormatters();

  function renderText(field: ConsultationTextField) {
    if (texts[field].trim() === '') return null;
    return (
      <Card>
        <AppText role="heading" variant="label" color="textSecondary">
          {t(`fields.${field}`)}
        </AppText>
        <AppText selectable>{texts[field]}</AppText>
      </Card>
    );
  }

  return (
    <>
      {renderText('reason')}
      {renderText('notes')}
      {hasMeasurementValue(measurementValues) && (
        <Card>
          <AppText role="heading" variant="label" color="textSecondary">
            {t('measurements')}
          </AppText>
          <View style={styles.measurementValues}>
            {MEASUREMENT_FIELDS.map((field) => {
              const value = measurementValues[field];
              if (value === null) return null;
              return (
                <View key={field} accessible>
                  <AppText variant="caption">{t(`measurements:fields.${field}`)}</AppText>
                  <AppText variant="heading">{formatValue(field, value)}</AppText>
                </View>
              );
            })}
          </View>
        </Card>
      )}
      {renderText('assessment')}
      {renderText('planChanges')}
    </>
  );
});
