import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useErrorTranslator } from '../i18n/useErrorTranslator';
import { TextField, type TextFieldProps } from './TextField';

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Labels the return key Next and calls this without closing the keyboard. Pass `() => setFocus('nextField')`. */
  onNext?(): void;
}

/** A `TextField` bound to a react-hook-form field. A keystroke renders only this field. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  onNext,
  ...fieldProps
}: ControlledTextFieldProps<Values, Output>) {
  const translateError = useErrorTranslator();
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && translateError(fieldState.error.message)}
    />
  );
}
