import { isNetworkError, type Conversation, type Patient } from '@sorrel/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { callFunction } from '../api/callFunction';
import { buildConversationQuery, buildConversationsQuery, type ConversationsExtent } from '../api/chat';
import type { Page } from '../api/remoteQuery';
import { usePermission, usePractice } from '../auth/PracticeContext';
import { useDependencies } from '../dependencies/DependenciesContext';
import { useCache } from './useCache';
import { PAGE_SIZE, usePagedQuery, type PagedQueryState } from './usePagedQuery';
import { useRemoteQuery } from './useRemoteQuery';

/** Returns the first page of conversations. Makes no request without the `chat` permission. */
export function useRecentConversations() {
  const query = buildConversationsQuery(usePractice().membership, PAGE_SIZE, 'firstPage');
  return useRemoteQuery(query, { isEnabled: usePermission('chat') });
}

/** The tab bar keeps the first page live from launch, so it is current even if this list first opens offline. */
export function useConversations(): PagedQueryState<Conversation> {
  const { membership } = usePractice();
  const { data: firstPage, refetch: refetchFirstPage } = useRecentConversations();
  const query = usePagedQuery((rowLimit) => buildConversationsQuery(membership, rowLimit, 'allPages'));
  if (!firstPage) return query;

  const firstPageIds = new Set(firstPage.rows.map(({ id }) => id));
  const olderRows = firstPage.hasMore ? (query.data ?? []).filter(({ id }) => !firstPageIds.has(id)) : [];
  const refetchPages = async () => void (await Promise.all([refetchFirstPage(), query.refetch()]));
  return { ...query, data: [...firstPage.rows, ...olderRows], refetch: refetchPages };
}

export function useConversation(conversationId: string) {
  return useRemoteQuery(buildConversationQuery(conversationId));
}

/** Returns a function that caches a list's row as the result of `useConversation`. */
export function useConversationCacheWriter(): (conversation: Conversation) => void {
  const cache = useCache();
  return useCallback((conversation) => cache.setData(buildConversationQuery(conversation.id), conversation), [cache]);
}

/** Returns a function that gives a group's title, or otherwise the names of the conversation's patients. */
export function useConversationTitles(): (conversation: Conversation) => string {
  const { t } = useTranslation();
  return useCallback(
    ({ kind, title, memberIds, memberNames }) => {
      if (kind === 'group' && title) return title;
      return memberIds.flatMap((patientId) => memberNames[patientId] ?? []).join(', ') || t('patient');
    },
    [t],
  );
}

function findDirectConversation(conversations: (Conversation | null)[], patientId: string) {
  return conversations.find(
    (conversation) =>
      conversation?.kind === 'direct' && conversation.memberIds.length === 1 && conversation.memberIds[0] === patientId,
  );
}

/**
 * Returns a function that gives the id of a patient's one-to-one. Only the first page is always live: the user may have
 * been removed from any other cached conversation, so those are used only when the server is unreachable.
 */
export function useDirectConversation(): (patient: Pick<Patient, 'id'>) => Promise<string> {
  const { backend } = useDependencies();
  const cache = useCache();
  const cacheConversation = useConversationCacheWriter();

  async function listCachedRows(extent: ConversationsExtent): Promise<Conversation[]> {
    const pages = await cache.listData<Page<Conversation>>({ name: 'conversations', extent });
    return pages.flatMap((page) => page.rows);
  }

  function selectConversation(conversation: Conversation): string {
    cacheConversation(conversation);
    return conversation.id;
  }

  return async function getDirectConversationId(patient) {
    const recentConversation = findDirectConversation(await listCachedRows('firstPage'), patient.id);
    if (recentConversation) return selectConversation(recentConversation);

    try {
      const request = { conversationId: createUuid(), kind: 'direct' as const, patientIds: [patient.id] };
      return (await callFunction(backend, 'createConversation', request)).conversationId;
    } catch (error) {
      if (!isNetworkError(error)) throw error;
      const openedConversations = await cache.listData<Conversation | null>({ name: 'conversation' });
      const listedConversations = await listCachedRows('allPages');
      const cachedConversation = findDirectConversation([...openedConversations, ...listedConversations], patient.id);
      if (!cachedConversation) throw error;
      return selectConversation(cachedConversation);
    }
  };
}
