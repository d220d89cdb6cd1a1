import type { TestResult } from '@sorrel/domain';
import { useEffect, useRef, useState } from 'react';
import { useDependencies } from '../../dependencies/DependenciesContext';
import type { PickedMediaFile } from '../../platform/MediaStore';

/** The form's file. A picked file is deleted when it is removed or the form closes, unless it was saved. */
export function useTestFile(initialTest: TestResult | null) {
  const { files } = useDependencies().device;
  // Undefined while the file of `initialTest`, or its absence, is unchanged.
  const [pickedFile, setPickedFile] = useState<PickedMediaFile | null>();
  const isFileEnqueued = useRef(false);

  useEffect(
    () => () => {
      if (pickedFile && !isFileEnqueued.current) files.remove(pickedFile.localName).catch(console.warn);
    },
    [files, pickedFile],
  );

  /** Passes ownership of the picked file to `enqueueFile`, and takes it back if that rejects. */
  async function transferFile(enqueueFile: (file: PickedMediaFile | null) => Promise<void>): Promise<void> {
    isFileEnqueued.current = true;
    try {
      await enqueueFile(pickedFile ?? null);
    } catch (error) {
      isFileEnqueued.current = false;
      throw error;
    }
  }

  const unchangedTest = pickedFile === undefined ? initialTest : null;
  const fileKey = pickedFile?.key ?? unchangedTest?.fileKey ?? null;
  return {
    fileKey,
    fileContentType: pickedFile?.contentType ?? unchangedTest?.fileContentType ?? null,
    // The picker generates the names of photos.
    fileName: pickedFile?.contentType === 'application/pdf' ? pickedFile.originalName : undefined,
    isFileChanged: fileKey !== (initialTest?.fileKey ?? null),
    setPickedFile,
    transferFile,
  };
}
