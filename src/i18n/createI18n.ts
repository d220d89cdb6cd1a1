import type { Language } from '@sorrel/domain';
import { createInstance, type i18n } from 'i18next';
import * as namespaces from './translations';

type Resources = { [Namespace in keyof typeof namespaces]: (typeof namespaces)[Namespace]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}

export function createI18n(language: Language): i18n {
  const messages = Object.fromEntries(
    Object.entries(namespaces).map(([name, translations]) => [name, translations[language]]),
  );
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: messages },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  // `{{value, time}}` takes the caller's `formatTime`, which has the practice's time zone.
  instance.services.formatter?.add('time', (instant, _language, options) => options.formatTime(instant));
  return instance;
}
