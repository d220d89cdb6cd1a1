/** The props of a control that selects one of several values. */
export interface ChoiceProps<Value> {
  options: { value: Value; label: string }[];
  /** Null while nothing is selected. */
  value: Value | null;
  onChange(value: Value): void;
}
