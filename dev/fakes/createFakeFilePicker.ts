import type { FilePicker } from '../../src/platform/FilePicker';
import type { FakeFiles } from './createFakeFiles';

interface SelectableFile {
  originalName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeFilePicker extends FilePicker {
  /** Sets the selection of the next `pick` only. With no file set, `pick` behaves as if the user cancelled. */
  setNextFile(file: SelectableFile): void;
  setCameraDenied(isDenied: boolean): void;
}

export function createFakeFilePicker(files: FakeFiles): FakeFilePicker {
  let nextFile: SelectableFile | null = null;
  let isCameraDenied = false;

  return {
    async pick(source, name) {
      if (source === 'camera' && isCameraDenied) return { status: 'camera_denied' };
      if (!nextFile) return null;

      const { originalName, mimeType, bytes } = nextFile;
      nextFile = null;
      files.entries.set(name, bytes);
      return { status: 'picked', file: { name, originalName, mimeType, sizeBytes: bytes.length } };
    },
    setNextFile(file) {
      nextFile = file;
    },
    setCameraDenied(isDenied) {
      isCameraDenied = isDenied;
    },
  };
}
