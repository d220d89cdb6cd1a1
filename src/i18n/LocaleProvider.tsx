import { useMemo, useSyncExternalStore, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createRequiredContext } from '../dependencies/createRequiredContext';
import { useDependencies } from '../dependencies/DependenciesContext';
import { usePreferences } from '../preferences/PreferencesProvider';
import { createI18n } from './createI18n';
import { resolveLocale, type Locale } from './resolveLocale';

const [LocaleContext, useLocale] = createRequiredContext<Locale & { is24Hour: boolean }>('LocaleProvider');
export { useLocale };

export function LocaleProvider({ children }: PropsWithChildren) {
  const { lifecycle, settings } = useDependencies().device;
  // The user changes the clock setting outside the app, so it is read again at each lifecycle change.
  const is24Hour = useSyncExternalStore(lifecycle.subscribe, settings.uses24HourClock);
  const { language, languageTag } = resolveLocale(usePreferences().language, settings.getLanguageTags());
  const locale = useMemo(() => ({ language, languageTag, is24Hour }), [language, languageTag, is24Hour]);
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}
