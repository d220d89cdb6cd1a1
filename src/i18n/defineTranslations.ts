import type { Language } from '@sorrel/domain';

/**
 * Declares one namespace in English, Spanish and Brazilian Portuguese.
 * English defines the keys, so a key that is missing from or added to another language fails the type check.
 */
export function defineTranslations<Messages>(translations: {
  en: Messages;
  es: NoInfer<Messages>;
  pt: NoInfer<Messages>;
}): Record<Language, Messages> {
  return translations;
}
