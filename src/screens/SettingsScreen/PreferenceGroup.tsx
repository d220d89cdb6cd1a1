import { useNavigation } from '@react-navigation/native';
import { LANGUAGES, type Language } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/PracticeContext';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useLanguageSetter } from '../../hooks/useProfileLanguage';
import { APPEARANCES, usePreferences } from '../../preferences/PreferencesProvider';
import { ChoiceRow } from './ChoiceRow';

/** Not translated, so that a user finds their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', pt: 'Português' };

export function PreferenceGroup() {
  const { t } = useTranslation(['settings', 'templates']);
  const navigation = useNavigation();
  const canEditTemplates = usePermission('clinical.edit');
  const { showError } = useSnackbar();
  const { language, appearance, updatePreferences } = usePreferences();
  const setLanguage = useLanguageSetter();

  return (
    <SettingsGroup title={t('preferences')}>
      <ChoiceRow
        icon="translate"
        title={t('language.title')}
        options={[
          { value: null, label: t('language.system') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={language}
        onChange={(value) => setLanguage(value).catch(showError)}
      />
      <ChoiceRow
        icon="theme-light-dark"
        title={t('appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => updatePreferences({ appearance: value }).catch(showError)}
      />
      {canEditTemplates && (
        <ListRow
          icon="text-box-outline"
          title={t('templates:title')}
          onPress={() => navigation.navigate('NoteTemplates')}
        />
      )}
    </SettingsGroup>
  );
}
