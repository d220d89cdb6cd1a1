import type { AppError, MediaParentType } from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useId, useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import { toAppError } from '../api/runRequest';
import { getAccessScope } from '../offline/cache/accessScope';
import type { Session } from '../auth/openSession';
import { usePractice } from '../auth/PracticeContext';
import { useSession } from '../auth/SessionProvider';
import { buildUploadName } from '../constants/localFileNames';
import { useDependencies } from '../dependencies/DependenciesContext';
import type { QueryState } from '../offline/cache/useCachedQuery';
import { DownloadCache } from '../offline/DownloadCache';
import type { FileSource } from '../platform/FilePicker';
import type { PickedMediaFile } from '../platform/MediaStore';
import { isPdfFile, validateMediaFile } from '../platform/validateMediaFile';

/** The outbox deletes an upload copy once it is sent, so a view of that copy polls for its replacement. */
const UPLOAD_COPY_POLL_INTERVAL_MS = 3_000;

export interface LocalFile {
  /** The name in `FileStorage`, for `ClipPlayer` and `Sharing`. */
  localName: string;
  /** For `Image` and `PdfView`. */
  uri: string;
  /** Detected from the file's leading bytes. */
  isPdf: boolean;
}

const downloadCachesBySession = new WeakMap<Session, DownloadCache>();

export function useDownloadCache(): DownloadCache {
  const dependencies = useDependencies();
  const session = useSession();
  const downloadCache = downloadCachesBySession.get(session) ?? new DownloadCache(dependencies, session.userId);
  downloadCachesBySession.set(session, downloadCache);
  return downloadCache;
}

/**
 * Returns a function that resolves a media key to a local file: the upload copy while it is queued, otherwise the
 * downloaded copy, otherwise a new download. It rejects only with `AppError`.
 */
export function useMediaFileLoader(): (key: string) => Promise<LocalFile> {
  const { files } = useDependencies().device;
  const { userId } = useSession();
  const accessScope = getAccessScope(usePractice().membership);
  const downloadCache = useDownloadCache();

  return useCallback(
    async (key) => {
      try {
        const uploadName = buildUploadName(userId, key);
        const isQueued = await files.exists(uploadName);
        const localName = isQueued ? uploadName : await downloadCache.loadFile(key, accessScope);
        return { localName, uri: files.getUri(localName), isPdf: await isPdfFile(files, localName) };
      } catch (error) {
        throw toAppError(error);
      }
    },
    [files, userId, accessScope, downloadCache],
  );
}

/** Returns the result of `useMediaFileLoader` for `key` as a query. A failed load is repeated on reconnecting. */
export function useMediaFile(key: string): QueryState<LocalFile> {
  const loadMediaFile = useMediaFileLoader();
  const uploadName = buildUploadName(useSession().userId, key);
  const accessScope = getAccessScope(usePractice().membership);
  // A result is not shared between components, because its file may have been deleted since it was resolved.
  const componentId = useId();
  const { data, error, refetch } = useQuery<LocalFile, AppError>({
    queryKey: [{ name: 'mediaFile', key, componentId, accessScope }],
    queryFn: () => loadMediaFile(key),
    gcTime: 0,
    refetchInterval: ({ state }) =>
      !state.error && state.data?.localName === uploadName && UPLOAD_COPY_POLL_INTERVAL_MS,
  });

  return useMemo(
    () => ({ data: error ? undefined : data, error, refetch: async () => void (await refetch()) }),
    [data, error, refetch],
  );
}

/**
 * Returns a function that copies the user's selection into the upload directory under a new media key. It resolves to
 * null if the user cancels. It rejects, and removes the copy, if `parentType` does not accept the file's size or type.
 */
export function useFilePicker(parentType: MediaParentType) {
  const { files, filePicker } = useDependencies().device;
  const { userId } = useSession();

  return async function pickFile(source: FileSource): Promise<PickedMediaFile | 'camera_denied' | null> {
    const key = createUuid();
    const localName = buildUploadName(userId, key);
    try {
      const result = await filePicker.pick(source, localName);
      if (result?.status !== 'picked') return result?.status ?? null;
      const { originalName, sizeBytes } = result.file;
      const contentType = await validateMediaFile(files, { localName, sizeBytes, parentType });
      return { key, localName, originalName, sizeBytes, contentType };
    } catch (error) {
      await files.remove(localName);
      throw error;
    }
  };
}
