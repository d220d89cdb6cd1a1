import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ConversationHeader({ conversation, title }: { conversation: Conversation; title: string }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const [patientId] = conversation.memberIds;

  if (conversation.kind === 'group') {
    return (
      <ScreenHeader
        title={title}
        subtitle={t('memberCount', { count: conversation.memberIds.length })}
        accessory={
          <IconButton
            icon="account-group-outline"
            label={t('group.details')}
            onPress={() => navigation.navigate('GroupDetails', { conversationId: conversation.id })}
          />
        }
      />
    );
  }
  return (
    <ScreenHeader
      title={title}
      accessory={
        patientId !== undefined && (
          <IconButton
            icon="card-account-details-outline"
            label={t('openFile')}
            onPress={() => navigation.navigate('PatientFile', { patientId }, { pop: true })}
          />
        )
      }
    />
  );
}
