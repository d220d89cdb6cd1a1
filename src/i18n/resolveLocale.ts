import { isLanguage, type Language } from '@sorrel/domain';

export interface Locale {
  language: Language;
  /** A BCP 47 tag with a region, for dates, numbers and dictation. */
  languageTag: string;
}

const DEFAULT_LANGUAGE_TAGS: Record<Language, string> = { en: 'en-US', es: 'es-ES', pt: 'pt-BR' };

function getLanguageCode(languageTag: string): string | undefined {
  return languageTag.split('-')[0];
}

/** Returns `chosenLanguage`, or the phone's first supported language, with the phone's region for it if there is one. */
export function resolveLocale(chosenLanguage: Language | null, deviceLanguageTags: string[]): Locale {
  const language = chosenLanguage ?? deviceLanguageTags.map(getLanguageCode).find(isLanguage) ?? 'en';
  const deviceTag = deviceLanguageTags.find((languageTag) => getLanguageCode(languageTag) === language);
  return { language, languageTag: deviceTag ?? DEFAULT_LANGUAGE_TAGS[language] };
}
