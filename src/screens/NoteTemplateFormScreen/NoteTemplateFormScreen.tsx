import { yupResolver } from '@hookform/resolvers/yup';
import { CONSULTATION_TEXT_FIELDS, noteTemplateFieldsSchema, type NoteTemplateFields } from '@sorrel/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { ControlledTextField } from '../../components/ControlledTextField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useNoteTemplateActions, useNoteTemplates } from '../../hooks/noteTemplates';
import type { ScreenProps } from '../../navigation/routes';

const EMPTY_FIELDS: NoteTemplateFields = { name: '', reason: '', notes: '', assessment: '', planChanges: '' };

/** Opens from the template list, so an existing template is already cached. */
export function NoteTemplateFormScreen({ route, navigation }: ScreenProps<'NoteTemplateForm'>) {
  const { t } = useTranslation(['templates', 'consultation', 'common']);
  const requestConfirmation = useConfirmation();
  const { saveTemplate, deleteTemplate } = useNoteTemplateActions();
  const isNew = route.params.templateId === undefined;
  const [templateId] = useState(() => route.params.templateId ?? createUuid());
  const [writeError, setWriteError] = useState<unknown>();
  const { control, formState, handleSubmit, setFocus } = useForm<NoteTemplateFields>({
    defaultValues: useNoteTemplates().data?.find(({ id }) => id === templateId) ?? EMPTY_FIELDS,
    resolver: yupResolver(noteTemplateFieldsSchema),
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function closeScreen() {
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  const submitForm = handleSubmit((fields) =>
    saveTemplate({ ...fields, id: templateId }).then(closeScreen, setWriteError),
  );

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteTemplate(templateId).then(closeScreen, setWriteError);
  }

  const footer = (
    <>
      <ErrorNotice error={writeError} />
      <ButtonRow>
        {!isNew && <Button label={t('common:actions.delete')} variant="danger" onPress={confirmDeletion} />}
        <Button label={t('common:actions.save')} onPress={submitForm} />
      </ButtonRow>
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t(isNew ? 'create' : 'edit')} />
      <ScreenContent footer={footer}>
        <ControlledTextField
          control={control}
          name="name"
          label={t('name')}
          hint={t('nameHint')}
          onNext={() => setFocus('reason')}
        />
        {CONSULTATION_TEXT_FIELDS.map((field) => (
          <ControlledTextField
            key={field}
            control={control}
            name={field}
            label={t(`consultation:fields.${field}`)}
            multiline
            scrollEnabled={false}
          />
        ))}
      </ScreenContent>
    </Screen>
  );
}
