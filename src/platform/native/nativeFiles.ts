import { downloadFile, exists, mkdir, moveFile, read, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { AppError } from '@sorrel/domain';
import { v4 as createUuid } from 'uuid';

import type { FileStorage } from '../FileStorage';
import { getParentPath, getShareDirectoryPath, getStoragePath, toFilePath, toFileUri } from './filePaths';

const CONNECTION_TIMEOUT_MS = 15_000;
/** The server assembles the whole file before it sends the first byte. */
const READ_TIMEOUT_MS = 30_000;

export function createParentDirectory(name: string): Promise<void> {
  return mkdir(getParentPath(getStoragePath(name)), { NSURLIsExcludedFromBackupKey: true });
}

/** Moves a file that the app owns to `name`, replacing any file there. Returns its size in bytes. */
export async function moveIntoStorage(sourceUriOrPath: string, name: string): Promise<number> {
  await createParentDirectory(name);
  // On iOS `moveFile` rejects if the destination exists.
  await removePath(getStoragePath(name));
  await moveFile(toFilePath(sourceUriOrPath), getStoragePath(name));
  return getSize(name);
}

/** Removes a file, or a directory recursively. Does nothing if `path` does not exist. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

async function removeWithSharedCopies(name: string): Promise<void> {
  await removePath(getStoragePath(name));
  await removePath(getShareDirectoryPath(name));
}

async function getSize(name: string): Promise<number> {
  return (await stat(getStoragePath(name))).size;
}

function downloadToPath(url: string, path: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectDownload = (cause: string) => reject(new AppError('unreachable', `Download failed: ${cause}`));

    downloadFile({
      fromUrl: url,
      toFile: path,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      // When iOS can resume a failed transfer, the library calls this and never settles its promise.
      resumable: () => rejectDownload('transfer interrupted'),
    }).promise.then(
      ({ statusCode }) => (statusCode === 200 ? resolve() : rejectDownload(`HTTP status ${statusCode}`)),
      // The native message is omitted because it can contain the URL's access token.
      () => rejectDownload('connection error'),
    );
  });
}

/** Runs `write` on a temporary path, so that a failure never leaves a truncated file as `name`. */
async function writeViaTemporaryFile(name: string, write: (temporaryPath: string) => Promise<void>): Promise<void> {
  const temporaryPath = `${getStoragePath(name)}.${createUuid()}.part`;
  await createParentDirectory(name);
  try {
    await write(temporaryPath);
    await moveIntoStorage(temporaryPath, name);
  } finally {
    await removePath(temporaryPath);
  }
}

export const nativeFiles: FileStorage = {
  getUri: (name) => toFileUri(getStoragePath(name)),
  exists: async (name) => exists(getStoragePath(name)),
  getSize,
  async readBase64(name, byteOffset, byteCount) {
    // Android rejects a read at the end of the file, and iOS treats a length of 0 as "to the end".
    const readableByteCount = Math.min(byteCount, (await getSize(name)) - byteOffset);
    return readableByteCount > 0 ? read(getStoragePath(name), readableByteCount, byteOffset, 'base64') : '';
  },
  writeBase64: (name, base64) => writeViaTemporaryFile(name, (path) => writeFile(path, base64, 'base64')),
  download: (url, name) => writeViaTemporaryFile(name, (path) => downloadToPath(url, path)),
  remove: removeWithSharedCopies,
  removeDirectory: removeWithSharedCopies,
};
