import type { ConsultationTextField, DraftFields, Instant } from '@sorrel/domain';
import { memo } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { MeasurementFields } from '../../../components/clinical/MeasurementFields';
import type { FieldDictation } from '../dictation/useDictation';
import { useDictationProps } from '../dictation/useDictationProps';
import { useStyles } from '../styles';

interface NoteFieldProps {
  name: ConsultationTextField;
  control: Control<DraftFields>;
  dictation: FieldDictation<ConsultationTextField>;
  canDictate: boolean;
}

function NoteField({ name, control, dictation, canDictate }: NoteFieldProps) {
  const { t } = useTranslation('consultation');
  const styles = useStyles();
  const { labelAccessory, style, ...fieldProps } = useDictationProps(dictation, name, t(`fields.${name}`));

  return (
    <ControlledTextField
      {...fieldProps}
      control={control}
      name={name}
      labelAccessory={canDictate && labelAccessory}
      placeholder={t(`placeholders.${name}`)}
      multiline
      scrollEnabled={false}
      style={[name !== 'notes' && styles.shortInput, style]}
    />
  );
}

interface DraftFormFieldsProps extends Pick<NoteFieldProps, 'dictation' | 'canDictate'> {
  form: UseFormReturn<DraftFields>;
  patientId: string;
  takenAt: Instant | undefined;
}

/** Memoized, so that a save or a server update renders no input. */
export const DraftFormFields = memo(function DraftFormFields({
  form,
  patientId,
  takenAt,
  ...dictationProps
}: DraftFormFieldsProps) {
  const { t } = useTranslation('consultation');
  const styles = useStyles();
  const { control, setFocus } = form;

  return (
    <>
      <NoteField name="reason" control={control} {...dictationProps} />
      <NoteField name="notes" control={control} {...dictationProps} />
      <View style={styles.section}>
        <AppText role="heading" variant="bodyStrong">
          {t('newMeasurements')}
        </AppText>
        <MeasurementFields control={control} setFocus={setFocus} patientId={patientId} takenAt={takenAt} />
      </View>
      <NoteField name="assessment" control={control} {...dictationProps} />
      <NoteField name="planChanges" control={control} {...dictationProps} />
    </>
  );
});
