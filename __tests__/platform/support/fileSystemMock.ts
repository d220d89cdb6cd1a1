// Replaces @dr.pogodin/react-native-fs. Where iOS and Android differ, it has the stricter behavior.
import { posix } from 'node:path';

export const DocumentDirectoryPath = '/App Data/Documents';
export const CachesDirectoryPath = '/App Data/Caches';

export const contentsByPath = new Map<string, Buffer>();
const directoryPaths = new Set<string>();

export function resetFileSystem() {
  contentsByPath.clear();
  directoryPaths.clear();
}

function listPathsUnder(rootPath) {
  return [...contentsByPath.keys(), ...directoryPaths].filter((path) => `${path}/`.startsWith(`${rootPath}/`));
}

function getContents(path) {
  if (!contentsByPath.has(path)) throw new Error(`ENOENT: ${path}`);
  return contentsByPath.get(path);
}

function createFile(path, contents) {
  if (!directoryPaths.has(posix.dirname(path))) throw new Error(`ENOENT: ${posix.dirname(path)}`);
  if (contentsByPath.has(path)) throw new Error(`EEXIST: ${path}`);
  contentsByPath.set(path, contents);
}

export const downloadFile = jest.fn();
export const mkdir = jest.fn(async (path) => void directoryPaths.add(path));
export const exists = async (path) => listPathsUnder(path).length > 0;
export const stat = async (path) => ({ size: getContents(path).length });
export const writeFile = async (path, text, encoding) => createFile(path, Buffer.from(text, encoding));
export const copyFile = async (sourcePath, path) => createFile(path, getContents(sourcePath));

/** Neither platform guarantees an order, so this returns the newest file first. */
export async function readdir(directoryPath) {
  const paths = listPathsUnder(directoryPath).filter((path) => posix.dirname(path) === directoryPath);
  return paths.map((path) => posix.basename(path)).reverse();
}

export async function moveFile(sourcePath, path) {
  await copyFile(sourcePath, path);
  contentsByPath.delete(sourcePath);
}

export async function read(path, length, position, encoding) {
  const contents = getContents(path);
  if (position >= contents.length) throw new Error(`Position ${position} is at or after the end of the file`);
  return contents.subarray(position, position + length).toString(encoding);
}

export async function unlink(rootPath) {
  if (!(await exists(rootPath))) throw new Error(`ENOENT: ${rootPath}`);
  for (const path of listPathsUnder(rootPath)) {
    contentsByPath.delete(path);
    directoryPaths.delete(path);
  }
}
