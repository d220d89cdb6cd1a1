import type { ConsultationTextField, DraftFields } from '@sorrel/domain';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledTextField } from '../../../components/ControlledTextField';
import type { FieldDictation } from '../dictation/useDictation';
import { useDictationProps } from '../dictation/useDictationProps';
import { useStyles } from '../styles';

interface NoteFieldProps {
  name: ConsultationTextField;
  control: Control<DraftFields>;
  dictation: FieldDictation<ConsultationTextField>;
  canDictate: boolean;
}

export function NoteField({ name, control, dictation, canDictate }: NoteFieldProps) {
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
