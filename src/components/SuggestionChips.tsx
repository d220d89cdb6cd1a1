import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChipGroup } from './ChipGroup';

interface SuggestionChipsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  suggestions: string[];
  /** A unit shown after each suggestion. */
  suffix?: string;
}

/** Chips that fill the text field `name` with one of its common values. */
export function SuggestionChips<Values extends FieldValues, Output>({
  control,
  name,
  suggestions,
  suffix,
}: SuggestionChipsProps<Values, Output>) {
  const { field } = useController({ control, name });
  const options = suggestions.map((value) => ({ value, label: suffix ? `${value} ${suffix}` : value }));
  return <ChipGroup<string> options={options} value={field.value} onChange={field.onChange} />;
}
