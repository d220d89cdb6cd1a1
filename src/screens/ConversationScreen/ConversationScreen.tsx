import type { Conversation } from '@sorrel/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBottomInset } from '../../components/useBottomInset';
import { useConversation, useConversationTitles } from '../../hooks/chat';
import { useMessages, useUnreadCountReset, type MessagesState } from '../../hooks/messages';
import { useMessagePushSuppression } from '../../hooks/notifications';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { ScreenProps } from '../../navigation/routes';
import type { TimelineRow } from './buildTimeline';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { MessageList } from './MessageList';
import { COMPOSER_PADDING, useStyles } from './styles';

interface ConversationViewProps {
  conversation: Conversation;
  messages: MessagesState;
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation('chat');
  const conversation = useConversation(route.params.conversationId);
  const messages = useMessages(route.params.conversationId);

  if (conversation.data) return <ConversationView conversation={conversation.data} messages={messages} />;
  return (
    <Screen>
      <ScreenHeader title={t('chat')} />
      <QueryFallback query={conversation} />
    </Screen>
  );
}

function ConversationView({ conversation, messages }: ConversationViewProps) {
  const styles = useStyles();
  const title = useConversationTitles()(conversation);
  const listRef = useRef<FlatList<TimelineRow>>(null);
  // The open keyboard covers the composer's home bar inset.
  const keyboardOffset = COMPOSER_PADDING - useBottomInset();
  const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });
  const areMessagesVisible = useIsScreenVisible() && messages.data !== undefined;
  useUnreadCountReset(conversation, areMessagesVisible);
  useMessagePushSuppression(conversation.id, areMessagesVisible);

  return (
    <Screen>
      <ConversationHeader conversation={conversation} title={title} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.fill}>
        <MessageList ref={listRef} conversation={conversation} messages={messages} onScrollToNewest={scrollToNewest} />
        <Composer target={{ conversationId: conversation.id, label: title }} onEnqueue={scrollToNewest} />
      </KeyboardAvoidingView>
    </Screen>
  );
}
