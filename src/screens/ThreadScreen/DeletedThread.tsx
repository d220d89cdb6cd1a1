import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenContent } from '../../components/ScreenContent';
import { useUnsentText } from '../../hooks/useUnsentText';
import { buildReplyComposerId } from './ReplyComposer';

/** Replaces a deleted thread. An unsent reply remains visible, so that the user can copy it. */
export function DeletedThread({ threadId }: { threadId: string }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const [unsentReply] = useUnsentText(buildReplyComposerId(threadId));

  return (
    <ScreenContent>
      <EmptyState
        icon="comment-remove-outline"
        title={t('deletedThread.title')}
        action={{ label: t('deletedThread.action'), onPress: navigation.goBack }}
      />
      {unsentReply !== '' && (
        <Card>
          <AppText variant="label" color="textSecondary">
            {t('deletedThread.unsentReply')}
          </AppText>
          <AppText selectable>{unsentReply}</AppText>
        </Card>
      )}
    </ScreenContent>
  );
}
