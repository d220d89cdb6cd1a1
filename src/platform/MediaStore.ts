import type { MediaContentType, StartMediaUploadRequest } from '@sorrel/domain';

export interface MediaUpload extends StartMediaUploadRequest {
  /** The file's name in `FileStorage`. */
  localName: string;
}

/** A validated file in the upload directory. Whoever holds it must enqueue it or remove `localName`. */
export interface PickedMediaFile extends Pick<MediaUpload, 'key' | 'localName' | 'sizeBytes'> {
  originalName: string;
  /** Detected from the file's leading bytes. */
  contentType: MediaContentType;
}

export interface MediaStore {
  /**
   * Stores `file` under `file.key` and returns its true content type. Calling it again resumes an interrupted upload.
   * Rejects a file that is empty, over the size limit or of an unsupported type. `onProgress` receives 0 to 1.
   */
  upload(file: MediaUpload, onProgress: (fraction: number) => void, signal?: AbortSignal): Promise<MediaContentType>;
  /** Returns a URL that is valid for five minutes. */
  getUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}
