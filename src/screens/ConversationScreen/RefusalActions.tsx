import { AppError } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { UnsentMessage } from '../../hooks/messages';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useStyles } from './styles';
import { useMessageDiscard } from './useMessageDiscard';

interface RefusalActionsProps {
  messageId: string;
  refusal: NonNullable<UnsentMessage['refusal']>;
}

export function RefusalActions({ messageId, refusal }: RefusalActionsProps) {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const { outbox } = useSession();
  const translateError = useErrorTranslator();
  const discardMessage = useMessageDiscard(messageId);
  useAnnouncement(t('statuses.refused'));

  return (
    <View style={styles.refusal}>
      <AppText variant="secondary" color="danger" style={styles.refusalText}>
        {translateError(new AppError(refusal.reason, `Message "${messageId}" was refused`, refusal.details))}
      </AppText>
      <View style={styles.refusalActions}>
        <Button isCompact variant="danger" label={t('common:actions.discard')} onPress={() => void discardMessage()} />
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={() => outbox.retry(messageId)}
        />
      </View>
    </View>
  );
}
