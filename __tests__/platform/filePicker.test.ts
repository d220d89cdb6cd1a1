import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { nativeFilePicker } from '../../src/platform/native/nativeFilePicker';
import { contentsByPath, resetFileSystem } from './support/fileSystemMock';
import { setPlatform } from './support/setPlatform';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fileSystemMock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'application/pdf', images: 'image/*' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const NAME = 'user1/uploads/upload1';
const TEMPORARY_URI = 'file:///App%20Data/tmp/copy';
const PHOTO_RESPONSE = { assets: [{ uri: TEMPORARY_URI, fileName: 'photo.jpg', type: 'image/jpg' }] };
const DOCUMENT = { uri: 'content://documents/1', name: 'Lab results.pdf', type: 'application/pdf', size: null };

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
  resetFileSystem();
  contentsByPath.set('/App Data/tmp/copy', Buffer.from('12345'));
});

test('moves a photo into storage and leaves no temporary copy', async () => {
  launchImageLibrary.mockResolvedValue(PHOTO_RESPONSE);

  await nativeFilePicker.pick('photos', NAME);

  expect([...contentsByPath.keys()]).toEqual([`/App Data/Documents/private/${NAME}`]);
});

test('reports the iOS type image/jpg as image/jpeg', async () => {
  launchCamera.mockResolvedValue(PHOTO_RESPONSE);

  expect(await nativeFilePicker.pick('camera', NAME)).toMatchObject({ file: { mimeType: 'image/jpeg' } });
});

test('passes the options that convert HEIC to JPEG', async () => {
  launchImageLibrary.mockResolvedValue(PHOTO_RESPONSE);

  await nativeFilePicker.pick('photos', NAME);

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ assetRepresentationMode: 'compatible', quality: 0.8 });
});

test("returns a document's original name and the size of its copy", async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: TEMPORARY_URI }]);

  expect(await nativeFilePicker.pick('files', NAME)).toEqual({
    status: 'picked',
    file: { name: NAME, originalName: 'Lab results.pdf', mimeType: 'application/pdf', sizeBytes: 5 },
  });
});

test.each(['camera', 'photos', 'files'])('returns null when the user cancels the %s picker', async (source) => {
  launchCamera.mockResolvedValue({ didCancel: true });
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeFilePicker.pick(source, NAME)).toBeNull();
});

test('reports a denied camera on iOS without opening it', async () => {
  request.mockResolvedValueOnce('blocked');

  expect(await nativeFilePicker.pick('camera', NAME)).toEqual({ status: 'camera_denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('requests no camera permission on Android', async () => {
  setPlatform('android');
  launchCamera.mockResolvedValue(PHOTO_RESPONSE);

  expect(await nativeFilePicker.pick('camera', NAME)).toMatchObject({ status: 'picked' });
  expect(request).not.toHaveBeenCalled();
});

test('rejects when the image picker returns an error code', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(nativeFilePicker.pick('camera', NAME)).rejects.toThrow('camera_unavailable');
});

test('rejects when the document cannot be copied', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left on device' }]);

  await expect(nativeFilePicker.pick('files', NAME)).rejects.toThrow('could not copy');
});
