import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

const ROOT_DIRECTORY_NAME = 'private';

/** Returns the path of `name` relative to the document directory or the cache directory. */
export function getRelativePath(name: string): string {
  if (name.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error('File name must be a relative path with no empty, "." or ".." segment');
  }
  return `${ROOT_DIRECTORY_NAME}/${name}`;
}

export function getStoragePath(name: string): string {
  return `${DocumentDirectoryPath}/${getRelativePath(name)}`;
}

/** Returns the directory for the shared copy of `name`. Android's share provider exposes only the cache directory. */
export function getShareDirectoryPath(name: string): string {
  return `${CachesDirectoryPath}/${getRelativePath(name)}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toFilePath(uriOrPath: string): string {
  return uriOrPath.startsWith('file://') ? decodeURIComponent(uriOrPath.slice('file://'.length)) : uriOrPath;
}
