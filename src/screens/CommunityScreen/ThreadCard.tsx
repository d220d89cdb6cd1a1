import type { CommunityThread } from '@sorrel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PostByline } from '../../components/community/PostByline';
import { Icon } from '../../components/Icon';
import { useThreadOpener } from '../../hooks/community';
import { styles } from './styles';

export const ThreadCard = memo(function ThreadCard({ thread }: { thread: CommunityThread }) {
  const { t } = useTranslation('community');
  const openThread = useThreadOpener();

  return (
    <Card onPress={() => openThread(thread)}>
      <PostByline post={thread} />
      <AppText variant="bodyStrong" numberOfLines={3}>
        {thread.title}
      </AppText>
      <AppText variant="secondary" numberOfLines={2}>
        {thread.body}
      </AppText>
      <View style={styles.replyCount}>
        <Icon name="comment-outline" size={16} color="textSecondary" />
        <AppText variant="caption">
          {thread.replyCount > 0 ? t('replyCount', { count: thread.replyCount }) : t('noReplies')}
        </AppText>
      </View>
    </Card>
  );
});
