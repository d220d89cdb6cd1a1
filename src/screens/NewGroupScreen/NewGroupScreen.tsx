import { yupResolver } from '@hookform/resolvers/yup';
import { createConversationRequestSchema } from '@sorrel/domain';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useGroupCreation } from '../../hooks/useGroupCreation';
import type { ScreenProps } from '../../navigation/routes';
import { PatientsField } from './PatientsField';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const { t } = useTranslation('chat');
  const creation = useGroupCreation();
  const [conversationId] = useState(() => createUuid());
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(createConversationRequestSchema),
    defaultValues: { conversationId, kind: 'group', title: '', patientIds: [] },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function openGroup() {
    allowLeaving();
    navigation.popToTop();
    navigation.navigate('Conversation', { conversationId });
  }

  const footer = (
    <>
      <ErrorNotice error={creation.error} />
      <Button
        label={t('group.create')}
        isBusy={creation.isPending}
        onPress={handleSubmit((request) => creation.mutate(request, { onSuccess: openGroup }))}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('group.new')} />
      <ScreenContent footer={footer}>
        <Notice icon="eye-outline" tone="info" message={t('group.visibility')} />
        <ControlledTextField control={control} name="title" label={t('group.title')} returnKeyType="done" />
        <Controller
          control={control}
          name="patientIds"
          render={({ field, fieldState }) => (
            <PatientsField errorReason={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
      </ScreenContent>
    </Screen>
  );
}
