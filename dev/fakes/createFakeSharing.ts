import type { Sharing } from '../../src/platform/Sharing';
import type { FakeFiles } from './createFakeFiles';

export interface FakeSharing extends Sharing {
  sharedFiles: { title: string; bytes: Uint8Array }[];
}

export function createFakeSharing(files: FakeFiles): FakeSharing {
  const sharedFiles: FakeSharing['sharedFiles'] = [];

  return {
    sharedFiles,
    async sharePdf(name, title) {
      sharedFiles.push({ title, bytes: files.getBytes(name) });
    },
  };
}
