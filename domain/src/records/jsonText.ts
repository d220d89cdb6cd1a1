import { string } from 'yup';

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Formats any JSON `value` as readable text: `["peanuts", "shellfish"]` gives `peanuts, shellfish`. */
export function formatJsonText(value: unknown): string {
  if (Array.isArray(value)) return value.map(formatJsonText).join(', ');
  if (!isJsonObject(value)) return String(value ?? '');
  return Object.entries(value)
    .map(([key, entryValue]) => `${key}: ${formatJsonText(entryValue)}`)
    .join(', ');
}

/** Text inside a field whose stored type is arbitrary JSON. */
export const jsonTextField = string()
  .transform((_value: unknown, originalValue: unknown) => formatJsonText(originalValue))
  .default('');
