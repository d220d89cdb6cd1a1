import Share from 'react-native-share';

import { nativeFiles } from '../../src/platform/native/nativeFiles';
import { nativeSharing } from '../../src/platform/native/nativeSharing';
import { contentsByPath, downloadFile, mkdir, resetFileSystem, writeFile } from './support/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fileSystemMock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const NAME = 'user1/downloads/key1';
const DOWNLOAD_URL = 'https://media.example/key1';

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

describe('file storage', () => {
  test('creates the parent directory, excluded from backups', async () => {
    await nativeFiles.writeBase64(NAME, btoa('abc'));

    expect(mkdir).toHaveBeenCalledWith('/App Data/Documents/private/user1/downloads', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('replaces an existing file', async () => {
    await nativeFiles.writeBase64(NAME, btoa('abc'));
    await nativeFiles.writeBase64(NAME, btoa('abcde'));

    expect(await nativeFiles.getSize(NAME)).toBe(5);
  });

  test.each([
    [1, 3, 'bcd'],
    [4, 10, 'ef'],
    [6, 10, ''],
  ])('reads from offset %i with a byte count of %i', async (byteOffset, byteCount, expectedText) => {
    await nativeFiles.writeBase64(NAME, btoa('abcdef'));

    expect(atob(await nativeFiles.readBase64(NAME, byteOffset, byteCount))).toBe(expectedText);
  });

  test('percent-encodes the URI', () => {
    expect(nativeFiles.getUri(NAME)).toBe('file:///App%20Data/Documents/private/user1/downloads/key1');
  });

  test.each(['', '/user1', 'user1/../user2'])('rejects the name "%s"', async (name) => {
    await expect(nativeFiles.removeDirectory(name)).rejects.toThrow('relative path');
  });

  test('ignores the removal of a missing file', async () => {
    await expect(nativeFiles.remove(NAME)).resolves.toBeUndefined();
  });

  test('removes only the files under the given directory', async () => {
    await nativeFiles.writeBase64(NAME, btoa('abc'));
    await nativeFiles.writeBase64('user10/uploads/key2', btoa('abc'));

    await nativeFiles.removeDirectory('user1');

    expect(await nativeFiles.exists(NAME)).toBe(false);
    expect(await nativeFiles.exists('user10/uploads/key2')).toBe(true);
  });
});

describe('download', () => {
  function mockTransfer(finishTransfer) {
    downloadFile.mockImplementation((options) => ({
      promise: writeFile(options.toFile, 'body', 'utf8').then(() => finishTransfer(options)),
    }));
  }

  test('stores a complete response', async () => {
    mockTransfer(() => ({ statusCode: 200 }));

    await nativeFiles.download(DOWNLOAD_URL, NAME);

    expect(atob(await nativeFiles.readBase64(NAME, 0, 100))).toBe('body');
  });

  test.each([
    ['an error status', () => ({ statusCode: 503 })],
    ['a connection error', () => Promise.reject(new Error('Connection reset'))],
    ['an iOS interruption that never settles the promise', ({ resumable }) => new Promise(() => resumable())],
  ])('rejects and leaves no file after %s', async (_description, finishTransfer) => {
    mockTransfer(finishTransfer);

    await expect(nativeFiles.download(DOWNLOAD_URL, NAME)).rejects.toMatchObject({ reason: 'unreachable' });

    expect(contentsByPath.size).toBe(0);
  });
});

describe('sharing', () => {
  beforeEach(() => nativeFiles.writeBase64(NAME, btoa('%PDF')));

  test.each([
    ['Plan de Chloé', 'Plan%20de%20Chlo%C3%A9.pdf'],
    ['../Week 1/2:\nplan', 'Week%201%202%20plan.pdf'],
    ['???', 'Sorrel.pdf'],
    ['a'.repeat(70), `${'a'.repeat(60)}.pdf`],
  ])('shares a copy named after the title %j', async (title, expectedFileName) => {
    await nativeSharing.sharePdf(NAME, title);

    expect(Share.open).toHaveBeenCalledWith({
      url: `file:///App%20Data/Caches/private/${NAME}/${expectedFileName}`,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('shares the same file twice', async () => {
    await nativeSharing.sharePdf(NAME, 'Plan');
    await nativeSharing.sharePdf(NAME, 'Plan');

    expect(Share.open).toHaveBeenCalledTimes(2);
  });

  test("removes the shared copy with the user's directory", async () => {
    await nativeSharing.sharePdf(NAME, 'Plan');

    await nativeFiles.removeDirectory('user1');

    expect(contentsByPath.size).toBe(0);
  });
});
