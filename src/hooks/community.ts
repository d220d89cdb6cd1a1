import { useNavigation } from '@react-navigation/native';
import type { CommunityReply, CommunityThread } from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { v4 as createUuid, v5 as createNameUuid } from 'uuid';
import { callFunction } from '../api/callFunction';
import {
  buildRepliesQuery,
  buildThreadQuery,
  buildThreadsQuery,
  createPost,
  deletePost,
  type PostContent,
  type PostKey,
} from '../api/community';
import { useSession } from '../auth/SessionProvider';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useDisplayName } from './profile';
import { useCache } from './useCache';
import { usePagedQuery } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';
import { useUnsentText } from './useUnsentText';

export type { PostContent };
export type Post = CommunityThread | CommunityReply;

/** Clients cannot read reports, so the device records its own. The server ignores a user's second report of a post. */
const REPORTED_POSTS_KEY = { name: 'reportedPosts' };

export function useThreads() {
  return usePagedQuery(buildThreadsQuery);
}

/** The data is null once the thread is deleted. */
export function useThread(threadId: string) {
  return useRemoteQuery(buildThreadQuery(threadId));
}

/** Returns the latest replies in chronological order. `loadMore` prepends earlier ones. */
export function useReplies(threadId: string) {
  const query = usePagedQuery((rowLimit) => buildRepliesQuery(threadId, rowLimit));
  const data = useMemo(() => query.data && [...query.data].reverse(), [query.data]);
  return { ...query, data };
}

export function useThreadOpener(): (thread: CommunityThread) => void {
  const cache = useCache();
  const navigation = useNavigation();
  return function openThread(thread) {
    cache.setData(buildThreadQuery(thread.id), thread);
    navigation.navigate('Thread', { threadId: thread.id });
  };
}

/**
 * Publishes the content of the composer `composerId`. The post's id is a hash of the content and of a nonce that is
 * stored until an attempt succeeds: a retry creates no duplicate, even after a restart, and edited text is a new post.
 */
export function usePostPublisher(composerId: string) {
  const { backend } = useDependencies();
  const { userId } = useSession();
  const authorName = useDisplayName();
  const [storedNonce, storeNonce] = useUnsentText(`${composerId}/nonce`);

  async function publishPost(content: PostContent): Promise<void> {
    const nonce = storedNonce || createUuid();
    storeNonce(nonce);
    await createPost(backend, createNameUuid(JSON.stringify(content), nonce), {
      ...content,
      authorId: userId,
      authorName,
    });
    storeNonce('');
  }

  return { publishPost, hasAuthorName: authorName.trim() !== '' };
}

export function usePostActions(post: Post) {
  const { backend } = useDependencies();
  const { cache, userId } = useSession();
  const postKey: PostKey = 'threadId' in post ? { threadId: post.threadId, replyId: post.id } : { threadId: post.id };
  const postPath = Object.values(postKey).join('/');
  const readReportedPaths = async () => (await cache.restore<string[]>(REPORTED_POSTS_KEY)) ?? [];
  const { data: isReported = false } = useQuery({
    queryKey: [REPORTED_POSTS_KEY],
    queryFn: readReportedPaths,
    select: (paths) => paths.includes(postPath),
    staleTime: Infinity,
  });

  return {
    isOwn: post.authorId === userId,
    isReported,
    deletePost: () => deletePost(backend, postKey),
    async reportPost() {
      await callFunction(backend, 'reportPost', postKey);
      cache.setData(REPORTED_POSTS_KEY, [...(await readReportedPaths()), postPath]);
    },
  };
}
