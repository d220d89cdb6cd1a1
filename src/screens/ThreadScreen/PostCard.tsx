import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { PostByline } from '../../components/community/PostByline';
import { OverflowMenu } from '../../components/OverflowMenu';
import type { Post } from '../../hooks/community';
import { useTheme } from '../../theme';
import { useStyles } from './styles';
import { usePostMenu } from './usePostMenu';

interface PostCardProps {
  post: Post;
  onDeleted?(): void;
}

export const PostCard = memo(function PostCard({ post, onDeleted }: PostCardProps) {
  const { t } = useTranslation(['community', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const { options, isReported, isPending } = usePostMenu(post, onDeleted);
  const authorName = post.authorName || t('common:colleague');
  const isThread = 'title' in post;

  return (
    <Card>
      <PostByline post={post}>
        {isPending ? (
          <ActivityIndicator color={colors.textSecondary} style={styles.menuSpinner} />
        ) : (
          <OverflowMenu
            title={isThread ? t('thread') : authorName}
            accessibilityLabel={isThread ? undefined : t('replyOptions', { name: authorName })}
            options={options}
          />
        )}
      </PostByline>
      {isThread && (
        <AppText selectable role="heading" variant="heading">
          {post.title}
        </AppText>
      )}
      <AppText selectable>{post.body}</AppText>
      {isReported && <Badge icon="flag-outline" tone="warning" label={t('report.done')} />}
    </Card>
  );
});
