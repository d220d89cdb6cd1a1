import { useNavigation } from '@react-navigation/native';
import type { CommunityReply, CommunityThread } from '@sorrel/domain';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { useBottomInset } from '../../components/useBottomInset';
import type { PagedQueryState } from '../../hooks/usePagedQuery';
import { useIsOnline } from '../../offline/connectivity';
import { PostCard } from './PostCard';
import { ReplyComposer } from './ReplyComposer';
import { COMPOSER_PADDING, useStyles } from './styles';

interface ThreadViewProps {
  thread: CommunityThread;
  replies: PagedQueryState<CommunityReply>;
}

function renderReply({ item }: { item: CommunityReply }) {
  return <PostCard post={item} />;
}

/** After `pinToEnd`, keeps the list at its end until the user scrolls, since a new row may be laid out later. */
function useEndPinning() {
  const ref = useRef<FlatList<CommunityReply>>(null);
  const isPinned = useRef(false);

  function pinToEnd() {
    isPinned.current = true;
    ref.current?.scrollToEnd();
  }

  function unpinFromEnd() {
    isPinned.current = false;
  }

  function handleContentSizeChange(_width: number, height: number) {
    if (isPinned.current) ref.current?.scrollToOffset({ offset: height });
  }

  return {
    pinToEnd,
    unpinFromEnd,
    listProps: { ref, onContentSizeChange: handleContentSizeChange, onScrollBeginDrag: unpinFromEnd },
  };
}

export function ThreadView({ thread, replies: { hasMore, loadMore, ...repliesQuery } }: ThreadViewProps) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { pinToEnd, unpinFromEnd, listProps } = useEndPinning();
  // The open keyboard covers the composer's home bar inset.
  const keyboardOffset = COMPOSER_PADDING - useBottomInset();
  const closeScreen = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  function loadEarlierReplies() {
    unpinFromEnd();
    loadMore();
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.fill}>
      <QueryList
        {...listProps}
        query={repliesQuery}
        renderItem={renderReply}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <PostCard post={thread} onDeleted={closeScreen} />
            {Boolean(repliesQuery.data?.length) && (
              <AppText role="heading" variant="label" color="textSecondary" style={styles.repliesHeading}>
                {t('replies')}
              </AppText>
            )}
            {hasMore && (
              <Button
                isCompact
                variant="secondary"
                label={t('earlierReplies')}
                isDisabled={!isOnline}
                onPress={loadEarlierReplies}
              />
            )}
          </View>
        }
        emptyState={<EmptyState icon="comment-outline" title={t('noReplies')} message={t('noRepliesMessage')} />}
      />
      <ReplyComposer threadId={thread.id} onPublished={pinToEnd} />
    </KeyboardAvoidingView>
  );
}
