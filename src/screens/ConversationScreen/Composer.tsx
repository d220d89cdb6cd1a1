import { LIMITS } from '@sorrel/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FixedFooter } from '../../components/FixedFooter';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useBottomInset } from '../../components/useBottomInset';
import { useMessageSender, type MessageTarget } from '../../hooks/useMessageSender';
import { useUnsentText } from '../../hooks/useUnsentText';
import type { PickedMediaFile } from '../../platform/MediaStore';
import { useTheme } from '../../theme';
import { AttachmentPicker } from './AttachmentPicker';
import { useStyles } from './styles';

interface ComposerProps {
  target: MessageTarget;
  /** Called once a message is in the outbox. */
  onEnqueue(): void;
}

export function Composer({ target, onEnqueue }: ComposerProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const paddingBottom = useBottomInset();
  const { sendText, sendFile } = useMessageSender();
  const [text, setText] = useUnsentText(target.conversationId);
  const [sendError, setSendError] = useState<unknown>(null);
  // State alone would admit a second tap that arrives before the next render.
  const isSubmitting = useRef(false);
  const latestText = useRef(text);
  const textLength = text.trim().length;
  const isTooLong = textLength > LIMITS.messageLength;
  const canSend = textLength > 0 && !isTooLong;

  useEffect(() => {
    latestText.current = text;
  }, [text]);

  function completeSend() {
    setSendError(null);
    onEnqueue();
  }

  async function submitText() {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    try {
      await sendText(target, text);
      // Characters typed while the message was being stored begin the next message.
      setText(latestText.current.startsWith(text) ? latestText.current.slice(text.length) : '');
      completeSend();
    } catch (error) {
      setSendError(error);
    }
    isSubmitting.current = false;
  }

  function submitFile(file: PickedMediaFile) {
    return sendFile(target, { ...file, fileName: file.originalName }).then(completeSend, setSendError);
  }

  return (
    <FixedFooter style={[styles.composer, { paddingBottom }]}>
      <ErrorNotice error={isTooLong ? 'message_too_long' : sendError} />
      <View style={styles.composerRow}>
        <View style={styles.inputBox}>
          <TextInput
            multiline
            aria-label={t('kinds.text')}
            placeholder={t('kinds.text')}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            keyboardAppearance={colorScheme}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <AttachmentPicker recipientName={target.label} onSend={submitFile} />
        </View>
        <Touchable
          aria-label={t('send')}
          disabled={!canSend}
          onPress={() => void submitText()}
          style={[styles.sendButton, !canSend && styles.disabledSendButton]}
        >
          <Icon name="send" size={20} color={canSend ? 'onPrimary' : 'textSecondary'} />
        </Touchable>
      </View>
    </FixedFooter>
  );
}
