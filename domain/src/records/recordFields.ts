import { array, boolean, mixed, number, string } from 'yup';
import { isCalendarDate } from '../time';

// Other products write the same collections, so a record schema requires only the fields that identify the record and
// gives every other field a default. Request schemas, which validate this app's own writes, are strict.

export const requiredText = string().required();
export const requiredNumber = number().required();
export const requiredDate = requiredText.test((value) => isCalendarDate(value));

export const textOrEmpty = string().ensure();
export const textOrNull = string()
  .transform((value: unknown) => (value === '' ? null : value))
  .nullable()
  .default(null);
export const dateOrNull = textOrNull.transform((value: unknown) =>
  typeof value === 'string' && isCalendarDate(value) ? value : null,
);
export const numberOrNull = number()
  .transform((value: unknown) => (Number.isFinite(value) ? value : null))
  .nullable()
  .default(null);
export const countOrZero = number()
  .transform((value: unknown) => (Number.isFinite(value) ? value : 0))
  .default(0);
export const flagOrFalse = boolean()
  .transform((value: unknown) => value === true)
  .default(false);
export const textList = array(requiredText).ensure().defined();

export function defineMapField<Value>() {
  return mixed((value): value is Record<string, Value> => typeof value === 'object').default(() => ({}));
}
