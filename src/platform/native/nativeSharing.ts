import { copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '../Sharing';
import { getShareDirectoryPath, getStoragePath, toFileUri } from './filePaths';
import { removePath } from './nativeFiles';

/** At four bytes per code point, this stays under the 255-byte limit of a file name. */
const MAX_BASE_NAME_CODE_POINTS = 60;

function toPdfFileName(title: string): string {
  const sanitizedTitle = title.replace(/[\s./\\:*?"<>|%#]+/g, ' ');
  const baseName = [...sanitizedTitle].slice(0, MAX_BASE_NAME_CODE_POINTS).join('').trim();
  return `${baseName || 'Sorrel'}.pdf`;
}

export const nativeSharing: Sharing = {
  async sharePdf(name, title) {
    // An Android recipient reads the copy after `Share.open` resolves, so the copy stays until `name` is removed.
    const directoryPath = getShareDirectoryPath(name);
    const copyPath = `${directoryPath}/${toPdfFileName(title)}`;
    await removePath(directoryPath);
    await mkdir(directoryPath);
    await copyFile(getStoragePath(name), copyPath);
    await Share.open({ url: toFileUri(copyPath), type: 'application/pdf', failOnCancel: false });
  },
};
