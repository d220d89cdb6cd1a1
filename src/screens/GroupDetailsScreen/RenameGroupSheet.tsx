import { yupResolver } from '@hookform/resolvers/yup';
import { nameField, type Conversation } from '@sorrel/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { useCallable } from '../../hooks/useCallable';

const renameFormSchema = object({ title: nameField });

export function RenameGroupSheet({ group, onClose }: { group: Conversation; onClose(): void }) {
  const { t } = useTranslation(['chat', 'common']);
  const update = useCallable('updateConversation', { onSuccess: onClose });
  const confirmDiscard = useDiscardConfirmation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: yupResolver(renameFormSchema),
    defaultValues: { title: group.title ?? '' },
  });
  const saveTitle = handleSubmit(({ title }) => update.mutate({ conversationId: group.id, title }));

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('group.rename')}
      onClose={requestClose}
      footer={<Button label={t('common:actions.save')} isBusy={update.isPending} onPress={saveTitle} />}
    >
      <ControlledTextField
        control={control}
        name="title"
        label={t('group.title')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void saveTitle()}
      />
      <ErrorNotice error={update.error} />
    </Sheet>
  );
}
