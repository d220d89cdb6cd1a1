import type { Conversation } from '@sorrel/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddPatientsSheet } from '../../components/chat/AddPatientsSheet';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { GroupMemberList, type GroupMember } from '../../components/chat/GroupMemberList';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useConversation, useConversationTitles } from '../../hooks/chat';
import { useMemberNames } from '../../hooks/practices';
import { useCallable } from '../../hooks/useCallable';
import type { ScreenProps } from '../../navigation/routes';
import { RenameGroupSheet } from './RenameGroupSheet';
import { styles } from './styles';

function listMembers(ids: string[], getName: (id: string) => string): GroupMember[] {
  return ids.map((id) => ({ id, name: getName(id) })).sort((first, second) => first.name.localeCompare(second.name));
}

export function GroupDetailsScreen({ route }: ScreenProps<'GroupDetails'>) {
  const { t } = useTranslation('chat');
  const group = useConversation(route.params.conversationId);
  return (
    <Screen>
      <ScreenHeader title={t('group.details')} />
      {group.data ? <GroupDetails group={group.data} /> : <QueryFallback query={group} />}
    </Screen>
  );
}

function GroupDetails({ group }: { group: Conversation }) {
  const { t } = useTranslation(['chat', 'common']);
  const { showError } = useSnackbar();
  const requestConfirmation = useConfirmation();
  const getTitle = useConversationTitles();
  const getMemberName = useMemberNames();
  const addition = useCallable('updateConversation');
  const removal = useCallable('updateConversation', { onError: showError });
  const [openSheet, setOpenSheet] = useState<'rename' | 'addPatients' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const patients = listMembers(group.memberIds, (id) => group.memberNames[id] || t('common:patient'));

  async function addPatients(addedPatients: GroupMember[]) {
    const isConfirmed = await requestConfirmation({
      title: t('group.addWarning.title'),
      message: t('group.addWarning.message'),
      confirmLabel: t('group.addWarning.confirm'),
    });
    if (!isConfirmed) return;
    await addition.mutateAsync({ conversationId: group.id, addedPatientIds: addedPatients.map(({ id }) => id) });
    closeSheet();
  }

  async function removePatient({ id, name }: GroupMember) {
    const isConfirmed = await requestConfirmation({
      title: t('group.removeWarning.title', { name }),
      message: t('group.removeWarning.message'),
      confirmLabel: t('group.removeWarning.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ conversationId: group.id, removedPatientIds: [id] });
  }

  return (
    <ScreenContent>
      <View style={styles.summary}>
        <Avatar icon="account-group" size={72} />
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.6} style={styles.title}>
          {getTitle(group)}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="pencil-outline"
          label={t('group.rename')}
          onPress={() => setOpenSheet('rename')}
        />
        <Button
          isCompact
          variant="secondary"
          icon="account-plus-outline"
          label={t('group.addPatients')}
          onPress={() => setOpenSheet('addPatients')}
        />
      </ButtonRow>
      <View style={styles.section}>
        <AppText role="heading" variant="label">
          {t('memberCount', { count: group.memberIds.length })}
        </AppText>
        <GroupMemberList
          members={patients}
          busyIds={removal.isPending ? removal.variables.removedPatientIds : undefined}
          onRemove={group.memberIds.length > 1 ? removePatient : undefined}
        />
      </View>
      <View style={styles.section}>
        <AppText role="heading" variant="label">
          {t('group.staff')}
        </AppText>
        <GroupMemberList members={listMembers(group.staffIds, getMemberName)} />
      </View>
      {openSheet === 'rename' && <RenameGroupSheet group={group} onClose={closeSheet} />}
      {openSheet === 'addPatients' && (
        <AddPatientsSheet memberIds={group.memberIds} onAdd={addPatients} onClose={closeSheet} />
      )}
    </ScreenContent>
  );
}
