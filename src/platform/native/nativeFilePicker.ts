import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import type { FilePicker, FileSource } from '../FilePicker';
import { moveIntoStorage } from './nativeFiles';

/** A temporary copy that the app owns, with the metadata that the system reported for the original. */
interface Selection {
  uri: string;
  originalName?: string | null;
  mimeType?: string | null;
}

const DEFAULT_FILE_NAME = 'file';

const IMAGE_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 4096,
  maxHeight: 4096,
  // Together these two make iOS convert HEIC to JPEG.
  assetRepresentationMode: 'compatible',
  quality: 0.8,
};

function toImageSelection({ didCancel, errorCode, assets }: ImagePickerResponse): Selection | null {
  if (didCancel) return null;

  const asset = assets?.[0];
  if (!asset?.uri) throw new Error(`The image picker returned no asset (errorCode: ${errorCode})`);
  // iOS reports the unregistered type `image/jpg`.
  const mimeType = asset.type === 'image/jpg' ? 'image/jpeg' : asset.type;
  return { uri: asset.uri, originalName: asset.fileName, mimeType };
}

async function selectDocument(): Promise<Selection | null> {
  try {
    const [document] = await pick({ type: [types.pdf, types.images] });
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: DEFAULT_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    // `copyError` is omitted because it contains the document's name, which can identify a patient.
    if (copy.status === 'error') throw new Error('keepLocalCopy could not copy the picked document');
    return { uri: copy.localUri, originalName: document.name, mimeType: document.type };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function selectFile(source: FileSource): Promise<Selection | null> {
  if (source === 'files') return selectDocument();
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  return toImageSelection(await launchPicker(IMAGE_OPTIONS));
}

/** Android's camera intent needs no permission. On iOS the picker does not check it, and shows a black preview. */
async function requestCameraAccess(): Promise<boolean> {
  return Platform.OS === 'android' || (await request(PERMISSIONS.IOS.CAMERA)) === 'granted';
}

export const nativeFilePicker: FilePicker = {
  async pick(source, name) {
    if (source === 'camera' && !(await requestCameraAccess())) return { status: 'camera_denied' };

    const selection = await selectFile(source);
    if (!selection) return null;

    const sizeBytes = await moveIntoStorage(selection.uri, name);
    const originalName = selection.originalName ?? DEFAULT_FILE_NAME;
    const mimeType = selection.mimeType ?? 'application/octet-stream';
    return { status: 'picked', file: { name, originalName, sizeBytes, mimeType } };
  },
};
