import { useNavigation } from '@react-navigation/native';
import type { Conversation, Message } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { getUnsentStatus } from '../../components/chat/MessageStatus';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useConversations } from '../../hooks/chat';
import { useSenderResolver } from '../../hooks/messages';
import { useOutboxItems } from '../../hooks/outbox';
import { useIsOnline } from '../../offline/connectivity';
import { ConversationRow } from './ConversationRow';

export function ChatsScreen() {
  const { t } = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const conversations = useConversations();
  const unsentMessages = useOutboxItems('message');
  const resolveSender = useSenderResolver();
  const isOnline = useIsOnline();
  const newConversationAction = { label: t('newConversation'), onPress: () => navigation.navigate('NewConversation') };

  function getSenderName(conversation: Conversation, message: Message | null): string | undefined {
    if (!message) return undefined;
    const { role, name } = resolveSender(conversation, message.senderId);
    return conversation.kind === 'direct' && role === 'patient' ? undefined : name;
  }

  function renderRow({ item: conversation }: { item: Conversation }) {
    const unsentMessage = unsentMessages.filter((item) => item.queueId === conversation.id).at(-1);
    const lastMessage = unsentMessage?.payload.message ?? conversation.lastMessage;
    return (
      <ConversationRow
        conversation={conversation}
        lastMessage={lastMessage}
        senderName={getSenderName(conversation, lastMessage)}
        status={unsentMessage && getUnsentStatus(unsentMessage, isOnline)}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Chats')} />
      <QueryList
        query={conversations}
        renderItem={renderRow}
        hasActionButton
        emptyState={
          <EmptyState
            icon="chat-outline"
            title={t('noConversations.title')}
            message={t('noConversations.message')}
            action={newConversationAction}
          />
        }
      />
      {conversations.data?.length !== 0 && <ActionButton {...newConversationAction} icon="chat-plus" />}
    </Screen>
  );
}
