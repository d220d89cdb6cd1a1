import { useNavigation } from '@react-navigation/native';
import type { Patient } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSnackbar } from '../../components/SnackbarProvider';
import { useDirectConversation } from '../../hooks/chat';

/** Requires the `chat` permission. */
export function ChatButton({ patient }: { patient: Patient }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { showError } = useSnackbar();
  const getDirectConversationId = useDirectConversation();

  async function openConversation() {
    const conversationId = await getDirectConversationId(patient);
    if (navigation.isFocused()) navigation.navigate('Conversation', { conversationId }, { pop: true });
  }

  return (
    <Button
      isCompact
      variant="secondary"
      icon="chat"
      label={t('chat')}
      onPress={() => openConversation().catch(showError)}
    />
  );
}
