/**
 * App-private files, excluded from backups. A `name` is a relative path such as `{userId}/uploads/{uuid}`, and its
 * parent directories are created as needed. Persist names, never URIs: iOS moves the app's directory on update.
 */
export interface FileStorage {
  /** Returns a URI for `Image` and `PdfView`. Call it once the file exists. */
  getUri(name: string): string;
  exists(name: string): Promise<boolean>;
  /** Returns the size in bytes. Rejects if the file does not exist. */
  getSize(name: string): Promise<number>;
  /** Reads at most `byteCount` bytes from `byteOffset`. Rejects if the file does not exist. */
  readBase64(name: string, byteOffset: number, byteCount: number): Promise<string>;
  /** Creates or replaces the file. */
  writeBase64(name: string, base64: string): Promise<void>;
  /** Creates the file only from a complete response. Rejects with the reason `unreachable` if the transfer fails. */
  download(url: string, name: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  remove(name: string): Promise<void>;
  /** Removes every file under `directoryName`, which has no trailing slash. */
  removeDirectory(directoryName: string): Promise<void>;
}
