import { boolean, object, string, type InferType } from 'yup';
import { requiredText, textOrEmpty } from './recordFields';

export const LANGUAGES = ['en', 'es', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}

const notificationToggle = boolean().default(true);

export const userSchema = object({
  id: requiredText,
  email: textOrEmpty,
  displayName: textOrEmpty,
  /** Null follows the phone's language. */
  language: string<Language>()
    .transform((value: unknown) => (isLanguage(value) ? value : null))
    .nullable()
    .default(null),
  /** Keyed by notification kind. False silences the push, never the inbox. */
  notificationSettings: object({
    booking: notificationToggle,
    message: notificationToggle,
    form_completed: notificationToggle,
  }),
});
export type User = InferType<typeof userSchema>;
