import { AppError } from '@sorrel/domain';
import { Buffer } from 'buffer';

import type { FileStorage } from '../../src/platform/FileStorage';

export interface FakeFiles extends FileStorage {
  /** File contents by name. */
  entries: Map<string, Uint8Array>;
  /** Throws if the file does not exist. */
  getBytes(name: string): Uint8Array;
}

export function createFakeFiles(): FakeFiles {
  const entries = new Map<string, Uint8Array>();

  function getBytes(name: string): Uint8Array {
    const bytes = entries.get(name);
    if (!bytes) throw new Error(`File ${name} does not exist`);
    return bytes;
  }

  return {
    entries,
    getBytes,
    // A browser detects an image's format from its content, whatever type the URI declares.
    getUri: (name) => `data:application/octet-stream;base64,${encodeBase64(entries.get(name) ?? new Uint8Array())}`,
    exists: async (name) => entries.has(name),
    getSize: async (name) => getBytes(name).length,
    readBase64: async (name, byteOffset, byteCount) =>
      encodeBase64(getBytes(name).subarray(byteOffset, byteOffset + byteCount)),
    async writeBase64(name, base64) {
      entries.set(name, new Uint8Array(Buffer.from(base64, 'base64')));
    },
    async download(url, name) {
      entries.set(name, await fetchBytes(url));
    },
    async remove(name) {
      entries.delete(name);
    },
    async removeDirectory(directoryName) {
      for (const name of entries.keys()) {
        if (name.startsWith(`${directoryName}/`)) entries.delete(name);
      }
    },
  };
}

function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

async function fetchBytes(url: string): Promise<Uint8Array> {
  try {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    throw new AppError('unreachable', `Download failed: ${String(error)}`);
  }
}
