import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { Page, RemoteQuery } from '../api/remoteQuery';
import type { QuerySettings, QueryState } from '../offline/cache/useCachedQuery';
import { useRemoteQuery } from './useRemoteQuery';

export const PAGE_SIZE = 30;

export interface PagedQueryState<Row> extends QueryState<Row[]> {
  hasMore: boolean;
  loadMore(): void;
}

/**
 * Reads a list through one listener whose limit grows, so that every loaded row stays live and no gap opens between
 * pages. Raising the limit reads the earlier rows again; doubling it keeps total reads under twice the rows loaded.
 */
export function usePagedQuery<Row>(
  buildQuery: (rowLimit: number) => RemoteQuery<Page<Row>>,
  settings?: QuerySettings,
): PagedQueryState<Row> {
  const keyHash = hashKey([buildQuery(PAGE_SIZE).key]);
  const [extension, setExtension] = useState({ keyHash, rowLimit: PAGE_SIZE });
  const rowLimit = extension.keyHash === keyHash ? extension.rowLimit : PAGE_SIZE;
  const { data: page, error, refetch } = useRemoteQuery(buildQuery(rowLimit), settings);

  function loadMore() {
    if (page?.hasMore) setExtension({ keyHash, rowLimit: page.rowLimit * 2 });
  }

  return { data: page?.rows, error, refetch, hasMore: page?.hasMore ?? false, loadMore };
}
