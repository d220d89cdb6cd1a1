import { exists, readdir } from '@dr.pogodin/react-native-fs';
import { concatAudioFiles, getAudioDuration } from 'react-native-audio-api';

import type { ClipTarget, RecordedClip } from '../ClipRecorder';
import { getStoragePath, toFilePath } from './filePaths';
import { createParentDirectory, moveIntoStorage, removePath } from './nativeFiles';

/** Replaces the M4A files at `paths` with the single file `name`, and returns its size in bytes. A failure keeps them. */
export async function joinSegments(paths: string[], name: string): Promise<number> {
  const [firstPath] = paths;
  if (!firstPath) throw new Error(`Recording "${name}" has no readable segment`);
  if (paths.length === 1) return moveIntoStorage(firstPath, name);

  // The library selects the container by extension.
  const outputPath = `${getStoragePath(name)}.m4a`;
  await createParentDirectory(name);
  await concatAudioFiles(paths, outputPath);
  const sizeBytes = await moveIntoStorage(outputPath, name);
  await Promise.all(paths.map((path) => removePath(toFilePath(path)))).catch(console.warn);
  return sizeBytes;
}

/** Returns the paths in recording order: the library names each segment with its UTC start time. */
export async function listSegmentPaths({ segmentDirectoryName }: ClipTarget): Promise<string[]> {
  const directoryPath = getStoragePath(segmentDirectoryName);
  const fileNames = (await exists(directoryPath)) ? await readdir(directoryPath) : [];
  return fileNames.sort().map((fileName) => `${directoryPath}/${fileName}`);
}

/** Joins the finalized segments of `target`, and deletes any other: an M4A file is unreadable until it is closed. */
export async function recoverSegments(target: ClipTarget): Promise<RecordedClip> {
  const readablePaths: string[] = [];
  let durationSeconds = 0;
  for (const path of await listSegmentPaths(target)) {
    const segmentSeconds = await getAudioDuration(path).catch(() => 0);
    durationSeconds += segmentSeconds;
    if (segmentSeconds > 0) readablePaths.push(path);
    else await removePath(path);
  }
  const sizeBytes = await joinSegments(readablePaths, target.name);
  return { name: target.name, sizeBytes, durationSeconds, stopReason: 'terminated' };
}
