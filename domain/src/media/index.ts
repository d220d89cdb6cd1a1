import type { MediaRequest, StartMediaUploadRequest, UploadMediaChunkRequest } from './mediaRequests';
import type { MediaContentType } from './mediaRules';

export * from './mediaRequests';
export * from './mediaRules';

export interface MediaCallables {
  /** `nextChunkIndex` is the first missing chunk, or the chunk count when none is missing. */
  startMediaUpload(request: StartMediaUploadRequest): { nextChunkIndex: number };
  uploadMediaChunk(request: UploadMediaChunkRequest): void;
  /** Fails with `upload_incomplete` when a chunk is missing; `startMediaUpload` then resumes the upload. */
  completeMediaUpload(request: MediaRequest): { contentType: MediaContentType };
  /** `path` starts with a slash, includes the query and is relative to the base URL of the functions. */
  getMediaUrl(request: MediaRequest): { path: string; contentType: string; sizeBytes: number };
  removeMedia(request: MediaRequest): void;
}

export type MediaErrorReason =
  | 'file_empty'
  | 'file_too_large'
  | 'file_type_unsupported'
  | 'clip_type_unsupported'
  | 'clip_too_long'
  | 'upload_incomplete'
  | 'media_in_use';
