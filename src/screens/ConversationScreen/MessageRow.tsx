import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MessageStatus, type UnsentStatus } from '../../components/chat/MessageStatus';
import { Touchable } from '../../components/Touchable';
import { useMessageSummary, type SenderRole } from '../../hooks/messages';
import { useFormatters } from '../../i18n/useFormatters';
import { Attachment } from './Attachment';
import type { TimelineRow } from './buildTimeline';
import { DaySeparator } from './DaySeparator';
import { MessageMenu } from './MessageMenu';
import { RefusalActions } from './RefusalActions';
import { useStyles } from './styles';

/** Keeps a bubble from dimming under a touch that starts a scroll. */
const PRESS_DELAY_MS = 120;

interface MessageRowProps extends TimelineRow {
  senderName: string;
  senderRole: SenderRole;
  isGroup: boolean;
  /** The status of `unsentMessage`. */
  status?: UnsentStatus;
}

export const MessageRow = memo(function MessageRow({
  message,
  unsentMessage,
  isFirstOfDay,
  isFirstOfSender,
  senderName,
  senderRole,
  isGroup,
  status,
}: MessageRowProps) {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const summary = useMessageSummary(message);
  const time = useFormatters().formatTime(message.createdAt);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { kind, text, fileKey, fileName } = message;
  const hasMenu = text !== '' || status !== undefined;
  const showsSender = isFirstOfSender && (senderRole === 'colleague' || (isGroup && senderRole === 'patient'));
  const labelParts = [`${senderName}: ${summary}`, time, senderRole === 'self' && t(`statuses.${status ?? 'sent'}`)];
  const openMenu = () => setIsMenuOpen(true);

  function openAttachment() {
    if (fileKey) navigation.navigate('FileViewer', { fileKey, title: fileName ?? t(`kinds.${kind}`) });
  }

  // An inverted list reverses the children of a cell, so the row needs its own container.
  return (
    <View>
      {isFirstOfDay && <DaySeparator instant={message.createdAt} />}
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityActions={hasMenu ? [{ name: 'longpress', label: t('common:actions.more') }] : []}
        onAccessibilityAction={openMenu}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPress={openAttachment}
        onLongPress={hasMenu ? openMenu : undefined}
        style={[styles.bubble, styles[senderRole], isFirstOfSender && styles.firstBubble]}
      >
        {showsSender && (
          <AppText variant="label" color={senderRole === 'colleague' ? 'info' : 'primary'} numberOfLines={2}>
            {senderName}
          </AppText>
        )}
        {fileKey !== null && <Attachment message={message} fileKey={fileKey} />}
        {(text !== '' || fileKey === null) && <AppText>{summary}</AppText>}
        <View style={styles.bubbleFooter}>
          {status ? <MessageStatus status={status} /> : <AppText variant="caption">{time}</AppText>}
          {!status && senderRole === 'self' && <Icon name="check" size={14} color="primary" />}
        </View>
      </Touchable>
      {unsentMessage?.refusal && <RefusalActions messageId={message.id} refusal={unsentMessage.refusal} />}
      {isMenuOpen && hasMenu && (
        <MessageMenu message={message} isUnsent={status !== undefined} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
});
