import { useNavigation } from '@react-navigation/native';
import { CONSULTATION_TEXT_FIELDS, type NoteTemplate } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useNoteTemplates } from '../../hooks/noteTemplates';
import type { ScreenProps } from '../../navigation/routes';

const TemplateCard = memo(function TemplateCard({ template }: { template: NoteTemplate }) {
  const navigation = useNavigation();
  const lines = CONSULTATION_TEXT_FIELDS.flatMap((field) => template[field].split('\n')).map((line) =>
    line.trim().replace(/:$/, ''),
  );
  const preview = lines.filter(Boolean).join(' · ');

  return (
    <Card
      accessibilityLabel={template.name}
      onPress={() => navigation.navigate('NoteTemplateForm', { templateId: template.id })}
    >
      <AppText variant="bodyStrong">{template.name}</AppText>
      {preview !== '' && (
        <AppText variant="secondary" numberOfLines={2}>
          {preview}
        </AppText>
      )}
    </Card>
  );
});

export function NoteTemplatesScreen({ navigation }: ScreenProps<'NoteTemplates'>) {
  const { t } = useTranslation('templates');
  const templatesQuery = useNoteTemplates();
  const hasActionButton = Boolean(templatesQuery.data?.length);
  const createAction = { label: t('create'), onPress: () => navigation.navigate('NoteTemplateForm', {}) };

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <QueryList
        query={templatesQuery}
        hasActionButton={hasActionButton}
        renderItem={({ item }) => <TemplateCard template={item} />}
        emptyState={
          <EmptyState
            icon="text-box-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={createAction}
          />
        }
      />
      {hasActionButton && <ActionButton {...createAction} />}
    </Screen>
  );
}
